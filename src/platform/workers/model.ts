import { expose, transfer } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';
import { wrapOrtSession, type ModelSession } from '../../recognition';
import type { FileName } from '../types';
import { openFile } from './private-files';
import { buffersOf, type Tensors } from './tensors';

ort.env.wasm.wasmPaths = { wasm: '/workers/ort-wasm-simd-threaded.wasm' };
// Threads need cross-origin isolation, which plain static hosts do not give.
ort.env.wasm.numThreads = 1;

const sessions = new Map<number, ModelSession>();
let lastId = 0;

const models = {
  async open(file: FileName) {
    const bytes = new Uint8Array(await (await openFile(file)).arrayBuffer());
    const session = wrapOrtSession(ort, await ort.InferenceSession.create(bytes));
    sessions.set(++lastId, session);
    return { id: lastId, inputShapes: session.inputShapes };
  },

  async run(id: number, inputs: Tensors): Promise<Tensors> {
    const session = sessions.get(id);
    if (!session) throw new Error('The model has been released.');
    const outputs = await session.run(inputs);
    return transfer(outputs, buffersOf(outputs));
  },

  async release(id: number) {
    const session = sessions.get(id);
    sessions.delete(id);
    await session?.release();
  },
};

export type ModelWorker = typeof models;
expose(models);
