import { sql } from 'kysely';
import { Failure } from '../../platform/failure';
import type { Databases } from '../household/databases';
import { MAX_PROFILES, tidyName } from '../household/profile';
import type { Roster, StoredProfile } from '../household/register';
import { putRows } from '../many-rows';
import type { Db } from '../schema';
import { provenMatches, type Identities } from './identify';
import type { Backup } from './read';
import { forEachPage, recordTables } from './tables';

/** As on a new install. Settings and a plan alone are no reason to keep a profile that was never named or used. */
export async function isBlank({ profiles: [only, second] }: Roster, databases: Databases): Promise<boolean> {
  if (!only || only.name || second) return false;
  return databases.use(only.database, async (db) => {
    for (const { name } of await recordTables(db)) {
      if (name === 'setting' || name === 'plan') continue;
      if ((await sql`select 1 from ${sql.id(name)} limit 1`.execute(db)).rows.length) return false;
    }
    return true;
  });
}

async function copyRecord(from: Db, to: Db): Promise<void> {
  await to.transaction().execute(async (trx) => {
    for (const table of await recordTables(from))
      await forEachPage(from, table, (rows) => putRows(trx, table.name, rows));
  });
}

/** Adds the phone's profiles to the restored ones. Only the restored databases are written to. */
export async function combine(
  restored: Roster,
  phone: Roster,
  databases: Databases,
  { backup, identities }: { backup: Backup; identities: Identities },
): Promise<Roster> {
  if (await isBlank(phone, databases)) return restored;
  const matches = await provenMatches(backup, phone.profiles, databases);
  const names = new Map<string, string>();
  for (const [id, identity] of identities) {
    if ('sameAs' in identity) matches.set(identity.sameAs, id);
    else names.set(id, tidyName(identity.name));
  }
  const profiles: StoredProfile[] = [];
  for (const present of phone.profiles) {
    const twin = restored.profiles.find(({ id }) => id === matches.get(present.id));
    if (twin) {
      await databases.use(present.database, (from) => databases.use(twin.database, (to) => copyRecord(from, to)));
      profiles.push({ id: present.id, name: present.name || twin.name, database: twin.database });
    } else profiles.push(present);
  }
  for (const profile of restored.profiles.filter(({ id }) => ![...matches.values()].includes(id))) {
    profiles.push({ ...profile, name: names.get(profile.id) ?? profile.name });
  }
  if (profiles.length > MAX_PROFILES) throw new Failure('too-many-profiles', 'Together there are too many profiles.');
  return { profiles, currentId: phone.currentId };
}
