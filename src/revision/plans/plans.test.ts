import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { needs } from '../../../test/support/needs';
import { mushafPack } from '../../../test/support/packs';
import { indexesIn, Pupil, rangesIn } from '../../../test/support/pupil';
import { formatPassage, juzPassage, PARA_QUARTERS, PARAS, parsePassage, type Passage } from '../../quran';
import { DEFAULT_PLANS, type KhatmPlan, type SabaqPlan } from '.';
import { merged, roundFrom, within, without } from './ranges';

const amount = (count: number, unit: string, mistakes = 1, prompts = 1) =>
  ({ count, unit, mistakes, prompts }) as never;
const sabaq = (more: Partial<SabaqPlan> = {}): SabaqPlan => ({ ...DEFAULT_PLANS.sabaq, ...more });
const manzilOf = (count: number, unit: string) =>
  sabaq({ sabaq: amount(0, 'line'), sabqi: amount(0, 'day'), manzil: amount(count, unit) });
const khatm = (more: Partial<KhatmPlan> = {}): KhatmPlan => ({ ...DEFAULT_PLANS.khatm, ...more });

const listed = ({ work }: Pupil) =>
  work.portions.map(
    ({ part, passages, status, again }) =>
      `${part} ${passages.map(formatPassage)}${again ? ' again' : ''}${status === 'waiting' ? '' : ` ${status}`}`,
  );
const recite = (pupil: Pupil, typed: string, mistakes: string[] = [], prompts: string[] = []) =>
  pupil.recite(parsePassage(typed, Infinity), indexesIn(rangesIn(...mistakes)), indexesIn(rangesIn(...prompts)));

/** What was set on each of so many faultless days. */
const follow = (pupil: Pupil, days: number) =>
  Array.from({ length: days }, () => {
    const set = listed(pupil).join(' | ');
    for (const passage of pupil.work.portions.flatMap(({ left }) => left)) pupil.recite(passage);
    pupil.nextDay();
    return set;
  });

test('lists of ranges behave as the lists of their ayahs', () => {
  const range = fc
    .tuple(fc.nat(40), fc.nat(8))
    .map(([startIndex, more]) => ({ startIndex, endIndex: startIndex + more }));
  const lists = fc.array(range, { maxLength: 6 });
  fc.assert(
    fc.property(lists, lists, fc.nat(50), (a, b, from) => {
      const [inA, inB] = [indexesIn(a), indexesIn(b)];
      const sorted = [...new Set(inA)].sort((x, y) => x - y);
      assert.deepEqual(indexesIn(merged(a)), sorted);
      assert.deepEqual(
        indexesIn(without(a, b)),
        inA.filter((index) => !inB.includes(index)),
      );
      assert.deepEqual(
        indexesIn(within(a, b)),
        inA.filter((index) => inB.includes(index)),
      );
      assert.deepEqual(indexesIn(roundFrom(merged(a), from)), [
        ...sorted.filter((index) => index >= from),
        ...sorted.filter((index) => index < from),
      ]);
    }),
    { seed: 17 },
  );
});

