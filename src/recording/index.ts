export type { Feedback, SittingRunner, Voice } from './sitting-runner';
export { Sittings, type Unfinished } from './sittings';
