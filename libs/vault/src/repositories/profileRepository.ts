import {
  type Attachment,
  type Profile,
  profileSchema,
  type VaultDocument,
} from '@hearthfile/domain';

import type { Connection } from '../database/Database';
import { requireLiveRow, selectRows, selectRowsByIds } from '../database/selectRows';
import { writeRows } from '../database/writeRows';
import { planAttachments } from './planAttachments';
import type { VaultContext } from './VaultContext';

export interface ProfileSummary extends Profile {
  photo: VaultDocument | null;
  recordCount: number;
}

export interface ProfileInput extends Pick<Profile, 'kind' | 'name' | 'birthDate' | 'species'> {
  /** Omitted for a new profile. */
  id?: string;
  photo: Attachment | null;
}

export interface ProfileRepository {
  /** In the order of their creation. */
  listProfiles(): Promise<ProfileSummary[]>;
  /** Resolves null for a deleted profile. */
  getProfile(profileId: string): Promise<ProfileSummary | null>;
  saveProfile(input: ProfileInput): Promise<Profile>;
}

const SELECT_PROFILES = `
  SELECT *,
    (SELECT count(*) FROM records WHERE profileId = profiles.id AND deletedAt IS NULL) AS recordCount
  FROM profiles WHERE deletedAt IS NULL AND (?1 IS NULL OR id = ?1)
  ORDER BY createdAt, rowid`;

/** Selects every profile when `profileId` is null. */
async function selectProfiles(
  connection: Connection,
  profileId: string | null,
): Promise<ProfileSummary[]> {
  const profiles = await selectRows<Omit<ProfileSummary, 'photo'>>(connection, SELECT_PROFILES, [
    profileId,
  ]);
  const photoIds = profiles.flatMap((profile) => profile.photoId ?? []);
  const photos = await selectRowsByIds(connection, 'documents', photoIds);
  return profiles.map((profile) => ({
    ...profile,
    photo: photos.find((photo) => photo.id === profile.photoId) ?? null,
  }));
}

export function createProfileRepository({
  services: { crypto },
  database,
  fileStore,
}: VaultContext): ProfileRepository {
  return {
    listProfiles() {
      return database.runRead((connection) => selectProfiles(connection, null));
    },

    async getProfile(profileId) {
      const [profile] = await database.runRead((connection) =>
        selectProfiles(connection, profileId),
      );
      return profile ?? null;
    },

    saveProfile({ photo, ...input }) {
      const photos = photo ? [photo] : [];
      return fileStore.commitWithFiles(photos, async (connection) => {
        const previous = input.id ? await requireLiveRow(connection, 'profiles', input.id) : null;
        const id = previous?.id ?? (await crypto.generateUuid());
        const storedPhotos = await selectRowsByIds(
          connection,
          'documents',
          previous?.photoId ? [previous.photoId] : [],
        );
        const { addedDocuments, removedDocuments } = await planAttachments(
          crypto,
          { profileId: id, recordId: null },
          storedPhotos,
          photos,
        );
        const [currentPhoto] = photo ? [...addedDocuments, ...storedPhotos] : [];

        const now = new Date().toISOString();
        const profile = profileSchema.parse({
          ...input,
          id,
          photoId: currentPhoto?.id ?? null,
          createdAt: previous?.createdAt ?? now,
          updatedAt: now,
          deletedAt: null,
        });
        await writeRows(connection, {
          profiles: [profile],
          documents: [...addedDocuments, ...removedDocuments],
        });
        return profile;
      });
    },
  };
}
