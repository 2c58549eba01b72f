import pLimit from 'p-limit';
import { Emitter } from '../../platform/emitter';
import { storageFailure } from '../../platform/failure';
import type { Platform } from '../../platform/types';
import { audioFileOf } from '../audio-files';
import type { Recitation } from '../history';
import type { Library } from '../library';
import type { Settings } from '../settings';
import type { StoreTools } from '../store';
import { fileNote, readParts, type FilingTools } from './filing';
import { isDone, keepsOriginal, needsChecking, originalOf, type Note, type NoteProblem } from './note';

interface NoteTools extends FilingTools, StoreTools, Pick<Platform, 'sha256'> {
  profileIds(): string[];
}

/** The audio of a note that is being checked, and the sitting that it is to become. */
export interface NoteTake {
  takeId: string;
  sittingId: string;
}

const DONE_STAYS_LISTED_MS = 7 * 86_400_000;

const UNCHECKED = {
  profileId: null,
  problem: null,
  tries: 0,
  named: null,
  takeId: null,
  sittingId: null,
  holderId: null,
  isFiled: 0,
  durationMs: 0,
  summary: null,
  reviewedAt: null,
} as const;

/** The inbox of voice notes. It is the phone's, and has a library of its own for the notes that are nobody's yet. */
export class Notes {
  private readonly changes = new Emitter();
  private readonly oneAtATime = pLimit(1);

  readonly subscribe = this.changes.subscribe;
  /** Empty until the first `tidyUp`. */
  listed: readonly Note[] = [];

  constructor(private readonly tools: NoteTools) {}

  /** Takes the file's bytes, or why there are none. */
  add(about: Pick<Note, 'fileName' | 'day'>, content: Uint8Array | NoteProblem): Promise<void> {
    const { table, newId, now, sha256 } = this.tools;
    return this.change(async () => {
      const id = newId();
      const hash = typeof content === 'string' ? null : await sha256(content);
      const problem = typeof content === 'string' ? content : await this.keepOriginal(id, content, hash!);
      const status = problem ? 'failed' : 'waiting';
      await table.put({ ...UNCHECKED, ...about, id, sha256: hash, addedAt: now(), status, problem });
    });
  }

  /** All are written down first, so a restart half-way through moving them loses none of the change. */
  async correct(ids: readonly string[], change: Partial<Pick<Note, 'profileId' | 'day' | 'named'>>): Promise<void> {
    await this.change(async () => {
      for (const id of ids) {
        const note = await this.filed(id);
        if (note) await this.tools.table.put({ ...note, ...change, isFiled: 0 });
      }
    });
    for (const id of ids) await this.change(() => this.filed(id));
  }

  async markReviewed(id: string): Promise<void> {
    await this.changeNote(id, (note) => this.tools.table.put({ ...note, reviewedAt: this.tools.now() }));
  }

  async retry(id: string): Promise<void> {
    await this.changeNote(id, async (note) => {
      if (keepsOriginal(note)) await this.tools.table.put({ ...note, status: 'waiting', problem: null });
    });
  }

  async parts(id: string): Promise<Recitation[]> {
    return (await this.changeNote(id, (note) => readParts(this.tools, note))) ?? [];
  }

  /** Catches up with what has been overruled or deleted in the pupils' own Histories. */
  async reread(): Promise<void> {
    for (const note of this.listed) if (note.holderId && !isDone(note)) await this.parts(note.id);
  }

  /** Makes a change, such as an overrule, in whichever library has the note's recitations. */
  async amend(id: string, work: (library: Library) => Promise<unknown>): Promise<void> {
    await this.changeNote(id, async (note) => {
      await this.tools.withLibrary(note.holderId, work);
      await readParts(this.tools, note);
    });
  }

  /** With their recitations and audio, wherever those are. */
  async remove(ids: readonly string[]): Promise<void> {
    const { table, files, withLibrary } = this.tools;
    const removeOne = async (id: string) => {
      const note = await table.get(id);
      if (!note) return;
      const { sittingId, takeId } = note;
      // A move that was cut short may have left a copy in each.
      for (const holder of sittingId ? new Set([note.holderId, note.profileId]) : []) {
        await withLibrary(holder, ({ transfers }) => transfers.withdraw(sittingId!, { withAudio: true }));
      }
      if (takeId) await withLibrary(null, ({ takes }) => takes.discard(takeId));
      await files.remove(originalOf(note));
      await table.remove(id);
    };
    for (const id of ids) await this.change(() => removeOne(id));
  }

  /** What has been filed stays with its pupil. */
  erase(): Promise<void> {
    return this.change(async () => {
      await this.tools.table.removeAll();
      await this.removeUnowned([]);
    });
  }

  /** Null if the note no longer needs it. A note that is nobody's is marked in the given mode. */
  async beginCheck(id: string, { mode }: Pick<Settings, 'mode'>): Promise<NoteTake | null> {
    const { table, withLibrary, newId } = this.tools;
    const take = await this.changeNote(id, async (note) => {
      if (!needsChecking(note)) return null;
      await table.put({ ...note, tries: note.tries + 1 });
      return withLibrary(null, async (library) => {
        if (library.settings.mode !== mode) await library.updateSettings({ mode });
        const sittingId = newId();
        return { sittingId, takeId: (await library.takes.begin(null, {}, sittingId)).id };
      });
    });
    return take ?? null;
  }

