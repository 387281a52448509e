import type { TintName } from '@hearthfile/design-tokens';

import { formatAge, formatDate } from '../dates/formatting';
import type { IsoDate } from '../entities/primitives';
import type { Profile } from '../entities/profile';
import { joinDetails } from '../text/phrases';

type ProfileIdentity = Pick<Profile, 'kind' | 'name'>;

const PERSON_TINTS = ['indigo', 'cyan', 'rose', 'orange', 'fuchsia', 'blue', 'yellow'] as const;
const HONORIFIC_PATTERN = /^(mr|mrs|ms|miss|dr|aunt|auntie|uncle|grandma|grandpa)\.?$/i;

/** A person's first name, or the whole name of a pet or home. */
export function getShortName({ kind, name }: ProfileIdentity): string {
  if (kind !== 'person') return name;
  const words = name.split(/\s+/);
  return words.slice(0, HONORIFIC_PATTERN.test(words[0] ?? '') ? 2 : 1).join(' ');
}

/** "Maya’s" */
export function getPossessiveName(profile: ProfileIdentity): string {
  return `${getShortName(profile)}’s`;
}

/** The first letters of the first and last word. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** A person's tint depends only on the name, so it is the same on screen and in a PDF. */
export function getProfileTint({ kind, name }: ProfileIdentity): TintName {
  if (kind === 'pet') return 'lime';
  if (kind === 'home') return 'teal';
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PERSON_TINTS[checksum % PERSON_TINTS.length] ?? 'indigo';
}

/** "78 years · Born May 22, 1948", after the species for a pet. */
export function describeProfile(
  { species, birthDate }: Pick<Profile, 'species' | 'birthDate'>,
  today: IsoDate,
): string {
  return joinDetails([
    species,
    birthDate && formatAge(birthDate, today),
    birthDate && `Born ${formatDate(birthDate)}`,
  ]);
}
