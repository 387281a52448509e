import type { SqlStatement } from '@hearthfile/device';
import { difference, uniq } from 'es-toolkit';

import type { SearchItem } from './listSearchItems';
import { normalizeText, splitTokens } from './normalizeText';

/** Punctuation within a word, and the spacing around a group of digits. */
const COMPOUND_SEPARATOR_PATTERN = /[- ]{1,3}(?=\d)|(\d)[- ]{1,3}|-/g;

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

/** "Wi-Fi" has the tokens "wi" and "fi", and the compound "wifi". */
function splitText(text: string): { tokens: string[]; compounds: string[] } {
  const normalizedText = normalizeText(text);
  return {
    tokens: splitTokens(normalizedText),
    compounds: normalizedText.replace(COMPOUND_SEPARATOR_PATTERN, '$1').match(/\S+/g) ?? [],
  };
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
  const columns = [profileName, ...listColumnTexts(item)].map(splitText);
  return {
    entryRow: [id, profileName],
    wordRow: [
      id,
      ...columns.map(({ tokens, compounds }) =>
        tokens.concat(difference(compounds, tokens)).join(' '),
      ),
    ],
    trigramRow: [id, uniq(columns.flatMap(({ compounds }) => compounds)).join(' ')],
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
