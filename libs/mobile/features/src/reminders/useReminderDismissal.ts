import { useShowToast } from '@hearthfile/ui';

import { useVaultMutation } from '../app/vaultQueries';

interface ReminderDismissal {
  /** Offers Undo. */
  dismissReminder: (recordId: string) => void;
  restoreReminder: (recordId: string) => void;
}

export function useReminderDismissal(): ReminderDismissal {
  const showToast = useShowToast();
  const { mutate: restoreReminder } = useVaultMutation(
    (vault, recordId: string) => vault.reminders.setDismissed(recordId, false),
    () => showToast({ message: 'Reminder is back on' }),
  );
  const { mutate: dismissReminder } = useVaultMutation(
    (vault, recordId: string) => vault.reminders.setDismissed(recordId, true),
    (_result, recordId) =>
      showToast({
        message: 'Reminder dismissed',
        action: { label: 'Undo', onPress: () => restoreReminder(recordId) },
      }),
  );
  return { dismissReminder, restoreReminder };
}
