import { Button } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../app/vaultQueries';
import { useAppNavigation } from '../navigation/routes';
import { useConnectDriveAction } from './account/driveAccountActions';
import { useBackup, useBackupStatus } from './useBackup';

/** The buttons of First run, which depend on whether the drive shows another phone's backups. */
export function FirstRunActions({ onStart }: { onStart: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const backup = useBackup();
  const hasOffer = useBackupStatus(({ restoreOffer }) => restoreOffer !== null);
  const connectAction = useConnectDriveAction();
  const dismissal = useVaultMutation(() => backup.dismissRestoreOffer(), onStart);
  const openRestorePoints = (): void => navigation.navigate('FirstRunRestorePoints');

  if (hasOffer) {
    return (
      <>
        <Button label="Restore your vault" onPress={openRestorePoints} />
        <Button variant="plain" label="Start a new vault" onPress={() => dismissal.mutate()} />
      </>
    );
  }
  return (
    <>
      <Button label="Get started" onPress={onStart} />
      {connectAction ? (
        <Button variant="secondary" {...connectAction} />
      ) : (
        <Button variant="plain" label="Look for my backup" onPress={openRestorePoints} />
      )}
    </>
  );
}
