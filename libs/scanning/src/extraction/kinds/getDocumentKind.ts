import type { RecordType } from '@hearthfile/domain';

import type { DateOrder } from '../values/parseDate';
import type { DocumentKind } from './DocumentKind';
import { HEALTH_INSURANCE_CARD, PUBLIC_HEALTH_CARD } from './healthCards';
import {
  DRIVERS_LICENSE,
  EUROPEAN_DRIVERS_LICENSE,
  IDENTITY_CARD,
  PASSPORT,
  RESIDENCE_PERMIT,
  SOCIAL_INSURANCE_CARD,
  VISA,
} from './identityDocuments';
import { PRESCRIPTION } from './prescriptions';
import {
  PET_DOCUMENT,
  PET_VACCINATION_RECORD,
  RABIES_CERTIFICATE,
  VACCINATION_RECORD,
} from './vaccinationRecords';
import { VEHICLE_INSURANCE, VEHICLE_REGISTRATION } from './vehicleDocuments';

const KINDS_BY_TYPE_CODE: Record<string, DocumentKind> = {
  dentalInsurance: HEALTH_INSURANCE_CARD,
  driversLicense: DRIVERS_LICENSE,
  healthInsurance: HEALTH_INSURANCE_CARD,
  identityCard: IDENTITY_CARD,
  medication: PRESCRIPTION,
  passport: PASSPORT,
  petVaccination: PET_VACCINATION_RECORD,
  prescription: PRESCRIPTION,
  prescriptionInsurance: HEALTH_INSURANCE_CARD,
  publicHealthCoverage: PUBLIC_HEALTH_CARD,
  rabiesCertificate: RABIES_CERTIFICATE,
  rescueMedication: PRESCRIPTION,
  residencePermit: RESIDENCE_PERMIT,
  socialInsuranceNumber: SOCIAL_INSURANCE_CARD,
  travelVaccinationCertificate: VACCINATION_RECORD,
  vaccination: VACCINATION_RECORD,
  vehicleDetails: VEHICLE_REGISTRATION,
  vehicleInsurance: VEHICLE_INSURANCE,
  vehicleRegistration: VEHICLE_REGISTRATION,
  vehicleTitle: VEHICLE_REGISTRATION,
  visa: VISA,
  visionInsurance: HEALTH_INSURANCE_CARD,
};

/** A certificate or card whose name field is its holder's. */
const PERSONAL_DOCUMENT: DocumentKind = {
  rules: {},
  ruleKeysByField: { fullName: 'holderName', legalName: 'holderName' },
};

const INSURANCE_POLICY: DocumentKind = {
  rules: { expiresOn: { labels: 'to, until, end date' } },
  ruleKeysByField: { policyholder: 'holderName' },
};

/** A record about someone to call: the name on it is not the profile's. */
export function isContactType({ fields }: RecordType): boolean {
  return ['fullName', 'phone'].every((key) => fields.some((field) => field.key === key));
}

export function isPetType({ appliesTo }: RecordType): boolean {
  return appliesTo.every((profileKind) => profileKind === 'pet');
}

export function getDocumentKind(
  recordType: RecordType,
  dateOrder: DateOrder | undefined,
): DocumentKind {
  if (recordType.code === 'driversLicense' && dateOrder === 'dayFirst')
    return EUROPEAN_DRIVERS_LICENSE;
  const kind = KINDS_BY_TYPE_CODE[recordType.code];
  if (kind) return kind;
  if (isPetType(recordType)) return PET_DOCUMENT;
  return recordType.category === 'insurance' ? INSURANCE_POLICY : PERSONAL_DOCUMENT;
}
