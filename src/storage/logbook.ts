import { loggedEvidence, markKeyOf } from '../grading/verdict/logged';
import { localDay, localMoment } from '../platform/local-time';
import {
  ayahAt,
  formatPassage,
  indexOfAyah,
  inPassage,
  rangeOf,
  splitPassage,
  type Mushaf,
  type Passage,
  type WordRef,
} from '../quran';
import type { Day } from '../revision';
import { readStates, removeState, writeState } from './app-state';
import { derive } from './derive';
import { gradeRecord } from './results';
import type { Db, HeardBy } from './schema';
import { readSettings } from './settings';
import type { Store } from './store';

const DRAFT = 'log-draft ';
/** A recitation of an earlier day has no time, and is taken to have come after that day's others. */
const END_OF_DAY = '23:59';

export interface LogEntry {
  /** Of any length. */
  passages: Passage[];
  day: Day;
  mistakes: WordRef[];
  prompts: WordRef[];
}

const draftName = (passages: Passage[]) => DRAFT + passages.map(formatPassage).join();

/** Recitations that the app did not hear. They have no audio, and their only marks are the user's own. */
export class Logbook {
  /** By what they save, so that a double tap saves once. */
  private readonly saving = new Map<string, Promise<void>>();

  constructor(private readonly store: Store) {}

  /** What has been tapped so far, which outlives the app's being closed during a long recitation. */
  drafts(): Promise<LogEntry[]> {
    return readStates<LogEntry>(this.store.db, DRAFT);
  }

  /** Tells no subscriber, since it comes with every tap. */
  keepDraft(entry: LogEntry): Promise<void> {
    const { db } = this.store;
    const name = draftName(entry.passages);
    return entry.mistakes.length + entry.prompts.length > 0 ? writeState(db, name, entry) : removeState(db, name);
  }

  discardDraft(passages: Passage[]): Promise<void> {
    return this.store.change((trx) => removeState(trx, draftName(passages)));
  }

  /** "Recited to my teacher." */
  add(entry: LogEntry, mushaf: Mushaf): Promise<void> {
    return this.save(entry, 'teacher', mushaf);
  }

  markDone(passages: Passage[], mushaf: Mushaf): Promise<void> {
    const entry = { passages, day: localDay(this.store.now()), mistakes: [], prompts: [] };
    return this.save(entry, 'self', mushaf);
  }

  private save(entry: LogEntry, heardBy: HeardBy, mushaf: Mushaf): Promise<void> {
    const key = JSON.stringify([entry, heardBy]);
    const write = async (trx: Db) => {
      if (heardBy === 'teacher') await removeState(trx, draftName(entry.passages));
      await this.insert(trx, entry, heardBy, mushaf);
    };
    const saved = this.saving.get(key) ?? this.store.change(write).finally(() => this.saving.delete(key));
    this.saving.set(key, saved);
    return saved;
  }

  /** Like a sitting, a long entry is saved in parts. */
  private async insert(trx: Db, entry: LogEntry, heardBy: HeardBy, mushaf: Mushaf): Promise<void> {
    const { now, newId, grade } = this.store;
    const { day } = entry;
    const { mode } = await readSettings(trx);
    const createdAt = day === localDay(now()) ? now() : localMoment(day, END_OF_DAY);
    const sittingId = newId();
    for (const passage of entry.passages.flatMap((span) => splitPassage(span, mushaf))) {
      const own = (words: WordRef[]) => words.filter((word) => inPassage(passage, word));
      const prompts = own(entry.prompts);
      const record = {
        id: newId(),
        evidence: loggedEvidence(passage),
        choices: { overrules: Object.fromEntries(own(entry.mistakes).map((word) => [markKeyOf(word), false])) },
        assistedAyahs: [...new Set(prompts.map(indexOfAyah))].map(ayahAt),
        confirmed: false,
        interrupted: false,
      };
      await trx
        .insertInto('recitation')
        .values({
          id: record.id,
          ...rangeOf(passage),
          createdAt,
          day,
          sittingId,
          heardBy,
          choices: JSON.stringify(record.choices),
          prompts: JSON.stringify(prompts),
          assistedAyahs: JSON.stringify(record.assistedAyahs),
          durationMs: 0,
          confirmed: 0,
          inStreak: 0,
          interrupted: 0,
        })
        .execute();
      await trx
        .insertInto('evidence')
        .values({ recitationId: record.id, json: JSON.stringify(record.evidence) })
        .execute();
      await derive(trx, record, gradeRecord(grade, record, mode), mode);
    }
  }
}
