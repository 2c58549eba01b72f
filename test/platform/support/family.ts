import { randomBytes } from 'node:crypto';
import { grade } from '../../../src/grading';
import { audioFileOf } from '../../../src/storage';
import { ayahs, evidenceOf, PAUSE } from '../../grading/perfect-ear';
import { TestLibrary } from './library';

const heard = new Map<string, ReturnType<typeof evidenceOf>>();

/** Through the real listener and grader. `omit` counts the passage's words from 0. */
export function evidenceOfSaying(passage: string, omit?: number) {
  const key = `${passage} ${omit}`;
  let word = 0;
  const said = ayahs(passage).filter((sounds) => sounds === PAUSE || word++ !== omit);
  const evidence = heard.get(key) ?? evidenceOf(passage, said);
  heard.set(key, evidence);
  return evidence;
}

export async function reciteAloud(app: TestLibrary, passage: string, omit?: number, audioBytes = 700): Promise<string> {
  const evidence = evidenceOfSaying(passage, omit);
  const { id } = await app.library.takes.begin(evidence.passage);
  await app.disk.append(audioFileOf(id), randomBytes(audioBytes));
  await app.library.takes.save(id, { evidence, durationMs: 9000, choices: {} });
  return id;
}

export async function overruleFirstMistake({ library }: TestLibrary, id: string): Promise<void> {
  const mark = (await library.recitation(id))!.grade.marks.find(({ type }) => type !== 'ok');
  if (mark) await library.setChoices(id, { overrules: { [mark.markKey]: true } });
}

/** Two children on one phone. */
export async function family(): Promise<TestLibrary> {
  const app = await TestLibrary.open(grade);
  await app.household.rename(app.household.current.id, 'Maryam');
  await reciteAloud(app.on('2027-03-01'), '112:1-4');
  await overruleFirstMistake(app, await reciteAloud(app.on('2027-03-02'), '112:1-4', 5));
  await app.household.add('يوسف 🌙');
  await app.library.updateSettings({ mode: 'easy' });
  await reciteAloud(app, '114:1-6', 8);
  await app.library.idle();
  return app;
}
