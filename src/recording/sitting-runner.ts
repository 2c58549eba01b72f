import pLimit from 'p-limit';
import { Emitter } from '../platform/emitter';
import { failureCode } from '../platform/failure';
import type { BackgroundNotice } from '../platform/types';
import type { AyahRef, WordRef } from '../quran';
import {
  ayahsToPrefetch,
  isLessonStep,
  recordOf,
  transition,
  type Effect,
  type Outcome,
  type Sitting,
  type SittingEvent,
  type Sound,
  type Step,
  type TakeEnd,
  type Transition,
} from '../sitting';
import type { Library } from '../storage';
import { LiveTake, passageOf, type TakeTools } from './live-take';
import { MicrophoneSession, type MicrophoneTools } from './microphone-session';
import { NO_OUTCOME } from './saving';
import { recoverTake } from './stored-takes';

/** The app's own voice: tones, and words in the reference reciter's. */
export interface Voice {
  /** In this order, and in place of what was asked for before. */
  fetchAhead(ayahs: readonly AyahRef[]): void;
  /** Resolves once the last has ended or been stopped, and never rejects. */
  play(sounds: readonly (Sound | 'signal')[], waitMs?: number): Promise<void>;
  /** Whatever the app is playing. */
  stop(): void;
}

export type RunnerTools = TakeTools & MicrophoneTools & { library: Library; voice: Voice; profileId(): string };

/** What only a screen can supply. */
export interface Feedback {
  /** Android shows it while the microphone is open. */
  notice: BackgroundNotice;
  vibrate(): void;
  announce(word: WordRef): void;
  onFailure(error: unknown): void;
}

/** Carries out one sitting's effects, and feeds what comes of them back in. Every decision is the machine's. */
export class SittingRunner {
  private readonly changes = new Emitter();
  private readonly events: SittingEvent[] = [];
  /** The record, the takes and the recitations are written in the order in which they changed. */
  private readonly inOrder = pLimit(1);
  private readonly profileId: string;
  private microphone: MicrophoneSession | null = null;
  private closing = Promise.resolve();
  private take: LiveTake | null = null;
  /** Where, in the backlog, the last take's own audio ended, and where the run-up to that began. */
  private join = { at: 0, runUpFrom: 0 };
  private stored: { steps?: Step[]; takeId?: string | null; shortened?: unknown } | null;
  readonly subscribe = this.changes.subscribe;
  state: Sitting;

  constructor(
    private readonly tools: RunnerTools,
    private readonly feedback: Feedback,
    readonly id: string,
    first: Transition,
    /** The stored take of the current step. */
    private takeId: string | null = null,
  ) {
    this.state = first.sitting;
    this.profileId = tools.profileId();
    this.stored = recordOf(this.state);
    this.fetchAhead();
    for (const effect of first.effects) this.perform(effect);
  }

  /** An event that an effect causes waits until the effects before it have been done. */
  readonly send = (event: SittingEvent): void => {
    if (this.events.push(event) > 1) return;
    try {
      for (const next of this.events) {
        const before = this.state;
        const { sitting, effects } = transition(before, next);
        this.state = sitting;
        this.storeRecord().catch(this.feedback.onFailure);
        if (
          sitting.steps !== before.steps ||
          sitting.page?.span !== before.page?.span ||
          sitting.options !== before.options
        )
          this.fetchAhead();
        for (const effect of effects) this.perform(effect);
      }
    } finally {
      this.events.length = 0;
    }
    if (!this.isBusy) this.releaseDevice();
    this.changes.emit();
  };

