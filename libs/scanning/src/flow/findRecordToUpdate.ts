import {
  type FieldValue,
  getRecordType,
  type TypedValues,
  type VaultRecord,
} from '@hearthfile/domain';
import { maxBy } from 'es-toolkit';

import { toComparableText } from '../extraction/values/parseIdentifier';
import { findRegions, getCountryName, getSubdivisionName } from '../extraction/values/regions';
import { compareField } from './compareField';

/** Two records of one type that agree on one of these are the same document, policy or vehicle. */
const IDENTIFYING_KEYS = [
  'accountNumber',
  'cardNumber',
  'certificateNumber',
  'chipNumber',
  'documentNumber',
  'healthNumber',
  'identifier',
  'licenseNumber',
  'memberId',
  'memberNumber',
  'permitNumber',
  'plateNumber',
  'policyNumber',
  'travelerNumber',
  'vin',
  'visaNumber',
];

/** A person holds one of each from an issuer, so another from that issuer is its renewal. */
const ISSUER_KEYS_BY_TYPE_CODE: Record<string, string> = {
  driversLicense: 'jurisdiction',
  identityCard: 'jurisdiction',
  overseasHealthCard: 'issuingCountry',
  passport: 'issuingCountry',
  publicHealthCoverage: 'programName',
  residencePermit: 'issuingCountry',
};

/** People type "CA" or "USA" where a scan gives "California" or "United States". */
function normalizeIssuer(issuer: FieldValue): string {
  const text = String(issuer);
  const code = toComparableText(text).toUpperCase();
  return (
    getSubdivisionName(code) ??
    getCountryName(code === 'US' ? 'USA' : code) ??
    findRegions(text)[0]?.name ??
    code
  );
}

/** An issuer that is missing contradicts nothing. */
function isSameIssuer(first: FieldValue | undefined, second: FieldValue | undefined): boolean {
  return !first || !second || normalizeIssuer(first) === normalizeIssuer(second);
}

function isRenewal(existing: TypedValues, { typeCode, values }: TypedValues): boolean {
  const issuerKey = ISSUER_KEYS_BY_TYPE_CODE[typeCode];
  if (issuerKey) return isSameIssuer(existing.values[issuerKey], values[issuerKey]);
  if (getRecordType(typeCode).category !== 'insurance' || typeCode === 'insuranceClaim')
    return false;
  // One insurer can cover two vehicles under separate policies.
  return (
    ['equal', 'partial'].includes(compareField(existing.values, values, 'insurer')) &&
    compareField(existing.values, values, 'insuredVehicles') !== 'different'
  );
}

/** Finds the record, among one profile's, that a scan repeats or renews. */
export function findRecordToUpdate(
  existingRecords: readonly VaultRecord[],
  extractedRecord: TypedValues,
): VaultRecord | null {
  const candidates = existingRecords.filter(
    ({ typeCode }) => typeCode === extractedRecord.typeCode,
  );
  // A visa has a passport number too, which does not identify it.
  const keys = extractedRecord.typeCode === 'passport' ? ['passportNumber'] : IDENTIFYING_KEYS;
  const sameRecord = candidates.find(({ values }) =>
    keys.some((key) => compareField(values, extractedRecord.values, key) === 'equal'),
  );
  const renewedRecords = candidates.filter((candidate) => isRenewal(candidate, extractedRecord));
  return (
    sameRecord ??
    maxBy(renewedRecords, ({ expiresOn, updatedAt }) => Date.parse(expiresOn ?? updatedAt)) ??
    null
  );
}