describe('sabaq, sabqi and manzil', () => {
  test('take a beginner back from an-Nas, and each lesson goes through sabqi into manzil', () => {
    const pupil = new Pupil(sabaq({ sabaq: amount(1, 'page'), sabqi: amount(2, 'day') }));
    assert.deepEqual(follow(pupil, 4), [
      'sabaq 114:1-6,113:1-5,112:1-4',
      'sabaq 111:1-5,110:1-3,109:1-6 | sabqi 112:1-114:6',
      'sabaq 108:1-3,107:1-7,106:1-4 | sabqi 109:1-114:6',
      'sabaq 105:1-5,104:1-9,103:1-3 | sabqi 106:1-111:5 | manzil 112:1-114:6',
    ]);
  });

  test('start someone who knows two juz with the pages just behind their lesson', () => {
    const plan = sabaq({
      fromEnd: false,
      sabaq: amount(1, 'page'),
      sabqi: amount(2, 'page'),
      manzil: amount(1, 'juz'),
    });
    assert.deepEqual(follow(new Pupil(plan, rangesIn('juz 1-2')), 2), [
      'sabaq 2:253-256 | sabqi 2:246-252 | manzil 1:1-2:141',
      'sabaq 2:257-259 | sabqi 2:249-256 | manzil 2:142-248',
    ]);
  });

  test('go on round the manzil, though each day adds a few ayahs just ahead of it', () => {
    const plan = sabaq({ fromEnd: false, sabaq: amount(2, 'ayah'), sabqi: amount(1, 'day'), manzil: amount(1, 'juz') });
    const manzils = follow(new Pupil(plan, rangesIn('1:1-2:150', 'juz 30')), 5).map((day) => day.split('manzil ')[1]);
    assert.deepEqual(manzils, ['1:1-2:141', '2:142-150', '78:1-114:6', '1:1-2:141', '2:142-156']);
  });

  test('count lines as the mushaf prints them, and set a long ayah whole', () => {
    const lines = (count: number, known: string) =>
      listed(new Pupil(sabaq({ fromEnd: false, sabaq: amount(count, 'line') }), rangesIn(known)))[0];
    assert.equal(lines(15, '1:1-2:5'), 'sabaq 2:6-16');
    assert.equal(lines(3, '1:1-2:5'), 'sabaq 2:6-7');
    assert.equal(lines(3, '1:1-2:281'), 'sabaq 2:282');
  });

  test('set a portion again, whole, until it is within the mark in both mistakes and prompts', () => {
    const pupil = new Pupil(sabaq({ sabaq: amount(6, 'ayah') }));
    assert.deepEqual(listed(recite(pupil, '114', ['114:2', '114:2'])), ['sabaq 114:1-6 failed']);
    assert.deepEqual(listed(pupil.nextDay().nextDay()), ['sabaq 114:1-6 again']);
    assert.deepEqual(listed(recite(pupil, '114', [], ['114:1', '114:5'])), ['sabaq 114:1-6 again failed']);
    assert.deepEqual(listed(recite(pupil.nextDay(), '114', ['114:2'], ['114:5'])), ['sabaq 114:1-6 again passed']);
    assert.deepEqual(listed(pupil.nextDay()), ['sabaq 113:1-5,112:1', 'sabqi 114:1-6']);
  });

  test('are not passed by drilling the mistakes, but by reciting the part again, and a pass stands', () => {
    const pupil = new Pupil(manzilOf(5, 'page'), rangesIn('67'));
    recite(pupil, '67:1-12');
    recite(pupil, '67:13-26', ['67:15', '67:20']);
    recite(pupil, '67:27-30');
    recite(pupil, '67:14-15');
    assert.deepEqual(listed(recite(pupil, '67:19-20')), ['manzil 67:1-30 failed']);
    assert.deepEqual(listed(recite(pupil, '67:13-26')), ['manzil 67:1-30 passed']);
    assert.deepEqual(listed(recite(pupil, '67', ['67:1-9'])), ['manzil 67:1-30 passed']);
  });

  test('carry a half-done manzil on from the ayah at which it stuck', () => {
    const pupil = recite(new Pupil(manzilOf(1, 'juz'), rangesIn('juz 1-3')), '1:1-2:60', ['2:60']);
    const [{ status, left }] = pupil.work.portions;
    assert.deepEqual([status, left.map(formatPassage)], ['begun', ['2:61-141']]);
    assert.deepEqual(follow(pupil.nextDay(), 2), ['manzil 2:60-141', 'manzil 2:142-252']);
  });

  test('follow someone who recites more than was set, but not a drill or a Friday surah', () => {
    const pupil = new Pupil(manzilOf(1, 'juz'), rangesIn('juz 1-30'));
    assert.deepEqual(listed(recite(pupil, 'juz 1-2').nextDay()), ['manzil 2:253-3:92']);
    for (const typed of ['18', '3:93', 'juz 3']) recite(pupil, typed);
    assert.deepEqual(listed(pupil.nextDay()), ['manzil 3:93-4:23']);
    assert.deepEqual(listed(recite(pupil, '3:93-4:25').nextDay()), ['manzil 4:26-147']);

    const learner = recite(new Pupil(sabaq({ sabaq: amount(3, 'ayah') })), '114').nextDay();
    assert.deepEqual(listed(learner), ['sabaq 113:1-3', 'sabqi 114:1-6']);
  });

  test('set nothing on a day off, and count what is recited on it', () => {
    const pupil = new Pupil({ ...manzilOf(1, 'juz'), daysOff: [1] }, rangesIn('juz 1-3'));
    assert.deepEqual([pupil.work.dayOff, listed(pupil), pupil.work.upcoming.length], [true, [], 1]);
    assert.deepEqual(listed(recite(pupil, 'juz 1')), ['manzil 1:1-2:141 passed']);
    assert.deepEqual(listed(pupil.nextDay()), ['manzil 2:142-252']);
  });

  test('keep their place when the amounts change or more is marked as known', () => {
    const pupil = new Pupil(manzilOf(1, 'juz'), rangesIn('juz 28-30'));
    follow(pupil, 1);
    Object.assign(pupil.record, { plan: manzilOf(1, 'page'), ticked: rangesIn('juz 1') });
    assert.deepEqual(listed(pupil), ['manzil 67:1-12']);
  });

  test('end in manzil alone once the whole Quran is learnt', () => {
    const plan = sabaq({
      fromEnd: false,
      sabaq: amount(1, 'page'),
      sabqi: amount(5, 'page'),
      manzil: amount(1, 'juz'),
    });
    const days = follow(new Pupil(plan, rangesIn('1:1-111:5')), 9);
    assert.match(days[7], /^sabqi 112:1-114:6 \| manzil/);
    assert.match(days[8], /^manzil/);
  });
});

