import { failureCode } from '../platform/failure';
import { passageBetween, type AyahRef, type Passage } from '../quran';
import { wordsOfStep, type Step, type TakeEnd, type TakeReport } from '../sitting';
import { audioFileOf, type Help } from '../storage';
import type { AudioBacklog } from './audio-backlog';
import { AudioFileWriter, samplesToMs } from './audio-file';
import {
  hearFile,
  MAX_TAKE_SAMPLES,
  type Engine,
  type FollowOptions,
  type Heard,
  type EngineTake,
} from './engine-take';
import { MAX_CARRIED_SAMPLES, saveHeard, type Checked, type SavingTools } from './saving';
import { VoiceDetector } from './voice-detector';

export interface TakeTools extends SavingTools {
  engine: Engine;
}

export interface TakeRequest {
  step: Step;
  backlog: AudioBacklog;
  /** Its first sample's position in the backlog. */
  start: number;
  /** Where the engine starts to listen, if that is earlier. */
  runUpFrom?: number;
  /** Makes the take's row, and gives its id. Null for practice, which is not stored. */
  store: (() => Promise<string>) | null;
  report(report: TakeReport): void;
  onDiskFull(): void;
}

const WITHDRAWN = new Error('No place was chosen.');

export function passageOf(step: Step): Passage | null {
  if (step.kind === 'open') return null;
  const { first, last } = wordsOfStep(step);
  return passageBetween(first, last);
}

export const followStep = (engine: Engine, step: Step, reports?: FollowOptions): Promise<EngineTake> =>
  engine.follow(passageOf(step), {
    firstWord: step.kind === 'open' ? 1 : wordsOfStep(step).first.wordIndex,
    span: step.kind === 'test' ? step.span : undefined,
    ...reports,
  });

/** One step's audio. It goes to the disk as it comes, and to the engine as fast as that can take it. */
export class LiveTake {
  private readonly detector = new VoiceDetector();
  private readonly engineTake: Promise<EngineTake>;
  private file: Promise<{ id: string; close(): Promise<void> }> | null = null;
  private help: Help = { assistedAyahs: [], prompts: [] };
  /** Counts of samples, from the take's start. The first is negative during a run-up. */
  private listened: number;
  private written = 0;
  private end: TakeEnd | null = null;
  private heard: Heard | null = null;
  private engineFailed = false;
  /** Undefined until the user has answered. A tap can come after Stop, but before the engine has asked. */
  private answer: AyahRef | null | undefined;
  private onAnswer: (() => void) | undefined;

  constructor(
    private readonly tools: TakeTools,
    readonly request: TakeRequest,
  ) {
    const { step, backlog, start, runUpFrom = start, report } = request;
    this.listened = runUpFrom - start;
    const fail = (error: unknown) => void (this.end || report({ type: 'failed', problem: failureCode(error) }));
    this.engineTake = followStep(tools.engine, step, {
      runUpMs: samplesToMs(start - runUpFrom),
      onProgress: (progress) => {
        const behindMs = samplesToMs(backlog.end - start - this.listened);
        report({ type: 'progress', atMs: samplesToMs(this.listened), behindMs, progress });
      },
      onCandidates: (ayahs) => report({ type: 'candidates', ayahs }),
      onPlace: (passage) => {
        this.answer &&= undefined;
        report({ type: 'placed', passage });
      },
      ask: (ayahs) => this.ask(ayahs),
    });
    this.openFile()?.catch(fail);
    this.listen().catch((error: unknown) => {
      this.engineFailed = true;
      fail(error);
    });
  }

  /** Written now in case of a crash, and again with the result, where a failure can be shown. */
  noteHelp(help: Help): void {
    this.help = help;
    this.file?.then(({ id }) => this.tools.library.takes.setHelp(id, this.help)).catch(() => undefined);
  }

  choose(ayah: AyahRef | null): void {
    this.answer = ayah;
    this.onAnswer?.();
    if (ayah && !this.end) this.engineTake.then((engineTake) => engineTake.choose?.(ayah)).catch(() => undefined);
  }

  /** Grades and saves what the engine has heard so far. After a rejection nothing is lost, and it can be called again. */
  async check(end: TakeEnd): Promise<Checked> {
    this.end = end;
    const file = await this.openFile();
    const id = file?.id ?? null;
    [this.heard] = await Promise.all([this.heard ?? this.hearRest(id, file?.close), file?.close()]);
    return saveHeard(this.tools, { ...this.heard, id, end, step: this.request.step, help: this.help });
  }

  private openFile() {
    const { store, backlog, start, onDiskFull } = this.request;
    const open = (id: string) => {
      const writer = new AudioFileWriter(this.tools.files, audioFileOf(id), onDiskFull);
      const write = () => {
        for (let samples; (samples = backlog.read(start + this.written)); this.written += samples.length)
          writer.write(samples.subarray(0, Math.max(0, MAX_TAKE_SAMPLES - this.written)));
      };
      const unsubscribe = backlog.subscribe(write);
      write();
      return { id, close: () => (unsubscribe(), writer.close()) };
    };
    const forget = (error: unknown) => {
      this.file = null;
      throw error;
    };
    return (this.file ??= store && store().then(open, forget));
  }

  private async listen(): Promise<void> {
    const { step, backlog, start, store, report } = this.request;
    const engineTake = await this.engineTake;
    while (!this.end) {
      const samples = backlog.read(start + this.listened);
      if (!samples && backlog.isClosed) return report({ type: 'drained' });
      if (!samples) {
        await backlog.changed();
        continue;
      }
      this.listened += samples.length;
      await engineTake.hear(samples);
      backlog.forgetBefore(start + Math.min(this.listened - MAX_CARRIED_SAMPLES, store ? this.written : Infinity));
      if (step.kind !== 'open') continue;
      this.detector.push(samples);
      report({ type: 'listened', atMs: samplesToMs(this.listened), quietMs: this.detector.quietMs });
    }
  }

  /** If the engine has failed on the live audio, this starts again from the file. */
  private async hearRest(id: string | null, closeFile?: () => Promise<void>): Promise<Heard> {
    const { engine, files } = this.tools;
    if (this.engineFailed) {
      if (id === null) return { evidence: [], samples: this.listened, hasSpeech: false };
      await closeFile?.();
      return hearFile(await followStep(engine, this.request.step), files, audioFileOf(id));
    }
    const heard = { samples: Math.max(0, this.listened), hasSpeech: this.detector.heardSpeech };
    try {
      return { ...heard, evidence: await (await this.engineTake).finish() };
    } catch (error) {
      if (error === WITHDRAWN) return { ...heard, evidence: [], hasSpeech: true };
      this.engineFailed = true;
      throw error;
    }
  }

  /** Asks which place was recited, if the user has just tapped Stop. Otherwise takes the likeliest. */
  private async ask(ayahs: AyahRef[]): Promise<AyahRef> {
    if (this.end !== 'stopped' && ayahs[0]) return this.answer ?? ayahs[0];
    if (this.answer === undefined) {
      const answered = new Promise<void>((resolve) => (this.onAnswer = resolve));
      this.request.report({ type: 'candidates', ayahs });
      await answered;
    }
    if (!this.answer) throw WITHDRAWN;
    return this.answer;
  }
}
