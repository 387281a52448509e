import { isDeviceError } from '@hearthfile/device';
import { EmptyState, ErrorState, ProgressBar, ScreenScrollView } from '@hearthfile/ui';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { DISK_FULL_MESSAGE } from '../../common/diskFullMessage';
import { TaskScreen } from '../../common/TaskScreen';
import type { ScreenProps } from '../../navigation/routes';
import { PdfPreview } from './PdfPreview';
import { usePdfCreation } from './usePdfCreation';

function describeFailure(error: unknown): string {
  return isDeviceError(error, 'diskFull')
    ? DISK_FULL_MESSAGE
    : 'Nothing was shared, and your choices are as you left them.';
}

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>): ReactNode {
  const { profileId, request, shouldShare = false } = route.params;
  const { state, retryCreation, retainFile } = usePdfCreation(profileId, request);

  switch (state.status) {
    case 'creating':
      return (
        <TaskScreen title="Preview">
          <ScreenScrollView>
            <EmptyState
              icon={FileText}
              title="Making your PDF"
              message="It’s made on this phone, and stays here until you share it."
            >
              <ProgressBar fraction={state.fraction} label="Laying out the pages" />
            </EmptyState>
          </ScreenScrollView>
        </TaskScreen>
      );
    case 'failed':
      return (
        <TaskScreen title="Preview" cancelLabel="Close">
          <ScreenScrollView>
            <ErrorState
              title="Couldn’t make the PDF"
              message={describeFailure(state.error)}
              onRetry={retryCreation}
            />
          </ScreenScrollView>
        </TaskScreen>
      );
    case 'ready':
      return <PdfPreview pdf={state.pdf} shouldShareOnMount={shouldShare} onSend={retainFile} />;
  }
}
