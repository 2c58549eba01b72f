import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { SqlConnection } from './types';

/** Only the asynchronous calls are used: in a browser the synchronous ones cut long results short. */
export async function openDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}

export async function deleteDatabase(name: string): Promise<void> {
  // Phones refuse to delete a database that is not there, and would leave the journal of a killed transaction behind.
  // Opening it and reading from it sees to both.
  const database = await openDatabase(name);
  await database.query('pragma user_version', []).finally(database.close);
  await deleteDatabaseAsync(name);
}
