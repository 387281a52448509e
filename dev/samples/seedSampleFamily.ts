import { readFile } from 'node:fs/promises';

import type { DeviceServices } from '@hearthfile/device';
import { DEFAULT_REMINDER_DAYS, type DocumentDraft } from '@hearthfile/domain';
import { openVault, type Vault } from '@hearthfile/vault';
import { upperFirst } from 'es-toolkit';

import { nodeCrypto } from '../stand-ins/nodeCrypto';
import { readFileContent } from '../stand-ins/readFileContent';
import { SAMPLE_FAMILY } from './family';
import type { SampleProfile, SampleRecord } from './family/SampleProfile';
import { getSamplePath } from './getSamplePath';
import type { SampleFileName } from './sampleFileNames';

const DISCHARGE_SUMMARY_PAGE_COUNT = 4;

async function readDocumentDraft(fileName: SampleFileName): Promise<DocumentDraft> {
  const path = getSamplePath(fileName);
  const { bytes } = readFileContent(path);
  const isPdf = fileName === 'discharge-summary.pdf';
  return {
    bytes,
    fileName: upperFirst(fileName.replaceAll('-', ' ')),
    mime: isPdf ? 'application/pdf' : 'image/jpeg',
    pageCount: isPdf ? DISCHARGE_SUMMARY_PAGE_COUNT : 1,
    ocrText: await readFile(`${path}.txt`, 'utf8'),
    sha256: await nodeCrypto.computeSha256(bytes),
  };
}

async function seedRecord(
  vault: Vault,
  profileId: string,
  [typeCode, values, options = {}]: SampleRecord,
): Promise<void> {
  const { expiresOn = null, timelineDate = null, notes = '', fileNames = [], edits = [] } = options;
  const attachments = await Promise.all(fileNames.map(readDocumentDraft));
  let record = await vault.records.saveRecord({
    profileId,
    typeCode,
    values,
    notes,
    expiresOn,
    reminderDays: DEFAULT_REMINDER_DAYS,
    onTimeline: timelineDate !== null,
    timelineDate,
    attachments,
  });
  for (const edit of edits) {
    record = await vault.records.saveRecord({
      ...record,
      ...edit,
      values: { ...record.values, ...edit.values },
      attachments,
    });
  }
}

async function seedProfile(vault: Vault, profile: SampleProfile): Promise<void> {
  const { kind, name, birthDate = null, species = null, records, events = [] } = profile;
  const { id } = await vault.profiles.saveProfile({ kind, name, birthDate, species, photo: null });
  for (const record of records) await seedRecord(vault, id, record);
  for (const { fileNames = [], endDate = null, ...event } of events) {
    const attachments = await Promise.all(fileNames.map(readDocumentDraft));
    await vault.events.saveEvent({ ...event, profileId: id, endDate, attachments });
  }
}

/** Call it on a fresh install, before the app starts. */
export async function seedSampleFamily(
  services: Omit<DeviceServices, 'filePicker' | 'htmlToPdfConverter'>,
): Promise<void> {
  const vault = await openVault(services);
  for (const profile of SAMPLE_FAMILY) await seedProfile(vault, profile);
  // `promptedKeyIds` suppresses the one-time recovery code suggestion on Home.
  const { keyId } = await services.keyStore.create();
  await vault.backupState.updateState(() => ({ keyId, savedKeyIds: [], promptedKeyIds: [keyId] }));
  await vault.close();
  await services.settingsStore.setItem('settings', JSON.stringify({ isFirstRunComplete: true }));
}
