import { indexOfAyah, type Mushaf, type Passage } from '../quran';
import { covers, newSitting, restoredSitting, stepsOf, type Outcome, type Step, type Turn } from '../sitting';
import { audioFileOf, type StoredSitting, type StoredTake } from '../storage';
import { countSamples, samplesToMs } from './audio-file';
import { SittingRunner, type Feedback, type RunnerTools } from './sitting-runner';
import { checkStoredTake } from './stored-takes';

interface UnfinishedTake extends StoredTake {
  durationMs: number;
}

export interface Unfinished {
  sittings: StoredSitting[];
  /** Those whose place was not found, and any others that no sitting is waiting for. Newest first. */
  takes: UnfinishedTake[];
}

/** Opens sittings, one at a time, and knows what earlier ones left unfinished. */
export class Sittings {
  private current: { runner: SittingRunner; planned: Step[]; unsubscribe(): void } | null = null;

  constructor(private readonly tools: RunnerTools & { newId(): string; mushaf(): Mushaf }) {}

  get isOpen(): boolean {
    return this.current !== null;
  }

  /** Loads the model ahead of time, so that recording can start the moment the countdown ends. */
  async prepare(): Promise<void> {
    await this.tools.engine.prepare();
  }

  /** With no turns, the engine finds the place. */
  async open(turns: readonly Turn[], feedback: Feedback): Promise<SittingRunner> {
    const { library, newId, mushaf } = this.tools;
    await this.close();
    const hasLesson = turns.some(({ lesson }) => lesson);
    const memorised = new Set(hasLesson ? (await library.memorisedAyahs()).map(indexOfAyah) : []);
    const steps = stepsOf(turns, mushaf(), (ayah) => memorised.has(indexOfAyah(ayah)));
    const sitting = newSitting(steps, library.settings);
    return this.adopt(new SittingRunner(this.tools, feedback, newId(), { sitting, effects: [] }));
  }

  /** Null if it has ended meanwhile. */
  async reopen(id: string, feedback: Feedback): Promise<SittingRunner | null> {
    const { library } = this.tools;
    await this.close();
    const stored = (await library.sittings.paused()).find((sitting) => sitting.id === id);
    if (!stored) return null;
    const { id: _, takeId, ...record } = stored;
    const recitationIds = await library.sittings.recitationIds(id);
    const first = restoredSitting({ ...record, recitationIds }, library.settings, takeId !== null);
    return this.adopt(new SittingRunner(this.tools, feedback, id, first, takeId));
  }

  /** Pauses the sitting, and resolves once what it heard is stored. */
  async close(runner = this.current?.runner): Promise<void> {
    if (!runner) return;
    runner.send({ type: 'leave' });
    await runner.settled();
    if (this.current?.runner !== runner) return;
    const { planned, unsubscribe } = this.current;
    unsubscribe();
    this.current = null;
    this.tools.voice.fetchAhead([]);
    if (runner.state.elapsedMs > 0) await this.removeSuperseded(runner.id, planned);
  }

  async unfinished(): Promise<Unfinished> {
    const { library, files } = this.tools;
    // In this order, since a sitting names its take before any audio is written.
    const takes: UnfinishedTake[] = [];
    for (const take of await library.takes.list()) {
      const samples = await countSamples(files, audioFileOf(take.id));
      if (samples > 0) takes.push({ ...take, durationMs: samplesToMs(samples) });
    }
    const sittings = await library.sittings.paused();
    return {
      sittings: sittings.filter(({ id }) => id !== this.current?.runner.id),
      takes: takes.filter(({ id }) => !sittings.some(({ takeId }) => takeId === id)),
    };
  }

  /** `passage` is what the user says that a take with no place was. */
  checkUnfinished(id: string, passage: Passage, onProgress?: (fraction: number) => void): Promise<Outcome> {
    return checkStoredTake(this.tools, id, passage, onProgress);
  }

  /** Removes the paused sittings that a newer one covers, unless they still have an ungraded take. */
  private async removeSuperseded(newerId: string, planned: readonly Step[]): Promise<void> {
    const { sittings } = this.tools.library;
    for (const { id, takeId, steps } of await sittings.paused()) {
      if (id !== newerId && takeId === null && covers(planned, steps)) await sittings.remove(id);
    }
  }

  private adopt(runner: SittingRunner): SittingRunner {
    const { library } = this.tools;
    this.current?.unsubscribe();
    const unsubscribe = library.subscribe(() => runner.send({ type: 'options', options: library.settings }));
    this.current = { runner, planned: runner.state.steps, unsubscribe };
    return runner;
  }
}
