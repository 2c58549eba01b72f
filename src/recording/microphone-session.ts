import { Failure, failureCode } from '../platform/failure';
import type { BackgroundNotice, Device, FileStore, Microphone } from '../platform/types';
import { SAMPLE_RATE } from '../recognition';
import type { SittingEvent } from '../sitting';
import { AudioBacklog } from './audio-backlog';
import { msToSamples } from './audio-file';
import { meterLevel, startCapture, type Capture } from './capture';
import type { Engine } from './engine-take';
import { signalFilter } from './tones';

/** Room for a full-length recording and its result. */
const NEEDED_BYTES = 10e6;
/** After the player says that a sound has ended, it is still on its way: through Bluetooth, the room and a buffer. */
const ECHO_SAMPLES = msToSamples(300);
const SIGNAL_SAMPLES = msToSamples(1500);

export interface MicrophoneTools {
  microphone: Microphone;
  device: Pick<Device, 'keepAwake'>;
  files: Pick<FileStore, 'freeBytes'>;
  engine: Pick<Engine, 'prepare'>;
}

interface Listener {
  send(event: SittingEvent): void;
  isSounding(): boolean;
}

/** The microphone, from a countdown until it closes. The app's own sounds are kept out of its backlog. */
export class MicrophoneSession {
  readonly backlog = new AudioBacklog();
  private stage: 'countdown' | 'opening' | 'open' = 'countdown';
  private isClosing = false;
  private capture: Promise<Capture> | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private readonly letSleep: () => void;
  private background: Promise<() => void> | undefined;
  private sinceTick = 0;
  private echoLeft = 0;
  private signal: { left: number; filter(samples: Float32Array): Float32Array } | null = null;

  constructor(
    private readonly tools: MicrophoneTools,
    private readonly listener: Listener,
    notice: BackgroundNotice,
  ) {
    this.letSleep = tools.device.keepAwake();
    this.orRefuse(this.countDown(notice));
  }

  open(): void {
    clearInterval(this.timer);
    const start = async () => {
      await this.tools.engine.prepare();
      if (this.isClosing) return;
      this.stage = 'opening';
      await this.startCapture();
      this.markOpen();
    };
    this.orRefuse(start());
  }

  /** The tone for a mistake is about to sound. */
  expectSignal(): void {
    this.signal = { left: SIGNAL_SAMPLES, filter: this.signal?.filter ?? signalFilter() };
  }

  async close(): Promise<void> {
    this.isClosing = true;
    clearInterval(this.timer);
    const capture = await this.capture?.catch(() => undefined);
    if (this.stage === 'open') await capture?.drain();
    // A microphone that will not close must not cost the user the take.
    const closing = capture?.close().catch(() => undefined);
    this.backlog.close();
    await closing;
  }

  /** Lets the device sleep. That waits until the last take is saved, which is later than the microphone closes. */
  release(): void {
    this.letSleep();
    this.background?.then((leave) => leave()).catch(() => undefined);
  }

  /** On a phone the countdown is timed by the microphone's buffers, since timers stop if the screen is locked. */
  private async countDown(notice: BackgroundNotice): Promise<void> {
    const { microphone, files } = this.tools;
    if (!(await microphone.requestPermission())) throw new Failure('microphone-denied', 'The user refused.');
    if ((await files.freeBytes()) < NEEDED_BYTES) throw new Failure('low-storage', 'There is no room for a recording.');
    if (this.isClosing) return;
    this.send({ type: 'tick' });
    if (!microphone.runInBackground) return void (this.timer = setInterval(() => this.send({ type: 'tick' }), 1000));
    await (this.background = microphone.runInBackground(notice));
    if (!this.isClosing) await this.startCapture();
  }

  private startCapture(): Promise<Capture> {
    return (this.capture ??= startCapture(this.tools.microphone, {
      onSamples: (samples) => this.receive(samples),
      onInterrupted: () => this.send({ type: 'pause', reason: 'interrupted' }),
    }));
  }

  private markOpen(): void {
    if (this.stage !== 'opening' || this.isClosing) return;
    this.stage = 'open';
    this.send({ type: 'opened' });
  }

  private receive(incoming: Float32Array): void {
    this.markOpen();
    if (this.stage !== 'open') {
      for (this.sinceTick += incoming.length; this.sinceTick >= SAMPLE_RATE; this.sinceTick -= SAMPLE_RATE)
        this.send({ type: 'tick' });
      return;
    }
    const samples = this.signal?.filter(incoming) ?? incoming;
    if (this.signal && (this.signal.left -= samples.length) <= 0) this.signal = null;
    if (this.listener.isSounding()) this.echoLeft = ECHO_SAMPLES;
    else {
      this.backlog.append(samples.subarray(this.echoLeft));
      this.echoLeft = Math.max(0, this.echoLeft - samples.length);
    }
    this.send({ type: 'audio', ms: (1000 * samples.length) / SAMPLE_RATE, level: meterLevel(samples) });
  }

  private send(event: SittingEvent): void {
    if (!this.isClosing) this.listener.send(event);
  }

  private orRefuse(work: Promise<void>): void {
    work.catch((error: unknown) => this.send({ type: 'refused', problem: failureCode(error) }));
  }
}
