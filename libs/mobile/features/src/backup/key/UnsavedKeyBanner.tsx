import type { BackupStatus } from '@hearthfile/backup';
import { Banner } from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useBackupStatus } from '../useBackup';
import { useSaveKey } from './useSaveKey';

function isKeyOnlyOnThisPhone({ hasPasswordManager, keyState }: BackupStatus): boolean {
  return hasPasswordManager && (keyState === 'notSaved' || keyState === 'prompted');
}

export function UnsavedKeyBanner(): ReactNode {
  const saveKey = useSaveKey();
  const isVisible = useBackupStatus(isKeyOnlyOnThisPhone);
  if (!isVisible) return null;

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
