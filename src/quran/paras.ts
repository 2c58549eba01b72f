import { at } from './at';
import type { AyahIndex, AyahNumber, SurahNumber } from './indexes';
import { PARA_BOUNDS, RUKU_ENDS } from './indopak-bounds';
import { passageAt, type Passage } from './passage';
import { ayahIndex, partHolding, SURAHS, TOTAL_AYAHS } from './surahs';

/** Parts that cover the Quran, numbered from 1, given the index of the ayah at which each starts. */
const partsStartingAt = (starts: AyahIndex[]) => ({
  count: starts.length,
  holding: (surah: SurahNumber, ayah: AyahNumber): number => partHolding(starts, ayahIndex(surah, ayah)),
  passage: (part: number): Passage =>
    passageAt({ startIndex: at(starts, part - 1), endIndex: (starts[part] ?? TOTAL_AYAHS) - 1 }),
});

const quarterStarts = PARA_BOUNDS.flatMap((bounds) =>
  bounds.split(' ').map((bound, quarter) => {
    const [surah = 0, ayah = 0] = bound.split(':').map(Number);
    return ayahIndex(surah, ayah) + (quarter === 0 ? 0 : 1);
  }),
);

/** The 30 paras. Seven of them start at another ayah than the Madinah mushaf's juz. */
export const PARAS = partsStartingAt(quarterStarts.filter((_, index) => index % 4 === 0));
/** Four to a para: 120. */
export const PARA_QUARTERS = partsStartingAt(quarterStarts);
/** All 558, numbered through the whole Quran. */
export const RUKUS = partsStartingAt(
  SURAHS.flatMap(({ number }) => [0, ...(RUKU_ENDS[number] ?? [])].map((end) => ayahIndex(number, end + 1))),
);

/** A ruku's number within its surah, from its number in the Quran. */
export const rukuInSurah = (ruku: number): number => ruku - RUKUS.holding(RUKUS.passage(ruku).start.surah, 1) + 1;
