import type { Generated, Kysely } from 'kysely';
import type { ClarityLevel, Mode } from '../grading/types';
import type { FileName } from '../platform/types';
import type { AyahIndex, IndexRange } from '../quran';
import type { Assignment, Card, Day, KnownAyah, MilestoneCode } from '../revision';

type Flag = 0 | 1;
type Json = string;

/** `self`: the user marked it as done. */
export const HEARD_BY = ['app', 'teacher', 'self'] as const;
export type HeardBy = (typeof HEARD_BY)[number];

interface RecordingColumns {
  id: string;
  createdAt: number;
  day: Day;
  assistedAyahs: Json;
  prompts: Json;
  choices: Json;
  /** The parts of one sitting share it. */
  sittingId: string | null;
}

/** A recording that has begun and has not been graded yet. It has no passage if the app is to find the place. */
interface TakeTable extends RecordingColumns {
  startIndex: AyahIndex | null;
  endIndex: AyahIndex | null;
}

interface RecitationTable extends RecordingColumns, IndexRange {
  /** Orders recitations that were made in the same millisecond. */
  seq: Generated<number>;
  durationMs: number;
  /** Null once the user has removed the audio. */
  audioBytes: number | null;
  confirmed: Flag;
  inStreak: Flag;
  /** A call or a crash ended it, and not the reciter. */
  interrupted: Flag;
  heardBy: Generated<HeardBy>;
}

interface ResultTable {
  recitationId: string;
  mode: Mode;
  score: number;
  /** An ayah that was skipped or added whole counts as one mistake. */
  mistakes: number;
  /** The index of each mistake's ayah. */
  mistakeAyahs: Json;
  clarityLevel: ClarityLevel;
  /** An OUTCOME for each ayah that was graded. That may be fewer than were picked. */
  outcomes: string;
  counts: Flag;
  /** The `wordKey` of each word that counts against the reciter. */
  slips: Json;
  /** For each slip into a look-alike, the indexes of the two ayahs: `[from, into]`. */
  drifts: Json;
  /** An earlier version of the app derived it. */
  outdated: Flag;
}

export interface Schema {
  // The record.
  take: TakeTable;
  recitation: RecitationTable;
  evidence: { recitationId: string; json: Json };
  /** `addedOn` is null for a tick from before schema 3. */
  known: KnownAyah & { addedOn: Day | null };
  /** The plan that is followed from that day on. */
  plan: { day: Day; rules: Json };
  assignment: Omit<Assignment, 'ranges' | 'planned'> & { day: Day; ranges: Json; planned: Json };
  bookmark: { ayahIndex: AyahIndex };
  setting: { name: string; json: Json };
  // These outlive the recitations that earned them.
  activeDay: { day: Day; recitationCount: number };
  milestone: { code: MilestoneCode; mode: Mode; achievedAt: number };
  // Derived from the record.
  result: ResultTable;
  card: Card;
  /** Where the plan stood on that morning, in that mushaf's units. Triggers drop it when an earlier day changes. */
  planState: { day: Day; mushaf: string; json: Json };
  // Housekeeping.
  appState: { name: string; json: Json };
  discardedFile: { name: FileName };
}

export type Db = Kysely<Schema>;
