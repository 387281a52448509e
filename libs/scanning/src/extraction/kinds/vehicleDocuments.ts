import { countDaysBetween } from '@hearthfile/domain';

import { joinReadings, lowerConfidence, type Reading, type Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { parseCode } from '../values/parseIdentifier';
import { createPatternParser, parseText } from '../values/parseText';
import { parseVin } from '../values/parseVin';
import { SHARED_FIELD_RULES } from './commonRules';
import type { DocumentKind, FieldRules } from './DocumentKind';
import { inferIdentifier, listUnassignedDates, searchPhrases } from './inference';
import { inferHolderName } from './inferHolder';
import { mergeRules } from './mergeRules';

const MIN_POLICY_DAY_COUNT = 28;
const MAX_PLATE_LENGTH = 10;
const MAKES = `Acura|Audi|BMW|Buick|Cadillac|Chev\\w*|Chrysler|Citro.n|Dodge|Fiat|Ford|GMC|Honda?|\
Hyundai|Infiniti|Jaguar|Jeep|Kia|Land Rover|Lexus|Lincoln|Mazda|Mercedes\\S*|Mini|Mitsubishi|Nissan|\
Opel|Peugeot|Porsche|Ram|Renault|Seat|.koda|Subaru|Suzuki|Tesla|Toyota|Vauxhall|Volkswagen|Volvo|VW`;

/** "2019 Honda Civic", up to the VIN if one follows. */
const parseVehicleDescription = createPatternParser(
  new RegExp(`\\b(?:19|20)\\d\\d[ /]+(?:${MAKES})(?:[ /]+(?!VIN)[\\w-]{1,14}\\b){0,3}`, 'i'),
);

function parsePlateNumber(text: string): Reading | undefined {
  const reading = parseCode(text);
  return reading && reading.value.length <= MAX_PLATE_LENGTH ? reading : undefined;
}

function parseVehicleText(text: string): Reading | undefined {
  return parseVin(text) ? parseVehicleDescription(text) : parseText(text);
}

function inferVehicleName(
  scan: ScannedDocument,
  { modelYear, make, model }: Readings,
): Reading | undefined {
  return make
    ? joinReadings([modelYear, make, model])
    : lowerConfidence(searchPhrases(parseVehicleDescription)(scan));
}

/** The last date, if it is at least a month after another. */
function inferPeriodEnd(scan: ScannedDocument, readings: Readings): Reading | undefined {
  const dates = listUnassignedDates(scan, readings, 'expiry');
  const [start, end] = [readings.effectiveDate ?? dates[0], dates.at(-1)];
  return start && end && countDaysBetween(start.value, end.value) >= MIN_POLICY_DAY_COUNT
    ? end
    : undefined;
}

const VEHICLE_RULES: FieldRules = {
  modelYear: { ...SHARED_FIELD_RULES.modelYear },
  make: { labels: 'make, vehicle make, marque, marke', parseValue: parseVehicleText },
  model: { labels: 'model, vehicle model', parseValue: parseVehicleText },
  vin: { ...SHARED_FIELD_RULES.vin },
  plateNumber: {
    labels: `plate, license plate, licence plate, registration number, registration mark, reg number,
      vehicle registration number, tag number, numéro d'immatriculation, numéro immatriculation,
      kennzeichen, matrícula, targa, kenteken`,
    parseValue: parsePlateNumber,
  },
  vehicleName: {
    labels: 'year make model, make model, make and model, vehicle description',
    parseValue: parseVehicleText,
    inferValue: inferVehicleName,
  },
};

const VEHICLE_OTHER_LABELS = `body, body type, body style, color, colour, weight, fuel, fee, county,
  title number, odometer, naic, company number, agent, agency, decal, sticker, plate type,
  date of first registration`;

export const VEHICLE_REGISTRATION: DocumentKind = {
  // The lettered codes are those of European registration certificates.
  rules: mergeRules(VEHICLE_RULES, {
    plateNumber: { labels: 'A, license number' },
    surname: { labels: 'C.1.1' },
    givenNames: { labels: 'C.1.2' },
    make: { labels: 'D.1' },
    model: { labels: 'D.3' },
    vin: { labels: 'E' },
    issueDate: { labels: 'I, I Datum, registration date, date of registration' },
    documentNumber: { labels: 'document reference number, certificate number' },
    expiresOn: { labels: 'to' },
    holderName: {
      labels: 'C.1, owner, owners, registrant, registered to, registered keeper',
      inferValue: inferHolderName,
    },
  }),
  otherLabels: `${VEHICLE_OTHER_LABELS}, B, C.1.3, C.3, D.2`,
  ruleKeysByField: { registeredOwner: 'holderName', ownerNames: 'holderName' },
};

export const VEHICLE_INSURANCE: DocumentKind = {
  rules: mergeRules(VEHICLE_RULES, {
    policyNumber: { labels: 'certificate number', inferValue: inferIdentifier },
    vehicleSummary: {
      inferValue: (_, { vehicleName, plateNumber, vin }) =>
        joinReadings([vehicleName, plateNumber, vin], ', '),
    },
    coverageType: { labels: 'cover type, type of cover, level of cover' },
    deductible: { labels: 'excess, total excess' },
    expiresOn: {
      labels: 'to, until, end date',
      inferValue: inferPeriodEnd,
    },
    effectiveDate: {
      labels: 'commencement, inception',
      inferValue: (scan, readings) =>
        listUnassignedDates(scan, readings, 'any').findLast(
          ({ value }) => value < (readings.expiresOn?.value ?? ''),
        ),
    },
    holderName: {
      labels:
        'named insureds, insureds, name of policyholder, name and address of insured, main driver',
      inferValue: inferHolderName,
    },
  }),
  otherLabels: VEHICLE_OTHER_LABELS,
  ruleKeysByField: { namedDrivers: 'holderName', insuredVehicles: 'vehicleSummary' },
};
