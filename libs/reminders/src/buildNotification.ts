import type { ScheduledNotification } from '@hearthfile/device';
import {
  type CategoryCode,
  describeExpiry,
  formatDate,
  getRecordType,
  getShortName,
  joinDetails,
  type Profile,
  type RecordType,
  type Timestamp,
  toIsoDate,
} from '@hearthfile/domain';
import type { ReminderSummary } from '@hearthfile/vault';

/** A label such as "Memory or development assessment" would disclose a diagnosis on the lock screen. */
const GENERIC_LABELS_BY_CATEGORY: Partial<Record<CategoryCode, string>> = {
  medical: 'Medical record',
  legal: 'Legal record',
  school: 'School record',
};

const GENERIC_LABELS_BY_TYPE_CODE: Partial<Record<string, string>> = {
  concessionCard: 'ID card',
  disabilityInsurance: 'Insurance',
  indigenousStatusCard: 'ID card',
  longTermCareInsurance: 'Insurance',
  parkingPermit: 'Parking permit',
  residencePermit: 'Permit',
};

function getNotificationLabel({ code, category, label }: RecordType): string {
  return GENERIC_LABELS_BY_TYPE_CODE[code] ?? GENERIC_LABELS_BY_CATEGORY[category] ?? label;
}

/** Contains no field value. The name of a home is omitted, because it is often an address. */
export function buildNotification(
  { id, recordId, typeCode, expiresOn }: ReminderSummary,
  profile: Profile | undefined,
  fireAt: Timestamp,
): ScheduledNotification {
  const recordType = getRecordType(typeCode);
  const ownerName = profile && profile.kind !== 'home' && getShortName(profile);
  return {
    id,
    recordId,
    title: joinDetails([ownerName, getNotificationLabel(recordType)]),
    body: `${describeExpiry(recordType, expiresOn, toIsoDate(new Date(fireAt)))} (${formatDate(expiresOn)})`,
    fireAt,
  };
}
