const WINDOW_MS = 10_000;

/** Estimates a download's remaining time from its speed over the last few seconds. */
export class TimeLeft {
  private readonly readings: { at: number; bytesDone: number }[] = [];

  /** Null until there is a speed to go by. */
  secondsLeft(at: number, bytesDone: number, sizeBytes: number): number | null {
    const reading = { at, bytesDone };
    this.readings.push(reading);
    while (at - (this.readings[1]?.at ?? at) > WINDOW_MS) this.readings.shift();
    const oldest = this.readings[0] ?? reading;
    const gained = bytesDone - oldest.bytesDone;
    if (gained <= 0 || at <= oldest.at) return null;
    return Math.ceil((Math.max(0, sizeBytes - bytesDone) / gained) * ((at - oldest.at) / 1000));
  }
}
