import { type Action, useShowToast } from '@hearthfile/ui';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../app/AppRuntime';
import { useBackup, useBackupStatus } from './useBackup';

/** "Connect Google Drive", or undefined when the drive needs no consent. */
export function useConnectDriveAction(): Action | undefined {
  const backup = useBackup();
  const { cloudAccount } = useServices();
  const showToast = useShowToast();
  const isConsentRequired = useBackupStatus(({ account }) => account?.isConsentRequired);
  const connection = useMutation({
    async mutationFn() {
      if (await cloudAccount.requestConsent()) await backup.resumeBackup();
    },
    onError: () =>
      showToast({
        message: 'Couldn’t connect Google Drive. Check your connection and try again.',
        isError: true,
      }),
  });
  return isConsentRequired
    ? { label: 'Connect Google Drive', onPress: () => connection.mutate() }
    : undefined;
}
