import {
  describeProfile,
  formatAge,
  getRecordSubtitle,
  getRecordTitle,
  getRecordType,
  type IsoDate,
  joinDetails,
  listFilledFields,
  type Profile,
  type VaultRecord,
} from '@hearthfile/domain';
import { partition, uniq } from 'es-toolkit';

import { getFieldText } from '../listRecordDetails';
import type { CareBlock, Printout } from '../Printout';
import type { FormatOptions, ProfileContent } from '../ProfileContent';
import { filterByType, findLastUpdated } from '../selectRecords';
import { GUIDE_SECTIONS, type GuideSectionCode } from './guideSections';
import { listCareRecords } from './listCareRecords';

interface GuideDefinition {
  title: string;
  /** In print order. */
  sectionCodes: readonly GuideSectionCode[];
}

const SUPPORT_GUIDE: GuideDefinition = {
  title: 'Support Guide',
  sectionCodes: [
    'allergies',
    'contacts',
    'medications',
    'emergencySteps',
    'feeding',
    'routines',
    'communication',
    'calming',
    'health',
    'aboutPerson',
  ],
};

const PET_CARE_GUIDE: GuideDefinition = {
  title: 'Pet Care Guide',
  sectionCodes: [
    'allergies',
    'contacts',
    'vet',
    'petFeeding',
    'medications',
    'emergencySteps',
    'routines',
    'behavior',
    'health',
    'aboutPet',
  ],
};

export interface GuideSelection {
  sectionCodes: readonly GuideSectionCode[];
  note: string;
  isRevealed: boolean;
}

export interface GuideSection {
  code: GuideSectionCode;
  label: string;
  /** One line on what the section prints. Null when it prints nothing. */
  summary: string | null;
  hasRecords: boolean;
  hasSensitiveValues: boolean;
  primaryTypeCode: string;
}

export function getGuideDefinition({ kind }: Pick<Profile, 'kind'>): GuideDefinition {
  return kind === 'pet' ? PET_CARE_GUIDE : SUPPORT_GUIDE;
}

function summarizeRecord(record: VaultRecord): string {
  const hasTitleKeys = getRecordType(record.typeCode).titleKeys.length > 0;
  if (hasTitleKeys) return getRecordTitle(record);
  return getRecordSubtitle(record) || getRecordTitle(record);
}

export function listGuideSections(
  { profile, records }: ProfileContent,
  today: IsoDate,
): GuideSection[] {
  const careRecords = listCareRecords(records, today);

  return getGuideDefinition(profile).sectionCodes.map((code) => {
    const { label, typeCodes, buildBlocks } = GUIDE_SECTIONS[code];
    const sectionRecords = filterByType(careRecords, typeCodes);
    const absenceBlock = buildBlocks(careRecords, { today, isRevealed: false }).find(
      (block) => block.kind === 'text',
    );
    return {
      code,
      label,
      summary: uniq(sectionRecords.map(summarizeRecord)).join(', ') || (absenceBlock?.text ?? null),
      hasRecords: sectionRecords.length > 0,
      hasSensitiveValues: sectionRecords
        .flatMap(listFilledFields)
        .some(({ field }) => field.isSensitive),
      primaryTypeCode: typeCodes[0],
    };
  });
}

function describePerson(
  profile: Profile,
  records: readonly VaultRecord[],
  options: FormatOptions,
): string {
  const preferredName = getFieldText(
    findLastUpdated(records, ['personalBackground']),
    'preferredName',
    options,
  );
  return joinDetails([
    preferredName && `Likes to be called ${preferredName}`,
    describeProfile(profile, options.today),
  ]);
}

function describePet(
  { species, birthDate }: Profile,
  records: readonly VaultRecord[],
  options: FormatOptions,
): string {
  const petDetails = findLastUpdated(records, ['petDetails']);
  return joinDetails([
    getFieldText(petDetails, 'breed', options) || species,
    birthDate && formatAge(birthDate, options.today),
    getFieldText(findLastUpdated(records, ['petWeight']), 'weight', options),
    getFieldText(petDetails, 'colorAndMarkings', options),
  ]);
}

function buildNoteBlocks(note: string): CareBlock[] {
  return note ? [{ kind: 'text', heading: { text: 'A note from the family' }, text: note }] : [];
}

export function buildGuide(
  { profile, records }: ProfileContent,
  selection: GuideSelection,
  today: IsoDate,
): Printout {
  const { title, sectionCodes } = getGuideDefinition(profile);
  const options = { today, isRevealed: selection.isRevealed };
  const careRecords = listCareRecords(records, today);
  const sections = sectionCodes
    .filter((code) => selection.sectionCodes.includes(code))
    .map((code) => GUIDE_SECTIONS[code]);
  const selectedRecords = filterByType(
    careRecords,
    sections.flatMap(({ typeCodes }) => typeCodes),
  );
  const [allergySections, otherSections] = partition(
    sections,
    (section) => section === GUIDE_SECTIONS.allergies,
  );
  const describeSubject = profile.kind === 'pet' ? describePet : describePerson;

  return {
    title,
    profile,
    subtitle: describeSubject(profile, selectedRecords, options),
    blocks: [
      ...allergySections.flatMap((section) => section.buildBlocks(careRecords, options)),
      ...buildNoteBlocks(selection.note.trim()),
      ...otherSections.flatMap((section) => section.buildBlocks(careRecords, options)),
    ],
  };
}
