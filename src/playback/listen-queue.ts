import type { MediaSource } from '../media';
import { Emitter } from '../platform/emitter';
import type { FailureCode } from '../platform/failure';
import type { Device } from '../platform/types';
import { hasBasmala, type AyahRef } from '../quran';
import type { RepeatCount } from '../storage';
import type { SoundControls, SoundEvent, Speaker } from './speaker';

const STALL_MS = 30_000;
/** The reference audio of other surahs has no basmala, and al-Fatihah's first ayah is exactly that. */
const BASMALA: AyahRef = { surah: 1, ayah: 1 };

export interface ListenItem extends AyahRef {
  /** The basmala that comes before this ayah. */
  basmala: boolean;
}

export interface ListenRequest {
  surah: number;
  ayahs: readonly number[];
  repeatCount: RepeatCount;
  speed: number;
  /** For the lock screen. */
  describe(item: ListenItem): { title: string; artist: string };
}

export interface ListenState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  current: ListenItem | null;
  /** From 1. */
  pass: number;
  failure: FailureCode | null;
}

const IDLE: ListenState = { status: 'idle', current: null, pass: 1, failure: null };

/** Plays a set of ayahs. Only the player's events move it on, since Android stops timers when the screen is off. */
export class ListenQueue {
  private readonly changes = new Emitter<[ListenState]>();
  private current = IDLE;
  private request: ListenRequest | null = null;
  private sound: SoundControls | null = null;
  /** Tells the present sound's events and checks from those of earlier ones. */
  private turn = 0;
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly speaker: Speaker,
    private readonly source: MediaSource,
    private readonly device: Pick<Device, 'isOnline'>,
  ) {}

  get state(): ListenState {
    return this.current;
  }

  play(request: ListenRequest): void {
    const ayahs = [...new Set(request.ayahs)].sort((a, b) => a - b);
    const [first] = ayahs;
    if (first === undefined) return this.stop();
    this.request = { ...request, ayahs };
    this.start(first, 1, first === 1 && hasBasmala(request.surah));
    this.failIfOffline();
  }

  pause(): void {
    if (this.current.status !== 'playing' && this.current.status !== 'loading') return;
    this.sound?.pause();
    this.show({ status: 'paused' });
  }

  /** Also tries again after a failure. */
  resume(): void {
    const { status, current, pass } = this.current;
    if (!current || (status !== 'paused' && status !== 'failed')) return;
    if (this.sound) {
      this.show({ status: 'loading' });
      this.sound.resume();
    } else {
      this.start(current.ayah, pass, current.basmala);
      this.failIfOffline();
    }
  }

  stop(): void {
    this.dropSound();
    this.request = null;
    this.show(IDLE);
  }

  next(): void {
    const { current, pass } = this.current;
    if (!this.request || !current) return;
    if (current.basmala) return this.start(current.ayah, pass);
    const { ayahs, repeatCount } = this.request;
    const following = ayahs.find((ayah) => ayah > current.ayah);
    if (following !== undefined) this.start(following, pass);
    else if (repeatCount === 'forever' || pass < repeatCount) this.start(ayahs[0] ?? current.ayah, pass + 1);
    else this.stop();
  }

  previous(): void {
    const { current } = this.current;
    if (current) this.jumpTo(this.request?.ayahs.findLast((ayah) => ayah < current.ayah) ?? current.ayah);
  }

  jumpTo(ayah: number): void {
    if (this.request?.ayahs.includes(ayah)) this.start(ayah, this.current.pass);
  }

  setSpeed(speed: number): void {
    if (this.request) this.request.speed = speed;
    this.sound?.setSpeed(speed);
  }

  setRepeatCount(repeatCount: RepeatCount): void {
    if (this.request) this.request.repeatCount = repeatCount;
  }

  private start(ayah: number, pass: number, basmala = false): void {
    if (!this.request) return;
    const { surah, speed } = this.request;
    const item = { surah, ayah, basmala };
    const turn = ++this.turn;
    this.show({ status: 'loading', current: item, pass, failure: null });
    const source = { url: this.source.ayahAudioUrl(basmala ? BASMALA : item) };
    const sound = this.speaker.play({ source, speed, lockScreen: this.request.describe(item) }, STALL_MS, (event) => {
      if (turn === this.turn) this.handle(event);
    });
    if (turn === this.turn) this.sound = sound;
  }

  private handle(event: SoundEvent): void {
    switch (event) {
      case 'waiting':
        return this.show({ status: 'loading' });
      case 'playing':
      case 'paused':
        return this.show({ status: event });
      case 'finished':
        return this.next();
      case 'displaced':
        this.dropSound();
        return this.show({ status: 'paused' });
      case 'failed':
      case 'stalled':
        return void this.fail(event === 'failed' ? 'server' : 'stalled');
    }
  }

  /** A phone's player can go on trying for a long while before it reports this itself. */
  private failIfOffline(): void {
    const { turn } = this;
    void this.device.isOnline().then((online) => (online || turn !== this.turn ? undefined : this.fail('offline')));
  }

  private async fail(failure: FailureCode): Promise<void> {
    this.dropSound();
    const { turn } = this;
    const online = await this.device.isOnline();
    if (turn === this.turn) this.show({ status: 'failed', failure: online ? failure : 'offline' });
  }

  private dropSound(): void {
    this.turn++;
    this.sound?.stop();
    this.sound = null;
  }

  private show(change: Partial<ListenState>): void {
    // Phones repeat the player's status twice a second.
    if (Object.entries(change).every(([key, value]) => this.current[key as keyof ListenState] === value)) return;
    this.current = { ...this.current, ...change };
    this.changes.emit(this.current);
  }
}
