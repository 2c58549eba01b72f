import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import pLimit from 'p-limit';
import { storageFailure } from '../platform/failure';
import type { SqlConnection } from '../platform/types';
import type { Schema } from './schema';

/** Kysely's own SQLite driver is synchronous. This one awaits, and lends the one connection to one caller at a time. */
function driverFor(sqlite: SqlConnection): Driver {
  const query = (text: string, parameters: readonly unknown[] = []) =>
    sqlite.query(text, parameters).catch((error: unknown) => Promise.reject(storageFailure(error)));
  const run = async (text: string) => void (await query(text));
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await query(sql, parameters)) as Row[],
    }),
    streamQuery() {
      throw new Error('This driver does not stream.');
    },
  };
  const serially = pLimit(1);
  let release: () => void;

  return {
    async init() {
      await run('pragma foreign_keys = on');
      // What the user deletes is overwritten, not left in the file's free pages.
      await run('pragma secure_delete = on');
    },
    acquireConnection: () =>
      new Promise((acquired) => {
        void serially(
          () =>
            new Promise<void>((released) => {
              release = released;
              acquired(connection);
            }),
        );
      }),
    releaseConnection: () => Promise.resolve(release()),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already. Its complaint about that must not hide the cause.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => serially(() => sqlite.close()),
  };
}

export function connect<Tables = Schema>(sqlite: SqlConnection): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverFor(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
