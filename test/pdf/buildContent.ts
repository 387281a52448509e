import { randomUUID } from 'node:crypto';

import type { FieldValues, HistoryEvent, VaultDocument, VaultRecord } from '@hearthfile/domain';
import type { ProfileContent } from '@hearthfile/pdf';
import type { HistoryEventSummary, ProfileSummary, RecordSummary } from '@hearthfile/vault';

import { buildDocument, buildEvent, buildProfile, buildRecord } from '../builders';

export const TODAY = '2027-01-09';

const PROFILE_ID = randomUUID();
const TIMESTAMPS = {
  createdAt: '2027-01-01T12:00:00.000Z',
  updatedAt: '2027-01-01T12:00:00.000Z',
  deletedAt: null,
};

export function buildStoredProfile(overrides: Partial<ProfileSummary> = {}): ProfileSummary {
  return {
    ...buildProfile(),
    ...TIMESTAMPS,
    id: PROFILE_ID,
    photo: null,
    photoId: null,
    recordCount: 0,
    ...overrides,
  };
}

export function buildStoredRecord(
  typeCode: string,
  values: FieldValues,
  overrides: Partial<VaultRecord> = {},
): RecordSummary {
  return {
    ...buildRecord(PROFILE_ID, { typeCode, values }),
    ...TIMESTAMPS,
    id: randomUUID(),
    documentCount: 0,
    reminderState: null,
    ...overrides,
  };
}

export function buildStoredEvent(overrides: Partial<HistoryEvent> = {}): HistoryEventSummary {
  return {
    ...buildEvent(PROFILE_ID),
    id: randomUUID(),
    documentIds: [],
    documentCount: 0,
    deletedAt: null,
    ...overrides,
  };
}

/** Documents with the same `fileName` have the same content. */
export function buildStoredDocument(fileName: string, recordId: string | null): VaultDocument {
  const { bytes, ...draft } = buildDocument(fileName, { fileName });
  return {
    ...draft,
    ...TIMESTAMPS,
    id: randomUUID(),
    profileId: PROFILE_ID,
    recordId,
    sizeBytes: bytes.length,
  };
}

export function buildContent(
  records: RecordSummary[],
  overrides: Partial<ProfileContent> = {},
): ProfileContent {
  return { profile: buildStoredProfile(), records, events: [], documents: [], ...overrides };
}
