import { ayahAt, indexOfAyah, type AyahRef } from '../quran';
import type { Db } from './schema';

/** In the order of the mushaf. */
export async function bookmarks(db: Db): Promise<AyahRef[]> {
  const rows = await db.selectFrom('bookmark').select('ayahIndex').orderBy('ayahIndex').execute();
  return rows.map(({ ayahIndex }) => ayahAt(ayahIndex));
}

export async function setBookmark(trx: Db, ayah: AyahRef, marked: boolean): Promise<void> {
  const ayahIndex = indexOfAyah(ayah);
  if (marked) await trx.replaceInto('bookmark').values({ ayahIndex }).execute();
  else await trx.deleteFrom('bookmark').where('ayahIndex', '=', ayahIndex).execute();
}
