import { indexOfAyah, sameAyah, wordOfKey, type AyahRef, type WordIndex, type WordKey, type WordRef } from '../quran';
import { OUTCOME, type Day } from '../revision';
import type { Db } from './schema';

/** How one ayah has gone, in the recitations that count. */
export interface AyahHistory {
  recited: number;
  withMistakes: number;
  /** Each word that was ever wrong, missed or prompted, in the ayah's order. */
  words: { wordIndex: WordIndex; slips: number; lastDay: Day }[];
}

export async function ayahHistory(db: Db, ayah: AyahRef): Promise<AyahHistory> {
  const index = indexOfAyah(ayah);
  const rows = await db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(['day', 'startIndex', 'outcomes', 'slips', 'prompts'])
    .where('counts', '=', 1)
    .where('startIndex', '<=', index)
    .where('endIndex', '>=', index)
    .orderBy('createdAt')
    .execute();
  const attempts = rows
    .map((row) => ({ ...row, outcome: row.outcomes[index - row.startIndex] ?? OUTCOME.unreached }))
    .filter(({ outcome }) => outcome !== OUTCOME.unreached);

  const words = new Map<WordIndex, AyahHistory['words'][number]>();
  for (const { day, slips, prompts } of attempts) {
    const slipped = [...(JSON.parse(slips) as WordKey[]).map(wordOfKey), ...(JSON.parse(prompts) as WordRef[])];
    for (const wordIndex of new Set(slipped.flatMap((word) => (sameAyah(word, ayah) ? word.wordIndex : [])))) {
      words.set(wordIndex, { wordIndex, slips: (words.get(wordIndex)?.slips ?? 0) + 1, lastDay: day });
    }
  }
  return {
    recited: attempts.length,
    withMistakes: attempts.filter(({ outcome }) => outcome === OUTCOME.mistake).length,
    words: [...words.values()].sort((a, b) => a.wordIndex - b.wordIndex),
  };
}
