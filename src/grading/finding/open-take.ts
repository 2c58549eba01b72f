import type { AyahRef } from '../../quran';
import { FrameStream, type Recogniser } from '../../recognition';
import { AudioQueue } from '../audio-queue';
import type { Evidence } from '../evidence/evidence';
import { OpenListener, type OpenTakeOptions } from './open-listener';

/** A `Take` with no passage: it starts where the first words are found, and ends where the reciter stops. */
export class OpenTake {
  private readonly listener: OpenListener;
  private readonly audio: AudioQueue;

  constructor(recogniser: Recogniser, options?: OpenTakeOptions) {
    const listener = (this.listener = new OpenListener(recogniser, options));
    this.audio = new AudioQueue(
      new FrameStream(
        recogniser,
        (frame) => listener.hear(frame),
        () => listener.report(),
      ),
    );
  }

  hear(samples: Float32Array): Promise<void> {
    return this.audio.write(samples);
  }

  /** The user says where the take began. */
  choose(ayah: AyahRef): void {
    this.listener.choose(ayah);
  }

  /** One for each passage that was found. If several places still fit, `ask` picks one, or else the likeliest is taken. */
  async finish(ask?: (ayahs: AyahRef[]) => Promise<AyahRef>): Promise<Evidence[]> {
    await this.audio.end();
    await this.listener.searchAgain();
    const ayahs = this.listener.undecided();
    if (ask && ayahs.length > 1) this.choose(await ask(ayahs));
    return this.listener.finish();
  }
}
