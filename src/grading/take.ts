import type { Passage } from '../quran';
import { FrameStream, type Recogniser } from '../recognition';
import type { Evidence } from './evidence';
import { Listener } from './listener';
import type { Mode, Progress } from './types';

export interface Live {
  mode: Mode;
  /** Called after each chunk of audio. */
  onProgress(progress: Progress): void;
}

/** One recitation, heard as it is recorded. A file is graded by feeding it through the same way. */
export class Take {
  private readonly listener: Listener;
  private readonly stream: FrameStream;
  private heard = Promise.resolve();

  constructor(recogniser: Recogniser, passage: Passage, live?: Live) {
    this.listener = new Listener(passage, recogniser);
    this.stream = new FrameStream(
      recogniser,
      (frame) => this.listener.hear(frame),
      () => live?.onProgress(this.listener.progress(live.mode)),
    );
  }

  /** Calls queue up, so a slow device drops nothing. A live caller need not wait: `finish` reports any failure. */
  hear(samples: Float32Array): Promise<void> {
    this.heard = this.heard.then(() => this.stream.write(samples));
    this.heard.catch(() => {});
    return this.heard;
  }

  async finish(): Promise<Evidence> {
    await this.heard;
    await this.stream.end();
    return this.listener.finish();
  }
}
