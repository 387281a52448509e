import { once } from 'es-toolkit';

import { createTermMatcher, splitTerms } from '../labels/createTermMatcher';
import { createReading, type Reading } from '../Reading';

/** Returns a parser that finds one of the comma-separated `names`, and reads it as spelled there. */
export function createVocabularyParser(names: string): (text: string) => Reading | undefined {
  const getMatcher = once(() => createTermMatcher(splitTerms(names).map((name) => [[name], name])));
  return (text) => {
    const [match] = getMatcher()(text);
    return match && createReading(match.meanings[0], !match.isMisspelled);
  };
}
