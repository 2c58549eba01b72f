import assert from 'node:assert/strict';
import * as ort from 'onnxruntime-node';

/** The real runtime, with the faults of its React Native binding: it rejects with strings, and ignores byteOffset. */
export function fakeOnnxRuntime() {
  const asString = (error: unknown) => Promise.reject(String(error));
  const fromBufferStart = ({ data, dims }: ort.Tensor) =>
    new ort.Tensor('float32', new Float32Array((data as Float32Array).buffer, 0, data.length), dims);
  return {
    Tensor: ort.Tensor,
    InferenceSession: {
      async create(path: string, options: ort.InferenceSession.SessionOptions) {
        assert.equal(typeof path, 'string');
        const session = await ort.InferenceSession.create(path, options).catch(asString);
        const run = session.run.bind(session);
        return Object.assign(session, {
          run: (feeds: Record<string, ort.Tensor>) =>
            run(
              Object.fromEntries(Object.entries(feeds).map(([name, tensor]) => [name, fromBufferStart(tensor)])),
            ).catch(asString),
        });
      },
    },
  };
}
