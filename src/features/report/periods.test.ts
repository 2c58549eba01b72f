import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../revision';
import { datesAgo, termProblem, weeksOf } from './periods';

test("months are the calendar's, across a year's end and a leap day", () => {
  assert.deepEqual(
    [0, 1, 3].map((count) => datesAgo('month', count, '2028-03-31')),
    [
      { from: '2028-03-01', to: '2028-03-31' },
      { from: '2028-02-01', to: '2028-02-29' },
      { from: '2027-12-01', to: '2027-12-31' },
    ],
  );
});

test('stepping back, and cutting into weeks, leave no day out and count none twice', () => {
  const day = fc.nat(4000).map((days) => addDays('2024-01-01', days));
  const property = fc.property(day, fc.constantFrom('week', 'month'), fc.nat(30), (today, kind, count) => {
    const dates = datesAgo(kind, count, today);
    assert.equal(datesAgo(kind, 0, today).to, today);
    assert.equal(addDays(datesAgo(kind, count + 1, today).to, 1), dates.from);
    const weeks = weeksOf(dates);
    assert.deepEqual(
      [...weeks.map(({ from }) => from), addDays(dates.to, 1)],
      [dates.from, ...weeks.map(({ to }) => addDays(to, 1))],
    );
  });
  fc.assert(property, { seed: 7 });
});

test('a term is from one day to a year', () => {
  assert.deepEqual(
    ['2027-12-31', '2028-01-01', '2028-12-31', '2029-01-01'].map((to) => termProblem({ from: '2028-01-01', to })),
    ['backwards', null, null, 'long'],
  );
});
