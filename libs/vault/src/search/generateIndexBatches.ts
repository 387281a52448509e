import type { SqlStatement } from '@hearthfile/device';
import type { Profile } from '@hearthfile/domain';
import { chunk, uniq } from 'es-toolkit';

import { listSearchItems, type SearchableRows, type SearchItem } from './listSearchItems';
import { normalizeText } from './normalizeText';

/** Bounds the size of one parameter, and the time between two yields of the JavaScript thread. */
const ITEMS_PER_BATCH = 250;

const DIGIT_GROUP_PATTERN = /[- ]{0,3}(\d+)[- ]{0,3}/g;
/** Letters only: thousands of compounds such as "date10072026" would slow the prefix "date". */
const HYPHENATED_WORD_PATTERN = /(?<![^-\s\d])[^-\s\d]+(?:-[^-\s\d]+)+/g;
/** A shorter word contains no trigram. */
const TRIGRAM_WORD_PATTERN = /\S{3,}/g;

export type IndexedProfile = Pick<Profile, 'id' | 'name' | 'photoId'>;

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
  return uniq(hyphenatedText.replaceAll('-', '').match(TRIGRAM_WORD_PATTERN) ?? []).join(' ');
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

function buildInsertStatements(rows: readonly IndexRows[], tableSuffix: string): SqlStatement[] {
  const source = `json_each(?) CROSS JOIN searchEntries${tableSuffix} ON entityId = value ->> 0`;
  return [
    {
      sql: `INSERT INTO searchEntries${tableSuffix} (entityId, profileName)
        SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
      parameters: [JSON.stringify(rows.map(({ entryRow }) => entryRow))],
    },
    {
      sql: `INSERT INTO wordIndex${tableSuffix}
          (rowid, profileName, title, keywords, details, recognizedText)
        SELECT entryId, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
        FROM ${source}`,
      parameters: [JSON.stringify(rows.map(({ wordRow }) => wordRow))],
    },
    {
      sql: `INSERT INTO trigramIndex${tableSuffix} (rowid, text)
        SELECT entryId, value ->> 1 FROM ${source}`,
      parameters: [JSON.stringify(rows.map(({ trigramRow }) => trigramRow))],
    },
  ];
}

/** Yields the statements that add `rows` to the search tables whose names end in `tableSuffix`. */
export function* generateIndexBatches(
  rows: Partial<SearchableRows>,
  profiles: readonly IndexedProfile[],
  tableSuffix = '',
): Generator<SqlStatement[]> {
  const profileNamesById = new Map(profiles.map(({ id, name }) => [id, name]));
  const photoIds = profiles.map(({ photoId }) => photoId);
  const items = listSearchItems(rows).filter(({ target }) => !photoIds.includes(target.id));

  for (const itemBatch of chunk(items, ITEMS_PER_BATCH)) {
    const indexRows = itemBatch.map((item) =>
      buildIndexRows(item, profileNamesById.get(item.target.profileId)),
    );
    yield buildInsertStatements(indexRows, tableSuffix);
  }
}
