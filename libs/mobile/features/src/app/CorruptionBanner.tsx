import { type Action, Banner } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { createContext, type ReactNode, useContext } from 'react';

export const CORRUPTION_TITLE = 'Part of your vault is damaged';

/** Ends the session and shows `VaultErrorScreen`. Null unless the session read a corrupt page. */
export const ShowVaultErrorContext = createContext<(() => void) | null>(null);

interface CorruptionNotice {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

export function useCorruptionNotice(): CorruptionNotice | null {
  const showVaultError = useContext(ShowVaultErrorContext);
  if (!showVaultError) return null;
  return {
    icon: ShieldAlert,
    title: CORRUPTION_TITLE,
    message: 'Some things won’t open, and backups and reminders may stop.',
    action: { label: 'See how to fix it', onPress: showVaultError },
  };
}

export function CorruptionBanner(): ReactNode {
  const notice = useCorruptionNotice();
  return notice && <Banner tone="danger" {...notice} />;
}
