import type { Player, PlayerEvent, Sound } from '../platform/types';

export type SoundEvent = PlayerEvent | 'stalled' | 'displaced';

export type Ending = Exclude<SoundEvent, 'waiting' | 'playing' | 'paused'>;

/** A player may say `paused` just before it says `finished`. */
const PAUSE_MS = 2000;

/** Controls one sound. Once that has ended or been displaced, they do nothing. */
export type SoundControls = Omit<Player, 'play'>;

/** Shares the one player, so that two things never sound at once, and gives up on a stream that does not come. */
export class Speaker {
  private onEvent: ((event: SoundEvent) => void) | null = null;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly player: Player) {}

  play(sound: Sound, stallMs: number, listener: (event: SoundEvent) => void): SoundControls {
    this.onEvent?.('displaced');
    const watchForStall = () => {
      clearTimeout(this.stallTimer);
      this.stallTimer = setTimeout(() => onEvent('stalled'), stallMs);
    };
    const onEvent = (event: SoundEvent) => {
      if (this.onEvent !== onEvent) return;
      if (event === 'waiting') watchForStall();
      else clearTimeout(this.stallTimer);
      const hasEnded = event !== 'waiting' && event !== 'playing' && event !== 'paused';
      if (hasEnded) this.onEvent = null;
      listener(event);
      // The player is left alone when another sound follows, which keeps the lock screen and background playback alive.
      if (hasEnded && event !== 'displaced' && !this.onEvent) this.player.stop();
    };
    const ifCurrent = (action: () => void) => {
      if (this.onEvent === onEvent) action();
    };

    this.onEvent = onEvent;
    watchForStall();
    this.player.play(sound, onEvent);
    return {
      pause: () =>
        ifCurrent(() => {
          clearTimeout(this.stallTimer);
          this.player.pause();
        }),
      resume: () =>
        ifCurrent(() => {
          watchForStall();
          this.player.resume();
        }),
      setSpeed: (speed) => ifCurrent(() => this.player.setSpeed(speed)),
      positionMs: () => (this.onEvent === onEvent ? this.player.positionMs() : 0),
      stop: () => ifCurrent(() => this.silence()),
    };
  }

  /** For a sound that has no controls on the screen. Nobody could resume it, so it ends if a call pauses it. */
  playToEnd(source: Sound['source'], stallMs: number): { ended: Promise<Ending>; stop(): void } {
    let end: (ending: Ending) => void;
    const ended = new Promise<Ending>((resolve) => (end = resolve));
    let pauseTimer: ReturnType<typeof setTimeout> | undefined;
    const sound = this.play({ source, speed: 1 }, stallMs, (event) => {
      if (event === 'paused') return void (pauseTimer ??= setTimeout(() => sound.stop(), PAUSE_MS));
      clearTimeout(pauseTimer);
      pauseTimer = undefined;
      if (event !== 'waiting' && event !== 'playing') end(event);
    });
    return { ended, stop: sound.stop };
  }

  silence(): void {
    this.onEvent?.('displaced');
    this.player.stop();
  }
}
