import type { IsoDate, VaultDocument } from '@hearthfile/domain';
import type { HistoryEventSummary, ProfileSummary, RecordSummary, Vault } from '@hearthfile/vault';

export interface ProfileContent {
  profile: ProfileSummary;
  records: RecordSummary[];
  events: HistoryEventSummary[];
  documents: VaultDocument[];
}

export interface FormatOptions {
  today: IsoDate;
  /** Prints sensitive identifiers in full. */
  isRevealed: boolean;
}

/** Includes the records of hidden categories. Resolves null for a deleted profile. */
export async function loadProfileContent(
  vault: Vault,
  profileId: string,
): Promise<ProfileContent | null> {
  const [profile, records, events, documents] = await Promise.all([
    vault.profiles.getProfile(profileId),
    vault.records.listRecords(profileId),
    vault.events.listEvents(profileId),
    vault.documents.listAttachments(profileId),
  ]);
  return profile ? { profile, records, events, documents } : null;
}
