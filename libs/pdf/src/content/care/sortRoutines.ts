import type { VaultRecord } from '@hearthfile/domain';
import { sortBy } from 'es-toolkit';

const TWELVE_HOUR_PATTERN = /^(\d{1,2})(?:[:.](\d{2}))?\s*([ap])\.?m\b/i;
const TWENTY_FOUR_HOUR_PATTERN = /^(\d{2})[:.h](\d{2})$/;

/** Null for text such as "After lunch", and for "2:00", which can be day or night. */
function parseMinuteOfDay(text: string): number | null {
  const match = TWELVE_HOUR_PATTERN.exec(text) ?? TWENTY_FOUR_HOUR_PATTERN.exec(text);
  if (!match) return null;

  const [, hourText, minuteText = '0', meridiem] = match;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return hour * 60 + Number(minuteText);
}

function getSortKey({ values: { timeOfDay } }: VaultRecord): number | null {
  return timeOfDay === undefined ? Infinity : parseMinuteOfDay(String(timeOfDay));
}

/** Sorts by `timeOfDay`. If any time cannot be parsed, the order of entry is kept. */
export function sortRoutines(routines: VaultRecord[]): VaultRecord[] {
  const isSortable = routines.every((routine) => getSortKey(routine) !== null);
  return isSortable ? sortBy(routines, [getSortKey]) : routines;
}
