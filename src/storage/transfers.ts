import type { Selectable } from 'kysely';
import type { Day } from '../revision';
import { audioFileOf, discardFiles } from './audio-files';
import { replayPassage } from './cards';
import { derive, withdrawAwards } from './derive';
import { gradeRecord, loadRecords } from './results';
import type { Db, Schema } from './schema';
import { readSettings } from './settings';
import type { Store } from './store';

/** The record of one recitation, with its evidence. */
type Part = Selectable<Schema['recitation']> & Pick<Schema['evidence'], 'json'>;

const partsOf = (db: Db, sittingId: string): Promise<Part[]> =>
  db
    .selectFrom('recitation')
    .innerJoin('evidence', 'evidence.recitationId', 'recitation.id')
    .selectAll('recitation')
    .select('json')
    .where('sittingId', '=', sittingId)
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();

async function withdraw(trx: Db, sittingId: string): Promise<Part[]> {
  const parts = await partsOf(trx, sittingId);
  for (const part of parts) {
    await withdrawAwards(trx, part.id);
    await trx.deleteFrom('recitation').where('id', '=', part.id).execute();
    await replayPassage(trx, part);
  }
  return parts;
}

/** Moves a sitting to another profile or another day. Its audio files stay where they are. */
export class Transfers {
  constructor(private readonly store: Store) {}

  async sittingIds(): Promise<string[]> {
    const rows = await this.store.db.selectFrom('recitation').select('sittingId').distinct().execute();
    return rows.flatMap(({ sittingId }) => sittingId ?? []);
  }

  read(sittingId: string): Promise<Part[]> {
    return partsOf(this.store.db, sittingId);
  }

  /** In place of any earlier copy, so it can be repeated. */
  put(sittingId: string, parts: readonly Part[], when: { day: Day; createdAt: number }): Promise<void> {
    return this.store.change(async (trx) => {
      await withdraw(trx, sittingId);
      const { mode } = await readSettings(trx);
      for (const [index, { seq, json, ...row }] of parts.entries()) {
        const dated = { ...row, day: when.day, createdAt: when.createdAt + index, inStreak: 0 as const };
        await trx.insertInto('recitation').values(dated).execute();
        await trx.insertInto('evidence').values({ recitationId: row.id, json }).execute();
        for (const record of await loadRecords(trx, [row.id])) {
          await derive(trx, record, gradeRecord(this.store.grade, record, mode), mode);
        }
      }
    });
  }

  /** As if it had never been this profile's: unlike a deletion, it takes its streak day and milestones with it. */
  withdraw(sittingId: string, { withAudio = false } = {}): Promise<void> {
    return this.store.change(async (trx) => {
      const audio = (await withdraw(trx, sittingId)).map(({ id }) => audioFileOf(id));
      if (withAudio) await discardFiles(trx, audio);
    });
  }
}
