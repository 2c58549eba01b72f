export type { TakeOutcome } from '../storage';
export { MAX_TAKE_MS, type Following } from './hearing';
export { Recorder, type UnfinishedTake } from './recorder';
export type { EndReason, Reading, Recording } from './recording';
