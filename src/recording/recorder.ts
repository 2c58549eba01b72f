import type { Choices } from '../grading/types';
import { Failure } from '../platform/failure';
import type { Passage } from '../quran';
import { audioFileOf, type StoredTake, type TakeOutcome } from '../storage';
import { countSamples, samplesToMs } from './audio-file';
import { hearFile, saveHeard, type Following } from './hearing';
import { Recording, type RecordingListener, type RecordingTools } from './recording';

/** Room for a full-length recording and its result. */
const NEEDED_BYTES = 10e6;

export interface UnfinishedTake extends StoredTake {
  durationMs: number;
}

interface StartOptions extends RecordingListener {
  following?: Following;
  choices?: Choices;
}

export class Recorder {
  private active: Recording | null = null;

  constructor(private readonly tools: RecordingTools & { stopPlayback(): void }) {}

  /** Loads the model ahead of time, so that recording can start the moment the countdown ends. */
  async prepare(): Promise<void> {
    await this.tools.engine.prepare();
  }

  /** For before the countdown: the system's prompt would count as an interruption once recording had begun. */
  requestPermission(): Promise<boolean> {
    this.tools.stopPlayback();
    return this.tools.microphone.requestPermission();
  }

  /** With no passage, the engine finds the place. */
  async start(passage: Passage | null, { following, choices, ...listener }: StartOptions = {}): Promise<Recording> {
    const { engine, takes, files } = this.tools;
    this.tools.stopPlayback();
    await this.active?.suspend();
    const hearing = await engine.follow(
      passage,
      following && {
        ...following,
        // A slow device may still be working through a take that has been given up.
        onProgress: (progress) => this.active === recording && following.onProgress?.(progress),
      },
    );
    if ((await files.freeBytes()) < NEEDED_BYTES) throw new Failure('low-storage', 'There is no room for a recording.');

    const recording: Recording = new Recording(
      this.tools,
      await takes.begin(passage, choices),
      hearing,
      listener,
      () => {
        if (this.active === recording) this.active = null;
      },
    );
    this.active = recording;
    try {
      await recording.begin();
    } catch (error) {
      await recording.discard();
      throw error;
    }
    return recording;
  }

  /** Takes that a crash, a call or leaving the screen cut short, newest first. */
  async unfinished(): Promise<UnfinishedTake[]> {
    const { takes, files } = this.tools;
    const found: UnfinishedTake[] = [];
    for (const take of await takes.list()) {
      if (take.id === this.active?.id) continue;
      const samples = await countSamples(files, audioFileOf(take.id));
      if (samples > 0) found.push({ ...take, durationMs: samplesToMs(samples) });
    }
    return found;
  }

  async gradeUnfinished(id: string, onProgress?: (fraction: number) => void): Promise<TakeOutcome> {
    const { engine, takes, files } = this.tools;
    const take = (await takes.list()).find((candidate) => candidate.id === id);
    if (!take) throw new Failure('audio-missing', `There is no unfinished take ${id}.`);
    return saveHeard(takes, id, await hearFile(await engine.follow(take.passage), files, audioFileOf(id), onProgress));
  }

  discardUnfinished(id: string): Promise<void> {
    return this.tools.takes.discard(id);
  }
}
