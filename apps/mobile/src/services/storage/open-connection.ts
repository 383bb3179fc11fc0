import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** A phone runs one instance of the app, so opening is never blocked. */
export function openConnection(fileName: string, _onBlocked: () => void): Promise<SQLiteDatabase> {
  return openDatabaseAsync(fileName);
}
