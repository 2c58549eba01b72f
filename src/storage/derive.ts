import type { Graded, Mode } from '../grading/types';
import { surahsOf } from '../quran';
import { activityMilestones, addDays, LONGEST_STREAK_NEEDED, masteryMilestones } from '../revision';
import { mastery, replayPassage, reviewNew } from './cards';
import { award, EVERY_MODE } from './milestones';
import { putRows } from './many-rows';
import { isRegradeOwed } from './regrade';
import { resultRow, type StoredRecitation } from './results';
import type { Db } from './schema';

/** Brings the result, streak, cards and milestones into line with one recitation that is new or has changed. */
export async function derive(trx: Db, record: StoredRecitation, graded: Graded, mode: Mode): Promise<void> {
  const isNew = !(await trx
    .selectFrom('result')
    .select('mode')
    .where('recitationId', '=', record.id)
    .executeTakeFirst());
  await putRows(trx, 'result', [resultRow(record, graded, mode)]);
  const row = await trx.selectFrom('recitation').selectAll().where('id', '=', record.id).executeTakeFirstOrThrow();

  // A poorly heard take still shows that the user recited that day. Some other passage shows nothing yet.
  if (!row.inStreak && (record.confirmed || !graded.otherPassage)) {
    await trx.updateTable('recitation').set({ inStreak: 1 }).where('id', '=', record.id).execute();
    await trx
      .insertInto('activeDay')
      .values({ day: row.day, recitationCount: 1 })
      .onConflict((conflict) => conflict.doUpdateSet((eb) => ({ recitationCount: eb('recitationCount', '+', 1) })))
      .execute();
    const near = await trx
      .selectFrom('activeDay')
      .select('day')
      .where((eb) =>
        eb.between('day', addDays(row.day, -LONGEST_STREAK_NEEDED), addDays(row.day, LONGEST_STREAK_NEEDED)),
      )
      .execute();
    await award(trx, activityMilestones(near.map(({ day }) => day)), EVERY_MODE, row.createdAt);
  }

  await (isNew ? reviewNew : replayPassage)(trx, row);
  // Halfway through a re-grade the cards mix two modes. Its final replay awards what is owed.
  if (await isRegradeOwed(trx)) return;
  const surahs = await mastery(trx);
  const inAll = surahs.reduce((sum, { mastered }) => sum + mastered, 0);
  const reached = surahsOf(graded.passage).flatMap((surah) =>
    masteryMilestones(surah, surahs[surah - 1]?.mastered ?? 0, inAll),
  );
  await award(trx, reached, mode, row.createdAt);
}
