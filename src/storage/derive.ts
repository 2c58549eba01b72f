import type { Graded, Mode } from '../grading/types';
import { surahsOf } from '../quran';
import { activityMilestones, addDays, LONGEST_STREAK_NEEDED, masteryMilestones, type Day } from '../revision';
import { mastery, replayPassage, reviewNew } from './cards';
import { award, EVERY_MODE } from './milestones';
import { putRows } from './many-rows';
import { isRegradePending } from './regrade';
import { resultRow, type StoredRecitation } from './results';
import type { Db } from './schema';

async function awardForActivity(trx: Db, { day, createdAt }: { day: Day; createdAt: number }): Promise<void> {
  const near = await trx
    .selectFrom('activeDay')
    .select('day')
    .where((eb) => eb.between('day', addDays(day, -LONGEST_STREAK_NEEDED), addDays(day, LONGEST_STREAK_NEEDED)))
    .execute();
  await award(trx, activityMilestones(near.map((active) => active.day)), EVERY_MODE, createdAt);
}

/** Takes back the streak day and the milestones that one recitation earned. `derive` awards again what is still owed. */
export async function withdrawAwards(trx: Db, id: string): Promise<void> {
  const row = await trx
    .updateTable('recitation')
    .set({ inStreak: 0 })
    .where('id', '=', id)
    .where('inStreak', '=', 1)
    .returning(['day', 'createdAt'])
    .executeTakeFirst();
  if (!row) return;
  await trx
    .updateTable('activeDay')
    .set((eb) => ({ recitationCount: eb('recitationCount', '-', 1) }))
    .where('day', '=', row.day)
    .execute();
  // A restore can leave a day with more recitations than it counts.
  const others = trx.selectFrom('recitation').select('day').where('inStreak', '=', 1);
  await trx
    .deleteFrom('activeDay')
    .where('day', '=', row.day)
    .where('recitationCount', '<=', 0)
    .where('day', 'not in', others)
    .execute();
  await trx.deleteFrom('milestone').where('achievedAt', '=', row.createdAt).execute();
  await awardForActivity(trx, row);
}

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
    await awardForActivity(trx, row);
  }

  await (isNew ? reviewNew : replayPassage)(trx, row);
  // Halfway through a re-grade the cards mix two modes. Its final replay awards what is owed.
  if (await isRegradePending(trx)) return;
  const surahs = await mastery(trx);
  const inAll = surahs.reduce((sum, { mastered }) => sum + mastered, 0);
  const reached = surahsOf(graded.passage).flatMap((surah) =>
    masteryMilestones(surah, surahs[surah - 1]?.mastered ?? 0, inAll),
  );
  await award(trx, reached, mode, row.createdAt);
}
