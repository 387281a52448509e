import { Button, EmptyState, ProgressBar, Screen, ScreenScrollView } from '@hearthfile/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { describeProgress } from './describeProgress';
import { RestoreFailureView } from './RestoreFailureView';
import type { RestoreTask } from './useRestoreTask';

interface RestoreTaskViewProps {
  task: RestoreTask;
  title: string;
  message?: string;
  /** The label of the button that skips unavailable documents. Without it, none is shown. */
  skipLabel?: string;
}

/** A full screen that shows the progress or the failure of `task`. */
export function RestoreTaskView({
  task,
  title,
  message = 'Nothing on this phone changes until every file has been checked.',
  skipLabel,
}: RestoreTaskViewProps): ReactNode {
  const navigation = useAppNavigation();
  if (task.failure) {
    return (
      <RestoreFailureView failure={task.failure} skipLabel={skipLabel} onRetry={task.startTask} />
    );
  }

  const isWriting = task.progress?.step === 'writingRows';
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label="Cancel"
          isDisabled={isWriting}
          onPress={navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        <EmptyState icon={CloudDownload} title={title} message={`Keep Hearthfile open. ${message}`}>
          <ProgressBar {...describeProgress(task.progress)} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
