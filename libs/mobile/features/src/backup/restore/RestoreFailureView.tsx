import type { RestoreFailure } from '@hearthfile/backup';
import { Button, type PaletteName } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { FailureLayout } from './FailureLayout';
import { MissingKeyView } from './MissingKeyView';
import { UnavailableDocumentsView } from './UnavailableDocumentsView';
import type { RestoreConsents } from './useRestoreTask';

type GenericFailureCode = Exclude<RestoreFailure['code'], 'keyMissing' | 'documentsUnavailable'>;

const FAILURE_TEXTS = {
  corrupt: {
    icon: FileX,
    palette: 'danger',
    title: 'This backup is damaged',
    advice: 'One of its files failed our check. Try the backup before it.',
  },
  notSynced: {
    icon: Clock,
    title: 'This backup hasn’t arrived yet',
    advice: 'Some of its files are still on their way to this phone. Try again in a few minutes.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Hearthfile first',
    advice: 'This backup was made by a newer version of the app.',
  },
  timeout: {
    icon: Clock,
    title: 'The download has stalled',
    advice: 'Check your connection. We’ll pick up where it stopped.',
  },
  driveUnavailable: {
    icon: CloudOff,
    title: 'Can’t reach your cloud drive',
    advice: 'Check that you’re online and signed in, and that the drive is turned on.',
  },
  diskFull: {
    icon: HardDrive,
    title: 'This phone is out of space',
    advice: 'Free some up, then try again.',
  },
  backupFailed: {
    icon: CloudOff,
    title: 'Couldn’t back up what you have now',
    advice:
      'If you restore anyway, changes since your last backup are lost, and you can’t undo it.',
  },
  canceled: {
    icon: TriangleAlert,
    title: 'The restore was canceled',
    advice: 'You can start it again.',
  },
  unexpected: {
    icon: TriangleAlert,
    title: 'Couldn’t finish the restore',
    advice: 'Please try again.',
  },
} satisfies Record<
  GenericFailureCode,
  { icon: LucideIcon; palette?: PaletteName; title: string; advice: string }
>;

interface RestoreFailureViewProps {
  failure: RestoreFailure;
  skipLabel?: string;
  onRetry: (consents?: RestoreConsents) => void;
}

export function RestoreFailureView({
  failure,
  skipLabel,
  onRetry,
}: RestoreFailureViewProps): ReactNode {
  if (failure.code === 'keyMissing')
    return <MissingKeyView keyId={failure.keyId} onRetry={() => onRetry()} />;
  if (failure.code === 'documentsUnavailable') {
    return (
      <UnavailableDocumentsView
        documents={failure.documents}
        skipLabel={skipLabel}
        onRetry={() => onRetry()}
        onSkip={() => onRetry({ shouldSkipUnavailableDocuments: true })}
      />
    );
  }

  const { advice, ...heading } = FAILURE_TEXTS[failure.code];
  return (
    <FailureLayout
      {...heading}
      message={`${advice} Nothing on this phone has changed.`}
      buttons={
        <>
          <Button
            variant={failure.code === 'corrupt' ? 'secondary' : 'primary'}
            label="Try again"
            onPress={() => onRetry()}
          />
          {failure.code === 'backupFailed' && (
            <Button
              variant="danger"
              label="Restore anyway"
              onPress={() => onRetry({ canProceedWithoutBackup: true })}
            />
          )}
        </>
      }
    />
  );
}
