import type { Mark } from '../grading/types';
import type { MediaSource } from '../media';
import { Emitter } from '../platform/emitter';
import type { Device, FileStore, Sound } from '../platform/types';
import type { AyahRef } from '../quran';
import { ownClip } from './own-clip';
import type { SoundControls, Speaker } from './speaker';

/** Short, because the user's own word is waiting behind the reference. */
const STALL_MS = 8000;

export type NowPlaying = 'reference' | 'own' | 'ayah' | null;

export interface WordPlayback {
  reference: 'played' | 'unavailable' | 'none';
  own: 'played' | 'missing' | 'none';
}

/** Plays what the user taps or holds on a result. A call resolves when it is done, or with null if it was cut short. */
export class WordPlayer {
  private readonly changes = new Emitter<[NowPlaying]>();
  private sound: SoundControls | null = null;
  private turn = 0;
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly speaker: Speaker,
    private readonly source: MediaSource,
    private readonly files: FileStore,
    private readonly device: Pick<Device, 'isOnline'>,
  ) {}

  async playWord(recitationId: string, mark: Mark): Promise<WordPlayback | null> {
    const turn = this.beginTurn();
    const playback: WordPlayback = { reference: 'none', own: 'none' };
    if (mark.type !== 'extra' && mark.wordIndex > 0) {
      playback.reference = await this.stream(turn, 'reference', this.source.wordAudioUrl(mark, mark.wordIndex));
    }
    if (mark.segStartMs !== null && mark.segEndMs !== null) {
      const wav = await ownClip(this.files, recitationId, mark.segStartMs, mark.segEndMs).catch(() => null);
      playback.own = wav && (await this.play(turn, 'own', { wav })) ? 'played' : 'missing';
    }
    return this.endTurn(turn, playback);
  }

  async playAyah(ayah: AyahRef): Promise<'played' | 'unavailable' | null> {
    const turn = this.beginTurn();
    return this.endTurn(turn, await this.stream(turn, 'ayah', this.source.ayahAudioUrl(ayah)));
  }

  /** An ayah's first words, and no more of it. */
  async playOpening(ayah: AyahRef, words: number): Promise<'played' | 'unavailable' | null> {
    const turn = this.beginTurn();
    let played: 'played' | 'unavailable' = 'played';
    for (let index = 1; index <= words && played === 'played'; index++) {
      played = await this.stream(turn, 'reference', this.source.wordAudioUrl(ayah, index));
    }
    return this.endTurn(turn, played);
  }

  stop(): void {
    this.beginTurn();
    this.changes.emit(null);
  }

  private beginTurn(): number {
    this.turn++;
    this.sound?.stop();
    return this.turn;
  }

  private endTurn<T>(turn: number, result: T): T | null {
    if (turn !== this.turn) return null;
    this.changes.emit(null);
    return result;
  }

  private async stream(turn: number, what: NowPlaying, url: string): Promise<'played' | 'unavailable'> {
    return (await this.device.isOnline()) && (await this.play(turn, what, { url })) ? 'played' : 'unavailable';
  }

  private play(turn: number, what: NowPlaying, source: Sound['source']): Promise<boolean> {
    return new Promise((resolve) => {
      if (turn !== this.turn) return resolve(false);
      this.changes.emit(what);
      this.sound = this.speaker.play({ source, speed: 1 }, STALL_MS, (event) => {
        // iOS can report a pause just before the end, so a pause ends nothing.
        if (event === 'waiting' || event === 'playing' || event === 'paused') return;
        if (event === 'displaced' && turn === this.turn) this.stop();
        resolve(event === 'finished');
      });
    });
  }
}
