import { readFileSync } from 'node:fs';
import type { Library } from '../../../src/storage';
import { sha256 } from './disk';
import type { TestLibrary } from './library';

async function profileSnapshot(library: Library) {
  await library.idle();
  const history = await library.history({ limit: 1000 });
  const started = (await library.mastery()).filter((surah) => surah.started > 0);
  // Each database numbers its rows for itself. The order is what counts.
  const unnumbered = <T extends { seq: number }>({ seq: _, ...rest }: T) => rest;
  return {
    settings: library.settings,
    history: history.map(unnumbered),
    recitations: await Promise.all(history.map(async ({ id }) => unnumbered((await library.recitation(id))!))),
    takes: await library.takes.list(),
    cards: await Promise.all(started.map(({ surah }) => library.cards(surah))),
    today: await library.today(),
    milestones: await library.milestones(),
    space: await library.space(),
  };
}

/** All that anyone on this phone could see or hear. */
export async function snapshot({ household, disk, databases }: TestLibrary) {
  const { current } = household;
  const profiles = [];
  for (const { id, name } of household.profiles) {
    if (id !== household.current.id) await household.switchTo(id);
    profiles.push({ name, ...(await profileSnapshot(household.library)) });
  }
  if (current.id !== household.current.id) await household.switchTo(current.id);
  const recordings = (await disk.list('recordings')).map((name) => [name, sha256(readFileSync(disk.path(name)))]);
  return { current: current.name, profiles, recordings: recordings.sort(), databases: databases.length };
}
