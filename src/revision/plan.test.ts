import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  ayahAt,
  countAyahs,
  formatPassage,
  parsePassage,
  passageAt,
  passageAyahs,
  passageProblem,
  rangeOf,
  TOTAL_AYAHS,
  wholeSurah,
  wordsIn,
  type IndexRange,
  type Passage,
} from '../quran';
import { dayNumber } from './days';
import {
  addDays,
  Deck,
  earliestDate,
  levelsOf,
  paceOf,
  planDay,
  spreadKnown,
  tally,
  type Goal,
  type KnownAyah,
} from '.';

fc.configureGlobal({ seed: 67, numRuns: 40 });

const day = (offset: number) => addDays('2027-01-01', offset);
const span = (typed: string) => parsePassage(typed, Infinity);
const goalOf = (typed: string, more: Partial<Goal> = {}): Goal => ({
  passage: span(typed),
  by: null,
  fromEnd: false,
  ...more,
});

/** Someone who does what the plan says. */
class Learner {
  readonly deck: Deck;
  private today = 0;
  private recitedToday: IndexRange[] = [];

  constructor(
    readonly minutes: number,
    readonly pace: number,
    readonly goal: Goal | null,
    known: KnownAyah[] = [],
  ) {
    this.deck = new Deck(known);
  }

  static knowing(passage: Passage, minutes: number, pace = 1, goal: Goal | null = null) {
    return new Learner(minutes, pace, goal, spreadKnown(passageAyahs(passage), day(0), minutes, pace));
  }

  on(offset: number) {
    [this.today, this.recitedToday] = [offset, []];
    return this;
  }

  plan() {
    const { minutes, pace, goal, recitedToday } = this;
    return planDay({ day: day(this.today), cards: this.deck.cards(), minutes, pace, goal, recitedToday }).plan;
  }

  recite(passage: Passage, slips = () => false, otherwise = 'p') {
    const outcomes = passageAyahs(passage).map(() => (slips() ? 'm' : otherwise));
    this.deck.review({
      ...rangeOf(passage),
      day: day(this.today),
      createdAt: this.today + 1,
      outcomes: outcomes.join(''),
    });
    this.recitedToday.push(rangeOf(passage));
  }

  follow(slips?: () => boolean) {
    const plan = this.plan();
    for (const passage of [...(plan.lesson?.passages ?? []), ...plan.revision]) this.recite(passage, slips);
    return plan;
  }
}

function chance(share: number, seed: number) {
  let state = seed + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647 < share;
}

const spans = (most: number) =>
  fc
    .tuple(fc.nat(TOTAL_AYAHS - 1), fc.nat(most))
    .map(([startIndex, more]) => passageAt({ startIndex, endIndex: Math.min(startIndex + more, TOTAL_AYAHS - 1) }));
const goals = fc.record({ passage: spans(300), by: fc.option(fc.nat(90).map(day)), fromEnd: fc.boolean() });
const minutes = fc.constantFrom(10, 20, 45, 120);
const paces = fc.double({ min: 0.4, max: 2, noNaN: true });

/** After some days of following the plan, with gaps between them, on a new morning. */
const learners = fc
  .tuple(
    spans(800),
    minutes,
    paces,
    fc.option(goals),
    fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 6 }),
    fc.nat(),
  )
  .map(([known, minutes, pace, goal, gaps, seed]) => () => {
    const learner = Learner.knowing(known, minutes, pace, goal);
    const slips = chance(0.1, seed % 1e6);
    let offset = 0;
    for (const gap of gaps) {
      learner.follow(slips);
      learner.on((offset += gap));
    }
    return learner;
  });

