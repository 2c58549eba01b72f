export { wrapOrtSession } from './ort';
export { loadRecogniser, ModelError, SAMPLE_RATE, VOWELS, type Recogniser } from './recogniser';
export type { ModelSession, Tensor } from './session';
export { FrameStream, type Frame } from './stream';
