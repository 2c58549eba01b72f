import { transfer } from 'comlink';
import type { ModelSession } from '../recognition';
import type { FileName } from './types';
import { workerCaller } from './worker.web';
import type { ModelWorker } from './workers/model';
import { buffersOf } from './workers/tensors';

const call = workerCaller<ModelWorker>('model');

export async function openModel(file: FileName): Promise<ModelSession> {
  const { id, inputShapes } = await call((worker) => worker.open(file));
  return {
    inputShapes,
    run: (inputs) => call((worker) => worker.run(id, transfer(inputs, buffersOf(inputs)))),
    release: () => call((worker) => worker.release(id)),
  };
}
