import type { AyahRef } from '../../quran';
import { FrameStream, type Recogniser } from '../../recognition';
import { AudioQueue } from '../audio-queue';
import type { Evidence } from '../evidence/evidence';
import { OpenPipeline, type OpenTakeOptions } from './open-pipeline';

/** A `Take` with no passage: it starts where the first words are found, and ends where the reciter stops. */
export class OpenTake {
  private readonly pipeline: OpenPipeline;
  private readonly audio: AudioQueue;

  constructor(recogniser: Recogniser, options?: OpenTakeOptions) {
    const pipeline = (this.pipeline = new OpenPipeline(recogniser, options));
    this.audio = new AudioQueue(
      new FrameStream(
        recogniser,
        (frame) => pipeline.hear(frame),
        () => pipeline.report(),
      ),
    );
  }

  hear(samples: Float32Array): Promise<void> {
    return this.audio.write(samples);
  }

  /** The user says where the take began. */
  choose(ayah: AyahRef): void {
    this.pipeline.choose(ayah);
  }

  /** One for each passage that was found. If several places still fit, `ask` picks one, or else the likeliest is taken. */
  async finish(ask?: (ayahs: AyahRef[]) => Promise<AyahRef>): Promise<Evidence[]> {
    await this.audio.end();
    await this.pipeline.searchAgain();
    const ayahs = this.pipeline.undecided();
    if (ask && ayahs.length > 1) this.choose(await ask(ayahs));
    return this.pipeline.finish();
  }
}
