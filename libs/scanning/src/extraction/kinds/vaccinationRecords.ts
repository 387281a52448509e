import { parsePastDate } from '../values/parseDate';
import { parseName } from '../values/parseName';
import { createPatternParser } from '../values/parseText';
import type { DocumentKind, FieldRules } from './DocumentKind';
import { listUnassignedDates } from './inference';
import { inferHolderName, inferPetName } from './inferHolder';
import { mergeRules } from './mergeRules';
import { splitDoses } from './splitDoses';

const parseVaccineName = createPatternParser(/^(?!record|history|certificate|card)\p{L}.+/iu);

const DOSE_RULES: FieldRules = {
  administrationDate: {
    labels: `date, dates, dates on file, given, given on, dates given, administered, date administered, admin date,
      vaccinated, vaccinated on, date vaccinated, vaccination date, date of vaccination, date of dose`,
    parseValue: parsePastDate,
  },
  expiresOn: {
    labels: `due, date due, due on, next due, date next due, next dose, date next dose due, booster due,
      next vaccination, next vaccination due, next vaccination due by, revaccination due,
      vaccination expires, vaccination expiration`,
  },
};

/** A vial's expiry is not the date of the next dose. */
const DOSE_OTHER_LABELS = `lot expiration, lot expires, lot exp, serial expiration, vial expiration,
  product expiration, printed, vis, date on vis, date of vis, route, patient number, record number`;

/** The pet is the holder, so the owner's name must not be read as the holder's. */
export const PET_DOCUMENT = {
  rules: {
    anyName: { labels: 'name' },
    petName: {
      inferValue: inferPetName,
      labels: `pet, pet's name, animal name, animal's name, name of animal, patient, dog's name, cat's name`,
      parseValue: parseName,
    },
  },
  otherLabels: `owner, owner's name, name of owner, client, species, breed, color, colour, weight, size`,
} satisfies DocumentKind;

export const VACCINATION_RECORD: DocumentKind = {
  rules: mergeRules(DOSE_RULES, {
    vaccineName: {
      labels: 'vaccine, immunization, vaccine type, type of vaccine',
      parseValue: parseVaccineName,
    },
    doseNumber: { labels: 'dose', parseValue: createPatternParser(/^\d(?: ?(?:of|\/) ?\d)?$/) },
    provider: { labels: 'administered by, clinic, clinic site, healthcare professional, location' },
    middleInitial: { labels: 'mi, middle initial', parseValue: createPatternParser(/^[A-Z]\.?$/) },
    holderName: { inferValue: inferHolderName },
  }),
  otherLabels: `${DOSE_OTHER_LABELS}, parent, guardian`,
  splitRecords: splitDoses,
};

export const PET_VACCINATION_RECORD: DocumentKind = {
  rules: mergeRules(DOSE_RULES, PET_DOCUMENT.rules, {
    vaccineName: { labels: 'vaccine', parseValue: parseVaccineName },
    clinicName: { labels: 'clinic, practice' },
  }),
  otherLabels: `${DOSE_OTHER_LABELS}, ${PET_DOCUMENT.otherLabels}, microchip, veterinarian`,
  splitRecords: splitDoses,
};

export const RABIES_CERTIFICATE: DocumentKind = {
  rules: mergeRules(DOSE_RULES, PET_DOCUMENT.rules, {
    expiresOn: {
      inferValue: (scan, readings) =>
        listUnassignedDates(scan, readings, 'expiry').findLast(({ value }, index) =>
          readings.administrationDate ? value > readings.administrationDate.value : index > 0,
        ),
    },
    administrationDate: {
      inferValue: (scan, readings) =>
        listUnassignedDates(scan, readings, 'any').findLast(({ value }) => value <= scan.today),
    },
    tagNumber: { labels: 'tag, rabies tag' },
    productName: { labels: 'product, vaccine name, vaccine, brand' },
    validityYears: { labels: 'duration, duration of immunity' },
    veterinarianName: {
      labels: `veterinarian's name, vet, administered by`,
      parseValue: parseName,
    },
    veterinarianLicenseNumber: { labels: 'license, licence, lic' },
  }),
  otherLabels: `${DOSE_OTHER_LABELS}, ${PET_DOCUMENT.otherLabels}, microchip, manufacturer`,
};
