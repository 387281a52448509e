import { type Action, Banner } from '@hearthfile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

const MESSAGE = 'The code you saved before won’t open this phone’s new backups.';

export function ChangedCodeBanner({ action }: { action?: Action }): ReactNode {
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      title="Your recovery code has changed"
      message={action ? MESSAGE : `${MESSAGE} Save the new one from Settings first.`}
      action={action}
    />
  );
}
