import { sql } from 'kysely';
import { indexOfAyah, passageBetween, rangeOf, wordsIn, type Passage } from '../quran';
import type { SittingRecord } from '../sitting';
import { readStates, removeState, writeState } from './app-state';
import {
  recitation,
  summaries,
  summariesPage,
  toSummary,
  type HistoryQuery,
  type Recitation,
  type RecitationSummary,
} from './history';
import { anyOf } from './many-rows';
import { readSettings } from './settings';
import type { Store } from './store';

export interface StoredSitting extends SittingRecord {
  id: string;
  /** The take of its first step, if that was under way. */
  takeId: string | null;
}

/** A sitting's parts taken together. */
export interface SittingTotals extends Pick<RecitationSummary, 'durationMs' | 'score' | 'mistakes' | 'counts'> {
  /** Parts that follow on in the text make one. */
  spans: Passage[];
}

/** A line of History. For a sitting of several parts, the id is the sitting's and the time is its last part's. */
export type HistoryEntry = SittingTotals & Pick<RecitationSummary, 'id' | 'seq' | 'createdAt' | 'day' | 'heardBy'>;

const PREFIX = 'sitting ';

/** The score is the parts', weighted by their words. Parts that do not count are left out of it, unless none does. */
export function totalsOf(parts: readonly RecitationSummary[]): SittingTotals {
  const counts = parts.some((part) => part.counts);
  const scored = parts.filter((part) => part.counts === counts);
  const sum = (list: typeof parts, value: (part: RecitationSummary) => number) =>
    list.reduce((total, part) => total + value(part), 0);
  const words = ({ passage }: RecitationSummary) => wordsIn(rangeOf(passage));
  const mean = sum(scored, (part) => part.score * words(part)) / sum(scored, words);
  const spans: Passage[] = [];
  for (const { passage } of parts) {
    const last = spans.at(-1);
    // A part that is carried on with may begin with the ayah in which the last one stopped.
    if (last && [0, 1].includes(indexOfAyah(passage.start) - indexOfAyah(last.end)))
      spans[spans.length - 1] = passageBetween(last.start, passage.end);
    else spans.push(passage);
  }
  return {
    spans,
    counts,
    durationMs: sum(parts, ({ durationMs }) => durationMs),
    mistakes: sum(scored, ({ mistakes }) => mistakes),
    // One mistake in a juz must not round to 100.
    score: Math.min(Math.round(mean * 10) / 10, scored.every(({ score }) => score === 100) ? 100 : 99.9),
  };
}

/** A sitting is the recitations that carry its id. While it has steps left, those are kept too, but in no backup. */
export class StoredSittings {
  /** The parts last read, by all that their grades depend on, so that an overrule grades one part again and not thirty. */
  private graded = new Map<string, Recitation | null>();

  constructor(private readonly store: Store) {}

  /** The latest first. */
  paused(): Promise<StoredSitting[]> {
    return readStates<StoredSitting>(this.store.db, PREFIX);
  }

  put(sitting: StoredSitting): Promise<void> {
    return writeState(this.store.db, PREFIX + sitting.id, sitting);
  }

  /** Forgets its steps. Its recitations stay. */
  remove(id: string): Promise<void> {
    return this.store.change((trx) => removeState(trx, PREFIX + id));
  }

  async recitationIds(id: string): Promise<string[]> {
    return (await this.rowsOf(id)).map((row) => row.id);
  }

  /** Oldest first, with their marks. A recitation's id gives that one alone. */
  async parts(id: string): Promise<Recitation[]> {
    const { db, grade } = this.store;
    const { mode } = await readSettings(db);
    const graded = new Map<string, Recitation | null>();
    for (const row of await this.rowsOf(id)) {
      const key = JSON.stringify([mode, row]);
      // Frozen, since it is shared. That also spares the Redux store from freezing each of its marks.
      graded.set(key, this.graded.get(key) ?? Object.freeze(await recitation(db, grade, row.id)));
    }
    this.graded = graded;
    return [...graded.values()].filter((part) => part !== null);
  }

  /** Newest first, with each sitting as one entry. One surah's history has each part on its own. */
  async history(query: HistoryQuery = {}): Promise<HistoryEntry[]> {
    const { db } = this.store;
    const isLastPart = sql<boolean>`not exists (select 1 from recitation later where later.sittingId = recitation.sittingId
      and (later.createdAt, later.seq) > (recitation.createdAt, recitation.seq))`;
    const grouped = query.surah === undefined;
    const page = summariesPage(db, query).select('sittingId');
    const rows = await (grouped ? page.where(isLastPart) : page).execute();
    const ids = grouped ? rows.flatMap(({ sittingId }) => sittingId ?? []) : [];
    const parts = (await summaries(db).select('sittingId').where('sittingId', 'in', anyOf(ids)).execute()).reverse();
    return rows.map((row) => {
      const own = parts.filter(({ sittingId }) => sittingId === row.sittingId);
      const [id, all] = row.sittingId && own.length > 1 ? [row.sittingId, own] : [row.id, [row]];
      const { seq, createdAt, day, heardBy } = row;
      return { id, seq, createdAt, day, heardBy, ...totalsOf(all.map(toSummary)) };
    });
  }

  private rowsOf(id: string) {
    return this.store.db
      .selectFrom('recitation')
      .selectAll()
      .where((eb) => eb.or({ id, sittingId: id }))
      .orderBy('createdAt')
      .orderBy('seq')
      .execute();
  }
}
