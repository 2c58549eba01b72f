import { grade, OpenTake, type Graded, type Mode } from '../grading';
import { readMono } from '../node/audio';
import { feed, listenTo } from '../node/listen';
import type { AyahRef, Passage } from '../quran';
import type { Recogniser } from '../recognition';
import { combine } from './combine';

const UNCLEAR = "We couldn't hear you clearly. Try a quiet room.";
const NO_PLACE = "We couldn't tell where in the Quran this is. Name the passage, or recite a little more.";

export interface Checked extends Graded {
  /** Only if the place was found: the other ayahs at which what was said could have begun. */
  alsoFits?: AyahRef[];
}

/** The totals of a recording, and each passage in it. With a passage named, that is the only part. */
export type CheckedRecording = Checked & { parts: Checked[] };

export type Outcome = CheckedRecording | { status: 'unclear' | 'error'; message: string; passage?: Passage };

interface Checker {
  mode: Mode;
  getRecogniser(): Promise<Recogniser>;
  onProgress(fraction: number): void;
}

async function checkPassage(file: string, passage: Passage, { mode, getRecogniser, onProgress }: Checker) {
  const result = grade(await listenTo(readMono(file), passage, getRecogniser, onProgress), mode);
  return result.status === 'graded' ? { ...result, parts: [result] } : { ...result, passage, message: UNCLEAR };
}

async function checkAnywhere(file: string, { mode, getRecogniser, onProgress }: Checker): Promise<Outcome> {
  const begin = async () => new OpenTake(await getRecogniser(), { maxAyahs: Infinity });
  const take = await feed(readMono(file), begin, onProgress);
  let alsoFits: AyahRef[] = [];
  const found = await take.finish(async ([likeliest, ...others]) => {
    alsoFits = others;
    return likeliest!;
  });
  const [first, ...later] = found
    .map((evidence) => grade(evidence, mode))
    .filter((result) => result.status === 'graded');
  if (!first) return { status: 'unclear', message: NO_PLACE };
  const parts: [Checked, ...Checked[]] = [{ ...first, alsoFits }, ...later];
  return { ...combine(parts), parts };
}

/** With no passage, the place is found from the first words. */
export const checkFile = (file: string, passage: Passage | undefined, checker: Checker): Promise<Outcome> =>
  passage ? checkPassage(file, passage, checker) : checkAnywhere(file, checker);
