import type { ModelSession } from './session';

/** The part of ONNX Runtime that its Node, web and React Native packages share. */
interface OrtSession<OrtTensor> {
  readonly inputMetadata: readonly { name: string; shape?: readonly (number | string)[] }[];
  run(inputs: Record<string, OrtTensor>): Promise<Record<string, { data: unknown; dims: readonly number[] }>>;
  release(): Promise<void>;
}

const mapValues = <A, B>(record: Record<string, A>, change: (value: A) => B): Record<string, B> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

/** The phone's binding ignores where a view starts, and would read from the start of its buffer. */
const whole = (data: Float32Array) => (data.byteLength === data.buffer.byteLength ? data : data.slice());

export function wrapOrtSession<OrtTensor>(
  ort: { Tensor: new (type: 'float32', data: Float32Array, dims: readonly number[]) => OrtTensor },
  session: OrtSession<NoInfer<OrtTensor>>,
): ModelSession {
  return {
    inputShapes: Object.fromEntries(session.inputMetadata.map(({ name, shape = [] }) => [name, shape.map(Number)])),
    async run(inputs) {
      const outputs = await session.run(
        mapValues(inputs, ({ data, dims }) => new ort.Tensor('float32', whole(data), dims)),
      );
      return mapValues(outputs, ({ data, dims }) => ({ data: data as Float32Array, dims }));
    },
    release: () => session.release(),
  };
}
