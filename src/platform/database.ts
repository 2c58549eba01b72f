import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { SqlConnection } from './types';

/** Only the asynchronous calls are used: in a browser the synchronous ones cut long results short. */
export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('hifz.db');
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
