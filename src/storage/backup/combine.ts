import { sql } from 'kysely';
import { Failure } from '../../platform/failure';
import type { Databases } from '../household/databases';
import { isSameName, MAX_PROFILES } from '../household/profile';
import type { Lineup, StoredProfile } from '../household/register';
import { putRows } from '../many-rows';
import type { Db } from '../schema';
import { forEachPage, recordTables } from './tables';

async function recitationIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('recitation').select('id').execute()).map(({ id }) => id);
}

/** As on a new install. Settings alone are no reason to keep a profile that was never named or used. */
async function isBlank({ profiles: [only, second] }: Lineup, databases: Databases): Promise<boolean> {
  if (!only || only.name || second) return false;
  return databases.use(only.database, async (db) => {
    for (const { name } of await recordTables(db)) {
      if (name !== 'setting' && (await sql`select 1 from ${sql.id(name)} limit 1`.execute(db)).rows.length)
        return false;
    }
    return true;
  });
}

/** For each restored profile, the one on the phone that is the same person, if there is one. */
async function findTwins(restored: StoredProfile[], present: StoredProfile[], databases: Databases) {
  const ids = new Map<StoredProfile, Set<string>>();
  for (const profile of [...restored, ...present]) {
    ids.set(profile, new Set(await databases.use(profile.database, recitationIds)));
  }
  const surestFirst: ((a: StoredProfile, b: StoredProfile) => boolean)[] = [
    (a, b) => a.id === b.id,
    (a, b) => [...ids.get(a)!].some((id) => ids.get(b)!.has(id)),
    (a, b) => isSameName(a.name, b.name),
  ];
  const twins = new Map<StoredProfile, StoredProfile>();
  for (const isSame of surestFirst) {
    for (const profile of restored.filter((each) => !twins.has(each))) {
      const twin = present.find((each) => ![...twins.values()].includes(each) && isSame(profile, each));
      if (twin) twins.set(profile, twin);
    }
  }
  return twins;
}

async function copyRecord(from: Db, to: Db): Promise<void> {
  await to.transaction().execute(async (trx) => {
    for (const table of await recordTables(from))
      await forEachPage(from, table, (rows) => putRows(trx, table.name, rows));
  });
}

/** Adds the phone's profiles to the restored ones. Only the restored databases are written to. */
export async function combine(restored: Lineup, phone: Lineup, databases: Databases): Promise<Lineup> {
  if (await isBlank(phone, databases)) return restored;
  const twins = await findTwins(restored.profiles, phone.profiles, databases);
  const profiles: StoredProfile[] = [];
  for (const present of phone.profiles) {
    const twin = restored.profiles.find((profile) => twins.get(profile) === present);
    if (twin) {
      await databases.use(present.database, (from) => databases.use(twin.database, (to) => copyRecord(from, to)));
      profiles.push({ id: present.id, name: present.name || twin.name, database: twin.database });
    } else profiles.push(present);
  }
  profiles.push(...restored.profiles.filter((profile) => !twins.has(profile)));
  if (profiles.length > MAX_PROFILES) throw new Failure('too-many-profiles', 'Together there are too many profiles.');
  return { profiles, currentId: phone.currentId };
}
