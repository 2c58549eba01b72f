import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  ayahIndex,
  ayahWords,
  formatPassage,
  MAX_PASSAGE_WORDS,
  passageAyahs,
  passageIn,
  passageProblem,
  SURAHS,
  wholeSurah,
} from '../quran';
import {
  activityMilestones,
  addDays,
  currentStreak,
  Deck,
  duePassages,
  forecast,
  masteryMilestones,
  replay,
  type Review,
} from '.';

fc.configureGlobal({ seed: 112 });

const day = (offset: number) => addDays('2027-01-01', offset);
const review = (offset: number, outcomes: string): Review => ({
  startIndex: ayahIndex(112, 1),
  day: day(offset),
  createdAt: offset + 1,
  outcomes,
});
/** The first card's step and due date after reviews written like '0p 1p 2m'. */
function after(history: string, tickedAt?: number) {
  const known = tickedAt === undefined ? [] : [{ ayahIndex: ayahIndex(112, 1), dueDate: day(0), tickedAt }];
  const [card] = replay(
    history.split(' ').map((entry) => review(parseInt(entry), entry.slice(-1))),
    known,
  );
  return [card!.step, card!.dueDate];
}

const histories = fc
  .array(fc.tuple(fc.nat(3), fc.stringMatching(/^[pum-]{1,4}$/)), { maxLength: 40, size: 'max' })
  .map((entries) => {
    let offset = 0;
    return entries.map(([gap, outcomes]) => review((offset += gap), outcomes));
  });

describe('cards', () => {
  test('a first recitation makes a card at step 0, due tomorrow, however it went', () => {
    for (const history of ['0p', '0m', '0u']) assert.deepEqual(after(history), [0, day(1)]);
  });

  test('reciting when due climbs through the intervals and stops at the top', () => {
    const history = ['0p'];
    let due = 1;
    [3, 7, 14, 30, 60, 120, 120].forEach((interval, i) => {
      history.push(`${due}p`);
      assert.deepEqual(after(history.join(' ')), [Math.min(i + 1, 6), day((due += interval))]);
    });
  });

  test('a gap is at most five days more than the time since the card was made or reset', () => {
    assert.deepEqual(after('0p 1p 2p 3p 4p 5p 6p'), [6, day(6 + 11)]);
    assert.deepEqual(after('0p 1p 4p 11p 100m 101p 102p 103p'), [3, day(103 + 8)]);
  });

  test('a known ayah has no such cap until it is reset', () => {
    assert.deepEqual(after('0p 1p 2p', 0), [4, day(2 + 30)]);
    assert.deepEqual(after('0p 1m 2p 3p 4p', 0), [3, day(4 + 8)]);
  });

  test('a tick on a recited ayah moves no card, and lifts the cap from then on', () => {
    assert.deepEqual(after('0p 1p 2p 3p', 4), after('0p 1p 2p 3p'));
    assert.deepEqual(after('0p 1p 2p 3p 4p', 4), [4, day(4 + 30)]);
  });

  test('an ayah that was not reached keeps its card, or gets none', () => {
    assert.deepEqual(replay([review(0, 'p'), review(5, '--')]), replay([review(0, 'p')]));
  });

  test('carrying on from stored cards gives what a whole replay gives', () => {
    fc.assert(
      fc.property(histories, fc.nat(40), (reviews, cut) => {
        const deck = Deck.resume(replay(reviews.slice(0, cut)));
        for (const one of reviews.slice(cut)) deck.review(one);
        assert.deepEqual(deck.cards(), replay(reviews));
      }),
    );
  });

  test('a card rises once a day, and not on the day that it was made or reset', () => {
    assert.deepEqual(after('0p 0p 0p'), [0, day(1)]);
    assert.deepEqual(after('0p 1p 1p 1p'), [1, day(4)]);
    assert.deepEqual(after('0p 1p 2m 2p 2p'), [0, day(3)]);
  });

  test('a mistake resets it, also after a perfect take on the same day', () => {
    assert.deepEqual(after('0p 1p 2p 2m'), [0, day(3)]);
  });

  test('a peek neither raises nor resets it, and does not put a due ayah off beyond tomorrow', () => {
    assert.deepEqual(after('0p 1p 2u'), [1, day(4)]);
    assert.deepEqual(after('0p 1p 9u'), [1, day(10)]);
    assert.deepEqual(after('0p 1u 1p'), [1, day(4)]);
  });

  test('a date that comes round again after a flight west gives no second rise', () => {
    assert.deepEqual(after('0p 2p 1p 2p'), [1, day(5)]);
  });

  test('a known ayah is untested until it is recited, and two perfect days master it', () => {
    const known = (...reviews: Review[]) => {
      const [{ step, dueDate, lastReviewed }] = replay(reviews, [
        { ayahIndex: ayahIndex(112, 1), dueDate: day(9), tickedAt: 0 },
      ]);
      return [step, dueDate, lastReviewed];
    };
    assert.deepEqual(known(), [0, day(9), null]);
    assert.deepEqual(known(review(0, 'p'), review(0, 'p')), [2, day(7), day(0)]);
    assert.deepEqual(known(review(0, 'p'), review(7, 'p')), [3, day(21), day(7)]);
    assert.deepEqual(known(review(0, 'm'), review(1, 'p')), [1, day(4), day(1)]);
    assert.deepEqual(known(review(9, 'u'), review(10, 'p')), [2, day(17), day(10)]);
  });

  test('repeating every recitation changes no step or due date', () => {
    const schedule = (reviews: Review[]) => replay(reviews).map(({ step, dueDate }) => [step, dueDate]);
    fc.assert(
      fc.property(histories, (reviews) =>
        assert.deepEqual(schedule(reviews.flatMap((one) => [one, one])), schedule(reviews)),
      ),
    );
  });

  test('a step is less than the days recited, and nothing is due on the day that it was recited', () => {
    fc.assert(
      fc.property(histories, (reviews) => {
        const days = new Set(reviews.map((one) => one.day)).size;
        return replay(reviews).every(
          ({ step, dueDate, lastReviewed }) => step < days && step <= 6 && dueDate > lastReviewed,
        );
      }),
    );
  });

  test('forgiving a mistake never lowers a card', () => {
    fc.assert(
      fc.property(histories, fc.nat(40), (reviews, index) => {
        const forgiven = replay(
          reviews.map((one, i) => (i === index ? { ...one, outcomes: one.outcomes.replaceAll('m', 'p') } : one)),
        );
        return replay(reviews).every(({ step }, i) => forgiven[i]!.step >= step);
      }),
    );
  });

  test('the running count of mastered ayahs is the number at step 3 or more', () => {
    fc.assert(
      fc.property(histories, (reviews) => {
        const deck = new Deck();
        for (const one of reviews) deck.review({ ...one, outcomes: one.outcomes.replaceAll('u', 'p') });
        const mastered = deck.cards().filter(({ step }) => step >= 3).length;
        assert.deepEqual([deck.mastered(112), deck.mastered(), deck.mastered(1)], [mastered, mastered, 0]);
      }),
    );
  });
});

