export { audioFileOf, type SpaceUsed } from './audio-files';
export type { SurahMastery } from './cards';
export type { HistoryQuery, Recitation, RecitationSummary, ScorePoint } from './history';
export { Library } from './library';
export type { LookAlikePair } from './look-alikes';
export type { Milestone } from './milestones';
export type { RegradeProgress } from './regrade';
export { DEFAULT_SETTINGS, type RepeatCount, type Settings } from './settings';
export { totalsOf, type HistoryEntry, type SittingTotals, type StoredSitting } from './sittings';
export type { Help, StoredTake, TakeOutcome, TakePiece, Takes } from './takes';
export type { Today } from './today';
export type { OnProgress } from './backup/archive';
export type { Identities, UncertainProfile } from './backup/identify';
export type { Backup } from './backup/read';
export type { RestoreMode } from './backup/restore';
export { Household } from './household/household';
export { parseNameList, type NameList, type SkipReason } from './household/name-list';
export {
  MAX_NAME_LENGTH,
  MAX_PROFILES,
  nameProblem,
  searchProfiles,
  tidyName,
  type NameProblem,
  type Profile,
} from './household/profile';
export { isDone, isOnlyInInbox, keepsOriginal, needsChecking, originalOf } from './notes/note';
export type { Note, NoteProblem } from './notes/note';
export type { NoteTake } from './notes/notes';
