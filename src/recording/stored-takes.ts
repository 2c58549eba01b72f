// Takes that are on the disk but have not been graded.
import { Failure } from '../platform/failure';
import type { Passage } from '../quran';
import { assess, type Outcome, type Step } from '../sitting';
import { audioFileOf, type Library } from '../storage';
import { hearFile } from './engine-take';
import { followStep, type TakeTools } from './live-take';
import { NO_OUTCOME, saveHeard } from './saving';

type Tools = TakeTools & { library: Pick<Library, 'recitation'> };
type OnProgress = (fraction: number) => void;

const findTake = async ({ library }: Tools, id: string) => (await library.takes.list()).find((take) => take.id === id);

const hear = async ({ engine, files }: Tools, id: string, step: Step, onProgress?: OnProgress) =>
  hearFile(await followStep(engine, step), files, audioFileOf(id), onProgress);

/** The take that a sitting had under way when the app died. It may have been saved, or discarded, just before that. */
export async function recoverTake(tools: Tools, id: string, step: Step, onProgress: OnProgress): Promise<Outcome> {
  const take = await findTake(tools, id);
  if (take) {
    const heard = await hear(tools, id, step, onProgress);
    return (await saveHeard(tools, { ...heard, id, step, end: 'paused', help: take.help })).outcome;
  }
  const saved = await tools.library.recitation(id);
  return saved ? { ...NO_OUTCOME, ...assess(step, saved.grade), recitationIds: [id] } : NO_OUTCOME;
}

/** Grades a take that no sitting is waiting for. If nothing can be made out in it, it stays as it is. */
export async function checkStoredTake(
  tools: Tools,
  id: string,
  passage: Passage,
  onProgress?: OnProgress,
): Promise<Outcome> {
  const take = await findTake(tools, id);
  if (!take) throw new Failure('audio-missing', `There is no unfinished take ${id}.`);
  const step: Step = { kind: 'test', passage, span: passage };
  const heard = await hear(tools, id, step, onProgress);
  return (await saveHeard(tools, { ...heard, id, step, end: 'paused', help: take.help, keepIfUnclear: true })).outcome;
}
