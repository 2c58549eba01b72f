export type { Feedback, SittingRunner, Voice } from './sitting-runner';
export { Sittings, type Unfinished, type UnfinishedTake } from './sittings';
