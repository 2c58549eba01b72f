/** A local calendar date, YYYY-MM-DD. It has no time zone, so travel and daylight saving cannot move it. */
export type Day = string;

const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function dayOfNumber(number: number): Day {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayOfNumber(dayNumber(day) + days);
}

/** Thousands of cards share a few dates, and converting one is slow on a phone. */
export function memoised<From, To>(convert: (from: From) => To): (from: From) => To {
  const converted = new Map<From, To>();
  return (from) => {
    let to = converted.get(from);
    if (to === undefined) converted.set(from, (to = convert(from)));
    return to;
  };
}
