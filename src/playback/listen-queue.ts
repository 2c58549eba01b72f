import type { MediaSource } from '../media';
import { Emitter } from '../platform/emitter';
import type { FailureCode } from '../platform/failure';
import type { Device, Sound } from '../platform/types';
import { compareAyahs, sameAyah, type AyahRef } from '../quran';
import { silentWav } from '../recording/wav';
import type { RepeatCount } from '../storage';
import { BASMALA_AYAH, opensWithBasmala, type KeptAudio } from './kept-audio';
import type { SoundControls, SoundEvent, Speaker } from './speaker';

const STALL_MS = 30_000;
/** The gap is as long as the ayah was, and a breath more. */
const BREATH_MS = 1000;
const LONGEST_GAP_MS = 300_000;

export interface ListenItem extends AyahRef {
  /** The basmala that comes before this ayah. */
  basmala: boolean;
}

export interface ListenOptions {
  /** Of the whole set. */
  repeatCount: RepeatCount;
  ayahRepeats: number;
  /** A silence follows each ayah, for the listener to recite it in. */
  gap: boolean;
  speed: number;
}

export interface ListenRequest extends ListenOptions {
  ayahs: readonly AyahRef[];
  /** For the lock screen. */
  describe(item: ListenItem): { title: string; artist: string };
}

export interface ListenState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  current: ListenItem | null;
  /** From 1: through the set, and of this ayah. */
  pass: number;
  repeat: number;
  inGap: boolean;
  failure: FailureCode | null;
}

export const NOT_LISTENING: ListenState = {
  status: 'idle',
  current: null,
  pass: 1,
  repeat: 1,
  inGap: false,
  failure: null,
};

interface Tools {
  speaker: Speaker;
  source: MediaSource;
  kept: Pick<KeptAudio, 'fileOf'>;
  device: Pick<Device, 'isOnline'>;
  now: () => number;
}

/** Plays a set of ayahs. Only the player's events move it on, since Android stops timers when the screen is off. */
export class ListenQueue {
  private readonly changes = new Emitter<[ListenState]>();
  private current = NOT_LISTENING;
  private request: ListenRequest | null = null;
  private sound: SoundControls | null = null;
  private streaming = false;
  /** How long the present sound has been heard for, without its pauses. */
  private heard = { ms: 0, since: 0 };
  /** Tells the present sound's events and checks from those of earlier ones. */
  private turn = 0;
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly tools: Tools) {}

  get state(): ListenState {
    return this.current;
  }

  play(request: ListenRequest): void {
    const ayahs = [...request.ayahs].sort(compareAyahs);
    const [first] = ayahs;
    if (!first) return this.stop();
    this.request = { ...request, ayahs };
    this.streaming = false;
    this.start(first, { pass: 1, basmala: opensWithBasmala(first) });
  }

  pause(): void {
    if (this.current.status !== 'playing' && this.current.status !== 'loading') return;
    this.sound?.pause();
    this.show({ status: 'paused' });
  }

  /** Also tries again after a failure. */
  resume(): void {
    const { status, current, repeat } = this.current;
    if (!current || (status !== 'paused' && status !== 'failed')) return;
    if (!this.sound) return this.start(current, { repeat, basmala: current.basmala });
    this.show({ status: 'loading' });
    this.sound.resume();
  }

  stop(): void {
    this.dropSound();
    this.request = null;
    this.show(NOT_LISTENING);
  }

  next(): void {
    const { current, pass } = this.current;
    if (!this.request || !current) return;
    if (current.basmala) return this.start(current);
    const { ayahs, repeatCount } = this.request;
    const following = ayahs.find((ayah) => compareAyahs(ayah, current) > 0);
    const ayah = following ?? (repeatCount === 'forever' || pass < repeatCount ? ayahs[0] : undefined);
    if (!ayah) return this.stop();
    this.start(ayah, {
      pass: following ? pass : pass + 1,
      basmala: ayah.surah !== current.surah && opensWithBasmala(ayah),
    });
  }

  previous(): void {
    const { current } = this.current;
    if (current) this.jumpTo(this.request?.ayahs.findLast((ayah) => compareAyahs(ayah, current) < 0) ?? current);
  }

  jumpTo(ayah: AyahRef): void {
    if (this.request?.ayahs.some((each) => sameAyah(each, ayah))) this.start(ayah);
  }

  setOptions(options: Partial<ListenOptions>): void {
    if (this.request) Object.assign(this.request, options);
    if (options.speed && !this.current.inGap) this.sound?.setSpeed(options.speed);
  }

  private start({ surah, ayah }: AyahRef, { pass = this.current.pass, repeat = 1, basmala = false } = {}): void {
    if (!this.request) return;
    const item = { surah, ayah, basmala };
    const audio = basmala ? BASMALA_AYAH : item;
    const file = this.tools.kept.fileOf(audio);
    const beginsStream = !file && !this.streaming;
    this.streaming = !file;
    this.show({ status: 'loading', current: item, pass, repeat, inGap: false, failure: null });
    this.playSound(file ? { file } : { url: this.tools.source.ayahAudioUrl(audio) }, this.request.speed);
    if (beginsStream) this.failIfOffline();
  }

  private playSound(source: Sound['source'], speed: number): void {
    const { current } = this.current;
    const lockScreen = current ? this.request?.describe(current) : undefined;
    const turn = ++this.turn;
    this.heard.ms = 0;
    const sound = this.tools.speaker.play({ source, speed, lockScreen }, STALL_MS, (event) => {
      if (turn === this.turn) this.handle(event);
    });
    if (turn === this.turn) this.sound = sound;
  }

  /** The gap is a silent sound, so it can be paused and needs no timer. */
  private finished(): void {
    const { current, repeat, inGap } = this.current;
    if (!this.request || !current || current.basmala) return this.next();
    if (this.request.gap && !inGap) {
      this.show({ status: 'loading', inGap: true });
      this.playSound({ wav: silentWav(Math.min(this.heard.ms + BREATH_MS, LONGEST_GAP_MS)) }, 1);
    } else if (repeat < this.request.ayahRepeats) this.start(current, { repeat: repeat + 1 });
    else this.next();
  }

  private handle(event: SoundEvent): void {
    switch (event) {
      case 'waiting':
        return this.show({ status: 'loading' });
      case 'playing':
      case 'paused':
        return this.show({ status: event });
      case 'finished':
        return this.finished();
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
    void this.tools.device
      .isOnline()
      .then((online) => (online || turn !== this.turn ? undefined : this.fail('offline')));
  }

  private async fail(failure: FailureCode): Promise<void> {
    this.dropSound();
    const { turn } = this;
    const online = await this.tools.device.isOnline();
    if (turn === this.turn) this.show({ status: 'failed', failure: online ? failure : 'offline' });
  }

  private dropSound(): void {
    this.turn++;
    this.sound?.stop();
    this.sound = null;
    this.streaming = false;
  }

  private show(change: Partial<ListenState>): void {
    // Phones repeat the player's status twice a second.
    if (Object.entries(change).every(([key, value]) => this.current[key as keyof ListenState] === value)) return;
    const now = this.tools.now();
    this.heard = { ms: this.heard.ms + (this.current.status === 'playing' ? now - this.heard.since : 0), since: now };
    this.current = { ...this.current, ...change };
    this.changes.emit(this.current);
  }
}
