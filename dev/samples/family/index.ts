import { alderStreet } from './alderStreet';
import { biscuit } from './biscuit';
import { daniel } from './daniel';
import { elena } from './elena';
import { maya } from './maya';
import { rosa } from './rosa';

export const SAMPLE_FAMILY = [elena, daniel, maya, rosa, biscuit, alderStreet];
