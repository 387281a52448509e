import { compact } from 'es-toolkit';

import type { AmbiguousDate } from './types';

/** A value read from a document. The user is asked to check it unless `isConfident`. */
export interface Reading {
  value: string;
  isConfident: boolean;
  ambiguousDate?: AmbiguousDate;
}

/** By field key. */
export type Readings = Record<string, Reading | undefined>;

export function createReading(
  value: string | undefined,
  isConfident: boolean,
): Reading | undefined {
  return value ? { value, isConfident } : undefined;
}

export function lowerConfidence(reading: Reading | undefined): Reading | undefined {
  return reading && { ...reading, isConfident: false };
}

/** The result is as confident as its weakest part. */
export function joinReadings(parts: (Reading | undefined)[], separator = ' '): Reading | undefined {
  const readings = compact(parts);
  return createReading(
    readings.map(({ value }) => value).join(separator),
    readings.every(({ isConfident }) => isConfident),
  );
}

/** Returns the first reading that `readItem` gives. */
export function findReading<Item>(
  items: readonly Item[],
  readItem: (item: Item) => Reading | undefined,
): Reading | undefined {
  for (const item of items) {
    const reading = readItem(item);
    if (reading) return reading;
  }
  return undefined;
}
