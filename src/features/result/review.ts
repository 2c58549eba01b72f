import type { JudgedMark } from '../../grading/types';
import { wordKey, type AyahRef, type WordRef } from '../../quran';

export interface Entry {
  mark: JudgedMark;
  /** The reciter was shown this word. */
  prompted: boolean;
  /** Its place among all the marks. */
  order: number;
}

export type Verdict = 'ok' | 'wrong' | 'missed' | 'extra' | 'ending' | 'prompted' | 'corrected' | 'accepted';

export function verdictOf({ mark: { type, endingWrong, overruled, corrected }, prompted }: Entry): Verdict {
  if (type !== 'ok') return type;
  if (endingWrong) return 'ending';
  if (prompted) return 'prompted';
  if (overruled) return 'accepted';
  return corrected ? 'corrected' : 'ok';
}

const placeOf = ({ surah, ayah }: AyahRef, wordIndex: number) => `${surah}:${ayah}:${wordIndex}`;

/** Arranges a take's marks for the page, and for stepping from mistake to mistake. */
export function review(marks: readonly JudgedMark[], prompts: readonly WordRef[] = []) {
  const promptKeys = new Set(prompts.map(wordKey));
  const places = new Map<string, Entry[]>();
  const entries = marks.map((mark, order) => {
    const place = placeOf(mark, mark.wordIndex);
    const here = places.get(place) ?? [];
    const entry = { mark, order, prompted: !mark.added && promptKeys.has(wordKey(mark)) };
    places.set(place, [...here, entry]);
    return entry;
  });
  const mistakes = entries.filter(({ mark, prompted }) => mark.type !== 'ok' || mark.endingWrong || prompted);
  const at = (ayah: AyahRef, wordIndex: number) => places.get(placeOf(ayah, wordIndex)) ?? [];

  return {
    /** With the wrong endings and the prompts. */
    mistakes,
    find: (markKey: string | null) => entries.find(({ mark }) => mark.markKey === markKey),
    word: (ayah: AyahRef, wordIndex: number) => at(ayah, wordIndex).find(({ mark }) => !mark.added),
    addedAfter: (ayah: AyahRef, wordIndex: number) => at(ayah, wordIndex).filter(({ mark }) => mark.added),
    /** Both go round at the ends. */
    next: (from?: Entry) => mistakes.find(({ order }) => order > (from?.order ?? -1)) ?? mistakes[0],
    previous: (from?: Entry) => mistakes.findLast(({ order }) => order < (from?.order ?? 0)) ?? mistakes.at(-1),
  };
}

export type Review = ReturnType<typeof review>;
