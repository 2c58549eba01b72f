import { grade, type Mode } from '../grading';
import type { Device, FileStore, Microphone } from '../platform/types';
import { ayahAt, indexOfAyah, type AyahRef, type WordRef } from '../quran';
import { audioFileOf, type StoredTake, type TakeOutcome, type Takes } from '../storage';
import { AudioFileWriter, samplesToMs } from './audio-file';
import { meterLevel, startCapture, type Capture } from './capture';
import { hearFile, MAX_TAKE_SAMPLES, saveHeard, type Engine, type Heard, type Hearing } from './hearing';

export type EndReason = 'limit' | 'interrupted' | 'low-storage';

export interface Reading {
  elapsedMs: number;
  /** From 0 to 1. */
  level: number;
}

export interface RecordingListener {
  onReading?(reading: Reading): void;
  /** The microphone has stopped by itself. The take can still be finished or discarded. */
  onEnded?(reason: EndReason): void;
}

export interface RecordingTools {
  engine: Engine;
  takes: Takes;
  files: FileStore;
  microphone: Microphone;
  device: Pick<Device, 'keepAwake'>;
}

/** One take. The engine follows it as it is recorded, so little is left to do at Stop. */
export class Recording {
  private readonly writer: AudioFileWriter;
  private readonly assisted = new Set<number>();
  private readonly prompts: WordRef[] = [];
  private revealedIn: Mode | null = null;
  private capture: Promise<Capture> | null = null;
  private letSleep: (() => void) | null = null;
  private samples = 0;
  private closing: Promise<void> | null = null;
  private finishing: Promise<TakeOutcome> | null = null;
  private heard: Heard | null = null;
  private hasHeardLive = false;

  constructor(
    private readonly tools: RecordingTools,
    private readonly take: StoredTake,
    private readonly hearing: Hearing,
    private readonly listener: RecordingListener,
    private readonly onReleased: () => void,
  ) {
    this.writer = new AudioFileWriter(tools.files, audioFileOf(take.id), () => this.end('low-storage'));
  }

  get id(): string {
    return this.take.id;
  }

  async begin(): Promise<void> {
    this.letSleep = this.tools.device.keepAwake();
    await (this.capture = startCapture(this.tools.microphone, {
      onSamples: (samples) => this.receive(samples),
      onInterrupted: () => this.end('interrupted'),
    }));
  }

  /** The user looked at the text, so these ayahs will not rise. */
  markAssisted(ayahs: readonly AyahRef[]): void {
    for (const ayah of ayahs) this.assisted.add(indexOfAyah(ayah));
    // Written now in case of a crash, and again at Stop, where a failure can be shown.
    this.saveHelp().catch(() => undefined);
  }

  markPrompted(word: WordRef): void {
    this.prompts.push(word);
    this.markAssisted([word]);
  }

  /** Words show as they are passed, so one that is then put right may have been read. Its ayah will not rise. */
  markRevealed(mode: Mode): void {
    this.revealedIn = mode;
  }

  choose(ayah: AyahRef): void {
    this.hearing.choose?.(ayah);
  }

  /** Stops, grades and saves. After a rejection nothing is lost, and it can be called again. */
  finish(): Promise<TakeOutcome> {
    return (this.finishing ??= this.gradeAndSave().catch((error: unknown) => {
      this.finishing = null;
      throw error;
    }));
  }

  async discard(): Promise<void> {
    await this.close();
    try {
      await this.tools.takes.discard(this.id);
    } finally {
      this.onReleased();
    }
  }

  /** Stops, and leaves it among the unfinished takes. */
  async suspend(): Promise<void> {
    await this.close();
    await this.finishing?.catch(() => undefined);
    this.onReleased();
  }

  private receive(incoming: Float32Array): void {
    if (this.closing) return;
    const samples = incoming.slice(0, MAX_TAKE_SAMPLES - this.samples);
    this.samples += samples.length;
    this.writer.write(samples);
    this.listener.onReading?.({ elapsedMs: samplesToMs(this.samples), level: meterLevel(samples) });
    // The engine reports the same fault again when it is asked to finish.
    this.hearing.hear(samples).catch(() => undefined);
    if (this.samples === MAX_TAKE_SAMPLES) this.end('limit');
  }

  private end(reason: EndReason): void {
    if (this.closing) return;
    void this.close();
    if (!this.finishing) this.listener.onEnded?.(reason);
  }

  private close(): Promise<void> {
    const closeAll = async () => {
      this.letSleep?.();
      // A microphone that will not close must not cost the user the take.
      await this.capture?.then((capture) => capture.close()).catch(() => undefined);
      await this.writer.close();
    };
    return (this.closing ??= closeAll());
  }

  private async gradeAndSave(): Promise<TakeOutcome> {
    if (!this.closing) await (await this.capture)?.drain();
    const [heard] = await Promise.all([this.heard ?? this.hearRest(), this.close()]);
    this.heard = heard;
    const graded = this.revealedIn && heard.evidence && grade(heard.evidence, this.revealedIn);
    if (graded?.status === 'graded') {
      for (const mark of graded.marks) if (mark.corrected) this.assisted.add(indexOfAyah(mark));
    }
    if (this.assisted.size > 0) await this.saveHelp();
    const outcome = await saveHeard(this.tools.takes, this.id, heard);
    this.onReleased();
    return outcome;
  }

  /** If the engine fails on the live audio, a second try starts again from the file. */
  private async hearRest(): Promise<Heard> {
    const { engine, files } = this.tools;
    if (this.hasHeardLive) {
      await this.close();
      return hearFile(await engine.follow(this.take.passage), files, audioFileOf(this.id));
    }
    this.hasHeardLive = true;
    return { evidence: await this.hearing.finish(), samples: this.samples };
  }

  private saveHelp(): Promise<void> {
    return this.tools.takes.setHelp(this.id, { assistedAyahs: [...this.assisted].map(ayahAt), prompts: this.prompts });
  }
}
