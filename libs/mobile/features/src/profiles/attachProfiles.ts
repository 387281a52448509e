import type { ProfileSummary } from '@hearthfile/vault';
import { keyBy } from 'es-toolkit';

export type WithProfile<Item> = Item & { profile: ProfileSummary };

/** Omits an item whose profile was deleted between the two reads. */
export function attachProfiles<Item extends { profileId: string }>(
  items: readonly Item[],
  profiles: readonly ProfileSummary[],
): WithProfile<Item>[] {
  const profilesById = keyBy(profiles, ({ id }) => id);
  return items.flatMap((item) => {
    const profile = profilesById[item.profileId];
    return profile ? [{ ...item, profile }] : [];
  });
}
