import { Emitter } from '../platform/emitter';
import type { FailureCode } from '../platform/failure';
import type { Device, Sound } from '../platform/types';
import { compareAyahs, sameAyah, type AyahRef } from '../quran';
import { silentWav } from '../recording/wav';
import type { RepeatCount } from '../storage';
import { MISSING_IN_A_ROW } from './audio-server';
import { BASMALA_AYAH, opensWithBasmala } from './kept-audio';
import type { ReferenceAudio } from './reference-audio';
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
  /** The ayahs that were passed over, since the server has no recording of them. They stay when the set has ended. */
  missing: AyahRef[];
}

export const NOT_LISTENING: ListenState = {
  status: 'idle',
  current: null,
  pass: 1,
  repeat: 1,
  inGap: false,
  failure: null,
  missing: [],
};

const recordingOf = (item: ListenItem): AyahRef => (item.basmala ? BASMALA_AYAH : item);

interface Tools {
  speaker: Speaker;
  reference: Pick<ReferenceAudio, 'ayah' | 'isMissing'>;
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
  /** The items skipped in a row since a recording last played. */
  private skipped: ListenItem[] = [];
  /** How long the present sound has been heard for, without its pauses. */
  private heard = { ms: 0, since: 0 };
  /** Raised for each new sound, so that late events from an earlier one can be ignored. */
  private generation = 0;
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly tools: Tools) {}

  get state(): ListenState {
    return this.current;
  }

  /** How far into the current ayah's recording it is. Null in a gap or a basmala. */
  get positionMs(): number | null {
    const { inGap, current } = this.current;
    return inGap || current?.basmala ? null : (this.sound?.positionMs() ?? null);
  }

  play(request: ListenRequest): void {
    const ayahs = [...request.ayahs].sort(compareAyahs);
    const [first] = ayahs;
    if (!first) return this.stop();
    this.request = { ...request, ayahs };
    this.streaming = false;
    this.skipped = [];
    this.show({ missing: [] });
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
    this.end([]);
  }

  next(): void {
    const { current, pass } = this.current;
    if (!this.request || !current) return;
    if (current.basmala) return this.start(current);
    const { ayahs, repeatCount } = this.request;
    const following = ayahs.find((ayah) => compareAyahs(ayah, current) > 0);
    const ayah = following ?? (repeatCount === 'forever' || pass < repeatCount ? ayahs[0] : undefined);
    if (!ayah) return this.end(this.current.missing);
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

  /** Begins the current ayah again, as when the reciter has changed. If it is paused, it stays so. */
  restartAyah(): void {
    const { status, current, repeat } = this.current;
    if (status !== 'playing' && status !== 'loading') this.dropSound();
    else if (current) this.start(current, { repeat, basmala: current.basmala });
  }

  private end(missing: AyahRef[]): void {
    this.dropSound();
    this.request = null;
    this.show({ ...NOT_LISTENING, missing });
  }

  private start({ surah, ayah }: AyahRef, { pass = this.current.pass, repeat = 1, basmala = false } = {}): void {
    if (!this.request) return;
    const item = { surah, ayah, basmala };
    const source = this.tools.reference.ayah(recordingOf(item));
    const beginsStream = 'url' in source && !this.streaming;
    this.streaming = 'url' in source;
    this.show({ status: 'loading', current: item, pass, repeat, inGap: false, failure: null });
    this.playSound(source, this.request.speed);
    if (beginsStream) this.failIfOffline();
  }

  private playSound(source: Sound['source'], speed: number, onEvent = (event: SoundEvent) => this.handle(event)): void {
    const { current } = this.current;
    const lockScreen = current ? this.request?.describe(current) : undefined;
    const generation = ++this.generation;
    this.heard.ms = 0;
    const sound = this.tools.speaker.play({ source, speed, lockScreen }, STALL_MS, (event) => {
      if (generation === this.generation) onEvent(event);
    });
    if (generation === this.generation) this.sound = sound;
  }

  /** The gap is a silent sound, so it can be paused and needs no timer. */
  private finished(): void {
    const { current, repeat, inGap } = this.current;
    this.skipped = [];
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
      case 'blocked':
        this.dropSound();
        return this.show({ status: 'paused' });
      case 'failed':
        return void this.skipIfMissing();
      case 'stalled':
        return void this.fail('stalled');
    }
  }

  /** A player does not say why a stream failed, so the server is asked. */
  private async skipIfMissing(): Promise<void> {
    const { current, missing } = this.current;
    if (!current || !this.request) return;
    // A phone whose screen is off keeps the app running only while something plays.
    this.show({ status: 'loading' });
    this.playSound({ wav: silentWav(STALL_MS) }, 1, (event) => {
      if (event === 'displaced') this.handle(event);
    });
    const { generation } = this;
    const isMissing = await this.tools.reference.isMissing(recordingOf(current));
    if (generation !== this.generation) return;
    if (this.current.status === 'paused') return this.dropSound();
    if (!isMissing) return this.fail('server');

    const skipped = (this.skipped = [...this.skipped, current]);
    const others = missing.filter((ayah) => !skipped.some((each) => sameAyah(each, ayah)));
    if (skipped.length < MISSING_IN_A_ROW) {
      const isNew = !current.basmala && !missing.some((ayah) => sameAyah(ayah, current));
      if (isNew) this.show({ missing: [...missing, current] });
      return this.next();
    }
    this.skipped = [];
    this.show({ current: skipped[0], missing: others });
    return this.fail('server');
  }

  /** A phone's player can go on trying for a long while before it reports this itself. */
  private failIfOffline(): void {
    const { generation } = this;
    void this.tools.device
      .isOnline()
      .then((online) => (online || generation !== this.generation ? undefined : this.skipIfMissing()));
  }

  private async fail(failure: FailureCode): Promise<void> {
    this.dropSound();
    const { generation } = this;
    const online = await this.tools.device.isOnline();
    if (generation === this.generation) this.show({ status: 'failed', failure: online ? failure : 'offline' });
  }

  private dropSound(): void {
    this.generation++;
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
