export { audioFileOf, type SpaceUsed } from './audio-files';
export type { SurahMastery } from './cards';
export type { HistoryQuery, Recitation, RecitationSummary, ScorePoint } from './history';
export { Library } from './library';
export type { Milestone } from './milestones';
export type { RegradeProgress } from './regrade';
export { DEFAULT_SETTINGS, type RepeatCount, type Settings } from './settings';
export type { StoredTake, TakeOutcome, Takes } from './takes';
export type { Today } from './today';
