import { wrapOrtSession, type ModelSession } from '../recognition';
import { pathOf } from './files.native';
import type { FileName } from './types';

export async function openModel(file: FileName): Promise<ModelSession> {
  // Importing it runs native code. If that fails, only checking fails, not the whole app at start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const ort = require('onnxruntime-react-native') as typeof import('onnxruntime-react-native');
  // By path, because the binding drops the options when it is given bytes.
  const session = await ort.InferenceSession.create(pathOf(file), {
    executionProviders: ['cpu'],
    // More threads would spill onto a phone's slow cores and compete with the interface.
    intraOpNumThreads: 2,
  });
  return wrapOrtSession(ort, session);
}
