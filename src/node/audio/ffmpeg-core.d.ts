// The package has no types, and @ffmpeg/types lacks Emscripten's devices and `instantiateWasm`.
declare module '@ffmpeg/core' {
  export interface FfmpegCore {
    /** Runs the ffmpeg command to its end, and returns its exit status. */
    exec(...args: string[]): number;
    setLogger(logger: (log: { message: string }) => void): void;
    FS: {
      filesystems: { WORKERFS: object };
      mkdir(path: string): void;
      mount(type: object, options: { blobs: { name: string; data: object }[] }, path: string): void;
      unmount(path: string): void;
      makedev(major: number, minor: number): number;
      registerDevice(
        device: number,
        operations: { write(stream: unknown, heap: Int8Array, offset: number, length: number): number },
      ): void;
      mkdev(path: string, device: number): void;
    };
  }

  export default function createFfmpegCore(options: {
    instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => object): object;
  }): Promise<FfmpegCore>;
}
