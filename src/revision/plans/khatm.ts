import { ayahAt, type AyahIndex, type IndexRange, type Mushaf } from '../../quran';
import { measureIn } from './amounts';
import { roundFrom, within, type Ranges } from './ranges';

/** To end with a juz, a surah or a page, a day may end this share of a day's length early or late. */
const LEEWAY = 0.1;

export interface KhatmDay {
  /** From 1. */
  day: number;
  /** Fewer than was asked for, if there are too few ayahs to share out. */
  days: number;
}

/** The ayah with which each day begins. Lengths are in juz, so that the whole Quran in 30 days is a juz a day. */
function shareOut(ayahs: Ranges, days: number, mushaf: Mushaf): AyahIndex[] {
  const [juz, page] = [measureIn('juz', mushaf), measureIn('page', mushaf)];
  const rankOf = (index: AyahIndex) => (juz.isStart(index) ? 3 : ayahAt(index).ayah === 1 ? 2 : +page.isStart(index));
  const indexes: AyahIndex[] = [];
  for (const { startIndex, endIndex } of ayahs) for (let i = startIndex; i <= endIndex; i++) indexes.push(i);
  const aDay = indexes.reduce((sum, index) => sum + juz.sizeOf(index), 0) / days;

  const starts = new Map<number, { index: AyahIndex; merit: number }>([[0, { index: indexes[0]!, merit: Infinity }]]);
  let daysBefore = 0;
  for (const index of indexes) {
    const day = Math.round(daysBefore);
    const distance = Math.abs(daysBefore - day);
    const merit = (distance <= LEEWAY ? rankOf(index) : 0) - distance;
    if (day < days && merit > (starts.get(day)?.merit ?? -Infinity)) starts.set(day, { index, merit });
    daysBefore += juz.sizeOf(index) / aDay;
  }
  return [...starts.values()].map(({ index }) => index);
}

/** A replay asks for the same shares day after day. */
let lastShared: { key: string; mushaf: Mushaf; starts: AyahIndex[] } | undefined;

/** The day of the khatm that `from` is in, from there to its end. Null if there are no ayahs. */
export function khatmPortion(
  ayahs: Ranges,
  days: number,
  from: AyahIndex,
  mushaf: Mushaf,
): (KhatmDay & { ranges: IndexRange[] }) | null {
  const startIndex = roundFrom(ayahs, from)[0]?.startIndex;
  if (startIndex === undefined) return null;
  const key = JSON.stringify([ayahs, days]);
  if (lastShared?.key !== key || lastShared.mushaf !== mushaf)
    lastShared = { key, mushaf, starts: shareOut(ayahs, days, mushaf) };
  const { starts } = lastShared;
  const day = starts.findLastIndex((start) => start <= startIndex) + 1;
  return { day, days: starts.length, ranges: within(ayahs, [{ startIndex, endIndex: (starts[day] ?? Infinity) - 1 }]) };
}
