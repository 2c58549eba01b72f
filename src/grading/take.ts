import type { Passage } from '../quran';
import { FrameStream, type Recogniser } from '../recognition';
import type { Evidence } from './evidence';
import { Listener } from './listener';

/** One recitation, heard as it is recorded. A file is graded by feeding it through the same way. */
export class Take {
  private readonly listener: Listener;
  private readonly stream: FrameStream;
  private heard = Promise.resolve();

  constructor(recogniser: Recogniser, passage: Passage) {
    this.listener = new Listener(passage, recogniser);
    this.stream = new FrameStream(recogniser, (frame) => this.listener.hear(frame));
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