describe('due passages', () => {
  const card = (surah: number, ayah: number, due: number, more = {}) => ({
    surah,
    ayah,
    dueDate: day(due),
    step: 0,
    lastReviewed: day(-1),
    learntOn: day(-1),
    ...more,
  });
  const listed = (...cards) => duePassages(cards, day(0)).map(formatPassage);
  const cards = [card(112, 1, 2), card(112, 2, 1), card(112, 3, 9), card(112, 4, 2), card(113, 5, 0)];

  test('are runs within a surah, the longest-waiting first', () => {
    assert.deepEqual(
      duePassages(cards, day(2)).map(({ start, end, dueDate }) => ({ start, end, dueDate })),
      [
        { ...passageIn(113, 5), dueDate: day(0) },
        { ...passageIn(112, 1, 2), dueDate: day(1) },
        { ...passageIn(112, 4), dueDate: day(2) },
      ],
    );
  });

  test('a weak ayah goes before a strong one, until the strong one has waited two weeks longer', () => {
    const weak = card(113, 1, 0);
    assert.deepEqual(listed(card(112, 1, -13, { step: 5 }), weak), ['113:1', '112:1']);
    assert.deepEqual(listed(card(112, 1, -15, { step: 5 }), weak), ['112:1', '113:1']);
  });

  test('a recent lesson goes before any backlog of older revision', () => {
    assert.deepEqual(listed(card(112, 1, -30, { learntOn: null }), card(113, 1, 0, { step: 2 })), ['113:1', '112:1']);
  });

  test('older revision runs through a short gap, unless that is unlearnt or was recited today', () => {
    const old = (ayah: number, due: number, more = {}) => card(112, ayah, due, { learntOn: null, ...more });
    assert.deepEqual(listed(old(1, 0), old(2, 5), old(3, 0), old(4, 5)), ['112:1-3']);
    assert.deepEqual(listed(old(1, 0), old(3, 0)), ['112:1', '112:3']);
    assert.deepEqual(listed(old(1, 0), old(2, 5, { lastReviewed: day(0) }), old(3, 0)), ['112:1', '112:3']);
  });

  test('cover the whole Quran once, each within 50 ayahs and 15 slow minutes', () => {
    const ayahs = SURAHS.flatMap(({ number }) => passageAyahs(wholeSurah(number)));
    const passages = duePassages(
      ayahs.map(({ surah, ayah }) => card(surah, ayah, 0)),
      day(0),
    );
    assert.deepEqual(passages.flatMap(passageAyahs), ayahs);
    for (const passage of passages) {
      assert.equal(passageProblem(passage), null);
      assert.ok(passageAyahs(passage).flatMap(({ surah, ayah }) => ayahWords(surah, ayah)).length <= MAX_PASSAGE_WORDS);
    }
  });

  test('the forecast grows as more falls due', () => {
    const ranges = forecast(cards.slice(0, 4), day(0), 3).map(
      ({ passage }) => passage && [passage.start.ayah, passage.end.ayah],
    );
    assert.deepEqual(ranges, [null, [2, 2], [1, 2]]);
  });
});

describe('streak and milestones', () => {
  const run = (length: number) => Array.from({ length }, (_, offset) => day(offset));

  test('a streak lives through today and ends once a whole day is missed', () => {
    assert.deepEqual(
      [1, 2, 3, 4].map((today) => currentStreak(run(3), day(today))),
      [3, 3, 3, 0],
    );
    assert.equal(currentStreak([], day(0)), 0);
  });

  test('any run of dates is a streak of its length, across months, years and leap days', () => {
    fc.assert(
      fc.property(fc.nat(3000), fc.integer({ min: 1, max: 400 }), (start, length) => {
        const days = [day(start - 2), ...Array.from({ length }, (_, i) => day(start + i))];
        return currentStreak(days, days.at(-1)!) === length;
      }),
    );
  });

  test('each milestone comes at its threshold', () => {
    assert.deepEqual(
      [0, 1, 6, 7, 29, 30, 99, 100].map((days) => activityMilestones(run(days)).length),
      [0, 1, 1, 2, 2, 3, 3, 4],
    );
    assert.deepEqual(activityMilestones([...run(6), day(7)]), ['first-recitation']);
    assert.deepEqual(masteryMilestones(112, 3, 999), []);
    assert.deepEqual(masteryMilestones(112, 4, 1000), ['surah-mastered', 'ayahs-1000']);
  });
});
