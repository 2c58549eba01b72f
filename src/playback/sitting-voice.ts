import type { Sound as Playable } from '../platform/types';
import type { AyahRef } from '../quran';
import type { Voice } from '../recording';
import { toneSamples } from '../recording/tones';
import { pcmWav } from '../recording/wav';
import type { Sound } from '../sitting';
import type { ReferenceAudio } from './reference-audio';
import type { Speaker } from './speaker';

/** Short, since every sound is already in memory. */
const STALL_MS = 3000;

/** What the app says during a sitting: tones, and words in the chosen reciter's voice. */
export class SittingVoice implements Voice {
  private generation = 0;

  constructor(
    private readonly speaker: Speaker,
    private readonly reference: Pick<ReferenceAudio, 'fetchAhead' | 'span'>,
  ) {}

  fetchAhead(ayahs: readonly AyahRef[]): void {
    void this.reference.fetchAhead(ayahs);
  }

  async play(sounds: readonly (Sound | 'signal')[], waitMs = 0): Promise<void> {
    const generation = ++this.generation;
    for (const sound of sounds) {
      const source = await this.sourceOf(sound, waitMs);
      // After `stop`, the app is listening again and would hear any further sound.
      if (generation !== this.generation) return;
      await this.speaker.playToEnd(source, STALL_MS).ended;
    }
  }

  stop(): void {
    this.generation++;
    this.speaker.silence();
  }

  private async sourceOf(sound: Sound | 'signal', waitMs: number): Promise<Playable['source']> {
    if (typeof sound === 'string') return { wav: pcmWav(toneSamples(sound)) };
    const { first, last } = sound;
    const wait = waitMs > 0;
    const words = this.reference.span(first, first.wordIndex, last.wordIndex, { wait }).catch(() => null);
    // Where timers have stopped, the sitting's own deadline ends the wait.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooLate = new Promise<null>((resolve) => {
      if (wait) timer = setTimeout(() => resolve(null), waitMs);
    });
    const source = await Promise.race([words, tooLate]);
    clearTimeout(timer);
    return source ?? this.sourceOf('prompt', 0);
  }
}
