// A year under each plan, with missed days and failures. Lengths and rotations are measured here from the mushaf itself.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { indexesIn, Pupil, rangesIn } from '../../../test/support/pupil';
import {
  ayahAt,
  indexOfAyah,
  MADINAH,
  passageAt,
  rangeOf,
  splitRange,
  TOTAL_AYAHS,
  unitsOf,
  wordsAt,
  wordsIn,
  type IndexRange,
} from '../../quran';
import { Deck, DEFAULT_PLANS, spacedWork, spreadKnown, type Portion, type SabaqPlan } from '..';
import { INTERVAL_DAYS } from '../cards';
import { dayNumber } from '../days';

const YEAR = 365;
const ALL = Array.from({ length: TOTAL_AYAHS }, (_, index) => index);
const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
const ayahsOf = (portion?: Portion) => indexesIn(portion?.passages.map(rangeOf) ?? []);

function partsIn(unit: 'page' | 'quarter' | 'juz') {
  const { holding, passage, count } = unitsOf(MADINAH)[unit];
  const words = Array.from({ length: count }, (_, i) => wordsIn(rangeOf(passage(i + 1))));
  const numbers = ALL.map(ayahAt).map(({ surah, ayah }) => holding(surah, ayah));
  return { numbers, sizes: ALL.map((index) => wordsAt(index) / words[numbers[index] - 1]) };
}
const PARTS = { page: partsIn('page'), quarter: partsIn('quarter'), juz: partsIn('juz') };

/** By its first ayah, each printed line's last ayah. */
const LINES = ALL.map((): number[] => []);
for (let page = 1; page <= MADINAH.pageCount; page++)
  for (const line of MADINAH.page(page).lines)
    if (line.kind === 'text') LINES[indexOfAyah(line.items[0])].push(indexOfAyah(line.items.at(-1)));

function lengthOf(ayahs: number[], unit: string): number {
  if (unit === 'ayah') return ayahs.length;
  if (unit === 'line') return ayahs.flatMap((index) => LINES[index]).filter((last) => ayahs.includes(last)).length;
  return sum(ayahs.map((index) => PARTS[unit].sizes[index])) - 1e-6;
}

