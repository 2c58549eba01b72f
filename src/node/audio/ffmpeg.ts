import { readFileSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import createFfmpegCore, { type FfmpegCore } from '@ffmpeg/core';

/** In FFmpeg's own file system. It sees no other file, so a playlist that poses as audio can open none. */
export const INPUT = '/input/audio';
export const OUTPUT = '/dev/output';

/** FFmpeg leaves by `abort`, which loses some of the instance's stack each time. */
const RUNS_AN_INSTANCE = 50;

export interface FfmpegRun {
  args: string[];
  input: { fd: number; size: number };
  /** The bytes are valid only during the call. Throwing ends the run. */
  onOutput(bytes: Uint8Array): void;
  onLog(line: string): void;
}

interface FileSlice {
  size: number;
  buffer: ArrayBuffer;
}

// The package is built for a browser's worker, where it reads a Blob a slice at a time.
Object.assign(globalThis, {
  self: { location: { href: '' } },
  FileReaderSync: class {
    readAsArrayBuffer = (slice: FileSlice) => slice.buffer;
  },
});

const asBlob = ({ fd, size }: FfmpegRun['input']) => ({
  size,
  slice(start: number, end: number): FileSlice {
    const bytes = new Uint8Array(Math.min(end, size) - start);
    return { size: readSync(fd, bytes, { position: start }), buffer: bytes.buffer };
  },
});

/** FFmpeg as WebAssembly. A run blocks the thread until it ends. */
export class Ffmpeg {
  private readonly code = new WebAssembly.Module(
    readFileSync(createRequire(import.meta.url).resolve('@ffmpeg/core/wasm')),
  );
  private instance: FfmpegCore | undefined;
  private runs = 0;
  private onOutput: FfmpegRun['onOutput'] = () => {};

  /** Returns whether it succeeded. An instance that has failed is not used again. */
  async run({ args, input, onOutput, onLog }: FfmpegRun): Promise<boolean> {
    const core = this.instance ?? (await this.instantiate());
    this.instance = undefined;
    this.onOutput = onOutput;
    core.setLogger(({ message }) => onLog(message));
    core.FS.mount(core.FS.filesystems.WORKERFS, { blobs: [{ name: 'audio', data: asBlob(input) }] }, '/input');
    try {
      if (core.exec(...args) !== 0) return false;
    } catch {
      // From `onOutput`, or a trap on a damaged file.
      return false;
    }
    core.FS.unmount('/input');
    if (++this.runs < RUNS_AN_INSTANCE) this.instance = core;
    return true;
  }

  private async instantiate(): Promise<FfmpegCore> {
    const core = await createFfmpegCore({
      instantiateWasm: (imports, receive) => receive(new WebAssembly.Instance(this.code, imports)),
    });
    const device = core.FS.makedev(200, 0);
    core.FS.registerDevice(device, {
      write: (_stream, heap, offset, length) => {
        this.onOutput(new Uint8Array(heap.buffer, offset, length));
        return length;
      },
    });
    core.FS.mkdev(OUTPUT, device);
    core.FS.mkdir('/input');
    this.runs = 0;
    return core;
  }
}
