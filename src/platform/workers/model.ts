import { expose, proxy } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';
import { wrapOrtSession, type ModelSession } from '../../recognition';
import type { FileName } from '../types';
import { openFile } from './private-files';

ort.env.wasm.wasmPaths = { wasm: '/workers/ort-wasm-simd-threaded.wasm' };
// Threads need cross-origin isolation, which plain static hosts do not give.
ort.env.wasm.numThreads = 1;

const sessions = new Map<number, ModelSession>();
let lastId = 0;

function sessionOf(id: number): ModelSession {
  const session = sessions.get(id);
  if (!session) throw new Error('The model has been released.');
  return session;
}

const models = {
  async open(file: FileName): Promise<number> {
    const bytes = new Uint8Array(await (await openFile(file)).arrayBuffer());
    const session = wrapOrtSession(ort, await ort.InferenceSession.create(bytes));
    sessions.set(++lastId, session);
    return lastId;
  },

  describe: (id: number) => sessionOf(id).describe(),

  /** Comlink lets go of the recording's state once the page has let go of this function. */
  begin: (id: number) => proxy(sessionOf(id).begin()),

  hearWindow: (id: number, audio: Float32Array) => sessionOf(id).hearWindow(audio),

  async release(id: number) {
    const session = sessions.get(id);
    sessions.delete(id);
    await session?.release();
  },
};

export type ModelWorker = typeof models;
expose(models);
