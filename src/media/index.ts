export { MODEL_KINDS, parseManifest, type Manifest, type ModelEntry, type ModelKind } from './manifest';
export { ayahAudioPath, httpMediaSource, wordAudioPath, type MediaSource } from './media-source';
export type { ModelRecord, ModelStatus, ModelTools, ModelVersion } from './model-slot';
export { Models } from './models';
export { PATIENCE } from './patience';
export { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from './reciters';
export { parseWordTimes, type WordTimes } from './word-times';
