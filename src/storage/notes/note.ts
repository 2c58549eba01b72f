import type { FileName } from '../../platform/types';
import type { Passage } from '../../quran';
import type { Day } from '../../revision';
import type { SittingTotals } from '../sittings';

/** `not-heard` is about a passage that was named. Only `unknown` is worth another try. */
export type NoteProblem =
  | 'empty'
  | 'too-large'
  | 'unreadable'
  | 'no-space'
  | 'duplicate'
  | 'not-audio'
  | 'cut-off'
  | 'damaged'
  | 'too-long'
  | 'not-heard'
  | 'unknown';

/** An audio file in the inbox. Once it is checked, its passages are the recitations of one sitting. */
export interface Note {
  id: string;
  fileName: string;
  /** The file's checksum. Null if the file could not be read. */
  sha256: string | null;
  addedAt: number;
  /** When it was recited. */
  day: Day;
  /** Whose it is. */
  profileId: string | null;
  status: 'waiting' | 'checked' | 'unplaced' | 'failed';
  problem: NoteProblem | null;
  /** How often its check has begun and not ended. */
  tries: number;
  /** The passage that the user has named, until the note has been checked against it. */
  named: Passage | null;
  /** While it is unplaced, its audio is a take of the inbox's library. */
  takeId: string | null;
  sittingId: string | null;
  /** The profile whose library has the sitting. Null for the inbox's own. */
  holderId: string | null;
  /** 0 until the sitting is in the library that it belongs in, under the note's day. */
  isFiled: 0 | 1;
  durationMs: number;
  /** Kept here so that the list opens no pupil's database. */
  summary: (SittingTotals & { unsure: number }) | null;
  reviewedAt: number | null;
}

/** A note as it is stored, with `named` and `summary` as JSON. */
export type NoteRow = Omit<Note, 'named' | 'summary'> & { named: string; summary: string };

/** The file as it came. It is kept only until it has been checked. */
export const originalOf = ({ id }: Pick<Note, 'id'>): FileName => `notes/${id}`;

export const needsChecking = ({ status, named }: Note): boolean => status === 'waiting' || named !== null;

export const isDone = ({ reviewedAt, holderId }: Note): boolean => reviewedAt !== null && holderId !== null;

export const keepsOriginal = ({ status, problem }: Note): boolean =>
  status === 'waiting' || (status === 'failed' && problem === 'unknown');

/** It has audio that is in no profile, and so in no backup. */
export const isOnlyInInbox = (note: Note): boolean =>
  note.holderId === null && (note.status !== 'failed' || keepsOriginal(note));
