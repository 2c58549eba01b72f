import { indexOfAyah, passageAyahs, type AyahRef, type WordIndex } from '../../quran';
import type { Recitation } from '../../storage';
import { review, steppingThrough } from './review';

export type Parts = [Recitation, ...Recitation[]];

export const hasParts = (parts: Recitation[]): parts is Parts => parts.length > 0;

type Part = Pick<Recitation, 'grade' | 'prompts'>;

/** The marks of every part, in the order in which the parts were recited. */
export function sittingReview(parts: readonly Part[]) {
  const holders = new Map<number, number[]>();
  let firstOrder = 0;
  const reviews = parts.map(({ grade, prompts }, part) => {
    for (const index of passageAyahs(grade.passage).map(indexOfAyah))
      holders.set(index, [...(holders.get(index) ?? []), part]);
    const own = review(grade, prompts, { part, firstOrder });
    firstOrder += grade.marks.length;
    return own;
  });

  return {
    ...steppingThrough(reviews.flatMap(({ mistakes }) => mistakes)),
    unsure: reviews.flatMap(({ unsure }) => unsure),
    find: (part: number, markKey: string) => reviews[part]?.find(markKey),
    /** What the page shows. An ayah that was recited more than once has the marks of `front`, or else of its first time. */
    page(front: number) {
      const reviewOf = (ayah: AyahRef) => {
        const holding = holders.get(indexOfAyah(ayah)) ?? [];
        return reviews[holding.includes(front) ? front : (holding[0] ?? -1)];
      };
      return {
        holds: (ayah: AyahRef) => holders.has(indexOfAyah(ayah)),
        word: (ayah: AyahRef, wordIndex: WordIndex) => reviewOf(ayah)?.word(ayah, wordIndex),
        addedAfter: (ayah: AyahRef, wordIndex: WordIndex) => reviewOf(ayah)?.addedAfter(ayah, wordIndex) ?? [],
      };
    },
  };
}

export type SittingReview = ReturnType<typeof sittingReview>;
