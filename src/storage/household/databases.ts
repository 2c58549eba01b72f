import type { Platform, SqlConnection } from '../../platform/types';
import { connect } from '../connect';
import { migrate, MIGRATIONS } from '../migrations';
import type { Db } from '../schema';

/** The profiles' databases. `current` forwards to whichever is in use. */
export class Databases {
  private inUse: { name: string; sqlite: SqlConnection } | null = null;

  /** The same object whichever profile is chosen, so that nothing above it needs to know of profiles. */
  readonly current: Db = connect({
    query: (sql, parameters) => this.inUse!.sqlite.query(sql, parameters),
    close: () => this.inUse!.sqlite.close(),
  });

  constructor(private readonly open: Platform['openDatabase']) {}

  /** Lends a database, migrated as far as `schemaVersion`, whether or not it is the current one. */
  async use<T>(name: string, work: (db: Db) => Promise<T>, schemaVersion = MIGRATIONS.length): Promise<T> {
    if (name === this.inUse?.name) return work(this.current);
    const sqlite = await this.open(name);
    try {
      const db = connect(sqlite);
      await migrate(db, MIGRATIONS.slice(0, schemaVersion));
      return await work(db);
    } finally {
      await sqlite.close();
    }
  }

  /** Makes a database the current one, if `commit` succeeds. Nothing that can fail comes after it. */
  async moveTo(name: string, commit: (db: Db) => Promise<void>): Promise<void> {
    const old = this.inUse;
    if (name === old?.name) return commit(this.current);
    const next = { name, sqlite: await this.open(name) };
    try {
      const db = connect(next.sqlite);
      await migrate(db);
      await commit(db);
    } catch (error) {
      await next.sqlite.close();
      throw error;
    }
    const swap = () => Promise.resolve(void (this.inUse = next));
    // Swapped while holding the connection, so that no transaction straddles two databases.
    await (old ? this.current.connection().execute(swap) : swap());
    await old?.sqlite.close().catch(() => undefined);
  }
}
