import { sql } from 'kysely';
import { Emitter } from '../platform/emitter';
import { failureCode, type FailureCode } from '../platform/failure';
import { localDay } from '../platform/local-time';
import { MADINAH, type AyahIndex, type AyahRef, type Mushaf, type SurahNumber } from '../quran';
import { levelsOf, type Card, type Day, type DayWork, type Levels, type Plan, type PlanOfEachKind } from '../revision';
import {
  audioFileOf,
  discardFiles,
  discardOldAudio,
  removeDiscardedFiles,
  spaceUsed,
  type SpaceUsed,
} from './audio-files';
import { ayahHistory, type AyahHistory } from './ayah-history';
import { bookmarks, setBookmark } from './bookmarks';
import { cardsOf, mastery, replayPassage, schedule, type SurahMastery } from './cards';
import { derive, withdrawAwards } from './derive';
import {
  history,
  recitation,
  recitationsBetween,
  scores,
  type HistoryQuery,
  type Recitation,
  type RecitationSummary,
  type ScorePoint,
} from './history';
import { knownAyahs, setKnown, spreadFirstTests } from './known';
import { Logbook } from './logbook';
import { ownLookAlikes, type LookAlikePair } from './look-alikes';
import { milestones, type Milestone } from './milestones';
import { Assignments } from './plans/assignments';
import { choosePlan, lastOfEachKind, planOn } from './plans/chosen';
import { workFrom } from './plans/work';
import { isRegradePending, requestRegrade, regrade, type RegradeProgress } from './regrade';
import { gradeRecord, loadRecords } from './results';
import type { Db } from './schema';
import { DEFAULT_SETTINGS, readSettings, writeSettings, type Settings } from './settings';
import { StoredSittings } from './sittings';
import type { Store, StoreTools } from './store';
import { Takes } from './takes';
import { remindersFrom, today, type DayReminder, type Today } from './today';
import { Transfers } from './transfers';
import { weakSpots } from './weak-spots';

/** What it leaves out stays as it is. Null takes an overrule back. */
export interface ChoicesChange {
  stoppedOnPurpose?: boolean;
  overrules?: Readonly<Record<string, boolean | null>>;
}

/** One profile's plan, as another can be given it. Spaced revision takes its minutes and its goal with it. */
export interface PlanChoice extends Partial<Pick<Settings, 'planMinutes' | 'goal'>> {
  plan: Plan;
}

/** Everything that the app keeps about the current profile. */
export class Library {
  private readonly changes = new Emitter();
  private readonly regradeChanges = new Emitter<[RegradeProgress | null]>();
  private currentSettings = DEFAULT_SETTINGS;
  private regradeProgress: RegradeProgress | null = null;
  private regradeFault: FailureCode | null = null;
  private background: Promise<void> = Promise.resolve();

  readonly takes: Takes;
  readonly sittings: StoredSittings;
  readonly assignments: Assignments;
  readonly logbook: Logbook;
  readonly transfers: Transfers;
  readonly subscribe = this.changes.subscribe;
  readonly subscribeToRegrading = this.regradeChanges.subscribe;

  private constructor(
    private readonly db: Db,
    private readonly tools: StoreTools,
  ) {
    const store: Store = { ...tools, db, change: (work) => this.change(work) };
    this.takes = new Takes(store);
    this.transfers = new Transfers(store);
    this.sittings = new StoredSittings(store);
    this.assignments = new Assignments(store);
    this.logbook = new Logbook(store);
  }

  static async open(db: Db, tools: StoreTools): Promise<Library> {
    const library = new Library(db, tools);
    await library.refresh(await readSettings(db));
    return library;
  }

  /** After a change, or once the household has put another database behind this library. */
  async refresh(settings: Settings): Promise<void> {
    this.currentSettings = settings;
    await this.tidyUp();
    this.changes.emit();
  }

  get settings(): Settings {
    return this.currentSettings;
  }

  get regrading(): RegradeProgress | null {
    return this.regradeProgress;
  }

  /** Why the last re-grade stopped short. It is tried again after the next change, and at the next start. */
  get regradeFailure(): FailureCode | null {
    return this.regradeFault;
  }

  updateSettings(change: Partial<Settings>): Promise<void> {
    return this.change((trx) => this.applySettings(trx, change));
  }

  async plan(): Promise<PlanChoice> {
    const plan = await planOn(this.db, this.day);
    const { planMinutes, goal } = this.settings;
    return plan.kind === 'spaced' ? { plan, planMinutes, goal } : { plan };
  }

  /** From today on. The profile keeps its own place in the Quran. */
  setPlan({ plan, ...settings }: PlanChoice): Promise<void> {
    return this.change(async (trx) => {
      await choosePlan(trx, plan, this.day);
      await this.applySettings(trx, settings);
    });
  }

  lastPlans(): Promise<PlanOfEachKind> {
    return lastOfEachKind(this.db);
  }

  work(from: Day, days: number, mushaf: Mushaf): Promise<DayWork[]> {
    return workFrom(this.db, from, days, mushaf);
  }

  history(query: HistoryQuery = {}): Promise<RecitationSummary[]> {
    return history(this.db, query);
  }

  recitation(id: string): Promise<Recitation | null> {
    return recitation(this.db, this.tools.grade, id);
  }

  between(from: Day, to: Day): Promise<Recitation[]> {
    return recitationsBetween(this.db, this.tools.grade, from, to);
  }

  /** Merged into what is stored, so that a screen which has not caught up with one change cannot undo it with the next. */
  setChoices(id: string, change: ChoicesChange): Promise<Recitation> {
    const choices = sql<string>`json_patch(choices, ${JSON.stringify(change)})`;
    return this.amend(id, (trx) => trx.updateTable('recitation').set({ choices }).where('id', '=', id).execute());
  }

