import { parseExpiryDate, parsePastDate, parsePeriodEnd } from '../values/parseDate';
import { parseFullName, parseGivenNames, parseName } from '../values/parseName';
import { createPatternParser } from '../values/parseText';
import { parseVin } from '../values/parseVin';
import type { FieldRules } from './DocumentKind';
import { inferCountry, inferJurisdiction, inferOrganization, searchPhrases } from './inference';
import { inferInsurer } from './inferInsurer';

const PERIOD_LABELS = `policy period, policy term, coverage period, period of insurance,
  period of cover, coverage dates, effective dates, registration period,
  effective, effective date, valid, valid from`;

const ISSUE_DATE_LABELS = `issued, issued on, issue date, date issued, date of issue, iss,
  date de délivrance, délivré le, émise le, fecha de expedición, fecha de emisión, emisión,
  ausstellungsdatum, emissione, data di rilascio, data de emissão, datum van afgifte`;

export const COMMON_OTHER_LABELS = `name, date, number, address, phone, tel, fax, email, signature,
  sex, gender, age, place of birth, country of birth, lieu de naissance, lugar de nacimiento,
  date printed, printed on`;

/** Read on every document, whether or not its record type has these fields. */
export const UNIVERSAL_RULES: FieldRules = {
  surname: {
    labels: `surname, surnames, last name, family name, nom, nom de famille, apellido, apellidos,
      nachname, familienname, cognome, apelido, apelidos, achternaam, nazwisko, efternamn`,
    parseValue: parseName,
  },
  givenNames: {
    labels: `given name, given names, first name, first names, forename, forenames, prénom, prénoms,
      nombre, nombres, vorname, vornamen, nome, voornamen, imiona, förnamn`,
    parseValue: parseGivenNames,
  },
  middleName: { labels: 'middle name', parseValue: parseName },
  holderName: {
    labels: `name, full name, patient, holder, cardholder, policyholder, insured, named insured,
      name of insured, member, student name, child's name, child name, name of child, issued to,
      surname and given names, nom et prénom`,
    parseValue: parseFullName,
  },
  birthDate: {
    labels: `date of birth, birth date, birthday, dob, born, born on, date de naissance, né le, née le,
      fecha de nacimiento, geburtsdatum, geburtstag, data di nascita, data de nascimento,
      geboortedatum, data urodzenia`,
    parseValue: parsePastDate,
  },
  expiresOn: {
    labels: `expires, expires on, expiry, expiration, exp, date of expiry, date of expiration,
      valid until, valid till, valid through, valid thru, valid to, good through, good thru,
      renewal date, date d'expiration, expire le, valable jusqu'au, fecha de caducidad, válido hasta,
      validez, gültig bis, scadenza, data di scadenza, data de validade, geldig tot, validity`,
    parseValue: parseExpiryDate,
  },
  periodEnd: { labels: PERIOD_LABELS, parseValue: parsePeriodEnd },
};

/** Apply to every record type that has a field of this key. */
export const SHARED_FIELD_RULES: FieldRules = {
  accountNumber: { labels: 'account, acct, customer number' },
  chipNumber: { labels: 'microchip, chip, transponder' },
  claimsPhone: { labels: 'claims, report a claim, claims line' },
  effectiveDate: {
    labels: `eff, date effective, start date, coverage date, coverage starts, cover starts, from,
      ${PERIOD_LABELS}`,
  },
  facility: { inferValue: inferOrganization },
  institution: { inferValue: inferOrganization },
  insurer: {
    labels: 'carrier, underwriter, underwritten by, name of insurer, company name',
    inferValue: inferInsurer,
  },
  issueDate: { labels: ISSUE_DATE_LABELS, parseValue: parsePastDate },
  issuingAuthority: { labels: 'authority, issued by, autorité, autoridad, behörde' },
  issuingCountry: { inferValue: inferCountry },
  jurisdiction: { inferValue: inferJurisdiction },
  lotNumber: { labels: 'lot, batch, serial, vaccine serial' },
  manufacturer: { labels: 'mfr, mfg, manufactured by, producer' },
  memberNumber: { labels: 'member id, membership number, card number' },
  modelYear: {
    labels: 'year, yr, yr model, year model',
    parseValue: createPatternParser(/^(?:19|20)\d\d\b/),
  },
  organization: { inferValue: inferOrganization },
  phone: { labels: 'phone, tel, telephone' },
  policyNumber: { labels: 'policy, pol number' },
  providerName: { inferValue: inferOrganization },
  referenceNumber: { labels: 'reference, ref' },
  schoolName: { inferValue: inferOrganization },
  serialNumber: { labels: 'serial, s/n' },
  vin: {
    labels: `vin, vehicle identification, vehicle id, vehicle identification number, vehicle id number,
      chassis, frame number`,
    parseValue: parseVin,
    inferValue: searchPhrases(parseVin),
  },
};