  /** `save` turns the take into recitations, and says whether it held any. */
  async endCheck(id: string, take: NoteTake & { durationMs: number }, save: (library: Library) => Promise<boolean>) {
    const { table, withLibrary } = this.tools;
    const { takeId, sittingId, durationMs } = take;
    await this.changeNote(id, async (note) => {
      const ended = { ...note, named: null, problem: null, tries: 0, isFiled: 0 } as const;
      if (await withLibrary(null, save)) {
        await table.put({ ...ended, status: 'checked', takeId: null, sittingId, durationMs, reviewedAt: null });
      } else if (note.status === 'waiting') await table.put({ ...ended, status: 'unplaced', takeId, durationMs });
      else await table.put({ ...ended, problem: 'not-heard' });
      await this.filed(id);
    });
  }

  /** With no problem, the fault was not the note's, and it waits again. One that had a result keeps it. */
  async failCheck(id: string, problem: NoteProblem | null): Promise<void> {
    await this.changeNote(id, (note) => {
      const status = note.status === 'waiting' ? 'failed' : note.status;
      return this.tools.table.put({ ...note, tries: 0, ...(problem && { status, problem, named: null, isFiled: 0 }) });
    });
  }

  /** Follows a change of profiles, and finishes any move that was cut short. */
  refresh(): Promise<void> {
    const { table, profileIds } = this.tools;
    return this.change(async () => {
      if (await table.isEmpty()) return;
      await table.forgetProfilesBut(profileIds());
      for (const note of await this.readListed()) await fileNote(this.tools, note);
    });
  }

  /** Also deletes what an earlier check left behind, so no check may be under way. */
  async tidyUp({ afterCheck }: { afterCheck: boolean }): Promise<void> {
    await this.refresh();
    if (afterCheck || this.listed.length > 0)
      await this.change(async () => this.removeUnowned(await this.readListed()));
  }

  /** The bytes of audio that are in the inbox and in no profile. */
  async audioBytes(): Promise<number> {
    const { files, withLibrary } = this.tools;
    if (this.listed.length === 0) return 0;
    const { audioBytes, takes } = await withLibrary(null, async (library) => ({
      ...(await library.space()),
      takes: await library.takes.list(),
    }));
    const others = [...(await files.list('notes')), ...takes.map(({ id }) => audioFileOf(id))];
    const sizes = await Promise.all(others.map((name) => files.size(name)));
    return sizes.reduce<number>((sum, size) => sum + (size ?? 0), audioBytes);
  }

  private async removeUnowned(notes: readonly Note[]): Promise<void> {
    const { files, withLibrary } = this.tools;
    const originals = notes.filter(keepsOriginal).map(originalOf);
    const owned = new Set([...originals, ...notes.flatMap(({ takeId, sittingId }) => [takeId, sittingId])]);
    for (const name of await files.list('notes')) if (!owned.has(name)) await files.remove(name);
    await withLibrary(null, async ({ takes, transfers }) => {
      for (const { id } of await takes.list()) if (!owned.has(id)) await takes.discard(id);
      for (const id of await transfers.sittingIds())
        if (!owned.has(id)) await transfers.withdraw(id, { withAudio: true });
    });
  }

  private async keepOriginal(id: string, bytes: Uint8Array, sha256: string): Promise<NoteProblem | null> {
    const { table, files } = this.tools;
    for (const { id: earlierId } of await table.withFile(sha256)) {
      const earlier = await this.filed(earlierId);
      if (earlier && (!earlier.sittingId || (await readParts(this.tools, earlier)).length > 0)) return 'duplicate';
    }
    try {
      await files.append(originalOf({ id }), bytes);
      return null;
    } catch {
      await files.remove(originalOf({ id }));
      return 'no-space';
    }
  }

  /** The note, once any pending move has been finished. */
  private async filed(id: string): Promise<Note | undefined> {
    const note = await this.tools.table.get(id);
    if (!note?.sittingId || note.isFiled) return note;
    await fileNote(this.tools, note);
    return this.tools.table.get(id);
  }

  private readListed(): Promise<Note[]> {
    return this.tools.table.listed(this.tools.now() - DONE_STAYS_LISTED_MS);
  }

  /** Does nothing if the note has gone. */
  private changeNote<T>(id: string, work: (note: Note) => Promise<T>): Promise<T | undefined> {
    return this.change(async () => {
      const note = await this.filed(id);
      return note && work(note);
    });
  }

  private change<T>(work: () => Promise<T>): Promise<T> {
    const done = this.oneAtATime(async () => {
      try {
        return await work();
      } finally {
        const listed = await this.readListed();
        if (JSON.stringify(listed) !== JSON.stringify(this.listed)) {
          this.listed = listed;
          this.changes.emit();
        }
      }
    });
    return done.catch((error: unknown) => Promise.reject(storageFailure(error)));
  }
}
