import type { ReactNode } from 'react';

import { useVaultMutation } from '../app/vaultQueries';
import { useAppNavigation } from '../navigation/routes';
import { KeyBanner } from './key/KeyBanner';
import { RecoveryCodeSuggestion } from './key/RecoveryCodeSuggestion';
import { RestoreOfferRow } from './RestoreOfferRow';
import { PausedBanner } from './status/PausedBanner';
import { SuggestionCard } from './SuggestionCard';
import { useBackup, useBackupStatus } from './useBackup';

/** The backup banners and suggestions on Home. */
export function BackupNotices(): ReactNode {
  const navigation = useAppNavigation();
  const backup = useBackup();
  const offer = useBackupStatus((status) => status.restoreOffer);
  const dismissal = useVaultMutation(() => backup.dismissRestoreOffer());
  return (
    <>
      <PausedBanner />
      <KeyBanner />
      {offer ? (
        <SuggestionCard
          action={{
            label: 'Restore your vault',
            onPress: () => navigation.navigate('RestorePoints'),
          }}
          onDismiss={() => dismissal.mutate()}
        >
          <RestoreOfferRow offer={offer} />
        </SuggestionCard>
      ) : (
        <RecoveryCodeSuggestion />
      )}
    </>
  );
}
