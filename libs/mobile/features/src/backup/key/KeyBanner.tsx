import type { BackupStatus } from '@hearthfile/backup';
import { Banner } from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { useBackupStatus } from '../useBackup';
import { ChangedCodeBanner } from './ChangedCodeBanner';
import { useSaveKey } from './useSaveKey';

function isKeyOnlyOnThisPhone({ hasPasswordManager, keyState }: BackupStatus): boolean {
  return hasPasswordManager && (keyState === 'notSaved' || keyState === 'prompted');
}

/** A changed code takes precedence over an unsaved key, because saving the code resolves both. */
export function KeyBanner(): ReactNode {
  const navigation = useAppNavigation();
  const saveKey = useSaveKey();
  const hasCodeChanged = useBackupStatus((status) => status.hasRecoveryCodeChanged);
  const isKeyUnsaved = useBackupStatus(isKeyOnlyOnThisPhone);

  if (hasCodeChanged) {
    return (
      <ChangedCodeBanner
        action={{ label: 'Get my new code', onPress: () => navigation.navigate('RecoveryCode') }}
      />
    );
  }
  if (!isKeyUnsaved) return null;
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title="Your backup key is only on this phone"
      message="A new phone could not open these backups. Save the key in your password manager, or keep your recovery code."
      action={{ label: 'Save backup key', onPress: () => saveKey() }}
    />
  );
}
