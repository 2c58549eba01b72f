import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { grade } from '../../../src/grading';
import { root } from '../../support/needs';
import { openSqlite } from './disk';
import { TestLibrary } from './library';
import { snapshot } from './snapshot';

export type Format = 'first-format' | 'second-format' | 'third-format';

/** A copy, opened on the day that it was last used. */
export function frozenPhone(format: Format): Promise<TestLibrary> {
  const app = new TestLibrary(grade).on('2027-03-02');
  cpSync(join(root, 'test/fixtures', format, 'phone'), app.disk.folder, { recursive: true });
  return app.restart();
}

export const frozenBackup = (format: Format) => readFileSync(join(root, 'test/fixtures', format, 'backup.tar'));

/** By what SQLite understands of each table and index, since `alter table` words a statement in its own way. */
export async function schemasOf(app: TestLibrary) {
  await snapshot(app);
  await app.household.close();
  const schemas = new Set<string>();
  for (const name of app.databases) {
    const sqlite = openSqlite(app.disk.path(name));
    const queries = [
      'pragma user_version',
      `select name, wr, strict from pragma_table_list order by name`,
      `select m.type, m.name, m.tbl_name from sqlite_master m order by m.name`,
      `select sql from sqlite_master where type = 'trigger' order by name`,
      ...['table_xinfo', 'index_xinfo', 'index_list', 'foreign_key_list'].map(
        (pragma) => `select m.name as owner, p.* from sqlite_master m, pragma_${pragma}(m.name) p order by m.name`,
      ),
    ];
    schemas.add(JSON.stringify(await Promise.all(queries.map((query) => sqlite.query(query, [])))));
    await sqlite.close();
  }
  return [...schemas].sort().map((schema) => JSON.parse(schema));
}
