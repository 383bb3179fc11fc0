import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';

class NativeStatement {
  statement!: Statement;

  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  private database!: Database;

  constructor(
    _path: string,
    _options: unknown,
    private readonly serializedData?: Uint8Array,
  ) {}

  async initAsync() {
    this.database = new (await initSqlJs()).Database(this.serializedData);
  }

  async execAsync(sql: string) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
  }

  async closeAsync() {
    this.database.close();
  }
}

/** The native half of expo-sqlite on sql.js, so that the library's own JavaScript runs under Jest. */
export const sqlJsNativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
