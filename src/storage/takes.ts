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
  help: Help;
}

/** What the reciter was shown while recording. */
export interface Help {
  /** Their cards do not step up. */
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

/** One of the recitations that a take becomes. With an id other than the take's, it has an audio file of its own. */
export interface TakePiece extends FinishedTake {
  id: string;
  /** In place of what was noted for the take. */
  help?: Help;
}

export type TakeOutcome = { status: 'saved'; id: string; newMilestones: MilestoneCode[] } | { status: 'unclear' };

const helpColumns = ({ assistedAyahs, prompts }: Help) => ({
  assistedAyahs: JSON.stringify(assistedAyahs),
  prompts: JSON.stringify(prompts),
});

const helpOf = ({ assistedAyahs, prompts }: ReturnType<typeof helpColumns>): Help => ({
  assistedAyahs: JSON.parse(assistedAyahs) as AyahRef[],
  prompts: JSON.parse(prompts) as WordRef[],
});

/**
 * Recordings that have not been graded yet. A take's row is written before its audio, and becomes a recitation in one
 * transaction while the file stays where it is. So whenever the app is killed, each file has exactly one owner.
 */
export class Takes {
  constructor(private readonly store: Store) {}

  async begin(picked: Passage | null, choices: Choices = {}, sittingId: string | null = null): Promise<StoredTake> {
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
        sittingId,
      })
      .execute();
    return { id, passage, createdAt, help: { assistedAyahs: [], prompts: [] } };
  }

  async setHelp(id: string, help: Help): Promise<void> {
    await this.store.db.updateTable('take').set(helpColumns(help)).where('id', '=', id).execute();
  }

  async list(): Promise<StoredTake[]> {
    const rows = await this.store.db.selectFrom('take').selectAll().orderBy('createdAt', 'desc').execute();
    return rows.map(({ id, startIndex, endIndex, createdAt, ...row }) => ({
      id,
      passage: startIndex === null || endIndex === null ? null : passageAt({ startIndex, endIndex }),
      createdAt,
      help: helpOf(row),
    }));
  }

  async save(id: string, take: FinishedTake): Promise<TakeOutcome> {
    const { recitationIds, newMilestones } = await this.saveAs(id, [{ ...take, id }]);
    return recitationIds.length > 0 ? { status: 'saved', id, newMilestones } : { status: 'unclear' };
  }

  /** The pieces follow one another in the take's audio. All are saved or none, but one that is unclear is left out. */
  async saveAs(takeId: string, pieces: readonly TakePiece[]) {
    const sizes = await Promise.all(pieces.map(({ id }) => this.store.files.size(audioFileOf(id))));
    return this.store.change(async (trx) => {
      const take = await trx.deleteFrom('take').where('id', '=', takeId).returningAll().executeTakeFirstOrThrow();
      const { mode } = await readSettings(trx);
      const earned = async () =>
        (await milestones(trx, mode)).filter(({ achievedAt }) => achievedAt !== null).map(({ code }) => code);
      const before = await earned();
      const recitationIds: string[] = [];
      let { createdAt } = take;
      for (const [index, piece] of pieces.entries()) {
        const { id, evidence, durationMs, interrupted = false, help = helpOf(take) } = piece;
        const choices = { ...(JSON.parse(take.choices) as Choices), ...piece.choices };
        const graded = this.store.grade(evidence, mode, choices);
        if (graded.status === 'unclear') continue;
        await trx
          .insertInto('recitation')
          .values({
            ...take,
            ...rangeOf(evidence.passage),
            ...helpColumns(help),
            id,
            createdAt,
            durationMs,
            audioBytes: sizes[index],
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
        const assistedAyahs = [...help.assistedAyahs];
        await derive(trx, { id, evidence, choices, confirmed: false, interrupted, assistedAyahs }, graded, mode);
        recitationIds.push(id);
        createdAt += durationMs;
      }
      const unused = [...new Set([takeId, ...pieces.map(({ id }) => id)])].filter((id) => !recitationIds.includes(id));
      await discardFiles(trx, unused.map(audioFileOf));
      return { recitationIds, newMilestones: (await earned()).filter((code) => !before.includes(code)) };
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
