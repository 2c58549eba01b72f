import type { RivalKind } from '../../src/grading/evidence/evidence';
import { transcriptFor, type TranscriptWord } from '../../src/grading/transcript';
import { accepts } from '../../src/grading/verdict/modes';
import { formsOf, passageAt, TOTAL_AYAHS, type Pronunciation } from '../../src/quran';
import * as variants from './variants';

export type Pick = <Item>(items: Item[]) => Item | undefined;

/** A seeded choice. */
export function picker(seed: string): Pick {
  let state = [...seed].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 7);
  return (items) =>
    items[Math.floor(((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32) * items.length)];
}

/** What is expected in place of a word, if the change can be made to it. */
export type Change = (word: TranscriptWord, pick: Pick) => TranscriptWord[] | undefined;

export const QURAN = transcriptFor(passageAt({ startIndex: 0, endIndex: TOTAL_AYAHS - 1 })).words;
const AT_PLACE = new Map(QURAN.map((word) => [word.place, word]));
const neighboursOf = ({ place }: TranscriptWord) => [-1, 1].map((step) => AT_PLACE.get(place + step)?.word).join();
const BETWEEN = new Map<string, TranscriptWord[]>();
for (const word of QURAN) if (!BETWEEN.get(neighboursOf(word))?.push(word)) BETWEEN.set(neighboursOf(word), [word]);

const differs = (said: TranscriptWord, { entry }: TranscriptWord) =>
  !formsOf(said.entry).some(({ letters }) => accepts('medium', entry, letters));

const isShort = ({ entry }: TranscriptWord) => variants.usual(entry).stem.length <= 3;
const SHORT_WORDS = QURAN.filter(isShort);

export function anyWord(like: TranscriptWord, pick: Pick, among = QURAN): TranscriptWord {
  const other = pick(among)!;
  return differs(like, other) ? { ...like, entry: other.entry, word: other.word } : anyWord(like, pick, among);
}

/** The Quran's words, by each way to leave one sound of them open. */
const withOneOpen = ({ entry }: TranscriptWord) =>
  [...variants.usual(entry).stem].map((_, i, sounds) => sounds.with(i, '?').join(''));
const ONE_APART = new Map<string, TranscriptWord[]>();
for (const word of new Map(QURAN.map((each) => [each.entry, each])).values())
  for (const key of withOneOpen(word)) if (!ONE_APART.get(key)?.push(word)) ONE_APART.set(key, [word]);

/** Another word of the Quran, one letter away. */
const nearWord: Change = (word, pick) => {
  const other = pick(
    withOneOpen(word)
      .flatMap((key) => ONE_APART.get(key) ?? [])
      .filter((each) => differs(word, each)),
  );
  const changed = other && {
    ...word,
    word: 0,
    entry: variants.newEntry({ ...variants.usual(word.entry), stem: variants.usual(other.entry).stem }),
  };
  return changed && differs(word, changed) ? [changed] : undefined;
};

/** What another ayah has between the same two words. */
const fromSimilarAyah: Change = (word, pick) => {
  const other = word.place > 0 && pick(BETWEEN.get(neighboursOf(word))!.filter((each) => differs(word, each)));
  return other ? [{ ...word, entry: other.entry, word: other.word, place: other.place }] : undefined;
};

export const altered =
  (ways: (word: Pronunciation) => Pronunciation[]): Change =>
  (word, pick) => {
    const variant = pick(ways(variants.usual(word.entry)));
    return variant && [{ ...word, word: 0, entry: variants.newEntry(variant) }];
  };

/** Each change, how often it is drawn, and the kind of rival that should find it. Most one-letter slips are made in the audio. */
const CHANGES: [Change, number, RivalKind][] = [
  [altered(variants.withOtherConjunction), 2, 'word'],
  [altered(variants.withOtherPerson), 2, 'word'],
  [altered(variants.withOtherPlural), 4, 'word'],
  [altered(variants.withOtherPronoun), 2, 'word'],
  [altered(variants.withOtherLetter), 3, 'word'],
  [nearWord, 4, 'word'],
  [altered((word) => (word.stem.length <= 4 ? variants.withOtherLength(word) : [])), 1, 'word'],
  [fromSimilarAyah, 16, 'word'],
  [(word, pick) => [anyWord(word, pick)], 3, 'word'],
  [(word, pick) => [anyWord(word, pick), word], 2, 'word'],
  [(word, pick) => [anyWord(word, pick, SHORT_WORDS), word], 4, 'word'],
  [(word, pick) => (isShort(word) ? [anyWord(word, pick, SHORT_WORDS)] : undefined), 2, 'word'],
  [() => [], 2, 'extra'],
  [(word) => (isShort(word) ? [] : undefined), 3, 'extra'],
  [altered(variants.withSimilarLetter), 4, 'letter'],
  [altered(variants.withOtherVowel), 4, 'vowel'],
  [altered(variants.withOtherEnding), 5, 'ending'],
];
const DRAWN = CHANGES.flatMap(([change, share, kind]) => Array.from({ length: share }, () => ({ change, kind })));
/** One of the first `CHOICES` words in each block is changed. */
const BLOCK = 6;
const CHOICES = 4;

/** The words with slips planted in them, and the kind of slip at each position. */
export function plant(said: TranscriptWord[], pick: Pick): { words: TranscriptWord[]; slips: Map<number, RivalKind> } {
  const words: TranscriptWord[] = [];
  const slips = new Map<number, RivalKind>();
  for (let from = 0; from < said.length; from += BLOCK) {
    const block = said.slice(from, from + BLOCK);
    const { change, kind } = pick(DRAWN)!;
    const options = block.slice(0, CHOICES).map((word, i) => ({ i, instead: change(word, pick) }));
    const chosen = block.length > 1 && pick(options.filter(({ instead }) => instead));
    if (chosen) {
      slips.set(words.length + chosen.i, kind);
      block.splice(chosen.i, 1, ...chosen.instead!);
    }
    words.push(...block);
  }
  return { words, slips };
}
