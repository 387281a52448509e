import type { IsoDate, Reminder, VaultRecord } from '@hearthfile/domain';

import type { Connection } from '../database/Database';
import { selectRows } from '../database/selectRows';
import { writeRows } from '../database/writeRows';
import type { VaultContext } from './VaultContext';

/** A reminder with the parts of its record that a list shows. */
export interface ReminderSummary
  extends Reminder, Pick<VaultRecord, 'profileId' | 'typeCode' | 'values' | 'reminderDays'> {
  expiresOn: IsoDate;
}

export interface ReminderRepository {
  /** The reminders of all live records, dismissed ones included, by expiry. */
  listReminders(): Promise<ReminderSummary[]>;
  setDismissed(recordId: string, isDismissed: boolean): Promise<void>;
}

const SELECT_REMINDERS = `
  SELECT reminders.*, profileId, typeCode, "values", expiresOn, reminderDays
  FROM records JOIN reminders ON reminders.recordId = records.id
  WHERE expiresOn IS NOT NULL AND deletedAt IS NULL ORDER BY expiresOn`;

export async function findReminder(
  connection: Connection,
  recordId: string,
): Promise<Reminder | null> {
  const [reminder] = await selectRows<Reminder>(
    connection,
    'SELECT * FROM reminders WHERE recordId = ?',
    [recordId],
  );
  return reminder ?? null;
}

export function createReminderRepository({ database }: VaultContext): ReminderRepository {
  return {
    listReminders() {
      return database.runRead((connection) => selectRows(connection, SELECT_REMINDERS));
    },

    setDismissed(recordId, isDismissed) {
      return database.commitChange(async (connection) => {
        const reminder = await findReminder(connection, recordId);
        if (!reminder) throw new RangeError(`recordId ${recordId} has no reminder`);
        const state = isDismissed ? 'dismissed' : 'scheduled';
        await writeRows(connection, { reminders: [{ ...reminder, state }] });
      });
    },
  };
}