describe('any plan', () => {
  test('fits its minutes, in passages that can be recorded, with no ayah twice', () => {
    fc.assert(
      fc.property(learners, (make) => {
        const learner = make();
        const { lesson, revision, secondsLeft } = learner.plan();
        const passages = [...(lesson?.passages ?? []), ...revision];
        assert.ok(secondsLeft <= learner.minutes * 60);
        for (const passage of passages) assert.equal(passageProblem(passage), null);
        const ayahs = passages.flatMap(passageAyahs).map((ayah) => JSON.stringify(ayah));
        assert.equal(new Set(ayahs).size, ayahs.length);
      }),
    );
  });

  test('comes to an end within its minutes, however often it is made again during the day', () => {
    fc.assert(
      fc.property(learners, (make) => {
        const learner = make();
        for (let plan = learner.plan(), takes = 0; plan.secondsLeft > 0; plan = learner.plan()) {
          assert.ok(plan.secondsDone + plan.secondsLeft <= learner.minutes * 60 && takes++ < 400);
          learner.recite(plan.lesson?.passages[0] ?? plan.revision[0]);
        }
      }),
    );
  });

  test('is done once all of it has been recited', () => {
    fc.assert(
      fc.property(learners, (make) => {
        const learner = make();
        learner.follow();
        assert.equal(learner.plan().secondsLeft, 0);
      }),
    );
  });
});

describe('known ayahs', () => {
  test('each get one first test within five weeks, in order, starting today', () => {
    fc.assert(
      fc.property(spans(TOTAL_AYAHS), minutes, paces, (passage, minutes, pace) => {
        const known = spreadKnown(passageAyahs(passage), day(0), minutes, pace);
        assert.deepEqual(
          known.map(({ ayahIndex }) => ayahAt(ayahIndex)),
          passageAyahs(passage),
        );
        const dates = known.map(({ dueDate }) => dueDate);
        assert.deepEqual(dates, dates.toSorted());
        assert.ok(dates[0] === day(0) && dates.at(-1) < day(35));
      }),
    );
  });

  for (const [pace, mistakes] of [
    [0.7, 0.02],
    [1, 0.1],
    [1.4, 0.05],
  ]) {
    test(`ten juz at ${pace} s a word with ${100 * mistakes}% of ayahs wrong fit 45 minutes, wherever a week is missed`, () => {
      for (const awayFrom of [2, 20, 38, 70]) {
        const learner = Learner.knowing(span('juz 1-10'), 45, pace);
        const slips = chance(mistakes, awayFrom);
        for (let offset = 0; offset < 90; offset++) {
          const longestWait = Math.max(
            ...learner.deck.cards().map(({ dueDate }) => dayNumber(day(offset)) - dayNumber(dueDate)),
          );
          assert.ok(longestWait <= 30, `an ayah is ${longestWait} days overdue on day ${offset}`);
          if (offset < awayFrom || offset >= awayFrom + 7)
            assert.ok(learner.on(offset).follow(slips).secondsLeft <= 45 * 60);
          if (offset === 44) assert.equal(tally(levelsOf(learner.deck.cards()), span('juz 1-10')).untested, 0);
        }
      }
    });
  }
});

