// The three portions of sabaq, sabqi and manzil.
import { rangeOf, SURAHS, wholeSurah, wordsIn, type AyahIndex, type IndexRange, type Mushaf } from '../../quran';
import { firstAmount, lastAmount, type Amount } from './amounts';
import type { SabaqPlan } from './plans';
import { cutAt, merged, startWithin, within, without, wordsInAll, type Ranges } from './ranges';

/** With the whole Quran learnt there are no last pages to move on from, so the last lessons stay for this long. */
const LAST_SABQI_DAYS = 7;
/** A sabqi does not reach into a further surah for less than this share of its length. */
const MIN_SHARE = 0.1;

const FROM_START = SURAHS.map(({ number }) => rangeOf(wholeSurah(number)));
const FROM_END = [...FROM_START].reverse();

export interface Learning {
  /** In the order of the mushaf. */
  known: Ranges;
  /** The last ayah of the last sabaq. Null before the first. */
  lastLearnt: AyahIndex | null;
  /** The latest days' lessons, oldest first. */
  lessons: readonly Ranges[];
}

function latest(learnt: Ranges, amount: Amount, mushaf: Mushaf): IndexRange[] {
  const taken = lastAmount(learnt, amount, mushaf);
  const [first, ...rest] = taken;
  const isWhole = learnt.some(({ startIndex }) => startIndex === first?.startIndex);
  return first && !isWhole && wordsIn(first) < MIN_SHARE * wordsInAll(taken) ? rest : taken;
}

/** The next sabaq, and the sabqi that goes with it. */
export function sabaqAndSabqi(
  { sabaq, sabqi, fromEnd }: SabaqPlan,
  { known, lastLearnt, lessons }: Learning,
  mushaf: Mushaf,
): Record<'sabaq' | 'sabqi', IndexRange[]> {
  const order = fromEnd ? FROM_END : FROM_START;
  const [behind, ahead] = lastLearnt === null ? [[], order] : cutAt(order, lastLearnt);
  const unlearnt = without([...ahead, ...behind], known);
  // What was learnt before the plan was chosen has no dates, and is taken to have been learnt in the plan's order.
  const learnt =
    lastLearnt === null
      ? startWithin(order, known)
      : within([...behind, { startIndex: lastLearnt, endIndex: lastLearnt }], known);
  const lastLessons = (days: number) => within(lessons.slice(Math.max(0, lessons.length - days)).flat(), known);

  function recent(): IndexRange[] {
    if (sabqi.count === 0) return [];
    const isFinished = unlearnt.length === 0;
    if (sabqi.unit === 'page')
      return latest(isFinished ? lastLessons(LAST_SABQI_DAYS) : learnt, { ...sabqi, unit: 'page' }, mushaf);
    const dated = lastLessons(sabqi.count);
    if (isFinished) return dated;
    const undated = { ...sabaq, count: sabaq.count * Math.max(0, sabqi.count - lessons.length) };
    return [...dated, ...latest(without(learnt, dated), undated, mushaf)];
  }

  return { sabaq: firstAmount(unlearnt, sabaq, mushaf), sabqi: merged(recent()) };
}
