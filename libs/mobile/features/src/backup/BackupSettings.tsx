import { getBackupPhase } from '@hearthfile/backup';
import { Card, Row } from '@hearthfile/ui';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';
import { useSwitchAccountAction } from './account/driveAccountActions';
import { SwitchAccountRow } from './account/SwitchAccountRow';
import { KeyBanner } from './key/KeyBanner';
import { BackUpNowRow } from './status/BackUpNowRow';
import { BackupStatusRow } from './status/BackupStatusRow';
import { PausedBanner } from './status/PausedBanner';
import { SkippedFilesBanner } from './status/SkippedFilesBanner';
import { useBackupStatus } from './useBackup';

export function BackupSettings(): ReactNode {
  const navigation = useAppNavigation();
  const phase = useBackupStatus(getBackupPhase);
  const pointCount = useBackupStatus((status) => status.restorePoints.length);
  const switchAccountAction = useSwitchAccountAction();
  return (
    <>
      <PausedBanner />
      <SkippedFilesBanner />
      <KeyBanner />
      <Card>
        {phase !== 'paused' && <BackupStatusRow />}
        <BackUpNowRow />
        <Row
          icon={History}
          title="Restore points"
          value={pointCount > 0 ? String(pointCount) : 'None'}
          onPress={() => navigation.navigate('RestorePoints')}
        />
        <Row
          icon={KeyRound}
          title="Recovery code"
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        {switchAccountAction && <SwitchAccountRow action={switchAccountAction} />}
      </Card>
    </>
  );
}
