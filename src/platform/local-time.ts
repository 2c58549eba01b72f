/** The date on the wall calendar at that moment, as YYYY-MM-DD. */
export function localDay(time: number): string {
  const date = new Date(time);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** The moment at which the wall clock shows `time` (HH:mm) on `day`. */
export function localMoment(day: string, time: string): number {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(year, month - 1, date, hours, minutes).getTime();
}

const DAY_CHECK_MS = 5000;

/** It watches the date, since a timer set for midnight is late after the device has slept, and wrong after travel. */
export function onNewDay(listener: () => void): () => void {
  let day = localDay(Date.now());
  const timer = setInterval(() => {
    const before = day;
    day = localDay(Date.now());
    if (day !== before) listener();
  }, DAY_CHECK_MS);
  return () => clearInterval(timer);
}
