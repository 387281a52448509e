import type { ReactNode } from 'react';

import type { Action } from '../controls/Action';
import { Button } from '../controls/Button';
import { Card } from '../lists/Card';
import { Row } from '../lists/Row';
import { Sheet, type SheetProps } from './Sheet';

interface SheetAction extends Action {
  isDestructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Card>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            icon={action.icon}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
      <Button variant="plain" label="Cancel" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
