import {
  Banner,
  Button,
  EmptyState,
  ScreenScrollView,
  ScreenTitle,
  Text,
  useShowToast,
} from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { Page } from '../../common/Page';
import { useLockMethod } from '../../lock/useLockMethod';
import { useAppNavigation } from '../../navigation/routes';
import { useBackup, useBackupStatus } from '../useBackup';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { useRecoveryCodePrinting, useRecoveryCodeReveal } from './useRecoveryCode';

export function RecoveryCodeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const lockMethod = useLockMethod();
  const reveal = useRecoveryCodeReveal();
  const { data: code, reset: hideCode } = reveal;
  useEffect(() => navigation.addListener('blur', hideCode), [hideCode, navigation]);

  const footer = code ? (
    <RecoveryCodeActions code={code} />
  ) : (
    <Button
      variant="security"
      icon={lockMethod.icon}
      label="Show recovery code"
      isBusy={reveal.isPending}
      onPress={() => reveal.mutate()}
    />
  );
  return (
    <Page name="Recovery code" footer={footer}>
      <ScreenScrollView>
        <ScreenTitle
          title="Recovery code"
          subtitle="A spare key to your backups, in case a new phone doesn’t get the key by itself."
        />
        {code ? (
          <>
            <RecoveryCodeCard code={code} />
            <Banner
              tone="neutral"
              icon={ShieldCheck}
              title="Keep it with your important papers"
              message="Anyone who has both this code and your cloud account can read your records. We don’t have a copy."
            />
          </>
        ) : (
          <EmptyState
            icon={KeyRound}
            palette="security"
            title="For your eyes only"
            message="We’ll check it’s you first. Then print the code or write it down."
          />
        )}
      </ScreenScrollView>
    </Page>
  );
}

function RecoveryCodeActions({ code }: { code: string }): ReactNode {
  const navigation = useAppNavigation();
  const { keys } = useBackup();
  const showToast = useShowToast();
  const hasPasswordManager = useBackupStatus((status) => status.hasPasswordManager);
  const printing = useRecoveryCodePrinting();
  const confirmation = useVaultMutation(
    () => keys.markKeySaved(),
    () => {
      showToast({ message: 'You can see the code again in Settings' });
      navigation.goBack();
    },
  );
  return (
    <>
      {/* Android's print preview is a system activity, which the lock gate cannot cover. */}
      {hasPasswordManager && (
        <Text variant="caption" color="textMuted" align="center">
          Close the print preview afterwards: it doesn’t lock.
        </Text>
      )}
      <Button
        icon={Printer}
        label="Print"
        isBusy={printing.isPending}
        onPress={() => printing.mutate(code)}
      />
      <Button
        variant="secondary"
        label="I’ve saved it"
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate()}
      />
    </>
  );
}