describe('the lesson', () => {
  const lessonOn = (learner: Learner, offset: number) =>
    learner.on(offset).follow().lesson?.passages.map(formatPassage);

  test('of a child starts at an-Nas, goes on a surah a day, and comes back as a recent lesson', () => {
    const child = new Learner(20, 1, goalOf('juz 30', { fromEnd: true }));
    assert.deepEqual(lessonOn(child, 0), ['114:1-6']);
    assert.equal(child.plan().lesson.state, 'done');
    assert.deepEqual(
      child
        .on(1)
        .plan()
        .revision.map((passage) => [formatPassage(passage), passage.part]),
      [['114:1-6', 'recent']],
    );
    assert.deepEqual([lessonOn(child, 1), lessonOn(child, 2)], [['113:1-5'], ['112:1-4']]);
  });

  test('is not learnt until it has been recited right with no help, and is not asked twice meanwhile', () => {
    const child = new Learner(20, 1, goalOf('112'));
    const status = () => {
      const { lesson, goal, revision } = child.plan();
      return [lesson.state, lesson.passages.map(formatPassage), goal.ayahsLeft, revision.map(formatPassage)];
    };
    child.recite(span('112'), undefined, 'u');
    assert.deepEqual(status(), ['ready', ['112:1-4'], 4, []]);
    let ayah = 0;
    child.recite(span('112'), () => ++ayah > 2);
    assert.deepEqual(status(), ['ready', ['112:3-4'], 2, []]);
    child.on(1);
    assert.deepEqual(status(), ['ready', ['112:3-4'], 2, ['112:1-2']]);
    child.follow();
    assert.deepEqual(status(), ['done', [], 0, []]);
  });

  test('never leaves a short ayah at the end of a surah for a day of its own', () => {
    for (const minutes of [10, 15, 20, 30, 45]) {
      for (const by of [null, day(40)]) {
        const child = new Learner(minutes, 1, goalOf('97-114', { fromEnd: true, by }));
        for (let offset = 0; child.plan().goal.ayahsLeft > 0; offset++) {
          const [first, second] = child.on(offset).follow().lesson.passages;
          const isLast = first.start.ayah === wholeSurah(first.start.surah).end.ayah;
          assert.ok(second || !isLast || wordsIn(rangeOf(first)) > 9, `${formatPassage(first)} in ${minutes} minutes`);
        }
      }
    }
  });

  test('takes one short ayah that is left over on into the next surah', () => {
    const child = Learner.knowing(span('114:1-5'), 30, 1, goalOf('juz 30', { fromEnd: true }));
    assert.deepEqual(lessonOn(child, 0), ['114:6', '113:1-5']);
  });

  test('meets the earliest date that is offered, and could not meet one a quarter sooner', () => {
    for (const [typed, minutes] of [
      ['juz 30', 20],
      ['juz 29', 45],
      ['2', 120],
      ['juz 21-30', 120],
    ] as const) {
      const days = dayNumber(earliestDate(goalOf(typed), day(0), minutes, () => false)) - dayNumber(day(0));
      const leftAfter = (last: number) => {
        const learner = new Learner(minutes, 1, goalOf(typed, { by: day(last) }));
        for (let offset = 0; offset <= last; offset++) learner.on(offset).follow();
        return learner.plan().goal.ayahsLeft;
      };
      assert.equal(leftAfter(days), 0, `${typed} in ${days} days`);
      assert.ok(leftAfter(Math.floor(days * 0.75)) > 0, `${typed} in far less than ${days} days`);
    }
  });

  test('passes over what is known, and is offered even where one ayah outlasts the day', () => {
    assert.deepEqual(lessonOn(Learner.knowing(span('2:1-281'), 10, 1, goalOf('2')), 0), ['2:282']);
  });

  test('waits after a missed month, while the plan stays its usual length, and comes back', () => {
    const learner = Learner.knowing(span('juz 1-3'), 30, 1, goalOf('juz 29'));
    for (let offset = 0; offset < 20; offset++) learner.on(offset).follow();
    const { catchingUp, lesson, secondsLeft } = learner.on(50).plan();
    assert.deepEqual([catchingUp, lesson.state, Math.ceil(secondsLeft / 60)], [true, 'paused', 30]);
    for (let offset = 50; offset < 57; offset++) learner.on(offset).follow();
    assert.equal(learner.on(57).plan().lesson.state, 'ready');
  });

  test('keeps the pace that reaches a goal by its date', () => {
    const goal = goalOf('juz 29', { by: day(59) });
    const learner = new Learner(45, 1, goal);
    assert.deepEqual(learner.plan().goal, { ayahs: 431, ayahsLeft: 431, pace: { ayahs: 8, minutes: 12 } });
    for (let offset = 0; offset < 60; offset++) learner.on(offset).follow();
    assert.equal(learner.deck.cards().length, countAyahs(goal.passage));
    assert.equal(learner.on(60).plan().lesson, null);
  });

  test('goes on at an easy pace once the date has passed', () => {
    const { goal, lesson } = new Learner(20, 1, goalOf('juz 29', { by: day(-1) })).plan();
    assert.deepEqual([goal.pace, lesson.state], [null, 'ready']);
  });
});

test('the pace moves towards the user’s own, within what people can do', () => {
  const mulk = (seconds: number) => Array(20).fill({ ...rangeOf(wholeSurah(67)), durationMs: seconds * 1000 });
  assert.deepEqual(
    [[], mulk(500), mulk(5), mulk(900)].map((takes) => paceOf(takes).toFixed(1)),
    ['1.0', '1.5', '0.4', '2.0'],
  );
});
