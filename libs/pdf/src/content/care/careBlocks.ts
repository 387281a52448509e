import type { IsoDate, VaultRecord } from '@hearthfile/domain';
import { partition, sortBy } from 'es-toolkit';

import { buildRow, buildTable, getTypeHeading } from '../buildTable';
import { describeAbsentAllergies, describeAbsentMedications } from '../describeAbsence';
import { groupMedications } from '../groupMedications';
import { listRecordDetails } from '../listRecordDetails';
import type { AlertBlock, CareBlock, Heading, Row } from '../Printout';
import type { FormatOptions } from '../ProfileContent';
import { filterByType, omitFields } from '../selectRecords';
import { ALLERGY_TABLE, CONTACT_TABLE, TITLED_TEXT_TABLE } from '../tableLayouts';
import { mergeDuplicateContacts } from './mergeDuplicateContacts';

export const CONTACT_TYPE_CODES = [
  'emergencyContact',
  'healthcareProxy',
  'healthcareProvider',
] as const;
export const VET_TYPE_CODES = [
  'veterinarian',
  'emergencyVeterinarian',
  'veterinaryAuthorization',
] as const;

/** An allergy of unknown severity precedes those that are known to be mild or moderate. */
const SEVERITY_ORDER = ['anaphylaxis', 'severe', 'unknown', 'moderate', 'mild'];

/** Returns no block when `rows` is empty. */
export function buildAlert(rows: Row[]): AlertBlock[] {
  return rows.length > 0 ? [{ kind: 'alert', rows }] : [];
}

/** A record that has values only for `omittedKeys` gets no row. */
export function buildTableOmittingFields(
  heading: Heading,
  records: readonly VaultRecord[],
  omittedKeys: readonly string[],
  options: FormatOptions,
): CareBlock[] {
  const printedRecords = records
    .map((record) => omitFields(record, omittedKeys))
    .filter((record) => listRecordDetails(record, options).length > 0);
  return buildTable(heading, TITLED_TEXT_TABLE, printedRecords, options);
}

function buildAllergyRow(allergy: VaultRecord, options: FormatOptions): Row {
  const row = buildRow(allergy, ALLERGY_TABLE, options);
  const [severityLabel = '', reaction = ''] = row.cells;
  const severity =
    allergy.values.severity === 'unknown' ? 'severity not known' : severityLabel.toLowerCase();
  const suffix = severity ? ` (${severity})` : '';
  return { ...row, title: `Allergic to ${row.title}${suffix}`, cells: [reaction] };
}

export function buildAllergyBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  const allergies = sortBy(filterByType(records, ['allergy']), [
    ({ values }) => SEVERITY_ORDER.indexOf(String(values.severity ?? 'unknown')),
  ]);
  if (allergies.length === 0) {
    return [
      { kind: 'text', heading: getTypeHeading('allergy'), text: describeAbsentAllergies(records) },
    ];
  }
  return buildAlert(allergies.map((allergy) => buildAllergyRow(allergy, options)));
}

function canPickUp({ values, expiresOn }: VaultRecord, today: IsoDate): boolean {
  return values.permission === 'allowed' && (expiresOn === null || expiresOn >= today);
}

function buildPickupWarningRow(record: VaultRecord, options: FormatOptions): Row {
  const row = buildRow(omitFields(record, ['permission']), TITLED_TEXT_TABLE, options);
  const warning =
    record.values.permission === 'allowed'
      ? 'Pickup permission has expired'
      : 'Not allowed to pick up';
  return { ...row, title: `${warning}: ${row.title}` };
}

/** A person who may not pick up gets an alert, never a row among the people to call. */
export function buildContactBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  const [allowed, disallowed] = partition(
    filterByType(records, ['pickupAuthorization']),
    (record) => canPickUp(record, options.today),
  );
  const allowedContacts = allowed.map((record) => omitFields(record, ['permission']));
  return [
    ...buildTable(
      { text: 'Who to call', icon: 'phone' },
      CONTACT_TABLE,
      filterByType(records, CONTACT_TYPE_CODES),
      options,
    ).map(mergeDuplicateContacts),
    ...buildTable(getTypeHeading('pickupAuthorization'), CONTACT_TABLE, allowedContacts, options),
    ...buildAlert(disallowed.map((record) => buildPickupWarningRow(record, options))),
  ];
}

export function buildVetBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  return buildTable(
    { text: 'Vet', icon: 'stethoscope' },
    CONTACT_TABLE,
    filterByType(records, VET_TYPE_CODES),
    options,
  );
}

export function buildMedicationBlocks(
  records: readonly VaultRecord[],
  options: FormatOptions,
): CareBlock[] {
  const { current, paused } = groupMedications(records, options.today);
  const currentBlocks: CareBlock[] =
    current.records.length > 0
      ? buildTable(current.heading, current.layout, current.records, options)
      : [{ kind: 'text', heading: current.heading, text: describeAbsentMedications(records) }];
  return [...currentBlocks, ...buildTable(paused.heading, paused.layout, paused.records, options)];
}
