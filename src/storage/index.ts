export { audioFileOf } from './audio-files';
export type { Recitation, RecitationSummary } from './history';
export { Library } from './library';
export type { LookAlikePair } from './look-alikes';
export type { RegradeProgress } from './regrade';
export { DEFAULT_SETTINGS, type RepeatCount, type Settings } from './settings';
export { totalsOf, type HistoryEntry, type SittingTotals, type StoredSitting } from './sittings';
export type { Help, StoredTake, TakePiece } from './takes';
export type { Today } from './today';
export type { OnProgress } from './backup/archive';
export type { Identities, UncertainProfile } from './backup/identify';
export type { Backup } from './backup/read';
export type { RestoreMode } from './backup/restore';
export { Household } from './household/household';
export { parseNameList, type NameList } from './household/name-list';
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
