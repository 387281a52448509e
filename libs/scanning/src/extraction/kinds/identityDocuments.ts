import type { Reading, Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { parseCode, parseIdentifier } from '../values/parseIdentifier';
import { createPatternParser } from '../values/parseText';
import { parseCountry, parseNationality } from '../values/regions';
import type { DocumentKind, FieldRules } from './DocumentKind';
import { inferIdentifier, listUnassignedDates, searchPhrases } from './inference';
import { inferAddress, inferHolderName, inferLicenseHolderName } from './inferHolder';
import { mergeRules } from './mergeRules';

/** No document is valid for longer, so a date this far before the last one is a birth date. */
const MAX_USUAL_VALIDITY_YEARS = 15;

// Where labels are too small to read, the order of the dates remains: birth, issue, expiry.

function inferBirthDate(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const dates = listUnassignedDates(scan, readings, 'past');
  const [earliestDate] = dates;
  if (!earliestDate) return undefined;
  if (readings.issueDate)
    return earliestDate.value < readings.issueDate.value ? earliestDate : undefined;
  const yearCount =
    parseInt(readings.expiresOn?.value ?? scan.today) - parseInt(earliestDate.value);
  return dates.length >= 3 || yearCount > MAX_USUAL_VALIDITY_YEARS ? earliestDate : undefined;
}

function inferExpiry(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const startDate = (readings.issueDate ?? readings.birthDate)?.value ?? '';
  return listUnassignedDates(scan, readings, 'expiry').findLast(({ value }) => value > startDate);
}

function inferIssueDate(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const { birthDate, expiresOn } = readings;
  return listUnassignedDates(scan, readings, 'past').findLast(
    ({ value }) =>
      value > (birthDate?.value ?? '') && value <= scan.today && value < (expiresOn?.value ?? ''),
  );
}

const IDENTITY_RULES: FieldRules = {
  birthDate: { inferValue: inferBirthDate },
  expiresOn: { inferValue: inferExpiry },
  issueDate: { inferValue: inferIssueDate },
  documentNumber: {
    labels: 'number, document number, numéro de document, numéro du document, documentnummer',
    parseValue: parseIdentifier,
    inferValue: inferIdentifier,
  },
  holderName: { inferValue: inferLicenseHolderName },
};

const IDENTITY_OTHER_LABELS = `type, code, height, hgt, weight, wgt, eyes, hair, donor, dd, rev, end,
  endorsements, class, nationality, authority, ssn, taille, sexe, resident since`;

/** The field numbers of ISO 18013, which North American and European cards share. */
const NUMBERED_FIELD_RULES: FieldRules = {
  surname: { labels: '1, ln, name' },
  givenNames: { labels: '2, fn' },
  birthDate: { labels: '3' },
  issueDate: { labels: '4a' },
  expiresOn: { labels: '4b' },
};

const LICENSE_RULES = mergeRules(IDENTITY_RULES, NUMBERED_FIELD_RULES, {
  documentNumber: {
    labels: 'dl, dln, lic, id, licence number, license id, customer id, customer number',
  },
  licenseClass: {
    labels: '9, licence class, licence type',
    inferValue: searchPhrases(createPatternParser(/\bCLASS ?([A-Z]{1,2})\b/)),
    parseValue: createPatternParser(/^[A-Z\d]{1,3}(?:[/,] ?[A-Za-z\d]{1,3})*(?!\S)/),
  },
  restrictions: {
    labels: '12, rest, restr, rstr, restriction',
    parseValue: createPatternParser(/^[A-Z\d]{1,2}(?:, ?[A-Z\d]{1,2})*$|^NONE\b|^CORR\w* LENS\w*/),
  },
  address: { labels: '8', inferValue: inferAddress },
});

export const DRIVERS_LICENSE: DocumentKind = {
  rules: mergeRules(LICENSE_RULES, { documentNumber: { labels: '4d' } }),
  otherLabels: `${IDENTITY_OTHER_LABELS}, 4c, 4d, 5, 7, 9a, 15, 16, 17, 18, 19`,
  ruleKeysByField: { fullName: 'holderName', licenseNumber: 'documentNumber' },
  hasIdentityCodes: true,
};

/** Field 5 is the license number here, but an audit code in North America. */
export const EUROPEAN_DRIVERS_LICENSE: DocumentKind = {
  ...DRIVERS_LICENSE,
  rules: mergeRules(LICENSE_RULES, { documentNumber: { labels: '5' } }),
};

export const IDENTITY_CARD: DocumentKind = {
  ...DRIVERS_LICENSE,
  rules: mergeRules(IDENTITY_RULES, NUMBERED_FIELD_RULES, {
    documentNumber: {
      labels: `4d, id, idn, card number, identity card number, identity number, identité numéro, dni`,
    },
    personalNumber: { labels: 'personal id, personal code, national number, fiscal code' },
  }),
};

export const PASSPORT: DocumentKind = {
  rules: mergeRules(IDENTITY_RULES, {
    documentNumber: {
      labels:
        'passport card number, passeport numéro, numéro de passeport, pasaporte número, pass nummer, passaporto numero',
    },
    issuingCountry: {
      labels: 'code, country code, issuing state, code du pays',
      parseValue: parseCountry,
    },
    nationality: {
      labels: 'nationalité, nacionalidad, staatsangehörigkeit',
      parseValue: parseNationality,
    },
    sex: { labels: 'sexe, sexo', parseValue: createPatternParser(/^[FMX]\b/) },
  }),
  otherLabels: `${IDENTITY_OTHER_LABELS}, personal number`,
  ruleKeysByField: { passportNumber: 'documentNumber' },
  hasIdentityCodes: true,
};

export const RESIDENCE_PERMIT: DocumentKind = {
  rules: mergeRules(IDENTITY_RULES, {
    surname: { labels: 'name' },
    documentNumber: { labels: 'uscis, permit number, card number, id number' },
    permitCategory: { labels: 'category, type of permit', parseValue: parseCode },
  }),
  otherLabels: IDENTITY_OTHER_LABELS,
  ruleKeysByField: { fullName: 'holderName' },
  hasIdentityCodes: true,
};

export const VISA: DocumentKind = {
  rules: {
    validFromDate: { labels: 'from, issue date' },
    visaType: { labels: 'type of visa, visa type class' },
    issuingCountry: { parseValue: parseCountry },
  },
  ruleKeysByField: { visaNumber: 'documentNumber', country: 'issuingCountry' },
  hasIdentityCodes: true,
};

/** United States, Canada and United Kingdom. */
const SOCIAL_INSURANCE_PATTERN =
  /\b(?:\d{3}-\d\d-\d{4}|\d{3}[ -]\d{3}[ -]\d{3}|[A-Z]{2}(?: ?\d\d){3} ?[A-D])\b/;

export const SOCIAL_INSURANCE_CARD: DocumentKind = {
  rules: {
    identifier: {
      labels: 'ssn, social security number, national insurance number',
      inferValue: searchPhrases(createPatternParser(SOCIAL_INSURANCE_PATTERN)),
    },
    holderName: { inferValue: inferHolderName },
  },
  ruleKeysByField: { fullName: 'holderName' },
};
