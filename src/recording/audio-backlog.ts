import { Emitter } from '../platform/emitter';

/**
 * The microphone's recent audio. Takes read it at their own pace, so the next part can begin at a sample that has
 * already gone by. Positions count samples from when the microphone opened.
 */
export class AudioBacklog {
  private readonly changes = new Emitter();
  private readonly buffers: { start: number; samples: Float32Array }[] = [];
  readonly subscribe = this.changes.subscribe;
  end = 0;
  isClosed = false;

  /** The first position that is still held. */
  get start(): number {
    return this.buffers[0]?.start ?? this.end;
  }

  append(samples: Float32Array): void {
    if (samples.length === 0) return;
    this.buffers.push({ start: this.end, samples });
    this.end += samples.length;
    this.changes.emit();
  }

  close(): void {
    this.isClosed = true;
    this.changes.emit();
  }

  /** From a position to the end of its buffer. Null if nothing has come there yet. */
  read(position: number): Float32Array | null {
    if (position >= this.end) return null;
    const buffer = this.buffers.findLast(({ start }) => start <= position);
    if (!buffer) throw new RangeError(`Sample ${position} is no longer held.`);
    return buffer.samples.subarray(position - buffer.start);
  }

  changed(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe(() => resolve(unsubscribe()));
    });
  }

  forgetBefore(position: number): void {
    while ((this.buffers[1]?.start ?? Infinity) <= position) this.buffers.shift();
  }
}
