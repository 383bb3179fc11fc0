/** `PRAGMA user_version` is the number of applied entries. Append only: a released migration is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE accounts (userId TEXT PRIMARY KEY, email TEXT NOT NULL, activationOrder INTEGER NOT NULL);
  CREATE TABLE records (
    userId TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL, localDate TEXT, data TEXT,
    PRIMARY KEY (userId, type, id)
  );
  CREATE INDEX recordsByDate ON records (userId, type, localDate);
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
    UNIQUE (userId, type, id) ON CONFLICT REPLACE
  );
  CREATE TABLE drafts (userId TEXT NOT NULL, mealId TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (userId, mealId));
  CREATE TABLE localValues (userId TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (userId, key));
  `,
];
