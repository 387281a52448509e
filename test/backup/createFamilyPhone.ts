import type { VaultRecord } from '@hearthfile/domain';
import type { RecordInput } from '@hearthfile/vault';

import { buildDocument, buildProfile, buildRecord } from '../builders';
import type { TestPhoneOptions } from '../createTestPhone';
import { type BackupPhone, createBackupPhone } from './createBackupPhone';

/** Longer than any shard of a test vault, so that its chunk can be found by size. */
export const PASSPORT_SCAN = buildDocument('passport scan '.repeat(1000), {
  fileName: 'Passport.jpg',
});

interface FamilyPhone extends BackupPhone {
  /** Maya Rivera. */
  profileId: string;
  /** Her passport, with `PASSPORT_SCAN` attached. */
  recordId: string;
}

/** The vault is not backed up yet. */
export async function createFamilyPhone(options?: TestPhoneOptions): Promise<FamilyPhone> {
  const phone = await createBackupPhone(options);
  const profile = await phone.vault.profiles.saveProfile(buildProfile());
  const record = await phone.vault.records.saveRecord(
    buildRecord(profile.id, { expiresOn: '2031-04-03', attachments: [PASSPORT_SCAN] }),
  );
  return { ...phone, profileId: profile.id, recordId: record.id };
}

export function addRecord(
  { vault, profileId }: FamilyPhone,
  overrides?: Partial<RecordInput>,
): Promise<VaultRecord> {
  return vault.records.saveRecord(buildRecord(profileId, overrides));
}

export async function countRecords({ vault }: BackupPhone): Promise<number> {
  const profiles = await vault.profiles.listProfiles();
  return profiles.reduce((total, profile) => total + profile.recordCount, 0);
}
