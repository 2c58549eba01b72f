import type { Passage, WordIndex } from '../quran';
import { FrameStream, type Recogniser } from '../recognition';
import { AudioQueue } from './audio-queue';
import { shiftEvidence, type Evidence } from './evidence/evidence';
import { Pipeline } from './pipeline';
import { transcriptFor } from './transcript';
import type { Mode, Progress } from './types';

export interface Live {
  mode: Mode;
  /** Called after each chunk of audio. */
  onProgress(progress: Progress): void;
}

interface TakeOptions {
  /** The word of the first ayah, from 1, at which the reciter is to begin. Those before it get no mark. */
  firstWord?: WordIndex;
  /** The longer text of which the passage is one part. Going back or ahead within that adds nothing. */
  span?: Passage;
  /** The audio opens with this much of the part before, so that the first word is heard in its context. */
  runUpMs?: number;
}

/** One recitation, heard as it is recorded. A file is graded by feeding it through the same way. */
export class Take {
  private readonly pipeline: Pipeline;
  private readonly audio: AudioQueue;
  private readonly runUpMs: number;

  constructor(
    recogniser: Recogniser,
    passage: Passage,
    live?: Live,
    { firstWord = 1, span, runUpMs = 0 }: TakeOptions = {},
  ) {
    this.runUpMs = runUpMs;
    const transcript = transcriptFor(passage);
    const start = transcript.start + firstWord - 1;
    this.pipeline = new Pipeline(passage, recogniser, { transcript: { ...transcript, start, span } });
    this.audio = new AudioQueue(
      new FrameStream(
        recogniser,
        (frame) => this.pipeline.hear(frame),
        async () => {
          await this.pipeline.getSecondOpinions();
          live?.onProgress(this.pipeline.progress(live.mode));
        },
      ),
    );
  }

  /** A live caller need not wait: `finish` reports any failure. */
  hear(samples: Float32Array): Promise<void> {
    return this.audio.write(samples);
  }

  async finish(): Promise<Evidence> {
    await this.audio.end();
    const evidence = await this.pipeline.finish();
    return this.runUpMs > 0 ? this.withoutRunUp() : evidence;
  }

  private withoutRunUp(): Evidence {
    const { transcript, slots } = this.pipeline;
    const first = slots.findIndex(({ position }) => position >= transcript.start);
    const evidence = this.pipeline.evidence(transcript, first < 0 ? [] : slots.slice(first));
    const extras = evidence.extras.filter(({ span: [start, end] }) => (start + end) / 2 > this.runUpMs);
    return shiftEvidence({ ...evidence, extras }, this.runUpMs);
  }
}
