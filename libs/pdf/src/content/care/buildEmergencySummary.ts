import { describeProfile, joinDetails, type VaultRecord } from '@hearthfile/domain';

import { STATUS_KEYS } from '../describeAbsence';
import { getFieldText, listRecordDetails } from '../listRecordDetails';
import type { CareBlock, Heading, Printout, Row } from '../Printout';
import type { FormatOptions, ProfileContent } from '../ProfileContent';
import { filterByType, findLastUpdated } from '../selectRecords';
import {
  buildAlert,
  buildAllergyBlocks,
  buildContactBlocks,
  buildMedicationBlocks,
  buildTableOmittingFields,
  buildVetBlocks,
} from './careBlocks';
import { listCareRecords } from './listCareRecords';

interface EmergencySummary extends Printout {
  blocks: CareBlock[];
}

/** The fields of `healthSummary` that are printed as alerts, after the allergies. */
const ALERT_KEYS = ['criticalAlerts', 'treatmentsToAvoid'];

const SECONDARY_SECTIONS: readonly { heading: Heading; typeCodes: readonly string[] }[] = [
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

function buildSecondaryBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  const omittedKeys = [...STATUS_KEYS, ...ALERT_KEYS, 'bloodType'];
  return SECONDARY_SECTIONS.flatMap(({ heading, typeCodes }) =>
    buildTableOmittingFields(heading, filterByType(records, typeCodes), omittedKeys, options),
  );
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
      ...buildSecondaryBlocks(careRecords, options),
    ],
  };
}
