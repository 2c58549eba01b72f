// From what the engine heard in a take to its recitations.
import { grade, shiftEvidence, withoutExtrasAfter, type Choices, type Evidence, type Graded } from '../grading';
import type { FileStore } from '../platform/types';
import { ayahAt, indexOfAyah, inPassage } from '../quran';
import { assess, choicesFor, isKept, NOTHING_HEARD, type Outcome, type Step, type TakeEnd } from '../sitting';
import { audioFileOf, type Help, type Library, type TakePiece } from '../storage';
import { BLOCK_SAMPLES } from './adpcm';
import { copySamples, msToSamples, samplesToMs } from './audio-file';
import type { Heard } from './engine-take';

export interface SavingTools {
  library: Pick<Library, 'takes' | 'settings'>;
  files: FileStore;
}

export interface HeardTake extends Heard {
  /** Null for practice, which is not stored. */
  id: string | null;
  step: Step;
  end: TakeEnd;
  help: Help;
  /** Its passage is a guess, so it stays stored if none of that is heard in it. */
  keepIfUnclear?: boolean;
}

export interface Checked {
  outcome: Outcome;
  /** How many of its samples are its own. At a join, the rest are the next part's. */
  ownSamples: number;
  /** How many of the last of its own the next part's engine hears first. */
  runUpSamples: number;
}

interface Found {
  evidence: Evidence;
  choices: Choices;
  graded: Graded;
}

export const NO_OUTCOME: Outcome = { ...NOTHING_HEARD, recitationIds: [], newMilestones: [] };
/** The next part may begin this far back. A long ayah at a slow pace fits. */
export const MAX_CARRIED_SAMPLES = msToSamples(120_000);
/** Kept before each passage of a take that has several. */
const LEAD_IN_MS = 500;

const lastEndMs = (marks: Graded['marks']) => Math.max(0, ...marks.flatMap(({ segEndMs }) => segEndMs ?? []));

function gradeEach({ evidence: all, step, end }: HeardTake, { mode }: Library['settings']): Found[] {
  return all.flatMap((whole) => {
    const plain = grade(whole, mode);
    // If the next part's first ayah was skipped, what followed would pass for text that was added to this one.
    const words = end === 'join' && plain.status === 'graded' ? plain.marks.filter(({ added }) => !added) : null;
    const evidence = words ? withoutExtrasAfter(whole, lastEndMs(words)) : whole;
    const choices = {
      ...choicesFor(step, end, plain),
      ...(evidence.wordsBeforeStart && { givenWords: evidence.wordsBeforeStart }),
    };
    const graded = grade(evidence, mode, choices);
    return graded.status === 'graded' ? [{ evidence, choices, graded }] : [];
  });
}

/** With words revealed as they are recited, a corrected word may have been read, so its ayah counts as helped. */
function helpIn({ evidence: { passage }, graded }: Found, help: Help, revealed: boolean): Help {
  const read = revealed ? graded.marks.filter(({ corrected }) => corrected) : [];
  const assisted = [...help.assistedAyahs, ...read].filter((ayah) => inPassage(passage, ayah));
  return {
    assistedAyahs: [...new Set(assisted.map(indexOfAyah))].map(ayahAt),
    prompts: help.prompts.filter((word) => inPassage(passage, word)),
  };
}

/** Gives each passage its own stretch of the take's audio, so that together they hold all of it, once. */
async function splitByPassage({ files }: SavingTools, id: string, found: Found[], samples: number) {
  const starts = found.map(({ graded }, index) => {
    const firstMs = Math.min(...graded.marks.flatMap(({ segStartMs }) => segStartMs ?? []));
    const start = index === 0 ? 0 : Math.min(samples, msToSamples(Math.max(0, firstMs - LEAD_IN_MS)));
    return start - (start % BLOCK_SAMPLES);
  });
  const pieces = [];
  for (const [index, each] of found.entries()) {
    const [start = 0, end = samples] = starts.slice(index);
    const lastMs = lastEndMs(each.graded.marks);
    // The same names each time, so that a second try after a crash leaves no stray file.
    const pieceId = `${id}-${index + 1}`;
    await copySamples(files, audioFileOf(id), audioFileOf(pieceId), start, Math.max(end, msToSamples(lastMs)));
    const evidence = shiftEvidence(each.evidence, samplesToMs(start));
    pieces.push({ ...each, id: pieceId, evidence, samples: end - start });
  }
  return pieces;
}

export async function saveHeard(tools: SavingTools, take: HeardTake): Promise<Checked> {
  const { takes, settings } = tools.library;
  const { id, step, end, samples } = take;
  const found = gradeEach(take, settings);
  const last = found.at(-1);
  const assessment = last ? assess(step, last.graded) : NOTHING_HEARD;
  const { joinMs, runUpMs, ...reached } = assessment;
  const join = (end === 'join' || end === 'full') && joinMs !== null ? msToSamples(joinMs) : samples;
  const ownSamples = Math.min(samples, Math.max(join, samples - MAX_CARRIED_SAMPLES));
  const runUpSamples = ownSamples === join ? msToSamples(runUpMs) : 0;
  const checked = (saved?: Partial<Outcome>) => ({
    outcome: { ...NO_OUTCOME, ...reached, ...saved },
    ownSamples,
    runUpSamples,
  });

  if (id === null) return checked();
  if (!last && (take.keepIfUnclear || (step.kind === 'open' && take.hasSpeech))) return checked({ unplacedId: id });
  if (!last || !isKept(step, end, assessment)) return takes.discard(id).then(() => checked());
  const stretches =
    found.length > 1 ? await splitByPassage(tools, id, found, ownSamples) : [{ ...last, id, samples: ownSamples }];
  const pieces = stretches.map((stretch): TakePiece => ({
    id: stretch.id,
    evidence: stretch.evidence,
    choices: stretch.choices,
    durationMs: samplesToMs(stretch.samples),
    interrupted: end === 'paused',
    help: helpIn(stretch, take.help, settings.revealAsIRecite),
  }));
  return checked(await takes.saveAs(id, pieces));
}
