import { groupMistakes, type Graded, type JudgedMark } from '../../grading';
import { indexOfAyah, wordKey, type AyahRef, type Passage, type WordIndex, type WordRef } from '../../quran';

export interface Entry {
  mark: JudgedMark;
  /** The reciter was shown this word. */
  prompted: boolean;
  /** Its part of the sitting, from 0. */
  part: number;
  /** Its place among all the sitting's marks. */
  order: number;
  /** All the marks of its mistake, or all those overruled with it. Its own mark is among them. */
  group: JudgedMark[];
  /** Where the text that was added comes from. */
  source: Passage | undefined;
}

export type Verdict =
  JudgedMark['type'] | 'outOfOrder' | 'ending' | 'vowel' | 'unsure' | 'prompted' | 'corrected' | 'accepted';

export function verdictOf({ mark, prompted }: Entry): Verdict {
  if (mark.type !== 'ok') return mark.outOfOrder ? 'outOfOrder' : mark.type;
  if (mark.endingWrong) return 'ending';
  if (mark.vowelWrong) return 'vowel';
  if (mark.unsure) return 'unsure';
  if (prompted) return 'prompted';
  if (mark.overruled) return 'accepted';
  return mark.corrected ? 'corrected' : 'ok';
}

/** Whether it is a mistake or has a wrong vowel. A wrong vowel does not lower the score. */
export const isFaulted = ({ type, endingWrong, vowelWrong }: JudgedMark) => type !== 'ok' || endingWrong || vowelWrong;

/** Groups overruled marks by ayah, so that what one tap accepted, one tap can take back. */
function groupAccepted(marks: readonly JudgedMark[]): JudgedMark[][] {
  const groups = new Map<string, JudgedMark[]>();
  for (const mark of marks.filter(({ overruled, type }) => overruled && type === 'ok')) {
    const key = `${indexOfAyah(mark)} ${mark.added}`;
    groups.set(key, [...(groups.get(key) ?? []), mark]);
  }
  return [...groups.values()];
}

const placeOf = ({ surah, ayah }: AyahRef, wordIndex: WordIndex) => `${surah}:${ayah}:${wordIndex}`;

export const steppingThrough = (mistakes: readonly Entry[]) => ({
  /** The first word of each mistake, and each word that had a wrong vowel or a prompt. */
  mistakes,
  /** `next` and `previous` wrap around. */
  next: (from?: Entry) => mistakes.find(({ order }) => order > (from?.order ?? -1)) ?? mistakes[0],
  previous: (from?: Entry) =>
    mistakes.findLast(({ order, group }) => order < (from?.order ?? 0) && group !== from?.group) ?? mistakes.at(-1),
});

/** Arranges a take's marks for the page, and for stepping from mistake to mistake. */
export function review(
  { marks, added }: Pick<Graded, 'marks' | 'added'>,
  prompts: readonly WordRef[] = [],
  { part = 0, firstOrder = 0 } = {},
) {
  const promptKeys = new Set(prompts.map(wordKey));
  const groups = [...groupMistakes({ marks, added }), ...groupAccepted(marks)];
  const groupOf = new Map(groups.flatMap((group) => group.map((mark) => [mark, group] as const)));
  const sourceOf = new Map(added.flatMap(({ markKeys, source }) => markKeys.map((key) => [key, source] as const)));
  const places = new Map<string, Entry[]>();
  const entries = marks.map((mark, order) => {
    const place = placeOf(mark, mark.wordIndex);
    const here = places.get(place) ?? [];
    const entry: Entry = {
      mark,
      part,
      order: firstOrder + order,
      prompted: !mark.added && promptKeys.has(wordKey(mark)),
      group: groupOf.get(mark) ?? [mark],
      source: sourceOf.get(mark.markKey),
    };
    places.set(place, [...here, entry]);
    return entry;
  });
  const mistakes = entries.filter(({ mark, group, prompted }) => (isFaulted(mark) ? mark === group[0] : prompted));
  const at = (ayah: AyahRef, wordIndex: WordIndex) => places.get(placeOf(ayah, wordIndex)) ?? [];

  return {
    entries,
    ...steppingThrough(mistakes),
    unsure: entries.filter((entry) => verdictOf(entry) === 'unsure'),
    find: (markKey: string | null) => entries.find(({ mark }) => mark.markKey === markKey),
    word: (ayah: AyahRef, wordIndex: WordIndex) => at(ayah, wordIndex).find(({ mark }) => !mark.added),
    addedAfter: (ayah: AyahRef, wordIndex: WordIndex) => at(ayah, wordIndex).filter(({ mark }) => mark.added),
  };
}
