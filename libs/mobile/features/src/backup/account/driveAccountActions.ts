import { type Action, useShowToast } from '@hearthfile/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../app/AppRuntime';
import { RESTORE_POINTS_QUERY_KEY } from '../points/useLoadRestorePoints';
import { useBackup, useBackupStatus, useIsGoogleDriveConnected } from '../useBackup';

/** Returns the function that shows Google's account chooser and consent prompt. */
function useRequestConsent(): () => void {
  const backup = useBackup();
  const { cloudAccount } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: () => cloudAccount.requestConsent(),
    onError: () =>
      showToast({
        message: 'Couldn’t connect Google Drive. Check your connection and try again.',
        isError: true,
      }),
    // `requestConsent` signs out first, so a cancellation or a failure changes the account too.
    onSettled() {
      void backup.resumeBackup();
      void queryClient.invalidateQueries({ queryKey: [RESTORE_POINTS_QUERY_KEY] });
    },
  });
  return () => mutate();
}

/** "Connect Google Drive", or undefined when the drive needs no consent. */
export function useConnectDriveAction(): Action | undefined {
  const requestConsent = useRequestConsent();
  const isConsentRequired = useBackupStatus(({ account }) => account?.isConsentRequired);
  return isConsentRequired ? { label: 'Connect Google Drive', onPress: requestConsent } : undefined;
}

/** "Use another Google account", or undefined when no Google account is connected. */
export function useSwitchAccountAction(): Action | undefined {
  const requestConsent = useRequestConsent();
  const isConnected = useIsGoogleDriveConnected();
  return isConnected ? { label: 'Use another Google account', onPress: requestConsent } : undefined;
}
