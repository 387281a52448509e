import { Card, SwitchRow } from '@hearthfile/ui';
import type { ReactNode } from 'react';

interface RevealSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function RevealSwitch(props: RevealSwitchProps): ReactNode {
  return (
    <Card>
      <SwitchRow
        title="Show ID numbers and codes"
        subtitle="Otherwise at most the last 4 digits"
        {...props}
      />
    </Card>
  );
}
