import { ConfirmationSheet } from '@hearthfile/ui';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../navigation/routes';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  message: string;
}

/** While active, asks before the screen is left by any button or gesture. */
export function DiscardGuard({ isActive, title, message }: DiscardGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
