import type { IsoDate } from '../entities/primitives';
import type { FieldValues } from '../entities/record';
import type { TypedValues } from './fieldValues';

interface RecordStatus {
  label: string;
  tone: 'danger' | 'neutral';
  /** True when the record does not apply at present. */
  isInactive: boolean;
}

const STATUSES = {
  severe: { label: 'Severe', tone: 'danger', isInactive: false },
  notAllowed: { label: 'Not allowed', tone: 'danger', isInactive: false },
  asNeeded: { label: 'As needed', tone: 'neutral', isInactive: false },
  paused: { label: 'Paused', tone: 'neutral', isInactive: true },
  stopped: { label: 'Stopped', tone: 'neutral', isInactive: true },
  ended: { label: 'Ended', tone: 'neutral', isInactive: true },
  resolved: { label: 'Resolved', tone: 'neutral', isInactive: true },
} satisfies Record<string, RecordStatus>;

function hasEnded({ endDate }: FieldValues, today: IsoDate): boolean {
  return typeof endDate === 'string' && endDate < today;
}

function getMedicationStatus(values: FieldValues, today: IsoDate): RecordStatus | null {
  if (values.status === 'stopped') return STATUSES.stopped;
  if (hasEnded(values, today)) return STATUSES.ended;
  if (values.status === 'paused') return STATUSES.paused;
  return values.status === 'asNeeded' ? STATUSES.asNeeded : null;
}

/** The badge of a record in a list, or null when it has none. */
export function getRecordStatus(
  { typeCode, values }: TypedValues,
  today: IsoDate,
): RecordStatus | null {
  switch (typeCode) {
    case 'allergy':
      return values.severity === 'severe' || values.severity === 'anaphylaxis'
        ? STATUSES.severe
        : null;
    case 'medication':
    case 'supplement':
      return getMedicationStatus(values, today);
    case 'therapy':
      return hasEnded(values, today) ? STATUSES.ended : null;
    case 'condition':
      return values.status === 'resolved' ? STATUSES.resolved : null;
    case 'pickupAuthorization':
      return values.permission === 'notAllowed' ? STATUSES.notAllowed : null;
    default:
      return null;
  }
}

export function isPausedMedication(record: TypedValues, today: IsoDate): boolean {
  return getRecordStatus(record, today) === STATUSES.paused;
}

/** False when stopped, paused or past `endDate`, and for a record that is not a medication. */
export function isCurrentMedication({ typeCode, values }: TypedValues, today: IsoDate): boolean {
  if (typeCode === 'rescueMedication') return true;
  if (typeCode !== 'medication' && typeCode !== 'supplement') return false;
  return !getMedicationStatus(values, today)?.isInactive;
}
