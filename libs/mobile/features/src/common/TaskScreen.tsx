import { EditorBar, FormScrollView, Screen } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

interface TaskScreenProps {
  title: string;
  cancelLabel?: string;
  /** The button at the end of the bar. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that the user either completes or cancels. */
export function TaskScreen({
  title,
  cancelLabel = 'Cancel',
  action,
  footer,
  children,
}: TaskScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const header = (
    <EditorBar title={title} cancelAction={{ label: cancelLabel, onPress: navigation.goBack }}>
      {action}
    </EditorBar>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

export function FallbackTaskScreen({
  title,
  query,
}: QueryFallbackProps & { title: string }): ReactNode {
  return (
    <TaskScreen title={title}>
      <FormScrollView>
        <QueryFallback query={query} />
      </FormScrollView>
    </TaskScreen>
  );
}
