import { dayNumber, type Day } from './days';

export function currentStreak(activeDays: readonly Day[], today: Day): number {
  const active = new Set(activeDays.map(dayNumber));
  const now = dayNumber(today);
  // Tomorrow counts too: someone who has flown west may have recited on it already.
  const last = [now + 1, now, now - 1].find((day) => active.has(day));
  if (last === undefined) return 0;
  let streak = 1;
  while (active.has(last - streak)) streak++;
  return streak;
}

export function longestStreak(activeDays: readonly Day[]): number {
  const days = [...new Set(activeDays.map(dayNumber))].sort((a, b) => a - b);
  let longest = 0;
  let run = 0;
  days.forEach((day, i) => {
    run = days[i - 1] === day - 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}