  /** Resolves once the microphone is closed and all that was heard has been stored, or has failed to be. */
  async settled(): Promise<Sitting> {
    while (this.isBusy) {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.subscribe(() => resolve(unsubscribe()));
      });
    }
    return this.inOrder(() => this.state);
  }

  private get isBusy(): boolean {
    const { name } = this.state.phase;
    return name === 'countdown' || name === 'running' || name === 'stopping';
  }

  private perform(effect: Effect): void {
    const { voice, library } = this.tools;
    switch (effect.type) {
      case 'countDown': {
        voice.stop();
        const listener = { send: this.send, isSounding: () => this.state.sound !== null };
        return void (this.microphone = new MicrophoneSession(this.tools, listener, this.feedback.notice));
      }
      case 'openMicrophone':
        return this.microphone?.open();
      case 'closeMicrophone':
        return void (this.closing = this.microphone?.close() ?? this.closing);
      case 'beginTake':
        return this.beginTake(effect);
      case 'checkTake':
        return this.checkTake(effect.take, effect.end);
      case 'noteHelp':
        return this.take?.noteHelp({ assistedAyahs: effect.assistedAyahs, prompts: effect.prompts });
      case 'choose':
        return this.take?.choose(effect.ayah);
      case 'play':
        return void voice
          .play(effect.sounds, effect.waitMs)
          .then(() => this.send({ type: 'played', sound: effect.sound }));
      case 'signal':
        this.microphone?.expectSignal();
        return void voice.play(['signal']);
      case 'chime':
        // Closing the microphone ends the audio session on iOS, and would cut the sound off.
        return void this.closing.then(() => voice.play([effect.tone]));
      case 'silence':
        return voice.stop();
      case 'vibrate':
        return this.feedback.vibrate();
      case 'announce':
        return this.feedback.announce(effect.word);
      case 'deleteRecitation':
        this.inOrder(() => library.deleteRecitation(effect.id)).catch(this.feedback.onFailure);
    }
  }

  private beginTake({ take, step, joined }: Extract<Effect, { type: 'beginTake' }>): void {
    const backlog = this.microphone?.backlog ?? this.take?.request.backlog;
    if (!backlog) throw new Error('A take began with no microphone.');
    const store = async () => {
      const { id } = await this.inOrder(() => this.tools.library.takes.begin(passageOf(step), {}, this.id));
      this.takeId = id;
      await this.storeRecord().catch(this.feedback.onFailure);
      return id;
    };
    this.take = new LiveTake(this.tools, {
      step,
      backlog,
      start: joined ? Math.max(this.join.at, backlog.start) : backlog.end,
      runUpFrom:
        joined && step.kind === 'test' && this.join.runUpFrom >= backlog.start ? this.join.runUpFrom : undefined,
      store: isLessonStep(step) && step.kind !== 'final' ? null : store,
      report: (report) => this.send({ ...report, take }),
      onDiskFull: () => this.send({ type: 'pause', reason: 'low-storage' }),
    });
  }

  private checkTake(take: number, end: TakeEnd): void {
    const [live, takeId, step] = [this.take, this.takeId, this.state.steps[0]];
    const check = async (): Promise<Outcome> => {
      if (!live) {
        const onProgress = (fraction: number) => this.send({ type: 'checking', take, fraction });
        return takeId && step ? recoverTake(this.tools, takeId, step, onProgress) : NO_OUTCOME;
      }
      const { outcome, ownSamples, runUpSamples } = await live.check(end);
      const at = live.request.start + ownSamples;
      this.join = { at, runUpFrom: at - runUpSamples };
      return outcome;
    };
    check().then(
      (outcome) => {
        this.takeId = null;
        this.send({ type: 'checked', take, outcome });
        // Read now, each part is ready for the summary, which then has only the last one to grade.
        if (outcome.recitationIds.length > 0 && this.state.phase.name === 'running')
          this.tools.library.sittings.parts(this.id).catch(() => undefined);
      },
      (error: unknown) => this.send({ type: 'failed', take, problem: failureCode(error) }),
    );
  }

  /** The record names the take of its first step, so after a crash that step is neither lost nor done twice. */
  private async storeRecord(): Promise<void> {
    // A long check can outlast the screen, and the user may have switched profile since.
    if (this.tools.profileId() !== this.profileId) return;
    const { sittings } = this.tools.library;
    const record = recordOf(this.state);
    const [before, now] = [this.stored, record && { ...record, id: this.id, takeId: this.takeId }];
    if (before?.steps === now?.steps && before?.takeId === now?.takeId && before?.shortened === now?.shortened) return;
    this.stored = now;
    await this.inOrder(() => (now ? sittings.put(now) : sittings.remove(this.id)));
  }

  private fetchAhead(): void {
    if (!this.state.left) this.tools.voice.fetchAhead(ayahsToPrefetch(this.state));
  }

  private releaseDevice(): void {
    this.microphone?.release();
    this.microphone = null;
  }
}
