import type { PauseReason } from '@hearthfile/backup';
import { Banner } from '@hearthfile/ui';
import { compact } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useServices } from '../../app/AppRuntime';
import { useConnectDriveAction } from '../account/driveAccountActions';
import { describeLastBackup } from '../describeBackup';
import { useBackupStatus, useDriveName, useIsGoogleDriveConnected } from '../useBackup';
import { describePause } from './describeStatus';

/** On iOS, the user resolves these in the system's Settings app. */
const ICLOUD_ACCOUNT_REASONS: readonly PauseReason[] = ['unavailable', 'refused', 'driveFull'];

export function PausedBanner(): ReactNode {
  const { systemSettings } = useServices();
  const { pauseReason, lastBackupAt, account } = useBackupStatus((status) => status);
  const driveName = useDriveName();
  const isGoogleDriveConnected = useIsGoogleDriveConnected();
  const connectAction = useConnectDriveAction();
  if (!pauseReason) return null;

  const { title, detail } = describePause(pauseReason, driveName, isGoogleDriveConnected);
  const canFixInSettings =
    account?.provider === 'iCloudDrive' && ICLOUD_ACCOUNT_REASONS.includes(pauseReason);
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={title}
      message={compact([detail, describeLastBackup(lastBackupAt)]).join('\n')}
      action={
        canFixInSettings
          ? { label: 'Open iPhone Settings', onPress: () => void systemSettings.openAppSettings() }
          : connectAction
      }
    />
  );
}
