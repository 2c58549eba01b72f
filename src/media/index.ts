export type { DownloadRecord, DownloadStatus, FileVersion } from './download-slot';
export { MODEL_KINDS, parseManifest, type Manifest, type ModelEntry, type ModelKind } from './manifest';
export { ayahAudioPath, httpMediaSource, wordAudioPath, type MediaSource } from './media-source';
export { Models } from './models';
export type { PackEntry, PackKind, Wording } from './pack-manifest';
export { Packs, type PackRecords, type PackState } from './packs';
export { RETRY_POLICY } from './retry';
export { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from './reciters';
export { parseWordTimes, type WordTimes } from './word-times';
