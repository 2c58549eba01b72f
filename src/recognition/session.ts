/** Takes a recording's next chunk, and gives the log probabilities of its frames. Await each call before the next. */
export type RunChunk = (audio: Float32Array) => Promise<Float32Array>;

/** A loaded model. docs/model.md describes its graph. */
export interface ModelSession {
  /** What the model says about itself. `windowSamples` is 0 if it has no second network. */
  describe(): Promise<Record<string, unknown> & { chunkSamples: number; windowSamples: number }>;
  /** Starts a recording. Its state, a megabyte a chunk, stays beside the model and never crosses to another thread. */
  begin(): RunChunk;
  /** The second network's log probabilities for one short window, which is a whole number of frames. */
  hearWindow(audio: Float32Array): Promise<Float32Array>;
  release(): Promise<void>;
}

export class ModelError extends Error {
  override name = 'ModelError';
}