function randomFrom(seed: number) {
  let state = seed + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** About one day in ten, and a fortnight away. */
const isMissed = (day: number, random: () => number) => random() < 0.1 || (day >= 100 && day < 114);

function reciteWhole(pupil: Pupil, portion: Portion, slips: () => boolean): void {
  for (const part of portion.left.flatMap((passage) => splitRange(rangeOf(passage), MADINAH)))
    pupil.recite(passageAt(part), indexesIn([part]).filter(slips));
}

const daysOff = fc.subarray([0, 5, 6]);
const knowns = fc.constantFrom(
  rangesIn('juz 30'),
  rangesIn('1', '2:255', '18', '36', '67', 'juz 30'),
  rangesIn('juz 1-5', 'juz 29-30'),
  rangesIn('juz 21-30'),
  rangesIn('juz 1-30'),
);
const amounts = (...each: [number, string][]) =>
  fc
    .tuple(fc.constantFrom(...each), fc.nat(3))
    .map(([[count, unit], mistakes]) => ({ count, unit, mistakes, prompts: 1 }));
const sabaqPlans = fc.record({
  kind: fc.constant('sabaq'),
  sabaq: amounts([3, 'line'], [8, 'line'], [5, 'ayah'], [1, 'page'], [2, 'page']),
  sabqi: amounts([3, 'day'], [7, 'day'], [2, 'page'], [10, 'page']),
  manzil: amounts([5, 'page'], [20, 'page'], [4, 'quarter'], [1, 'juz'], [3, 'juz']),
  fromEnd: fc.boolean(),
  daysOff,
}) as fc.Arbitrary<SabaqPlan>;

test('sabaq, sabqi and manzil: no ayah waits longer than the rotation and the days lost, and no portion grows', (t) => {
  const seen = { missed: 0, failed: 0, leastSpare: Infinity };
  const year = (plan: SabaqPlan, ticked: IndexRange[], seed: number) => {
    const random = randomFrom(seed);
    const pupil = new Pupil(plan, ticked);
    // A day is lost to the rotation if it is off or missed, or is spent repeating revision that failed.
    let daysNotLost = 0;
    const lastRevised = new Map(indexesIn(ticked).map((index) => [index, 0]));
    const lessons: number[][] = [];
    let failed = new Map<string, Portion>();

    for (let day = 0; day < YEAR; day++, pupil.nextDay()) {
      const { portions, dayOff } = pupil.work;
      if (dayOff) assert.deepEqual(portions, []);
      else
        for (const [part, { passages }] of failed)
          assert.deepEqual(portions.find((each) => each.part === part).passages, passages);
      for (const portion of portions) {
        const { count, unit } = plan[portion.part];
        const ayahs = ayahsOf(portion);
        const what = `day ${day}, ${portion.part}`;
        if (unit !== 'day') assert.ok(ayahs.length === 1 || lengthOf(ayahs, unit) <= count, what);
        else if (!portion.again) {
          const dated = new Set(lessons.slice(-count).flat());
          const undated = ayahs.filter((index) => !dated.has(index));
          assert.ok(lengthOf(undated, plan.sabaq.unit) <= plan.sabaq.count * Math.max(0, count - lessons.length), what);
        }
      }
      if (dayOff) continue;
      if (isMissed(day, random)) {
        seen.missed++;
        continue;
      }

      for (const portion of portions) {
        const chance = (random() < 0.1 ? 6 : 0.1) / ayahsOf(portion).length;
        reciteWhole(pupil, portion, () => random() < chance);
      }
      const judged = pupil.work.portions;
      failed = new Map(judged.filter(({ status }) => status === 'failed').map((portion) => [portion.part, portion]));
      seen.failed += failed.size;
      if (!judged.some(({ part, again }) => again && part !== 'sabaq')) daysNotLost++;

      // Every day takes its count of pages, quarters or juz. One that is known in pieces counts once for each.
      const { numbers } = PARTS[plan.manzil.unit];
      let [pieces, oldest] = [0, daysNotLost];
      for (const [index, revised] of lastRevised) {
        if (!lastRevised.has(index - 1) || numbers[index - 1] !== numbers[index]) pieces++;
        oldest = Math.min(oldest, revised);
      }
      const spare = Math.ceil(pieces / plan.manzil.count) - (daysNotLost - oldest);
      assert.ok(spare >= 0, `day ${day}: an ayah has waited ${-spare} days too long`);
      seen.leastSpare = Math.min(seen.leastSpare, spare);

      for (const portion of judged) {
        if (portion.part === 'sabaq' && portion.status === 'failed') continue;
        if (portion.part === 'sabaq') lessons.push(ayahsOf(portion));
        for (const index of ayahsOf(portion)) lastRevised.set(index, daysNotLost);
      }
    }
    assert.equal(new Set(lessons.flat()).size, lessons.flat().length, 'nothing is learnt twice');
    assert.ok(lessons.length > 100 || lastRevised.size === TOTAL_AYAHS);
  };
  fc.assert(fc.property(sabaqPlans, fc.oneof(fc.constant([]), knowns, knowns), fc.nat(1e6), year), {
    seed: 17,
    numRuns: 25,
    endOnFailure: true,
    examples: [[DEFAULT_PLANS.sabaq, [], 1]],
  });
  t.diagnostic(JSON.stringify(seen));
  assert.ok(seen.missed > 500 && seen.failed > 500);
});

test('a khatm: every ayah comes round in order within its days and those missed, in even portions', () => {
  const year = (days: number, off: number[], known: IndexRange[], isSpan: boolean, seed: number) => {
    const random = randomFrom(seed);
    const span = isSpan ? passageAt(known.at(-1)) : null;
    const pupil = new Pupil({ kind: 'khatm', days, span, daysOff: off }, isSpan ? [] : known);
    const ayahs = indexesIn(isSpan ? known.slice(-1) : known);
    const share = lengthOf(ayahs, 'juz') / days;
    const longestAyah = Math.max(...ayahs.map((index) => PARTS.juz.sizes[index]));
    let [reached, daysTaken, khatms] = [0, 0, 0];

    for (let day = 0; day < YEAR; day++, pupil.nextDay()) {
      const { portions, dayOff, khatm } = pupil.work;
      assert.equal(portions.length, dayOff ? 0 : 1);
      if (dayOff || isMissed(day, random)) continue;
      const set = ayahsOf(portions[0]);
      assert.deepEqual(set, ayahs.slice(reached, reached + set.length));
      assert.ok(lengthOf(set, 'juz') <= share + Math.max(share / 5, longestAyah));
      assert.equal(khatm.day, ++daysTaken);
      assert.ok(daysTaken <= days);
      reciteWhole(pupil, portions[0], () => random() < 0.05);
      if ((reached += set.length) === ayahs.length) [reached, daysTaken, khatms] = [0, 0, khatms + 1];
    }
    assert.ok(khatms >= Math.floor(150 / days));
  };
  const days = fc.constantFrom(3, 7, 10, 30, 40, 60);
  fc.assert(fc.property(days, daysOff, knowns, fc.boolean(), fc.nat(1e6), year), {
    seed: 17,
    numRuns: 20,
    endOnFailure: true,
  });
});

test('spaced revision: no ayah waits longer than the longest gap and the days missed, and no day passes its minutes', (t) => {
  const worst = { gap: 0, overdue: 0 };
  for (const [typed, minutes, seed] of [
    ['juz 29-30', 20, 1],
    ['juz 1-5', 30, 2],
    ['juz 21-30', 45, 3],
  ] as const) {
    const random = randomFrom(seed);
    const known = rangesIn(typed);
    const pupil = new Pupil(DEFAULT_PLANS.spaced, known);
    const deck = new Deck(spreadKnown(indexesIn(known).map(ayahAt), pupil.record.day, minutes, 1));
    const lastRevised = new Map(indexesIn(known).map((index) => [index, 0]));
    let daysNotMissed = 0;

    for (let day = 0; day < YEAR; day++, pupil.nextDay()) {
      if (isMissed(day, random)) continue;
      const cards = deck.cards();
      const { portions } = spacedWork(pupil.set, { cards, minutes, pace: 1, goal: null }).work;
      assert.ok(sum(portions.flatMap(ayahsOf).map(wordsAt)) <= minutes * 60);
      worst.gap = Math.max(worst.gap, ++daysNotMissed - Math.min(...lastRevised.values()));
      const firstDue = cards.reduce((first, { dueDate }) => (dueDate < first ? dueDate : first), pupil.record.day);
      worst.overdue = Math.max(worst.overdue, dayNumber(pupil.record.day) - dayNumber(firstDue));
      for (const ayahs of portions.map(ayahsOf)) {
        const outcomes = ayahs.map(() => (random() < 0.05 ? 'm' : 'p')).join('');
        deck.review({ startIndex: ayahs[0], day: pupil.record.day, createdAt: day + 1, outcomes });
        for (const index of ayahs) lastRevised.set(index, daysNotMissed);
      }
    }
  }
  t.diagnostic(JSON.stringify(worst));
  assert.ok(worst.gap <= INTERVAL_DAYS.at(-1));
});
