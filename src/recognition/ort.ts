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

function checked(logProbs: Float32Array | undefined): Float32Array {
  if (!logProbs?.every(Number.isFinite)) throw new ModelError('The model is damaged: it gave no probabilities.');
  return logProbs;
}

export function wrapOrtSession<OrtTensor>(
  ort: { Tensor: new (type: 'float32', data: Float32Array, dims: readonly number[]) => OrtTensor },
  session: OrtSession<NoInfer<OrtTensor>>,
): ModelSession {
  const inputs = session.inputMetadata.map(({ name, shape = [] }) => {
    const dims = shape.map(Number);
    return { name, dims, zeros: new Float32Array(dims.reduce((size, length) => size * length, 1)) };
  });
  const sizeOf = (input: string) => inputs.find(({ name }) => name === input)?.zeros.length ?? 0;

  /** The state comes from the last chunk's outputs. What is not given is zeros: silence, and the state before any audio. */
  async function run(given: Values = {}, last: Values = {}): Promise<Values> {
    const feeds = inputs.map(({ name, dims, zeros }) => {
      const data = given[name] ?? last[`next_${name}`] ?? zeros;
      return [name, new ort.Tensor('float32', whole(data), dims)] as const;
    });
    const outputs = await session.run(Object.fromEntries(feeds));
    return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data as Float32Array]));
  }

  return {
    async describe() {
      const chunkSamples = sizeOf('audio');
      if (!(chunkSamples > 0)) throw new ModelError('It takes no chunk of audio.');
      const { metadata } = await run();
      return {
        ...(metadata && JSON.parse(String.fromCharCode(...metadata))),
        chunkSamples,
        windowSamples: sizeOf('window'),
      };
    },
    begin() {
      let last: Values = {};
      return async (audio) => checked((last = await run({ audio }, last)).log_probs);
    },
    async hearWindow(audio) {
      const window = new Float32Array(sizeOf('window'));
      window.set(audio);
      return checked((await run({ window, window_length: Float32Array.of(audio.length) })).window_log_probs);
    },
    release: () => session.release(),
  };
}
