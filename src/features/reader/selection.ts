import {
  compareAyahs,
  indexOfAyah,
  lastWordOf,
  passageBetween,
  sameAyah,
  wordsAt,
  type AyahIndex,
  type AyahRef,
  type LineItem,
  type Passage,
} from '../../quran';

/** One tap picks an ayah, and a second the other end of a passage. A third starts again. */
export function afterTap(chosen: Passage | null, tapped: AyahRef): Passage | null {
  if (!chosen || !sameAyah(chosen.start, chosen.end)) return passageBetween(tapped);
  const order = compareAyahs(chosen.start, tapped);
  if (order === 0) return null;
  return order < 0 ? passageBetween(chosen.start, tapped) : passageBetween(tapped, chosen.start);
}

/** By an ayah's index, how many of its words show while the text is hidden. */
export type Uncovered = ReadonlyMap<AyahIndex, number>;

/** A touch uncovers an ayah as far as that word, or covers it again from there. Its marker does either to all of it. */
export function afterTouch(uncovered: Uncovered, item: LineItem): Uncovered {
  const index = indexOfAyah(item);
  const [first, last] = item.kind === 'word' ? [item.wordIndex, lastWordOf(item)] : [1, wordsAt(index)];
  return new Map(uncovered).set(index, (uncovered.get(index) ?? 0) < last ? last : first - 1);
}
