import pLimit from 'p-limit';
import { version } from '../../package.json';
import { Emitter } from '../platform/emitter';
import { failureCode, type FailureCode } from '../platform/failure';
import { localDay } from '../platform/local-time';
import { addDays, dayNumber, type Day } from '../revision/days';
import type { Household, Profile } from '../storage';
import { classRows, type ClassRow } from '../storage/class-row';
import type { Grader } from '../storage/results';
import type { Db } from '../storage/schema';
import type { ChosenTexts } from './chosen-texts';

const IN_USE = 'class-table-in-use';
/** Today and two weeks. A pupil's rows are made again once they reach less than a week ahead. */
const DAYS_CACHED = 15;
const MIN_DAYS_CACHED = 8;
/** Rows are made ahead only once the app has been left alone for this long. */
const QUIET_MS = 2000;
const ANNOUNCE_EVERY_MS = 500;

export interface ClassDay {
  day: Day;
  /** A row is null while it is being made, or if that failed. */
  pupils: { profile: Profile; row: ClassRow | null }[];
  /** How many rows are still being made. */
  waiting: number;
  failure: FailureCode | null;
}

interface ClassTableTools {
  household: Household;
  texts: Pick<ChosenTexts, 'mushafOf' | 'installedMushafs'>;
  grade: Grader;
  now(): number;
  isReciting(): boolean;
}

/** Every profile's row for a day. Once the table has been used, the coming days' rows are made in the background. */
export class ClassTable {
  private readonly changes = new Emitter();
  private readonly oneJob = pLimit(1);
  private readonly failures = new Map<string, FailureCode>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** More rows are ready. */
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly tools: ClassTableTools,
    private inUse: boolean,
  ) {}

  static async open(tools: ClassTableTools): Promise<ClassTable> {
    const table = new ClassTable(tools, (await tools.household.readState<boolean>(IN_USE)) ?? false);
    tools.household.library.subscribe(() => table.prepareSoon());
    table.prepareSoon();
    return table;
  }

  /** Gives at once what is cached, and starts on the rest. */
  async today(): Promise<ClassDay> {
    const { household, now } = this.tools;
    const day = localDay(now());
    const read = async (db: Db) => (await this.rowsIn(db, day, 1))[0]!;
    const found = await household.summaries.available({ ...this.keyOf(day), read });
    const failures = found.filter(({ value }) => !value).map(({ profile }) => this.failures.get(profile.id));
    const waiting = failures.filter((failure) => !failure).length;
    if (waiting > 0 && this.oneJob.pendingCount === 0) void this.oneJob(() => this.fill(day)).catch(() => undefined);
    if (!this.inUse && found.length > 1) {
      this.inUse = true;
      void household.writeState(IN_USE, true).catch(() => undefined);
    }
    this.prepareSoon();
    return {
      day,
      pupils: found.map(({ profile, value }) => ({ profile, row: value })),
      waiting,
      failure: failures.find(Boolean) ?? null,
    };
  }

  retry(): void {
    this.failures.clear();
    this.changes.emit();
  }

  /** Makes the coming days' rows. It gives way to a recitation, and to rows that are wanted now. */
  prepare(): Promise<void> {
    const { now, isReciting } = this.tools;
    return this.oneJob(async () => {
      const day = localDay(now());
      for (const id of await this.lacking(day, MIN_DAYS_CACHED)) {
        if (isReciting() || this.oneJob.pendingCount > 0) return this.prepareSoon();
        await this.load(id, day, DAYS_CACHED);
      }
    });
  }

  private prepareSoon(): void {
    clearTimeout(this.timer);
    if (!this.inUse) return;
    this.timer = setTimeout(() => {
      if (this.oneJob.activeCount > 0 || this.tools.isReciting()) this.prepareSoon();
      // Only speed is lost if this fails.
      else this.prepare().catch(() => undefined);
    }, QUIET_MS);
  }

  private async fill(day: Day): Promise<void> {
    const announcing = setInterval(() => this.changes.emit(), ANNOUNCE_EVERY_MS);
    try {
      for (const id of await this.lacking(day, 1)) await this.load(id, day, 1);
    } finally {
      clearInterval(announcing);
    }
    this.changes.emit();
  }

  private async lacking(from: Day, days: number): Promise<string[]> {
    const ids = await this.tools.household.summaries.uncached(this.keysOf(from, days));
    return ids.filter((id) => !this.failures.has(id));
  }

  /** A failure for one pupil does not stop the others' rows. */
  private async load(profileId: string, from: Day, days: number): Promise<void> {
    await this.tools.household.summaries
      .load(profileId, this.keysOf(from, days), (db) => this.rowsIn(db, from, days))
      .catch((error: unknown) => this.failures.set(profileId, failureCode(error)));
  }

  private rowsIn(db: Db, from: Day, days: number): Promise<ClassRow[]> {
    const { grade, texts } = this.tools;
    return classRows(db, from, days, { grade, mushafOf: (settings) => texts.mushafOf(settings) });
  }

  /** The names repeat, so that a coming day's row takes the place of a past day's. */
  private keyOf(day: Day) {
    const inputs = [day, version, ...this.tools.texts.installedMushafs].join(' ');
    return { name: `class row ${dayNumber(day) % DAYS_CACHED}`, inputs };
  }

  private keysOf(from: Day, days: number) {
    return Array.from({ length: days }, (_, offset) => this.keyOf(addDays(from, offset)));
  }
}
