import { foldText, type IsoDate, type Profile } from '@hearthfile/domain';
import { intersection } from 'es-toolkit';

import type { Extraction } from '../extraction/types';

type Holder = Pick<Extraction, 'holderName' | 'holderBirthDate'>;
type ProfileIdentity = Pick<Profile, 'id' | 'kind' | 'name' | 'birthDate'>;

interface ProfileMatch {
  profileId: string;
  isNameMatch: boolean;
  isBirthDateMatch: boolean;
}

/** Words that families put before a name, and that documents do not print. */
const FORM_OF_ADDRESS_PATTERN =
  /^(grandma|grandpa|granny|grandad|nana|aunt|auntie|uncle|baby|mr|mrs|ms|dr)\.? /;

function splitNameWords(name: string): string[] {
  return (
    foldText(name)
      .replace(FORM_OF_ADDRESS_PATTERN, '')
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

/** The number of shared words, or 0 when the names are not the same person's. */
function scoreName(profile: ProfileIdentity, holderName: string | null): number {
  const [givenName = '', ...otherWords] = splitNameWords(profile.name);
  const holderWords = splitNameWords(holderName ?? '');
  if (!holderWords.includes(givenName)) return 0;
  const sharedWordCount = intersection(otherWords, holderWords).length;
  const hasDifferentSurname =
    otherWords.length > 0 && holderWords.length > 1 && sharedWordCount === 0;
  return hasDifferentSurname ? 0 : 1 + sharedWordCount;
}

/** A document of unknown origin may have been read with the day and month exchanged. */
function isSameBirthDate(profileDate: IsoDate | null, holderDate: IsoDate | null): boolean {
  return (
    holderDate !== null &&
    [holderDate, holderDate.replace(/-(\d\d)-(\d\d)/, '-$2-$1')].includes(profileDate ?? '')
  );
}

/** Suggests the profile that a document is about. Null when none matches, or two match equally. */
export function matchProfile(
  profiles: readonly ProfileIdentity[],
  { holderName, holderBirthDate }: Holder,
): ProfileMatch | null {
  const [best, runnerUp] = profiles
    .filter(({ kind }) => kind !== 'home')
    .map((profile) => {
      const nameScore = scoreName(profile, holderName);
      const isBirthDateMatch = isSameBirthDate(profile.birthDate, holderBirthDate);
      // A child's middle name is often a parent's first name.
      const isFirstNameMatch =
        nameScore > 0 && splitNameWords(profile.name)[0] === splitNameWords(holderName ?? '')[0];
      const signalCount = [nameScore > 0, isFirstNameMatch, isBirthDateMatch].filter(
        Boolean,
      ).length;
      return { profileId: profile.id, nameScore, isBirthDateMatch, signalCount };
    })
    .filter(({ signalCount }) => signalCount > 0)
    .sort(
      (first, second) =>
        second.signalCount - first.signalCount || second.nameScore - first.nameScore,
    );
  if (
    !best ||
    (best.signalCount === runnerUp?.signalCount && best.nameScore === runnerUp.nameScore)
  )
    return null;
  return {
    profileId: best.profileId,
    isNameMatch: best.nameScore > 0,
    isBirthDateMatch: best.isBirthDateMatch,
  };
}

/** Names what the document contradicts. A home's documents carry a person's name, so they never do. */
export function findHolderMismatch(
  profile: ProfileIdentity,
  { holderName, holderBirthDate }: Holder,
): 'name' | 'birthDate' | null {
  if (profile.kind === 'home') return null;
  if (holderName && scoreName(profile, holderName) === 0) return 'name';
  return profile.birthDate &&
    holderBirthDate &&
    !isSameBirthDate(profile.birthDate, holderBirthDate)
    ? 'birthDate'
    : null;
}
