import { randomBytes } from 'node:crypto';
import { localDay } from '../../../src/platform/local-time';
import { audioFileOf } from '../../../src/storage';
import { evidenceOfSaying } from './family';
import type { TestLibrary } from './library';

/** Gives its id. The file holds its own name. */
export async function addNote({ household: { notes }, now }: TestLibrary, fileName: string): Promise<string> {
  await notes.add({ fileName, day: localDay(now) }, new TextEncoder().encode(fileName));
  return notes.listed.at(-1)!.id;
}

/** In the checker's place, with the real listener and grader. With no passage, none is found. */
export async function checkNote(app: TestLibrary, id: string, passage: string | null, omit?: number): Promise<void> {
  const { notes } = app.household;
  const take = { ...(await notes.beginCheck(id, app.library.settings))!, durationMs: 9000 };
  await app.disk.append(audioFileOf(take.takeId), randomBytes(700));
  await notes.endCheck(id, take, async ({ takes }) => {
    if (passage) await takes.save(take.takeId, { ...take, evidence: evidenceOfSaying(passage, omit), choices: {} });
    return passage !== null;
  });
  await notes.tidyUp({ afterCheck: true });
}
