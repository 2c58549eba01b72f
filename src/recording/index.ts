export type { TakeOutcome } from '../storage';
export { MAX_TAKE_MS } from './hearing';
export { Recorder, type UnfinishedTake } from './recorder';
export type { EndReason, Recording, RecordingListener } from './recording';