  /** Counts a take that was heard poorly, or that seemed to be some other passage. */
  confirm(id: string): Promise<Recitation> {
    return this.amend(id, (trx) => trx.updateTable('recitation').set({ confirmed: 1 }).where('id', '=', id).execute());
  }

  /** Leaves everything as it was before `confirm`. */
  unconfirm(id: string): Promise<Recitation> {
    return this.amend(id, async (trx) => {
      await trx.updateTable('recitation').set({ confirmed: 0 }).where('id', '=', id).execute();
      await withdrawAwards(trx, id);
    });
  }

  /** A sitting's id deletes all its parts. */
  deleteRecitation(id: string): Promise<void> {
    return this.change(async (trx) => {
      const deleted = await trx
        .deleteFrom('recitation')
        .where((eb) => eb.or({ id, sittingId: id }))
        .returningAll()
        .execute();
      for (const part of deleted) {
        await discardFiles(trx, [audioFileOf(part.id)]);
        await replayPassage(trx, part);
      }
    });
  }

  today(mushaf = MADINAH): Promise<Today> {
    return today(this.db, this.day, mushaf);
  }

  /** What to remind the user of on each day from today on. */
  forecast(days: number, mushaf = MADINAH): Promise<DayReminder[]> {
    return remindersFrom(this.db, this.day, days, mushaf);
  }

  mastery(): Promise<SurahMastery[]> {
    return mastery(this.db);
  }

  async levels(): Promise<Levels> {
    return levelsOf(await schedule(this.db));
  }

  /** Every ayah that has been recited or marked as known, in the order of the mushaf. */
  async memorisedAyahs(): Promise<AyahRef[]> {
    return (await schedule(this.db)).map(({ surah, ayah }) => ({ surah, ayah }));
  }

  /** The indexes of the ayahs that are ticked as known. */
  async known(): Promise<AyahIndex[]> {
    return (await knownAyahs(this.db)).map(({ ayahIndex }) => ayahIndex);
  }

  /** "I already know this." It replaces the last choice, by the ayahs' indexes. */
  setKnown(indexes: readonly AyahIndex[]): Promise<void> {
    return this.change((trx) => setKnown(trx, indexes, this.tools.now()));
  }

  ayahHistory(ayah: AyahRef): Promise<AyahHistory> {
    return ayahHistory(this.db, ayah);
  }

  bookmarks(): Promise<AyahRef[]> {
    return bookmarks(this.db);
  }

  setBookmark(ayah: AyahRef, marked: boolean): Promise<void> {
    return this.change((trx) => setBookmark(trx, ayah, marked));
  }

  cards(surah: SurahNumber): Promise<Card[]> {
    return cardsOf(this.db, surah);
  }

  scores(surah: SurahNumber): Promise<ScorePoint[]> {
    return scores(this.db, surah);
  }

  weakSpots(): ReturnType<typeof weakSpots> {
    return weakSpots(this.db);
  }

  lookAlikes(): Promise<LookAlikePair[]> {
    return ownLookAlikes(this.db);
  }

  milestones(): Promise<Milestone[]> {
    return milestones(this.db, this.settings.mode);
  }

  space(): Promise<SpaceUsed> {
    return spaceUsed(this.db);
  }

  /** Keeps the results. Resolves with the number of bytes freed. */
  removeAudio({ olderThanDays }: { olderThanDays: number }): Promise<number> {
    return this.change((trx) => discardOldAudio(trx, this.tools.now(), olderThanDays));
  }

  /** Resolves once no re-grade is running. */
  idle(): Promise<void> {
    return this.background;
  }

  async close(): Promise<void> {
    await this.idle();
    await this.db.destroy();
  }

  private get day(): Day {
    return localDay(this.tools.now());
  }

  private async applySettings(trx: Db, change: Partial<Settings>): Promise<void> {
    const { mode, planMinutes } = await readSettings(trx);
    await writeSettings(trx, change);
    if (change.mode && change.mode !== mode) await requestRegrade(trx);
    if (change.planMinutes && change.planMinutes !== planMinutes) {
      await spreadFirstTests(trx, this.day, { onlySooner: change.planMinutes > planMinutes });
    }
  }

  private amend(id: string, update: (trx: Db) => Promise<unknown>): Promise<Recitation> {
    return this.change(async (trx) => {
      await update(trx);
      const { mode } = await readSettings(trx);
      for (const record of await loadRecords(trx, [id])) {
        await derive(trx, record, gradeRecord(this.tools.grade, record, mode), mode);
      }
      const amended = await recitation(trx, this.tools.grade, id);
      if (!amended) throw new Error(`There is no recitation ${id}.`);
      return amended;
    });
  }

  private async change<T>(work: (trx: Db) => Promise<T>): Promise<T> {
    const [result, settings] = await this.db
      .transaction()
      .execute(async (trx) => [await work(trx), await readSettings(trx)] as const);
    await this.refresh(settings);
    return result;
  }

  /** What this cannot finish, say on a full disk, stays noted in the database and is tried again after the next change. */
  private async tidyUp(): Promise<void> {
    await removeDiscardedFiles(this.db, this.tools.files).catch(() => undefined);
    this.background = this.background.then(() => this.regradeIfPending()).catch(() => undefined);
  }

  private async regradeIfPending(): Promise<void> {
    if (!(await isRegradePending(this.db))) return;
    const report = (progress: RegradeProgress | null) => this.regradeChanges.emit((this.regradeProgress = progress));
    this.regradeFault = null;
    try {
      await regrade(this.db, this.tools.grade, report);
    } catch (error) {
      this.regradeFault = failureCode(error);
    } finally {
      report(null);
      this.changes.emit();
    }
  }
}
