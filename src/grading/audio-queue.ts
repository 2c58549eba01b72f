import type { FrameStream } from '../recognition';

/** Calls queue up, so a slow device drops nothing. A live caller need not wait: `end` reports any failure. */
export class AudioQueue {
  private readonly stream: FrameStream;
  private written = Promise.resolve();

  constructor(stream: FrameStream) {
    this.stream = stream;
  }

  write(samples: Float32Array): Promise<void> {
    this.written = this.written.then(() => this.stream.write(samples));
    this.written.catch(() => {});
    return this.written;
  }

  async end(): Promise<void> {
    await this.written;
    await this.stream.end();
  }
}
