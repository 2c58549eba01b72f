import type { Mark } from '../grading/types';
import { Emitter } from '../platform/emitter';
import type { Device, FileStore, Sound } from '../platform/types';
import type { AyahRef, WordIndex } from '../quran';
import { ownClip } from './own-clip';
import type { ReferenceAudio } from './reference-audio';
import type { Speaker } from './speaker';

/** Short, because the user's own word is waiting behind the reference. */
const STALL_MS = 8000;

export type NowPlaying = 'reference' | 'own' | 'ayah' | null;

export interface WordPlayback {
  reference: 'played' | 'unavailable' | 'none';
  own: 'played' | 'missing' | 'none';
}

/** Plays a word, a phrase or an ayah. A call resolves when it is done, or with null if it was cut short. */
export class WordPlayer {
  private readonly changes = new Emitter<[NowPlaying]>();
  private sound: { stop(): void } | null = null;
  private generation = 0;
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly speaker: Speaker,
    private readonly reference: ReferenceAudio,
    private readonly files: FileStore,
    private readonly device: Pick<Device, 'isOnline'>,
  ) {}

  async playWord(recitationId: string, mark: Mark): Promise<WordPlayback | null> {
    const generation = this.beginPlayback();
    const playback: WordPlayback = { reference: 'none', own: 'none' };
    if (mark.type !== 'extra' && mark.wordIndex > 0) {
      playback.reference = await this.playReference(
        generation,
        'reference',
        await this.reference.word(mark, mark.wordIndex),
      );
    }
    if (mark.segStartMs !== null && mark.segEndMs !== null) {
      const wav = await ownClip(this.files, recitationId, mark.segStartMs, mark.segEndMs).catch(() => null);
      playback.own = wav && (await this.play(generation, 'own', { wav })) ? 'played' : 'missing';
    }
    return this.endPlayback(generation, playback);
  }

  async playAyah(ayah: AyahRef): Promise<'played' | 'unavailable' | null> {
    const generation = this.beginPlayback();
    return this.endPlayback(generation, await this.playReference(generation, 'ayah', this.reference.ayah(ayah)));
  }

  /** Words `first` to `last`, from 1. Unless told to wait, it uses only what is kept or was fetched ahead. */
  async playSpan(
    ayah: AyahRef,
    first: WordIndex,
    last: WordIndex,
    options?: { wait?: boolean },
  ): Promise<'played' | 'unavailable' | null> {
    const generation = this.beginPlayback();
    const source = await this.reference.span(ayah, first, last, options);
    return this.endPlayback(
      generation,
      source ? await this.playReference(generation, 'reference', source) : 'unavailable',
    );
  }

  /** An ayah's first words, and no more of it. */
  playOpening(ayah: AyahRef, words: number): Promise<'played' | 'unavailable' | null> {
    return this.playSpan(ayah, 1, words, { wait: true });
  }

  stop(): void {
    this.beginPlayback();
    this.changes.emit(null);
  }

  private beginPlayback(): number {
    this.generation++;
    this.sound?.stop();
    return this.generation;
  }

  private endPlayback<T>(generation: number, result: T): T | null {
    if (generation !== this.generation) return null;
    this.changes.emit(null);
    return result;
  }

  private async playReference(
    generation: number,
    what: NowPlaying,
    source: Sound['source'],
  ): Promise<'played' | 'unavailable'> {
    if ('url' in source && !(await this.device.isOnline())) return 'unavailable';
    return (await this.play(generation, what, source)) ? 'played' : 'unavailable';
  }

  private async play(generation: number, what: NowPlaying, source: Sound['source']): Promise<boolean> {
    if (generation !== this.generation) return false;
    this.changes.emit(what);
    const sound = (this.sound = this.speaker.playToEnd(source, STALL_MS));
    const ending = await sound.ended;
    if (ending === 'displaced' && generation === this.generation) this.stop();
    return ending === 'finished';
  }
}
