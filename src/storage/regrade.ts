import type { Mode } from '../grading/types';
import { readState, writeState } from './app-state';
import { replayEverything } from './cards';
import { putRows } from './many-rows';
import { gradeRecord, loadRecords, resultRow, type Grader } from './results';
import type { Db, Schema } from './schema';
import { readSettings } from './settings';

const REGRADE_PENDING = 'regrade-owed';
const BATCH = 25;
/** About three pages' marks. Results are written after this many, which lets the screen update. */
const MARKS_AT_ONCE = 400;

export interface RegradeProgress {
  done: number;
  total: number;
}

/** Call it in the transaction that changes the mode, so that an app that is killed resumes the re-grade. */
export function requestRegrade(trx: Db): Promise<void> {
  return writeState(trx, REGRADE_PENDING, true);
}

export async function isRegradePending(db: Db): Promise<boolean> {
  return (await readState<boolean>(db, REGRADE_PENDING)) ?? false;
}

/** The recitations graded in another mode, by an earlier version, or not at all, as after a restore. */
const needingGrading = (db: Db, mode: Mode) =>
  db
    .selectFrom('recitation')
    .leftJoin('result', 'result.recitationId', 'recitation.id')
    .select('id')
    .where((eb) => eb('mode', 'is not', mode).or('outdated', '=', 1));

async function gradeBatch(trx: Db, grade: Grader, ids: string[], mode: Mode): Promise<void> {
  const rows: Schema['result'][] = [];
  let marks = 0;
  for (const record of await loadRecords(trx, ids)) {
    const graded = gradeRecord(grade, record, mode);
    rows.push(resultRow(record, graded, mode));
    if ((marks += graded.marks.length) < MARKS_AT_ONCE) continue;
    await putRows(trx, 'result', rows.splice(0));
    marks = 0;
  }
  await putRows(trx, 'result', rows);
}

/** In short transactions, newest first, so the app stays usable and the top of History is right at once. */
export async function regrade(db: Db, grade: Grader, onProgress: (progress: RegradeProgress) => void): Promise<void> {
  while (await isRegradePending(db)) {
    const { mode } = await readSettings(db);
    const unlessModeChanged = (work: (trx: Db) => Promise<void>) =>
      db.transaction().execute(async (trx) => {
        if ((await readSettings(trx)).mode !== mode) return false;
        await work(trx);
        return true;
      });

    const ids = (await needingGrading(db, mode).orderBy('createdAt', 'desc').execute()).map(({ id }) => id);
    for (let done = 0; done < ids.length; done += BATCH) {
      onProgress({ done, total: ids.length });
      const stillWanted = await unlessModeChanged((trx) => gradeBatch(trx, grade, ids.slice(done, done + BATCH), mode));
      if (!stillWanted) break;
    }

    await unlessModeChanged(async (trx) => {
      // The mode can have gone away and come back, with a recitation saved in between.
      if (await needingGrading(trx, mode).limit(1).executeTakeFirst()) return;
      await replayEverything(trx, mode);
      await writeState(trx, REGRADE_PENDING, false);
    });
  }
}
