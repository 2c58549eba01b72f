import { MODES, type Mode } from '../grading/types';
import { MILESTONES, type MilestoneCode } from '../revision';
import type { Db } from './schema';

export interface Milestone {
  code: MilestoneCode;
  achievedAt: number | null;
}

/** For milestones that do not depend on grading. */
export const EVERY_MODE: Mode = 'hard';

/**
 * A milestone is kept for good, with the mode that it was earned in, and shows in that mode and the easier ones.
 * So deleting a recitation takes none away, and a visit to Easy leaves none behind in Medium.
 */
export async function award(trx: Db, codes: readonly MilestoneCode[], mode: Mode, achievedAt: number): Promise<void> {
  if (codes.length === 0) return;
  await trx
    .insertInto('milestone')
    .values(codes.map((code) => ({ code, mode, achievedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function milestones(db: Db, mode: Mode): Promise<Milestone[]> {
  const earned = await db
    .selectFrom('milestone')
    .selectAll()
    .where('mode', 'in', MODES.slice(MODES.indexOf(mode)))
    .orderBy('achievedAt')
    .execute();
  return MILESTONES.map((code) => ({ code, achievedAt: earned.find((row) => row.code === code)?.achievedAt ?? null }));
}
