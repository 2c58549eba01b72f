export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

/** A loaded ONNX graph whose inputs and outputs are all float32 and of fixed shape. */
export interface ModelSession {
  readonly inputShapes: Readonly<Record<string, readonly number[]>>;
  /** The session may take over the inputs' buffers: the caller does not touch them again. */
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
  release(): Promise<void>;
}
