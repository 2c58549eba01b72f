import type { ModelSession, RunChunk } from '../recognition';
import type { FileName } from './types';
import { workerCaller } from './worker.web';
import type { ModelWorker } from './workers/model';

const call = workerCaller<ModelWorker>('model');

export async function openModel(file: FileName): Promise<ModelSession> {
  const id = await call((worker) => worker.open(file));
  return {
    describe: () => call((worker) => worker.describe(id)),
    begin() {
      let begun: Promise<RunChunk> | undefined;
      return (audio) => call(async (worker) => (await (begun ??= worker.begin(id)))(audio));
    },
    hearWindow: (audio) => call((worker) => worker.hearWindow(id, audio)),
    release: () => call((worker) => worker.release(id)),
  };
}
