import {
  getRecordStatus,
  getToday,
  type IsoDate,
  type Reminder,
  toIsoDate,
  type VaultRecord,
} from '@hearthfile/domain';
import { sortBy } from 'es-toolkit';

import type { Connection } from '../database/Database';
import { selectJson } from '../database/selectJson';
import { selectRows } from '../database/selectRows';
import { writeRows } from '../database/writeRows';
import type { VaultContext } from './VaultContext';

/** A reminder with the parts of its record that a list shows. */
export interface ReminderSummary
  extends Reminder, Pick<VaultRecord, 'profileId' | 'typeCode' | 'values' | 'reminderDays'> {
  expiresOn: IsoDate;
}

/** The columns that follow this phone's clock, time zone and pending notifications. */
export type ReminderSchedule = Pick<Reminder, 'fireAt' | 'notificationId' | 'state'>;

export interface ScheduleUpdate {
  previous: Reminder;
  next: ReminderSchedule;
}

export interface ReminderRepository {
  /** By expiry, dismissed ones included. A record that is deleted, stopped or ended has none. */
  listReminders(): Promise<ReminderSummary[]>;
  /** Those of `listReminders` that are overdue or due now, and not dismissed. */
  listDueReminders(today: IsoDate): Promise<ReminderSummary[]>;
  setDismissed(recordId: string, isDismissed: boolean): Promise<void>;
  /** Emits no change event. Skips a reminder that has changed since `previous` was read. */
  updateSchedules(updates: readonly ScheduleUpdate[]): Promise<void>;
}

function buildReminderQuery(condition: string): string {
  return `
    SELECT json_group_array(json_object(
      'id', reminders.id, 'recordId', recordId, 'fireAt', fireAt, 'state', state,
      'notificationId', notificationId, 'profileId', profileId, 'typeCode', typeCode,
      'values', json("values"), 'expiresOn', expiresOn, 'reminderDays', reminderDays
    )) AS json
    FROM records JOIN reminders ON reminders.recordId = records.id
    WHERE expiresOn IS NOT NULL AND deletedAt IS NULL AND ${condition}`;
}

const SELECT_REMINDERS = buildReminderQuery('TRUE');
const SELECT_DUE_REMINDERS = buildReminderQuery(
  `state != 'dismissed' AND julianday(expiresOn) - reminderDays <= julianday(?)`,
);

const UPDATE_SCHEDULE = `
  UPDATE reminders SET fireAt = ?, notificationId = ?, state = ?
  WHERE id = ? AND fireAt = ? AND state = ?`;

/** A course of medication that ends before its reminder fires needs no refill either. */
function isApplicable(reminder: ReminderSummary, today: IsoDate): boolean {
  const fireDate = reminder.values.endDate ? toIsoDate(new Date(reminder.fireAt)) : today;
  return !getRecordStatus(reminder, fireDate > today ? fireDate : today)?.isInactive;
}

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
  async function readReminders(
    today: IsoDate,
    sql: string,
    parameters?: string[],
  ): Promise<ReminderSummary[]> {
    const reminders = await database.runRead((connection) =>
      selectJson<ReminderSummary[]>(connection, sql, parameters),
    );
    return sortBy(
      reminders.filter((reminder) => isApplicable(reminder, today)),
      ['expiresOn'],
    );
  }

  return {
    listReminders: () => readReminders(getToday(), SELECT_REMINDERS),

    listDueReminders: (today) => readReminders(today, SELECT_DUE_REMINDERS, [today]),

    setDismissed(recordId, isDismissed) {
      return database.commitChange(async (connection) => {
        const reminder = await findReminder(connection, recordId);
        if (!reminder) throw new RangeError(`recordId ${recordId} has no reminder`);
        const state = isDismissed ? 'dismissed' : 'scheduled';
        await writeRows(connection, { reminders: [{ ...reminder, state }] });
      });
    },

    async updateSchedules(updates) {
      if (updates.length === 0) return;
      const statements = updates.map(({ previous, next }) => ({
        sql: UPDATE_SCHEDULE,
        parameters: [
          next.fireAt,
          next.notificationId,
          next.state,
          previous.id,
          previous.fireAt,
          previous.state,
        ],
      }));
      await database.runTransaction((connection) => connection.executeBatch(statements));
    },
  };
}
