import { Button, EmptyState, Screen, ScreenScrollView } from '@hearthfile/ui';
import { VaultOpenError, type VaultOpenErrorCode } from '@hearthfile/vault';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { ReplaceVaultButton } from '../backup/ReplaceVaultButton';

const MESSAGES = {
  keyUnavailable:
    'This phone can’t find the key to your vault right now. Nothing has been changed.',
  databaseUnreadable: 'The vault on this phone is damaged. Nothing has been changed.',
  newerVersion: 'It was saved by a newer version of Hearthfile. Update the app to open it.',
  unknown: 'Nothing has been changed. Check that this phone has some free space, then try again.',
} satisfies Record<VaultOpenErrorCode | 'unknown', string>;

interface VaultErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function VaultErrorScreen({ error, onRetry }: VaultErrorScreenProps): ReactNode {
  const code = error instanceof VaultOpenError ? error.code : 'unknown';
  const canRestore = code === 'keyUnavailable' || code === 'databaseUnreadable';
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {canRestore && <ReplaceVaultButton onArchive={onRetry} />}
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon={ShieldAlert}
          palette="warning"
          title="Couldn’t open your vault"
          message={MESSAGES[code]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
