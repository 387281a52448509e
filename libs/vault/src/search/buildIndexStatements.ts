import type { SqlStatement } from '@hearthfile/device';
import { uniq } from 'es-toolkit';

import type { SearchItem } from './listSearchItems';
import { normalizeText } from './normalizeText';

const DIGIT_GROUP_PATTERN = /[- ]{0,3}(\d+)[- ]{0,3}/g;
/** Letters only: thousands of compounds such as "date10072026" would slow the prefix "date". */
const HYPHENATED_WORD_PATTERN = /(?<![^-\s\d])[^-\s\d]+(?:-[^-\s\d]+)+/g;

const INSERT_ENTRIES = `
  INSERT INTO searchEntries (entityId, profileName)
  SELECT value ->> 0, value ->> 1 FROM json_each(?)`;

const INSERT_WORDS = `
  INSERT INTO wordIndex (rowid, profileName, title, keywords, details, recognizedText)
  SELECT entryId, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
  FROM json_each(?) CROSS JOIN searchEntries ON entityId = value ->> 0`;

const INSERT_TRIGRAMS = `
  INSERT INTO trigramIndex (rowid, text) SELECT entryId, value ->> 1
  FROM json_each(?) CROSS JOIN searchEntries ON entityId = value ->> 0`;

/** Each row starts with the id of the entity. */
interface IndexRows {
  entryRow: string[];
  wordRow: string[];
  trigramRow: string[];
}

/** Delimits each group of digits with hyphens, which makes one word of "XQH 123 456789". */
function hyphenateText(text: string): string {
  return normalizeText(text).replace(DIGIT_GROUP_PATTERN, '-$1-');
}

/** The tokenizer splits "wi-fi" into "wi" and "fi". This appends the compound, "wifi". */
function toWordText(hyphenatedText: string): string {
  const hyphenatedWords = hyphenatedText.match(HYPHENATED_WORD_PATTERN) ?? [];
  return `${hyphenatedText} ${hyphenatedWords.join(' ').replaceAll('-', '')}`;
}

function toTrigramText(hyphenatedText: string): string {
  return uniq(hyphenatedText.replaceAll('-', '').split(/\s/)).join(' ');
}

/** The texts for the columns `title`, `keywords`, `details` and `recognizedText`. */
function listColumnTexts({
  target,
  title,
  keywords,
  passages,
  recognizedText,
}: SearchItem): string[] {
  // A file name counts as a detail, so that "Passport.jpg" ranks below the passport itself.
  if (target.kind === 'document') return ['', '', title, recognizedText ?? ''];
  const details = passages.flatMap(({ label = '', text }) => [label, text]);
  return [title, keywords.join('\n'), details.join('\n'), ''];
}

function buildIndexRows(item: SearchItem, profileName = ''): IndexRows {
  const { id } = item.target;
  const columns = [profileName, ...listColumnTexts(item)].map(hyphenateText);
  return {
    entryRow: [id, profileName],
    wordRow: [id, ...columns.map(toWordText)],
    trigramRow: [id, toTrigramText(columns.join(' '))],
  };
}

export function buildIndexStatements(
  items: readonly SearchItem[],
  profileNamesById: ReadonlyMap<string, string>,
): SqlStatement[] {
  const rows = items.map((item) =>
    buildIndexRows(item, profileNamesById.get(item.target.profileId)),
  );
  return [
    { sql: INSERT_ENTRIES, parameters: [JSON.stringify(rows.map(({ entryRow }) => entryRow))] },
    { sql: INSERT_WORDS, parameters: [JSON.stringify(rows.map(({ wordRow }) => wordRow))] },
    {
      sql: INSERT_TRIGRAMS,
      parameters: [JSON.stringify(rows.map(({ trigramRow }) => trigramRow))],
    },
  ];
}
