import type { Evidence } from '../grading';
import type { Choices } from '../grading/types';
import { localDay } from '../platform/local-time';
import { passageAt, passageBetween, rangeOf, type AyahRef, type Passage, type WordRef } from '../quran';
import type { MilestoneCode } from '../revision';
import { audioFileOf, discardFiles } from './audio-files';
import { derive } from './derive';
import { milestones } from './milestones';
import type { Db } from './schema';
import { readSettings } from './settings';
import type { Store } from './store';

export interface StoredTake {
  id: string;
  /** Null when the app is to find the place. */
  passage: Passage | null;
  createdAt: number;
}

/** What the reciter was shown while recording. */
export interface Help {
  /** These do not step up. */
  assistedAyahs: readonly AyahRef[];
  prompts: readonly WordRef[];
}

export interface FinishedTake {
  evidence: Evidence;
  durationMs: number;
  choices: Choices;
  /** Something other than the reciter ended it, so where it stops is no mistake. */
  interrupted?: boolean;
}

export type TakeOutcome = { status: 'saved'; id: string; newMilestones: MilestoneCode[] } | { status: 'unclear' };

/**
 * Recordings that have not been graded yet. A take's row is written before its audio, and becomes a recitation in one
 * transaction while the file stays where it is. So whenever the app is killed, each file has exactly one owner.
 */
export class Takes {
  constructor(private readonly store: Store) {}

  async begin(picked: Passage | null, choices: Choices = {}): Promise<StoredTake> {
    const passage = picked && passageBetween(picked.start, picked.end);
    const id = this.store.newId();
    const createdAt = this.store.now();
    await this.store.db
      .insertInto('take')
      .values({
        id,
        ...(passage && rangeOf(passage)),
        createdAt,
        day: localDay(createdAt),
        assistedAyahs: '[]',
        prompts: '[]',
        choices: JSON.stringify(choices),
      })
      .execute();
    return { id, passage, createdAt };
  }

  async setHelp(id: string, { assistedAyahs, prompts }: Help): Promise<void> {
    await this.store.db
      .updateTable('take')
      .set({ assistedAyahs: JSON.stringify(assistedAyahs), prompts: JSON.stringify(prompts) })
      .where('id', '=', id)
      .execute();
  }

  async list(): Promise<StoredTake[]> {
    const rows = await this.store.db.selectFrom('take').selectAll().orderBy('createdAt', 'desc').execute();
    return rows.map(({ id, startIndex, endIndex, createdAt }) => ({
      id,
      passage: startIndex === null || endIndex === null ? null : passageAt({ startIndex, endIndex }),
      createdAt,
    }));
  }

  async save(
    id: string,
    { evidence, durationMs, choices: atStop, interrupted = false }: FinishedTake,
  ): Promise<TakeOutcome> {
    const audioBytes = await this.store.files.size(audioFileOf(id));
    return this.store.change(async (trx) => {
      const take = await trx.selectFrom('take').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      const { mode } = await readSettings(trx);
      const choices = { ...(JSON.parse(take.choices) as Choices), ...atStop };
      const graded = this.store.grade(evidence, mode, choices);
      if (graded.status === 'unclear') {
        await discardTake(trx, id);
        return { status: 'unclear' };
      }

      await trx.deleteFrom('take').where('id', '=', id).execute();
      await trx
        .insertInto('recitation')
        .values({
          ...take,
          ...rangeOf(evidence.passage),
          durationMs,
          audioBytes,
          choices: JSON.stringify(choices),
          confirmed: 0,
          inStreak: 0,
          interrupted: interrupted ? 1 : 0,
        })
        .execute();
      await trx
        .insertInto('evidence')
        .values({ recitationId: id, json: JSON.stringify(evidence) })
        .execute();

      const earned = async () =>
        (await milestones(trx, mode)).filter(({ achievedAt }) => achievedAt !== null).map(({ code }) => code);
      const before = await earned();
      const assistedAyahs = JSON.parse(take.assistedAyahs) as AyahRef[];
      await derive(trx, { id, evidence, choices, confirmed: false, interrupted, assistedAyahs }, graded, mode);
      return { status: 'saved', id, newMilestones: (await earned()).filter((code) => !before.includes(code)) };
    });
  }

  discard(id: string): Promise<void> {
    return this.store.change((trx) => discardTake(trx, id));
  }
}

async function discardTake(trx: Db, id: string): Promise<void> {
  // If the take has been saved meanwhile, its audio belongs to a recitation now.
  const deleted = await trx.deleteFrom('take').where('id', '=', id).returning('id').execute();
  await discardFiles(
    trx,
    deleted.map((take) => audioFileOf(take.id)),
  );
}