test('amounts are in the pages, lines, quarters and paras of the profile’s mushaf', needs('fixtures'), async () => {
  const { asPrinted: mushaf } = await mushafPack('indopak-16');
  const all = rangesIn('juz 1-30');
  const days = (part: string, count: number, passage: (number: number) => Passage) =>
    Array.from({ length: count }, (_, day) => `${part} ${formatPassage(passage(day + 1))}`);
  const pages = days('manzil', 60, (page) => mushaf.pagePassage(page));
  assert.deepEqual(follow(new Pupil(manzilOf(1, 'page'), all, mushaf), 60), pages);
  assert.deepEqual(
    follow(new Pupil(manzilOf(1, 'quarter'), all, mushaf), 120),
    days('manzil', 120, PARA_QUARTERS.passage),
  );
  assert.deepEqual(follow(new Pupil(khatm(), all, mushaf), 30), days('khatm', 30, PARAS.passage));

  const lines = sabaq({ fromEnd: false, sabaq: amount(16, 'line') });
  const { start } = mushaf.pagePassage(3);
  const [lesson] = listed(new Pupil(lines, rangesIn(`1:1-2:${start.ayah - 1}`), mushaf));
  assert.notEqual(lesson, listed(new Pupil(lines, rangesIn(`1:1-2:${start.ayah - 1}`)))[0]);
  const next = mushaf.firstWordOn(4);
  assert.equal(lesson, `sabaq 2:${start.ayah}-${next.ayah - 1}`);
});

describe('a khatm', () => {
  test('of the whole Quran in 30 days is a juz a day, and then begins again', () => {
    const juz = Array.from({ length: 31 }, (_, day) => `khatm ${formatPassage(juzPassage((day % 30) + 1))}`);
    assert.deepEqual(follow(new Pupil(khatm(), rangesIn('juz 1-30')), 31), juz);
  });

  test('of a span ends its days with surahs, and has no mark to pass', () => {
    const pupil = new Pupil(khatm({ days: 3, span: juzPassage(30) }));
    const [first] = pupil.work.portions[0].passages;
    pupil.recite(first, indexesIn(rangesIn('78'))).nextDay();
    assert.deepEqual(pupil.work.khatm, { day: 2, days: 3 });
    for (const day of follow(pupil, 3)) assert.match(day, /^khatm \d+:1-/);
  });

  test('sets nothing while nothing is known, and takes fewer days than it has ayahs', () => {
    assert.deepEqual(listed(new Pupil(khatm())), []);
    assert.deepEqual(new Pupil(khatm(), rangesIn('112')).work.khatm, { day: 1, days: 4 });
  });
});
