// IndoPak prints give al-Fatiha's basmala no number, and split the record's 1:7 into their ayahs 6 and 7.
import type { AyahNumber } from './indexes';
import type { Passage } from './passage';
import type { AyahRef } from './surahs';

const LAST = 7;

const renumbered = ({ surah, ayah }: AyahRef, number: AyahNumber): AyahRef => ({
  surah,
  ayah: surah === 1 ? number : ayah,
});

/** A passage of the record as such a print numbers it. The basmala alone is ayah 0. */
export function withoutBasmalaCounted({ start, end }: Passage): Passage {
  const last = renumbered(end, end.ayah === LAST ? LAST : end.ayah - 1);
  return { start: renumbered(start, Math.max(start.ayah - 1, Math.min(1, last.ayah))), end: last };
}

/** A passage in such a print's numbers as the record has it. The whole surah takes in its basmala. */
export function withBasmalaCounted({ start, end }: Passage): Passage {
  const inRecord = (place: AyahRef) => renumbered(place, Math.min(place.ayah + 1, LAST));
  const isWhole = start.ayah === 1 && (end.surah > 1 || end.ayah === LAST);
  return { start: isWhole ? start : inRecord(start), end: inRecord(end) };
}
