import { describeProfile, joinDetails, type VaultRecord } from '@hearthfile/domain';

import { buildTable } from '../buildTable';
import { STATUS_KEYS } from '../describeAbsence';
import { getFieldText, listRecordDetails } from '../listRecordDetails';
import type { CareBlock, Heading, Printout, Row } from '../Printout';
import type { FormatOptions, ProfileContent } from '../ProfileContent';
import { filterByType, findLastUpdated, omitFields } from '../selectRecords';
import { TITLED_TEXT_TABLE } from '../tableLayouts';
import {
  buildAlert,
  buildAllergyBlocks,
  buildContactBlocks,
  buildMedicationBlocks,
  buildVetBlocks,
} from './careBlocks';
import { listCareRecords } from './listCareRecords';

export interface EmergencySummary extends Printout {
  blocks: CareBlock[];
}

/** The fields of `healthSummary` that are printed as alerts, after the allergies. */
const ALERT_KEYS = ['criticalAlerts', 'treatmentsToAvoid'];

const BACKGROUND_SECTIONS: readonly { heading: Heading; typeCodes: readonly string[] }[] = [
  { heading: { text: 'Conditions', icon: 'activity' }, typeCodes: ['condition'] },
  {
    heading: { text: 'Health details', icon: 'heart-pulse' },
    typeCodes: ['healthSummary', 'implant', 'baselineStatus', 'rabiesCertificate', 'microchip'],
  },
  {
    heading: { text: 'Directives', icon: 'scroll-text' },
    typeCodes: ['resuscitationOrder', 'advanceDirective'],
  },
  {
    heading: { text: 'Insurance', icon: 'shield' },
    typeCodes: ['healthInsurance', 'publicHealthCoverage', 'petInsurance'],
  },
];

function listAlertRows(records: readonly VaultRecord[], options: FormatOptions): Row[] {
  return filterByType(records, ['healthSummary']).flatMap((record) =>
    listRecordDetails(record, options)
      .filter(({ key }) => ALERT_KEYS.includes(key))
      .map(({ label, text }) => ({
        sourceId: record.id,
        title: label,
        cells: [text],
        details: [],
      })),
  );
}

function buildBackgroundBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  return BACKGROUND_SECTIONS.flatMap(({ heading, typeCodes }) => {
    const sectionRecords = filterByType(records, typeCodes)
      .map((record) => omitFields(record, [...STATUS_KEYS, ...ALERT_KEYS, 'bloodType']))
      .filter((record) => listRecordDetails(record, options).length > 0);
    return buildTable(heading, TITLED_TEXT_TABLE, sectionRecords, options);
  });
}

function describeBloodType(records: readonly VaultRecord[], options: FormatOptions): string | null {
  const knownRecords = records.filter(
    ({ values }) => values.bloodType && values.bloodType !== 'unknown',
  );
  const bloodType = getFieldText(
    findLastUpdated(knownRecords, ['healthSummary']),
    'bloodType',
    options,
  );
  return bloodType ? `Blood type ${bloodType}` : null;
}

export function buildEmergencySummary(
  { profile, records }: ProfileContent,
  options: FormatOptions,
): EmergencySummary {
  const careRecords = listCareRecords(records, options.today);
  return {
    title: 'Emergency Summary',
    profile,
    subtitle: joinDetails([
      describeProfile(profile, options.today),
      describeBloodType(careRecords, options),
    ]),
    isCompact: true,
    blocks: [
      ...buildAllergyBlocks(careRecords, options),
      ...buildAlert(listAlertRows(careRecords, options)),
      ...buildContactBlocks(careRecords, options),
      ...buildVetBlocks(careRecords, options),
      ...buildMedicationBlocks(careRecords, options),
      ...buildBackgroundBlocks(careRecords, options),
    ],
  };
}
