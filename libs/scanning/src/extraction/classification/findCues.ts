import { RECORD_TYPES } from '@hearthfile/domain';
import { once } from 'es-toolkit';

import { createTermMatcher, splitTerms, type TermMatch } from '../labels/createTermMatcher';
import { CUES_BY_TYPE_CODE } from './typeCues';

interface Cue {
  typeCode: string;
  isTitle: boolean;
}

const getCueMatcher = once(() =>
  createTermMatcher(
    RECORD_TYPES.flatMap(({ code: typeCode, label }): [string[], Cue][] => {
      const { titles = '', hints = '' } = CUES_BY_TYPE_CODE[typeCode] ?? {};
      return [
        [
          [...splitTerms(titles), ...(label.includes(' ') ? [label] : [])],
          { typeCode, isTitle: true },
        ],
        [splitTerms(hints), { typeCode, isTitle: false }],
      ];
    }),
  ),
);

/** Finds the terms in `text` that point to record types. */
export function findCues(text: string): TermMatch<Cue>[] {
  return getCueMatcher()(text);
}

export function isDocumentTitle(text: string): boolean {
  return findCues(text).some(({ meanings }) => meanings.some(({ isTitle }) => isTitle));
}
