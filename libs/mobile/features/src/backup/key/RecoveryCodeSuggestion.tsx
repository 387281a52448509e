import { IconTile, Row } from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { useAppNavigation } from '../../navigation/routes';
import { SuggestionCard } from '../SuggestionCard';
import { useBackup, useBackupStatus } from '../useBackup';

/** Shown once, after the first backup: the app cannot tell whether iCloud Keychain is on. */
export function RecoveryCodeSuggestion(): ReactNode {
  const navigation = useAppNavigation();
  const { keys } = useBackup();
  const dismissal = useVaultMutation(() => keys.markKeyPrompted());
  const isVisible = useBackupStatus(
    ({ hasPasswordManager, hasRecoveryCodeChanged, keyState, lastBackupAt }) =>
      !hasPasswordManager &&
      !hasRecoveryCodeChanged &&
      keyState === 'notSaved' &&
      lastBackupAt !== null,
  );
  if (!isVisible) return null;

  function openRecoveryCode(): void {
    dismissal.mutate();
    navigation.navigate('RecoveryCode');
  }

  return (
    <SuggestionCard
      action={{ label: 'Get my code', onPress: openRecoveryCode }}
      onDismiss={() => dismissal.mutate()}
    >
      <Row
        leading={<IconTile icon={KeyRound} palette="security" />}
        title="Keep a recovery code"
        subtitle="It opens your backups on a new phone, even if iCloud Keychain is off."
      />
    </SuggestionCard>
  );
}
