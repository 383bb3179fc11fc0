export type SqlValue = string | number | null;

/** One SQLite connection. Calls must not overlap. */
export interface SqlDriver {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export async function runTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR the transaction can be rolled back already, and then ROLLBACK fails.
    await Promise.allSettled([driver.execute('ROLLBACK')]);
    throw error;
  }
}
