import { getRecordType, type VaultRecord } from '@hearthfile/domain';

import { buildFieldTable, buildTable, getTypeHeading } from '../buildTable';
import { STATUS_KEYS } from '../describeAbsence';
import { MEDICATION_TYPE_CODES } from '../groupMedications';
import type { CareBlock } from '../Printout';
import type { FormatOptions } from '../ProfileContent';
import { filterByType, omitFields } from '../selectRecords';
import { PET_FEEDING_TABLE, TITLED_TEXT_TABLE } from '../tableLayouts';
import {
  buildAllergyBlocks,
  buildContactBlocks,
  buildMedicationBlocks,
  buildTableOmittingFields,
  buildVetBlocks,
  CONTACT_TYPE_CODES,
  VET_TYPE_CODES,
} from './careBlocks';
import { sortRoutines } from './sortRoutines';

type TypeCodes = readonly [primaryTypeCode: string, ...otherTypeCodes: string[]];

interface GuideSectionDefinition {
  label: string;
  /** The Add action of an empty section creates a record of the first type. */
  typeCodes: TypeCodes;
  /** `records` holds the records of every section. */
  buildBlocks(records: readonly VaultRecord[], options: FormatOptions): CareBlock[];
}

const ABOUT_PET_TYPE_CODES = ['petDetails', 'petWeight', 'microchip'] as const;
const OTHER_ROUTINE_TYPE_CODES = [
  'sleepRoutine',
  'personalCare',
  'mobilityNeeds',
  'petExercise',
  'petToileting',
];

/** Each type gets its own heading. A type whose records have no title prints one row per field. */
function buildTypeBlocks(
  records: readonly VaultRecord[],
  typeCodes: readonly string[],
  options: FormatOptions,
): CareBlock[] {
  return typeCodes.flatMap((typeCode) => {
    const typeRecords = filterByType(records, [typeCode]).map((record) =>
      omitFields(record, STATUS_KEYS),
    );
    return getRecordType(typeCode).titleKeys.length > 0
      ? buildTable(getTypeHeading(typeCode), TITLED_TEXT_TABLE, typeRecords, options)
      : typeRecords.flatMap((record) => buildFieldTable(record, options));
  });
}

function defineSection(label: string, typeCodes: TypeCodes): GuideSectionDefinition {
  return {
    label,
    typeCodes,
    buildBlocks: (records, options) => buildTypeBlocks(records, typeCodes, options),
  };
}

function buildRoutineBlocks(records: readonly VaultRecord[], options: FormatOptions): CareBlock[] {
  const routines = sortRoutines(filterByType(records, ['dailyRoutine']));
  return [
    ...buildTable({ text: 'Daily routine', icon: 'clock' }, TITLED_TEXT_TABLE, routines, options),
    ...buildTypeBlocks(records, OTHER_ROUTINE_TYPE_CODES, options),
  ];
}

function buildPetFeedingBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  return buildTable(
    getTypeHeading('petFeeding'),
    PET_FEEDING_TABLE,
    filterByType(records, ['petFeeding']),
    options,
  );
}

/** The guide's header has the breed and color. */
function buildAboutPetBlocks(records: readonly VaultRecord[], options: FormatOptions): CareBlock[] {
  const heading = getTypeHeading('petDetails');
  const omittedKeys = [...STATUS_KEYS, 'breed', 'colorAndMarkings'];
  return buildTableOmittingFields(
    heading,
    filterByType(records, ABOUT_PET_TYPE_CODES),
    omittedKeys,
    options,
  );
}

export const GUIDE_SECTIONS = {
  allergies: { label: 'Allergies', typeCodes: ['allergy'], buildBlocks: buildAllergyBlocks },
  contacts: {
    label: 'Contacts',
    typeCodes: [...CONTACT_TYPE_CODES, 'pickupAuthorization'],
    buildBlocks: buildContactBlocks,
  },
  vet: { label: 'Vet', typeCodes: VET_TYPE_CODES, buildBlocks: buildVetBlocks },
  medications: {
    label: 'Medications',
    typeCodes: MEDICATION_TYPE_CODES,
    buildBlocks: buildMedicationBlocks,
  },
  emergencySteps: defineSection('Emergency steps', ['emergencyProcedure', 'safetyRisk']),
  feeding: defineSection('Eating and drinking', ['feedingPlan']),
  petFeeding: { label: 'Feeding', typeCodes: ['petFeeding'], buildBlocks: buildPetFeedingBlocks },
  routines: {
    label: 'Routines',
    typeCodes: ['dailyRoutine', ...OTHER_ROUTINE_TYPE_CODES],
    buildBlocks: buildRoutineBlocks,
  },
  communication: defineSection('How I communicate', ['communicationNeeds']),
  calming: defineSection('What calms me', ['calmingStrategy', 'sensoryNeeds']),
  behavior: defineSection('Behavior and handling', ['petBehavior']),
  health: defineSection('Health', ['condition', 'baselineStatus']),
  aboutPerson: defineSection('About me', ['personalBackground']),
  aboutPet: {
    label: 'About this pet',
    typeCodes: ABOUT_PET_TYPE_CODES,
    buildBlocks: buildAboutPetBlocks,
  },
} satisfies Record<string, GuideSectionDefinition>;

export type GuideSectionCode = keyof typeof GUIDE_SECTIONS;
