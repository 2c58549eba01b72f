import { ayahAt, indexOfAyah, passageAt, passageAyahs, passageBetween, runsOf, type AyahRef } from '../../quran';
import { OUTCOME, type WeakSpot } from '../../revision';
import type { LookAlikePair, Recitation } from '../../storage';
import type { Turn } from '../routes';

/** Short enough for one sitting. */
const DRILL_AYAHS = 10;

const turnsOf = (indexes: Iterable<number>): Turn[] =>
  runsOf([...indexes].sort((a, b) => a - b).map(ayahAt)).map((run) => ({ passage: passageAt(run) }));

/** For a surah's first ayah, that ayah itself. */
const ayahBefore = ({ surah, ayah }: AyahRef): AyahRef => ({ surah, ayah: Math.max(1, ayah - 1) });

/** Each ayah that had a mistake, with the one before it, since the join is what is most often forgotten. */
export function fixesOf(parts: readonly Pick<Recitation, 'passage' | 'outcomes' | 'grade'>[]): Turn[] {
  const mistaken = parts
    .filter(({ grade }) => !grade.otherPassage)
    .flatMap(({ passage, outcomes }) => passageAyahs(passage).filter((_, i) => outcomes[i] === OUTCOME.mistake));
  return turnsOf(new Set(mistaken.flatMap((ayah) => [ayahBefore(ayah), ayah]).map(indexOfAyah)));
}

/** The ayahs with the worst words. A skipped ayah counts as one bad word, not as many. */
export function drillOf(spots: readonly WeakSpot[]): Turn[] {
  const worstFirst = [...spots].sort((a, b) => b.slips - a.slips);
  return turnsOf([...new Set(worstFirst.map(indexOfAyah))].slice(0, DRILL_AYAHS));
}

/** One of a pair and then the other. Each is asked from the ayah before it, which is all that tells them apart. */
export function lookAlikeDrill(pairs: readonly LookAlikePair[]): Turn[] {
  const ayahs = new Set(pairs.flatMap(({ from, into }) => [from, into]).map(indexOfAyah));
  return [...ayahs].map(ayahAt).map((ayah) => ({ passage: passageBetween(ayahBefore(ayah), ayah) }));
}
