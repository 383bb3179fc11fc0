/** `PRAGMA user_version` is the number of applied entries. Append only: a released migration is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE accounts (userId TEXT PRIMARY KEY, email TEXT NOT NULL, activationOrder INTEGER NOT NULL);
  CREATE TABLE records (
    userId TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL, localDate TEXT, writtenAt TEXT, data TEXT,
    PRIMARY KEY (userId, type, id)
  );
  CREATE INDEX recordsByDate ON records (userId, type, localDate);
  CREATE INDEX loggedMealsByDate ON records (userId, type, localDate) WHERE json_extract(data, '$.isImported') = 0;
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
    isResend INTEGER NOT NULL DEFAULT 0, rejectionMessage TEXT,
    UNIQUE (userId, type, id) ON CONFLICT REPLACE
  );
  CREATE INDEX outboxBySequence ON outbox (userId, rejectionMessage, sequence);
  CREATE TABLE syncStates (
    userId TEXT PRIMARY KEY, deviceId TEXT NOT NULL, cursor TEXT, pullProgress TEXT NOT NULL, backedUpAt INTEGER
  );
  CREATE TABLE photoUploads (
    userId TEXT NOT NULL, mealId TEXT NOT NULL, photoId TEXT NOT NULL,
    uploadState TEXT NOT NULL, failureCount INTEGER NOT NULL, dueAtMs INTEGER,
    PRIMARY KEY (userId, mealId, photoId)
  );
  CREATE INDEX photoUploadsByDueTime ON photoUploads (userId, dueAtMs);
  CREATE TABLE pendingErasures (userId TEXT PRIMARY KEY);
  CREATE TABLE drafts (userId TEXT NOT NULL, mealId TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (userId, mealId));
  CREATE TABLE localValues (userId TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (userId, key));
  `,
];
