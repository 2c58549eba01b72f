import * as z from 'zod/mini';
import type { Databases } from '../household/databases';
import { isSameName, type Profile } from '../household/profile';
import type { StoredProfile } from '../household/register';
import { parseEntry, type Backup } from './read';

/** A backup's profile that may be one of the people on the phone, or someone else. Only the user knows. */
export interface UncertainProfile {
  profile: Profile;
  candidates: Profile[];
}

/** The user's answers, by the id of the backup's profile: which of the phone's it is, or the name that it is to have. */
export type Identities = ReadonlyMap<string, { sameAs: string } | { name: string }>;

const Ids = z.array(z.object({ id: z.string() }));

async function recitationIds({ rows, archive }: Backup, profile: number): Promise<string[]> {
  const ids: string[] = [];
  for (const entry of rows.filter((each) => each.profile === profile && each.table === 'recitation')) {
    for (const { id } of parseEntry(entry.name, await archive.read(entry), Ids)) ids.push(id);
  }
  return ids;
}

/** From the id of a profile on the phone to that of the backup's which has the same id, or shares a recitation. */
export async function provenMatches(backup: Backup, present: StoredProfile[], databases: Databases) {
  const matches = new Map(
    backup.profiles.filter(({ id }) => present.some((each) => each.id === id)).map(({ id }) => [id, id]),
  );
  const owners = new Map<string, string>();
  for (const { id, database } of present.filter((profile) => !matches.has(profile.id))) {
    const rows = await databases.use(database, (db) => db.selectFrom('recitation').select('id').execute());
    for (const row of rows) owners.set(row.id, id);
  }
  for (const [index, { id }] of backup.profiles.entries()) {
    if (matches.has(id) || owners.size === 0) continue;
    const owner = (await recitationIds(backup, index))
      .map((each) => owners.get(each))
      .find((each) => each && !matches.has(each));
    if (owner) matches.set(owner, id);
  }
  return matches;
}

/** A name proves nothing, since many people share one, and a merge cannot be undone. */
export async function uncertainProfiles(
  backup: Backup,
  present: StoredProfile[],
  databases: Databases,
): Promise<UncertainProfile[]> {
  const matches = await provenMatches(backup, present, databases);
  const unmatched = present.filter(({ id }) => !matches.has(id)).map(({ id, name }) => ({ id, name }));
  return backup.profiles
    .filter(({ id }) => ![...matches.values()].includes(id))
    .map(({ id, name }) => ({
      profile: { id, name },
      candidates: unmatched.filter((other) => !name || !other.name || isSameName(name, other.name)),
    }))
    .filter(({ candidates }) => candidates.length > 0);
}
