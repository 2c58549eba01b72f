import { lastWordOf, type PageLine } from './page';
import { PARA_QUARTERS, PARAS, rukuInSurah, RUKUS } from './paras';
import { indexOfAyah, sameAyah } from './passage';
import { wordsAt } from './spans';

/** The end of a ruku, by its number in the surah, or of a para's first, second or third quarter. */
export interface MarginSign {
  kind: 'ruku' | 'quarter';
  number: number;
}

/** How an IndoPak print marks a line. */
export function marginOf(line: PageLine): { startsPara: boolean; signs: MarginSign[] } {
  const signs: MarginSign[] = [];
  let startsPara = false;
  for (const item of line.kind === 'text' ? line.items : []) {
    if (item.kind !== 'word') continue;
    const { surah, ayah } = item;
    if (item.wordIndex === 1 && surah > 1)
      startsPara ||= sameAyah(PARAS.passage(PARAS.holding(surah, ayah)).start, item);
    if (lastWordOf(item) < wordsAt(indexOfAyah(item))) continue;
    const [ruku, quarter] = [RUKUS.holding(surah, ayah), PARA_QUARTERS.holding(surah, ayah)];
    if (sameAyah(RUKUS.passage(ruku).end, item)) signs.push({ kind: 'ruku', number: rukuInSurah(ruku) });
    if (quarter % 4 > 0 && sameAyah(PARA_QUARTERS.passage(quarter).end, item))
      signs.push({ kind: 'quarter', number: quarter % 4 });
  }
  return { startsPara, signs };
}
