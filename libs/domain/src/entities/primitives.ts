import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. It has no time zone. */
export type IsoDate = string;

/** An instant, in ISO 8601 and UTC. */
export type Timestamp = string;

export const idSchema = z.uuid();
export const isoDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
