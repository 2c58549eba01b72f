// The plan that a profile follows. Each choice is kept with its date, so that past days are replayed as they were set.
import { DEFAULT_PLANS, type Day, type Plan, type PlanOfEachKind } from '../../revision';
import type { Db } from '../schema';

const latestFirst = (db: Db) => db.selectFrom('plan').select('rules').orderBy('day', 'desc');

export async function planOn(db: Db, day: Day): Promise<Plan> {
  const row = await latestFirst(db).where('day', '<=', day).limit(1).executeTakeFirst();
  return row ? (JSON.parse(row.rules) as Plan) : DEFAULT_PLANS.spaced;
}

/** Each kind as it was last set, or else its defaults. */
export async function lastOfEachKind(db: Db): Promise<PlanOfEachKind> {
  const plans = (await latestFirst(db).execute()).map(({ rules }) => JSON.parse(rules) as Plan).reverse();
  return { ...DEFAULT_PLANS, ...Object.fromEntries(plans.map((plan) => [plan.kind, plan])) };
}

export async function choosePlan(trx: Db, plan: Plan, today: Day): Promise<void> {
  // After a flight west, an older choice can have a later date.
  await trx.deleteFrom('plan').where('day', '>=', today).execute();
  await trx
    .insertInto('plan')
    .values({ day: today, rules: JSON.stringify(plan) })
    .execute();
}
