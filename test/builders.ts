import { createHash } from 'node:crypto';

import { DEFAULT_REMINDER_DAYS, type DocumentDraft } from '@hearthfile/domain';
import type { HistoryEventInput, ProfileInput, RecordInput } from '@hearthfile/vault';

export function buildProfile(overrides: Partial<ProfileInput> = {}): ProfileInput {
  return {
    kind: 'person',
    name: 'Maya Rivera',
    birthDate: null,
    species: null,
    photo: null,
    ...overrides,
  };
}

/** A passport, unless `overrides` has another `typeCode` and `values`. */
export function buildRecord(profileId: string, overrides: Partial<RecordInput> = {}): RecordInput {
  return {
    profileId,
    typeCode: 'passport',
    values: { surname: 'Rivera' },
    notes: '',
    expiresOn: null,
    reminderDays: DEFAULT_REMINDER_DAYS,
    onTimeline: false,
    timelineDate: null,
    attachments: [],
    ...overrides,
  };
}

export function buildEvent(
  profileId: string,
  overrides: Partial<HistoryEventInput> = {},
): HistoryEventInput {
  return {
    profileId,
    kind: 'fall',
    startDate: '2026-10-03',
    endDate: null,
    notes: '',
    attachments: [],
    ...overrides,
  };
}

export function buildDocument(
  content: string | Uint8Array,
  overrides: Partial<DocumentDraft> = {},
): DocumentDraft {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    mime: 'image/jpeg',
    fileName: 'Scan.jpg',
    pageCount: 1,
    ocrText: null,
    bytes,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    ...overrides,
  };
}
