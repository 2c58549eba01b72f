export { wrapOrtSession } from './ort';
export { loadRecogniser, SAMPLE_RATE, VOWELS, type Recogniser } from './recogniser';
export { ModelError, type ModelSession, type RunChunk } from './session';
export { FrameStream, type Frame } from './stream';
