/** Everything here is derived from the entity tables, so no backup contains it. */
export const CREATE_SEARCH_TABLES = [
  `CREATE TABLE searchEntries (
    entryId INTEGER PRIMARY KEY,
    entityId TEXT NOT NULL UNIQUE,
    profileName TEXT NOT NULL
  ) STRICT`,

  // In both indexes the rowid is an entryId, and the text arrives folded and is not stored.
  `CREATE VIRTUAL TABLE wordIndex USING fts5 (
    profileName, title, keywords, details, recognizedText,
    tokenize = 'ascii', prefix = '1 2', content = '', contentless_delete = 1
  )`,
  `CREATE VIRTUAL TABLE trigramIndex USING fts5 (
    text, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1
  )`,

  // Every value that a sensitive field of the record has or had.
  `CREATE TABLE sensitiveValues (
    recordId TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    canonicalText TEXT NOT NULL,
    mask TEXT NOT NULL,
    scope TEXT NOT NULL,
    PRIMARY KEY (recordId, canonicalText)
  ) STRICT, WITHOUT ROWID`,
];
