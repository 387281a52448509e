import { type BackupPhase, getBackupPhase } from '@hearthfile/backup';
import { Row, useShowToast, useTheme } from '@hearthfile/ui';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useBackup } from '../useBackup';

const RESULT_MESSAGES: Partial<Record<BackupPhase, string>> = {
  nothingToBackUp: 'There’s nothing to back up yet',
  waitingToUpload: 'Your backup is ready and waiting to upload',
  backedUp: 'Your vault is backed up',
  paused: 'Couldn’t back up. We’ll keep trying.',
};

export function BackUpNowRow(): ReactNode {
  const { colors } = useTheme();
  const backup = useBackup();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => backup.backUpNow(),
    onSuccess() {
      const phase = getBackupPhase(backup.statusStore.getState());
      const message = RESULT_MESSAGES[phase];
      if (message) showToast({ message, isError: phase === 'paused' });
    },
  });

  return (
    <Row
      icon={CloudUpload}
      title="Back up now"
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      hasChevron={false}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
