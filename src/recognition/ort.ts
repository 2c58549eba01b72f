import { ModelError, type ModelSession } from './session';

/** The part of ONNX Runtime that its Node, web and React Native packages share. */
interface OrtSession<OrtTensor> {
  readonly inputMetadata: readonly { name: string; shape?: readonly (number | string)[] }[];
  run(inputs: Record<string, OrtTensor>): Promise<Record<string, { data: unknown }>>;
  release(): Promise<void>;
}

type Values = Record<string, Float32Array | undefined>;

/** The phone's binding ignores where a view starts, and would read from the start of its buffer. */
const whole = (data: Float32Array) => (data.byteLength === data.buffer.byteLength ? data : data.slice());

export function wrapOrtSession<OrtTensor>(
  ort: { Tensor: new (type: 'float32', data: Float32Array, dims: readonly number[]) => OrtTensor },
  session: OrtSession<NoInfer<OrtTensor>>,
): ModelSession {
  const inputs = session.inputMetadata.map(({ name, shape = [] }) => {
    const dims = shape.map(Number);
    return { name, dims, size: dims.reduce((size, length) => size * length, 1) };
  });

  /** The state comes from the last chunk's outputs. What is not given is zeros: silence, and the state before any audio. */
  async function run(audio?: Float32Array, last: Values = {}): Promise<Values> {
    const feeds = inputs.map(({ name, dims, size }) => {
      const data = (name === 'audio' ? audio : last[`next_${name}`]) ?? new Float32Array(size);
      return [name, new ort.Tensor('float32', whole(data), dims)] as const;
    });
    const outputs = await session.run(Object.fromEntries(feeds));
    return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data as Float32Array]));
  }

  return {
    async describe() {
      const chunkSamples = inputs.find(({ name }) => name === 'audio')?.size ?? 0;
      if (!(chunkSamples > 0)) throw new ModelError('It takes no chunk of audio.');
      const { metadata } = await run();
      return { ...(metadata && JSON.parse(String.fromCharCode(...metadata))), chunkSamples };
    },
    begin() {
      let last: Values = {};
      return async (audio) => {
        last = await run(audio, last);
        if (!last.log_probs?.every(Number.isFinite))
          throw new ModelError('The model is damaged: it gave no probabilities.');
        return last.log_probs;
      };
    },
    release: () => session.release(),
  };
}
