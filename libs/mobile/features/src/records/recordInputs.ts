import { DEFAULT_REMINDER_DAYS } from '@hearthfile/domain';
import type { RecordDetail, RecordInput } from '@hearthfile/vault';

export function createEmptyRecord(profileId: string, typeCode: string): RecordInput {
  return {
    profileId,
    typeCode,
    values: {},
    notes: '',
    expiresOn: null,
    reminderDays: DEFAULT_REMINDER_DAYS,
    onTimeline: false,
    timelineDate: null,
    attachments: [],
  };
}

export function toRecordInput({ record, documents }: RecordDetail): RecordInput {
  return { ...record, attachments: documents };
}
