export type { DownloadRecord, DownloadStatus } from './download-slot';
export { parseManifest, type ModelKind } from './manifest';
export { httpMediaSource, type MediaSource } from './media-source';
export { Models } from './models';
export type { PackEntry, PackKind, Wording } from './pack-manifest';
export { Packs, type PackRecords, type PackState } from './packs';
export { RETRY_POLICY } from './retry';
export { parseWordTimes, type WordTimes } from './word-times';
