/** Columns are named like the entity properties that they store. */
export const CREATE_ENTITY_TABLES = [
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    photoId TEXT,
    birthDate TEXT,
    species TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  ) STRICT`,

  `CREATE TABLE records (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles (id),
    typeCode TEXT NOT NULL,
    expiresOn TEXT,
    reminderDays INTEGER NOT NULL,
    onTimeline INTEGER NOT NULL,
    timelineDate TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    "values" TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX recordsByProfile ON records (profileId, deletedAt, typeCode)',
  'CREATE INDEX recordsByExpiry ON records (expiresOn) WHERE expiresOn IS NOT NULL',

  `CREATE TABLE recordRevisions (
    id TEXT PRIMARY KEY,
    recordId TEXT NOT NULL REFERENCES records (id),
    expiresOn TEXT,
    changedAt TEXT NOT NULL,
    "values" TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX recordRevisionsByRecord ON recordRevisions (recordId, changedAt)',

  // ocrText comes last so that reading the other columns skips its overflow pages.
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    recordId TEXT REFERENCES records (id),
    profileId TEXT NOT NULL REFERENCES profiles (id),
    mime TEXT NOT NULL,
    fileName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    pageCount INTEGER,
    sha256 TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    deletedAt TEXT,
    ocrText TEXT
  ) STRICT`,
  'CREATE INDEX documentsByRecord ON documents (recordId, deletedAt)',
  'CREATE INDEX documentsByProfile ON documents (profileId, sha256, deletedAt, id)',

  `CREATE TABLE historyEvents (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles (id),
    kind TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT CHECK (endDate >= startDate),
    documentIds TEXT NOT NULL,
    deletedAt TEXT,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX historyEventsByProfile ON historyEvents (profileId)',

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    recordId TEXT NOT NULL UNIQUE REFERENCES records (id),
    fireAt TEXT NOT NULL,
    notificationId TEXT,
    state TEXT NOT NULL
  ) STRICT`,

  // The documents that the user sees: neither deleted nor a profile photo.
  `CREATE VIEW attachments AS
    SELECT * FROM documents
    WHERE deletedAt IS NULL AND id NOT IN (SELECT photoId FROM profiles WHERE photoId IS NOT NULL)`,
];
