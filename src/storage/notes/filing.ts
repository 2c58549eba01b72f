// Keeps a note's row and its recitations, which are in different databases, in step.
import type { Recitation } from '../history';
import type { Library } from '../library';
import { totalsOf } from '../sittings';
import type { Note } from './note';
import type { NoteTable } from './note-table';

export interface FilingTools {
  table: NoteTable;
  /** A profile's library, or for null the inbox's own. */
  withLibrary<T>(
    id: string | null,
    work: (library: Library) => Promise<T>,
    options?: { readOnly: boolean },
  ): Promise<T>;
}

const READ_ONLY = { readOnly: true };

/** On its own day, at the time of day at which it was added. */
function whenRecited({ addedAt, day }: Note) {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return { day, createdAt: new Date(addedAt).setFullYear(year, month - 1, date) };
}

/** Its recitations, which also renew its summary. If they have been deleted from History, the note goes too. */
export async function readParts({ table, withLibrary }: FilingTools, note: Note): Promise<Recitation[]> {
  const { sittingId, holderId } = note;
  if (sittingId === null) return [];
  const parts = await withLibrary(holderId, ({ sittings }) => sittings.parts(sittingId), READ_ONLY);
  const unsure = parts.flatMap(({ grade }) => grade.marks).filter((mark) => mark.unsure).length;
  const summary = { ...totalsOf(parts), unsure };
  if (parts.length === 0) await table.remove(note.id);
  else if (JSON.stringify(summary) !== JSON.stringify(note.summary)) await table.put({ ...note, summary });
  return parts;
}

/**
 * Moves its recitations to its pupil and its day, or to the inbox while it is checked again. They are copied before
 * they are withdrawn, and each step can be repeated, so a move that is cut short is finished by the next call.
 */
export async function fileNote(tools: FilingTools, note: Note): Promise<void> {
  const { withLibrary } = tools;
  const { sittingId, holderId: from } = note;
  if (sittingId === null || note.isFiled) return;
  const to = note.named ? null : note.profileId;
  const parts = await withLibrary(from, ({ transfers }) => transfers.read(sittingId), READ_ONLY);
  if (parts.length > 0) await withLibrary(to, ({ transfers }) => transfers.put(sittingId, parts, whenRecited(note)));
  if (to !== from) await withLibrary(from, ({ transfers }) => transfers.withdraw(sittingId));
  // With no summary, the row is sure to be written.
  await readParts(tools, { ...note, holderId: to, isFiled: 1, summary: null });
}
