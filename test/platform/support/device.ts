import { Emitter } from '../../../src/platform/emitter';
import type { Device, Microphone, MicrophoneListener, Player, PlayerEvent, Sound } from '../../../src/platform/types';

export class FakeDevice implements Device {
  private readonly connection = new Emitter<[boolean]>();
  readonly foreground = new Emitter();
  private online = true;
  isAwake = false;

  isOnline = async () => this.online;
  onConnectionChange = this.connection.subscribe;
  onForeground = this.foreground.subscribe;
  openSettings = async () => true;

  keepAwake() {
    this.isAwake = true;
    return () => void (this.isAwake = false);
  }

  setOnline(online: boolean) {
    this.connection.emit((this.online = online));
  }
}

export class FakeMicrophone implements Microphone {
  goesSilentWhenInterrupted = false;
  listener: MicrophoneListener | null = null;

  requestPermission = async () => true;

  async open(listener: MicrophoneListener) {
    this.listener = listener;
    return async () => void (this.listener = null);
  }

  /** In tenths of a second, as the hardware does. */
  say(samples: Float32Array, sampleRate = 16000) {
    for (let at = 0; at < samples.length; at += sampleRate / 10) {
      this.listener?.onSamples(samples.slice(at, at + sampleRate / 10), sampleRate);
    }
  }
}

export class FakePlayer implements Player {
  readonly sounds: Sound[] = [];
  state: 'stopped' | 'playing' | 'paused' = 'stopped';
  speed = 1;
  stops = 0;
  emit: (event: PlayerEvent) => void = () => undefined;

  play(sound: Sound, onEvent: (event: PlayerEvent) => void) {
    this.sounds.push(sound);
    this.speed = sound.speed;
    this.emit = onEvent;
    this.state = 'playing';
  }

  pause = () => void (this.state = 'paused');
  resume = () => void (this.state = 'playing');
  setSpeed = (speed: number) => void (this.speed = speed);

  positionMs = () => 0;

  stop() {
    this.state = 'stopped';
    this.stops++;
  }

  /** The files asked for, without folder or extension. */
  get played(): string[] {
    return this.sounds.map(({ source }) =>
      'url' in source ? /([\d_]+)\.mp3$/.exec(source.url)![1]! : 'mp3' in source ? 'clip' : 'own',
    );
  }

  finish() {
    this.emit('playing');
    this.emit('finished');
  }
}

export async function until(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + 20_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never happened: ${condition}`);
    await new Promise((resolve) => setImmediate(resolve));
  }
}
