import { Button, Text, useShowToast } from '@hearthfile/ui';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { RecoveryCodeForm } from '../key/RecoveryCodeForm';
import { useBackup, useBackupStatus } from '../useBackup';
import { FailureLayout } from './FailureLayout';

interface MissingKeyViewProps {
  keyId: string;
  onRetry: () => void;
}

export function MissingKeyView({ keyId, onRetry }: MissingKeyViewProps): ReactNode {
  const hasPasswordManager = useBackupStatus((status) => status.hasPasswordManager);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  // Held here, so that a half-typed code survives closing the form.
  const [code, setCode] = useState('');

  if (isEnteringCode) {
    return (
      <RecoveryCodeForm
        keyId={keyId}
        code={code}
        onChange={setCode}
        onImport={onRetry}
        onCancel={() => setIsEnteringCode(false)}
      />
    );
  }
  return (
    <FailureLayout
      icon={KeyRound}
      palette="security"
      title="This backup needs its key"
      message="Your backup key isn't available on this device yet; make sure keychain sync is on"
      buttons={
        <>
          {hasPasswordManager ? (
            <PasswordManagerButton keyId={keyId} onRetry={onRetry} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
          <Button
            variant="secondary"
            label="Enter recovery code"
            onPress={() => setIsEnteringCode(true)}
          />
        </>
      }
    >
      <Text variant="caption" color="textMuted" align="center">
        {hasPasswordManager
          ? 'On Android, your password manager carries the key. Sign in to the one you used on your old phone.'
          : 'In iPhone Settings, tap your name, then iCloud, then Passwords. The key can take a few minutes to arrive.'}
      </Text>
    </FailureLayout>
  );
}

function PasswordManagerButton({ keyId, onRetry }: MissingKeyViewProps): ReactNode {
  const { keys } = useBackup();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => keys.importFromPasswordManager(keyId),
    onSettled(result) {
      if (result?.status === 'imported') onRetry();
      else
        showToast({
          message: `Choose the key saved as ${keyId}, or enter your recovery code.`,
          isError: true,
        });
    },
  });
  return (
    <Button label="Get key from password manager" isBusy={isPending} onPress={() => mutate()} />
  );
}
