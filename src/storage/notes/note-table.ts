import { sql } from 'kysely';
import type { Register } from '../household/register';
import { anyOf } from '../many-rows';
import type { Note, NoteRow } from './note';

const toRow = (note: Note): NoteRow => ({
  ...note,
  named: JSON.stringify(note.named),
  summary: JSON.stringify(note.summary),
});

const toNote = (row: NoteRow): Note => ({
  ...row,
  named: JSON.parse(row.named) as Note['named'],
  summary: JSON.parse(row.summary) as Note['summary'],
});

/** The inbox's rows in the register. One stays after its note has left the list, so that its file is known again. */
export class NoteTable {
  constructor(private readonly db: Register['db']) {}

  /** In the order in which they were added: those that are not done, and those that were done lately. */
  async listed(doneSince: number): Promise<Note[]> {
    const rows = await this.all()
      .where((eb) =>
        eb.or([eb.or({ reviewedAt: null, holderId: null, isFiled: 0 }), eb('reviewedAt', '>=', doneSince)]),
      )
      .execute();
    return rows.map(toNote);
  }

  async withFile(sha256: string): Promise<Note[]> {
    return (await this.all().where('sha256', '=', sha256).where('status', '!=', 'failed').execute()).map(toNote);
  }

  async get(id: string): Promise<Note | undefined> {
    return (await this.all().where('id', '=', id).execute()).map(toNote)[0];
  }

  async isEmpty(): Promise<boolean> {
    return !(await this.all().limit(1).executeTakeFirst());
  }

  async put(note: Note): Promise<Note> {
    const row = toRow(note);
    await this.db
      .insertInto('note')
      .values(row)
      .onConflict((conflict) => conflict.doUpdateSet(row))
      .execute();
    return note;
  }

  async remove(id: string): Promise<void> {
    await this.db.deleteFrom('note').where('id', '=', id).execute();
  }

  async removeAll(): Promise<void> {
    await this.db.deleteFrom('note').execute();
  }

  /** A profile that has gone took its recitations with it. A note that had not reached it is nobody's again. */
  async forgetProfilesBut(profileIds: readonly string[]): Promise<void> {
    await this.db.deleteFrom('note').where('holderId', 'not in', anyOf(profileIds)).execute();
    await this.db
      .updateTable('note')
      .set({ profileId: null })
      .where('profileId', 'not in', anyOf(profileIds))
      .execute();
  }

  private all() {
    return this.db
      .selectFrom('note')
      .selectAll()
      .orderBy(sql`rowid`);
  }
}
