import {
  countAyahs,
  MAX_PASSAGE_AYAHS,
  passageAyahs,
  passageBetween,
  wordKey,
  type AyahRef,
  type Passage,
  type WordRef,
} from '../quran';
import { countWords, phraseAround, phrasesOf, wordsOfAyah, wordsOfPassage, type WordSpan } from './word-spans';

export interface LessonStep {
  /** Hear it, repeat it with the text, repeat it from memory, join it to what came before, and recite it all. */
  kind: 'listen' | 'read' | 'recall' | 'join' | 'final';
  words: WordSpan;
  /** The lesson. */
  span: Passage;
  /** This many of its first words are played, to say where it starts. */
  cue?: number;
  /** It follows a slip, and is done once whatever the counts are set to. */
  remedial?: boolean;
  /** Times that it has been heard, or said right. */
  rounds?: number;
  slips?: number;
}

/** A join goes no further back, so that a long lesson does not take quadratic time. */
const JOINED_AYAHS = 3;
/** The most that the counts of listenings and repeats can be set to. */
export const MAX_ROUNDS = 10;
const CUE_WORDS = 2;
/** Then the lesson moves on: the app may be the one that is wrong. */
const MAX_SLIPS = 3;

const cueOf = (ayah: AyahRef) => Math.min(CUE_WORDS, countWords(ayah) - 1);

export function lessonSteps(span: Passage, isMemorised: (ayah: AyahRef) => boolean): LessonStep[] {
  const ayahs = passageAyahs(span);
  const before = { surah: span.start.surah, ayah: span.start.ayah - 1 };
  const joinsOn = before.ayah > 0 && countAyahs(span) < MAX_PASSAGE_AYAHS && isMemorised(before);
  const steps = ayahs.flatMap((ayah, index) => {
    const phrases = phrasesOf(ayah);
    const taught = phrases.flatMap((words) =>
      (['listen', 'read', 'recall'] as const).map((kind): LessonStep => ({ kind, words, span })),
    );
    if (phrases.length > 1) taught.push({ kind: 'join', words: wordsOfAyah(ayah), span, cue: cueOf(ayah) });
    const from = ayahs[Math.max(0, index + 1 - JOINED_AYAHS)] ?? ayah;
    if (index > 0)
      taught.push({ kind: 'join', words: wordsOfPassage({ start: from, end: ayah }), span, cue: cueOf(from) });
    return taught;
  });
  // The lesson's own words are never cued here, since only a recitation with no help counts.
  const words = wordsOfPassage(passageBetween(joinsOn ? before : span.start, span.end));
  const final: LessonStep = { kind: 'final', words, span, ...(joinsOn && { cue: cueOf(before) }) };
  return [...steps.filter((step) => step.kind !== 'join' || !sameWords(step.words, words)), final];
}

const sameWords = (a: WordSpan, b: WordSpan) =>
  wordKey(a.first) === wordKey(b.first) && wordKey(a.last) === wordKey(b.last);

export const isLastTry = ({ slips = 0 }: LessonStep): boolean => slips + 1 >= MAX_SLIPS;

export function roundsOf({ kind, remedial }: LessonStep, counts: { lessonListens: number; lessonRepeats: number }) {
  if (remedial || kind === 'join' || kind === 'final') return 1;
  return kind === 'listen' ? counts.lessonListens : counts.lessonRepeats;
}

/** What takes the place of a step in which a word slipped: its phrase is heard and said, and the step is tried again. */
export function afterSlip(step: LessonStep, slip: WordRef): LessonStep[] {
  if (isLastTry(step)) return [];
  const remedy = { words: phraseAround(slip), span: step.span, remedial: true };
  const practice: LessonStep[] = sameWords(remedy.words, step.words) ? [] : [{ kind: 'recall', ...remedy }];
  return [{ kind: 'listen', ...remedy }, ...practice, { ...step, slips: (step.slips ?? 0) + 1 }];
}

/** Silence uses up no try. The step's first phrase is played again. */
export const afterSilence = (step: LessonStep): LessonStep[] => [
  { kind: 'listen', words: phraseAround(step.words.first), span: step.span, remedial: true },
  step,
];
