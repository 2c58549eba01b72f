import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withUrduDayPart } from './day-parts';

test('an Urdu time names its part of the day', () => {
  const clock = new Intl.DateTimeFormat('ur', { hour: 'numeric', minute: '2-digit' });
  assert.deepEqual(
    [0, 3, 5, 12, 17, 22].map((hour) => withUrduDayPart(clock.format(new Date(2026, 0, 1, hour)), hour).split(/\s/)[1]),
    ['رات', 'رات', 'صبح', 'دوپہر', 'شام', 'رات'],
  );
});
