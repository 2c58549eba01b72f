import { sql } from 'kysely';
import type { Mode } from '../grading/types';
import { inPassage, passageAt, SURAHS, surahsOf, type IndexRange, type Passage, type SurahNumber } from '../quran';
import {
  Deck,
  MASTERED_STEP,
  masteryMilestones,
  replay,
  type Card,
  type Day,
  type MilestoneCode,
  type ScheduledAyah,
} from '../revision';
import { award } from './milestones';
import { putRows } from './many-rows';
import type { Db } from './schema';

/** Batch sizes small enough for the screen to update between batches. */
const ROWS_AT_ONCE = 500;
const REVIEWS_AT_ONCE = 200;

export interface SurahMastery {
  surah: SurahNumber;
  mastered: number;
  /** Ayahs that have a card. */
  started: number;
  ayahCount: number;
}

const reviews = (db: Db) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(['startIndex', 'endIndex', 'day', 'createdAt', 'outcomes'])
    .where('counts', '=', 1)
    .orderBy('createdAt')
    .orderBy('seq');

export async function insertCards(trx: Db, cards: Card[]): Promise<void> {
  for (let i = 0; i < cards.length; i += ROWS_AT_ONCE) await putRows(trx, 'card', cards.slice(i, i + ROWS_AT_ONCE));
}

const within = ({ start, end }: Passage) =>
  sql<boolean>`(surah, ayah) between (${start.surah}, ${start.ayah}) and (${end.surah}, ${end.ayah})`;

const knownIn = (db: Db, { startIndex, endIndex }: IndexRange) =>
  db
    .selectFrom('known')
    .selectAll()
    .where((eb) => eb.between('ayahIndex', startIndex, endIndex));

/** Applies a new recitation to the cards. If it is the latest one, the history is not replayed. */
export async function reviewNew(trx: Db, row: IndexRange & { seq: number; createdAt: number }): Promise<void> {
  const fromHere = sql<boolean>`(createdAt, seq) >= (${row.createdAt}, ${row.seq})`;
  const [first, later] = await reviews(trx).select('seq').where(fromHere).limit(2).execute();
  const cards = await trx
    .selectFrom('card')
    .selectAll()
    .where(within(passageAt(row)))
    .execute();
  const tickedSince = await knownIn(trx, row).where('tickedAt', '>=', row.createdAt).limit(1).executeTakeFirst();
  if (first?.seq !== row.seq || later || tickedSince) return replayPassage(trx, row);
  const deck = Deck.resume(cards);
  deck.review(first);
  await insertCards(trx, deck.cards());
}

/** An ayah's card depends only on the recitations that include it, so only those are replayed. */
export async function replayPassage(trx: Db, range: IndexRange): Promise<void> {
  const passage = passageAt(range);
  const overlapping = await reviews(trx)
    .where('startIndex', '<=', range.endIndex)
    .where('endIndex', '>=', range.startIndex)
    .execute();
  const known = await knownIn(trx, range).execute();
  await trx.deleteFrom('card').where(within(passage)).execute();
  await insertCards(
    trx,
    replay(overlapping, known).filter((card) => inPassage(passage, card)),
  );
}

/** Rebuilds every card, and finds when the mastery milestones were reached in this mode. */
export async function replayEverything(trx: Db, mode: Mode): Promise<void> {
  const deck = new Deck(await trx.selectFrom('known').selectAll().execute());
  const reached = new Map<MilestoneCode, number>();
  // Read in pages, so that the screen can update in between.
  const pages = reviews(trx).select('seq').limit(REVIEWS_AT_ONCE);
  for (let page = await pages.execute(); page.length > 0;) {
    for (const review of page) {
      deck.review(review);
      for (const surah of surahsOf(passageAt(review))) {
        for (const code of masteryMilestones(surah, deck.mastered(surah), deck.mastered())) {
          if (!reached.has(code)) reached.set(code, review.createdAt);
        }
      }
    }
    const { createdAt, seq } = page.at(-1)!;
    page = await pages.where(sql<boolean>`(createdAt, seq) > (${createdAt}, ${seq})`).execute();
  }
  const cards = deck.cards();
  await trx.deleteFrom('card').execute();
  await insertCards(trx, cards);
  for (const [code, achievedAt] of reached) await award(trx, [code], mode, achievedAt);
}

export async function mastery(db: Db): Promise<SurahMastery[]> {
  const rows = await db
    .selectFrom('card')
    .select(({ fn }) => [
      'surah',
      fn.countAll<number>().as('started'),
      fn.countAll<number>().filterWhere('step', '>=', MASTERED_STEP).as('mastered'),
    ])
    .groupBy('surah')
    .execute();
  const bySurah = new Map(rows.map((row) => [row.surah, row]));
  return SURAHS.map(({ number, ayahCount }) => ({
    surah: number,
    started: 0,
    mastered: 0,
    ...bySurah.get(number),
    ayahCount,
  }));
}

export function cardsOf(db: Db, surah: SurahNumber): Promise<Card[]> {
  return db.selectFrom('card').selectAll().where('surah', '=', surah).orderBy('ayah').execute();
}

/** Every card, in the order of the mushaf. As one value, since handing over thousands of rows costs more than finding them. */
export async function schedule(db: Db): Promise<ScheduledAyah[]> {
  const { json } = await db
    .selectFrom('card')
    .select(
      sql<string>`json_group_array(json_array(surah, ayah, step, dueDate, lastReviewed, learntOn, perfectCount) order by surah, ayah)`.as(
        'json',
      ),
    )
    .executeTakeFirstOrThrow();
  const rows = JSON.parse(json) as [number, number, number, Day, Day | null, Day | null, number][];
  return rows.map((row) => ({
    surah: row[0],
    ayah: row[1],
    step: row[2],
    dueDate: row[3],
    lastReviewed: row[4],
    learntOn: row[5],
    perfectCount: row[6],
  }));
}
