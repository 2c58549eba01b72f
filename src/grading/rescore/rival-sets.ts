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

/** The rivals of one kind that compete with the text in a slot. */
export interface RivalSet {
  kind: RivalKind;
  /** The ways to say the text, the best fitting first. For an added word, the text is no word. */
  text: Form[];
  rivals: MeasuredRival[];
}

const MIN_CHANCE = Math.exp(-RIVAL_BEAM);

/** Gives the scorer for each kind of rival, over one network's frames. */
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

/** Adds one network's margins to a set's rivals. */
export function measure({ text, rivals }: RivalSet, scorer: ForwardScorer): void {
  const bar = Math.max(...text.map(({ sounds }) => scorer.score(sounds)));
  for (const { sounds, margins, scores } of rivals) {
    scores.push(scorer.score(sounds));
    margins.push(scores.at(-1)! - bar);
  }
}

function scoreRivals(
  kind: RivalKind,
  text: Form[],
  rivals: Rival[],
  scorers: ReturnType<typeof scorersFor>,
): RivalSet[] {
  if (rivals.length === 0) return [];
  const rivalSet = {
    kind,
    text,
    rivals: rivals.map((rival): MeasuredRival => ({ ...rival, margins: [], scores: [] })),
  };
  measure(rivalSet, scorers(kind));
  rivalSet.rivals = rivalSet.rivals.filter(({ margins }) => margins[0]! > -RIVAL_BEAM);
  return rivalSet.rivals.length > 0 ? [rivalSet] : [];
}

function addVowelMargins({ rivals }: RivalSet, frames: HeardFrame[], scorer: ForwardScorer): void {
  for (const rival of rivals) {
    const { index, from } = rival.changed!;
    const likelier =
      rival.margins[0]! > 0 ? rival.sounds : rival.sounds.slice(0, index) + from + rival.sounds.slice(index + 1);
    const at = scorer.frameOf(likelier, index);
    const [said, written] = [rival.sounds[index]!, from].map((vowel) => VOWELS.indexOf(vowel.toLowerCase()));
    // The frame at which a vowel is reported can be off by one, so three frames are averaged.
    const around = frames.slice(Math.max(0, at - 1), at + 2);
    rival.vowelMargin =
      around.reduce((sum, { vowels }) => sum + vowels![said!]! - vowels![written!]!, 0) / around.length;
  }
}

/** An added word competes with silence. */
export const rivalSetsOfExtra = ({ said }: Slot, frames: HeardFrame[], context: Context): RivalSet[] =>
  scoreRivals('extra', [NO_WORD], [said!], scorersFor(frames, context));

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

/** The rivals of a word of the text, and the text's own forward score. */
export function rivalSetsOfWord(
  { said, entry, heard, isJoined, isBeforeOther }: AlignedWord,
  frames: HeardFrame[],
  context: Context,
): { rivalSets: RivalSet[]; textScore: number } {
  const scorers = scorersFor(frames, context);
  const text = formsOf(entry)
    .flatMap((form) => (isBeforeOther ? [form, shortened(form)] : form))
    .map((form) => ({ ...form, score: scorers('word').score(form.sounds) }))
    .sort((a, b) => b.score - a.score);
  const best = text[0]!;
  const isPlausible = ({ sounds, changed }: Rival) => {
    const symbol = SYMBOLS.indexOf(sounds[changed!.index]!);
    return frames.some(({ exact }) => exact[symbol]! > MIN_CHANCE) && !text.some((form) => form.sounds === sounds);
  };
  const vowels =
    said && frames[0]?.vowels
      ? [
          ...scoreRivals('vowel', text, otherVowels(entry, best).filter(isPlausible), scorers),
          ...scoreRivals('ending', text, isJoined ? otherEndings(entry, best).filter(isPlausible) : [], scorers),
        ]
      : [];
  for (const rivalSet of vowels) addVowelMargins(rivalSet, frames, scorers(rivalSet.kind));
  const rivalSets = [
    ...scoreRivals('word', text, otherWords(scorers('word'), text, best.score, heard, said), scorers),
    ...scoreRivals(
      'letter',
      text,
      said ? [...similarLetters(best), ...forShortHa(best)].filter(isPlausible) : [],
      scorers,
    ),
    ...vowels,
  ];
  return { rivalSets, textScore: best.score };
}
