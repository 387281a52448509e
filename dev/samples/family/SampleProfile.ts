import {
  type FieldValues,
  type HistoryEvent,
  type IsoDate,
  type ProfileKind,
  toIsoDate,
} from '@hearthfile/domain';
import { addDays } from 'date-fns';

import type { SampleFileName } from '../sampleFileNames';

interface SampleRecordOptions {
  expiresOn?: IsoDate;
  /** Puts the record on the timeline. */
  timelineDate?: IsoDate;
  notes?: string;
  fileNames?: SampleFileName[];
  /** Each is saved in turn, which writes one revision. */
  edits?: { values: FieldValues; expiresOn?: IsoDate }[];
}

export type SampleRecord = [typeCode: string, values: FieldValues, options?: SampleRecordOptions];

interface SampleEvent extends Pick<HistoryEvent, 'kind' | 'startDate' | 'notes'> {
  endDate?: IsoDate;
  fileNames?: SampleFileName[];
}

export interface SampleProfile {
  kind: ProfileKind;
  name: string;
  birthDate?: IsoDate;
  species?: string;
  records: SampleRecord[];
  events?: SampleEvent[];
}

/** Keeps one record overdue and one due on any day. The dates drawn on the sample files are fixed. */
export function addDaysToToday(dayCount: number): IsoDate {
  return toIsoDate(addDays(new Date(), dayCount));
}
