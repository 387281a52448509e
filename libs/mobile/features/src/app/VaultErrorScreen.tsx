import {
  Button,
  EmptyState,
  Screen,
  ScreenScrollView,
  useAnnouncement,
  useShowToast,
} from '@hearthfile/ui';
import { VaultOpenError, type VaultOpenErrorCode } from '@hearthfile/vault';
import { useMutation } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { ReplaceVaultButton } from '../backup/ReplaceVaultButton';
import { CORRUPTION_TITLE } from './CorruptionBanner';

type VaultErrorCode = VaultOpenErrorCode | 'corruptPage' | 'unknown';

const MESSAGES = {
  keyUnavailable:
    'This phone can’t find the key to your vault right now. Nothing has been changed.',
  databaseUnreadable: 'The vault on this phone is damaged. Nothing has been changed.',
  corruptPage: 'Try again to keep using the rest of it, or restore from a backup to replace it.',
  newerVersion: 'It was saved by a newer version of Hearthfile. Update the app to open it.',
  unknown: 'Nothing has been changed. Check that this phone has some free space, then try again.',
} satisfies Record<VaultErrorCode, string>;

const RESTORABLE_CODES: readonly VaultErrorCode[] = [
  'keyUnavailable',
  'databaseUnreadable',
  'corruptPage',
];

export function getVaultErrorCode(error: Error): VaultErrorCode {
  return error instanceof VaultOpenError ? error.code : 'unknown';
}

interface VaultErrorScreenProps {
  code: VaultErrorCode;
  onRetry: () => Promise<void>;
  onReplace: () => Promise<void>;
}

export function VaultErrorScreen({ code, onRetry, onReplace }: VaultErrorScreenProps): ReactNode {
  const showToast = useShowToast();
  const retry = useMutation({ mutationFn: onRetry });
  const replacement = useMutation({
    mutationFn: onReplace,
    onError: () =>
      showToast({
        message: 'Couldn’t start a restore. Restart this phone, then try again.',
        isError: true,
      }),
  });
  const title = code === 'corruptPage' ? CORRUPTION_TITLE : 'Couldn’t open your vault';
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          <Button
            label="Try again"
            isBusy={retry.isPending}
            isDisabled={replacement.isPending}
            onPress={() => retry.mutate()}
          />
          {RESTORABLE_CODES.includes(code) && (
            <ReplaceVaultButton
              isBusy={replacement.isPending}
              isDisabled={retry.isPending}
              onConfirm={() => replacement.mutate()}
            />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState icon={ShieldAlert} palette="warning" title={title} message={MESSAGES[code]} />
      </ScreenScrollView>
    </Screen>
  );
}
