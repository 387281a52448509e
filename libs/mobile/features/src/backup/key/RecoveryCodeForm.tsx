import {
  Button,
  EditorBar,
  FormScrollView,
  Screen,
  Text,
  TextField,
  useSystemBack,
} from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { useBackup } from '../useBackup';
import { describeKeyImport } from './describeKeyImport';

interface RecoveryCodeFormProps {
  keyId: string;
  code: string;
  onChange: (code: string) => void;
  onImport: () => void;
  onCancel: () => void;
}

export function RecoveryCodeForm({
  keyId,
  code,
  onChange,
  onImport,
  onCancel,
}: RecoveryCodeFormProps): ReactNode {
  const { keys } = useBackup();
  const keyImport = useVaultMutation(
    () => keys.importRecoveryCode(code, keyId),
    ({ status }) => {
      if (status === 'imported') onImport();
    },
  );
  useSystemBack(onCancel);

  function handleChange(text: string): void {
    keyImport.reset();
    onChange(text);
  }

  return (
    <Screen
      header={
        <EditorBar title="Enter your code" cancelAction={{ label: 'Cancel', onPress: onCancel }} />
      }
      footer={
        <Button
          label="Open backup"
          isBusy={keyImport.isPending}
          onPress={() => keyImport.mutate()}
        />
      }
    >
      <FormScrollView>
        <TextField
          label="Recovery code"
          kind="code"
          placeholder="XXXX-XXXX-XXXX-…"
          value={code}
          error={keyImport.data && describeKeyImport(keyImport.data)}
          onChange={handleChange}
        />
        <Text variant="secondary" color="textMuted">
          It’s on the page you printed, or in Settings on your old phone. Capitals, spaces and
          dashes don’t matter.
        </Text>
      </FormScrollView>
    </Screen>
  );
}
