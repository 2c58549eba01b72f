import { formsOf, type Form } from '../../quran';
import { VOWELS } from '../../recognition';
import type { Slot } from '../align/slots';
import type { RivalKind } from '../evidence/evidence';
import { SYMBOLS, type HeardFrame, type Posteriors } from '../posteriors';
import { ForwardScorer, type Context } from './forward';
import {
  forShortHa,
  NO_WORD,
  otherEndings,
  otherVowels,
  otherWords,
  RIVAL_BEAM,
  similarLetters,
  type Rival,
} from './rivals';

export interface MeasuredRival extends Rival {
  /** For each network that has heard it: its forward score less the text's, and its forward score. In nats. */
  margins: number[];
  scores: number[];
  /** The vowel model's log odds of its vowel against the text's. */
  vowelMargin?: number;
}

/** Was the text said in a slot, or one of these rivals? */
export interface Question {
  kind: RivalKind;
  /** The ways to say the text, the best fitting first. For an added word, the text is no word. */
  text: Form[];
  rivals: MeasuredRival[];
}

const LEAST_CHANCE = Math.exp(-RIVAL_BEAM);

/** Gives the scorer for each kind of question, over one network's frames. */
export function scorersFor(frames: Posteriors[], context: Context): (kind: RivalKind) => ForwardScorer {
  const made: Partial<Record<keyof Posteriors, ForwardScorer>> = {};
  return (kind) => {
    const which = kind === 'word' || kind === 'extra' ? 'merged' : 'exact';
    return (made[which] ??= new ForwardScorer(
      frames.map((frame) => frame[which]),
      context,
    ));
  };
}

/** Adds one network's margins to a question's rivals. */
export function measure({ text, rivals }: Question, scorer: ForwardScorer): void {
  const bar = Math.max(...text.map(({ sounds }) => scorer.score(sounds)));
  for (const { sounds, margins, scores } of rivals) {
    scores.push(scorer.score(sounds));
    margins.push(scores.at(-1)! - bar);
  }
}

function ask(kind: RivalKind, text: Form[], rivals: Rival[], scorers: ReturnType<typeof scorersFor>): Question[] {
  if (rivals.length === 0) return [];
  const question = {
    kind,
    text,
    rivals: rivals.map((rival): MeasuredRival => ({ ...rival, margins: [], scores: [] })),
  };
  measure(question, scorers(kind));
  question.rivals = question.rivals.filter(({ margins }) => margins[0]! > -RIVAL_BEAM);
  return question.rivals.length > 0 ? [question] : [];
}

function addVowelMargins({ rivals }: Question, frames: HeardFrame[], scorer: ForwardScorer): void {
  for (const rival of rivals) {
    const { index, from } = rival.changed!;
    const likelier =
      rival.margins[0]! > 0 ? rival.sounds : rival.sounds.slice(0, index) + from + rival.sounds.slice(index + 1);
    const at = scorer.frameOf(likelier, index);
    const [said, written] = [rival.sounds[index]!, from].map((vowel) => VOWELS.indexOf(vowel.toLowerCase()));
    // Where a vowel is reported wanders by a frame, so its neighbours have a say.
    const around = frames.slice(Math.max(0, at - 1), at + 2);
    rival.vowelMargin =
      around.reduce((sum, { vowels }) => sum + vowels![said!]! - vowels![written!]!, 0) / around.length;
  }
}

/** Was a word said here at all? */
export const questionsOfExtra = ({ said }: Slot, frames: HeardFrame[], context: Context): Question[] =>
  ask('extra', [NO_WORD], [said!], scorersFor(frames, context));

interface AlignedWord extends Pick<Slot, 'said'> {
  entry: number;
  /** The greedy decoding of its frames. */
  heard: string;
  /** It runs on into the next word, and into one that is not the text's next. */
  isJoined: boolean;
  isBeforeOther: boolean;
}

/** Before "al", a last long vowel is shortened. */
const shortened = ({ sounds, letters }: Form) => ({
  sounds: sounds.replace(/[AIU]$/, (long) => long.toLowerCase()),
  letters,
});

/** What can be asked about a word of the text, and the text's own forward score. */
export function questionsOfWord(
  { said, entry, heard, isJoined, isBeforeOther }: AlignedWord,
  frames: HeardFrame[],
  context: Context,
): { questions: Question[]; textScore: number } {
  const scorers = scorersFor(frames, context);
  const text = formsOf(entry)
    .flatMap((form) => (isBeforeOther ? [form, shortened(form)] : form))
    .map((form) => ({ ...form, score: scorers('word').score(form.sounds) }))
    .sort((a, b) => b.score - a.score);
  const best = text[0]!;
  const isPlausible = ({ sounds, changed }: Rival) => {
    const symbol = SYMBOLS.indexOf(sounds[changed!.index]!);
    return frames.some(({ exact }) => exact[symbol]! > LEAST_CHANCE) && !text.some((form) => form.sounds === sounds);
  };
  const vowels =
    said && frames[0]?.vowels
      ? [
          ...ask('vowel', text, otherVowels(entry, best).filter(isPlausible), scorers),
          ...ask('ending', text, isJoined ? otherEndings(entry, best).filter(isPlausible) : [], scorers),
        ]
      : [];
  for (const question of vowels) addVowelMargins(question, frames, scorers(question.kind));
  const questions = [
    ...ask('word', text, otherWords(scorers('word'), text, best.score, heard, said), scorers),
    ...ask('letter', text, said ? [...similarLetters(best), ...forShortHa(best)].filter(isPlausible) : [], scorers),
    ...vowels,
  ];
  return { questions, textScore: best.score };
}
