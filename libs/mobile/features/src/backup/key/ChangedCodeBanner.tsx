import { type Action, Banner } from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

export function ChangedCodeBanner({ action }: { action?: Action }): ReactNode {
  const advice = action ? 'Save the new one.' : 'Save the new one from Settings first.';
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title="Your recovery code has changed"
      message={`The code you saved before won’t open this phone’s new backups. ${advice}`}
      action={action}
    />
  );
}
