import type { ReminderSummary } from '@hearthfile/vault';
import type { UseQueryResult } from '@tanstack/react-query';
import { partition } from 'es-toolkit';

import { useToday } from '../app/useToday';
import { useVaultQuery } from '../app/vaultQueries';
import { attachProfiles, type WithProfile } from '../profiles/attachProfiles';

export type ListedReminder = WithProfile<ReminderSummary>;

interface ReminderLists {
  activeReminders: ListedReminder[];
  dismissedReminders: ListedReminder[];
}

export function useReminders(): UseQueryResult<ReminderLists> {
  return useVaultQuery(['reminders', useToday()], async (vault) => {
    const reminders = attachProfiles(
      await vault.reminders.listReminders(),
      await vault.profiles.listProfiles(),
    );
    const [dismissedReminders, activeReminders] = partition(
      reminders,
      ({ state }) => state === 'dismissed',
    );
    return { activeReminders, dismissedReminders };
  });
}

/** Overdue or due now, by expiry. Empty while loading. */
export function useDueReminders(): ReminderSummary[] {
  const today = useToday();
  return (
    useVaultQuery(['dueReminders', today], (vault) => vault.reminders.listDueReminders(today))
      .data ?? []
  );
}
