import type { JudgedMark } from '../../grading';
import { ayahWords, sameAyah, wordKey, type AyahRef, type WordRef } from '../../quran';

export type RemarkKind = 'wrong' | 'missed' | 'extra' | 'ending' | 'prompted' | 'overruled';

export interface Remark extends AyahRef {
  kind: RemarkKind;
  words: string[];
  heard: string | null;
}

function kindOf(mark: JudgedMark, prompted: ReadonlySet<number>): RemarkKind | null {
  if (mark.type !== 'ok') return mark.type;
  // A teacher will want to hear for themselves what the pupil says was right.
  if (mark.overruled) return 'overruled';
  if (mark.endingWrong) return 'ending';
  return prompted.has(wordKey(mark)) && !mark.added ? 'prompted' : null;
}

/** What a teacher would note down. Words that were missed one after another in an ayah are one remark. */
export function remarksOn(marks: readonly JudgedMark[], prompts: readonly WordRef[]): Remark[] {
  const prompted = new Set(prompts.map(wordKey));
  const remarks: Remark[] = [];
  for (const [index, mark] of marks.entries()) {
    const kind = kindOf(mark, prompted);
    if (!kind) continue;
    const { surah, ayah, wordIndex } = mark;
    const words = mark.added ? [] : ayahWords(surah, ayah).slice(wordIndex - 1, wordIndex);
    const before = marks[index - 1];
    if (kind === 'missed' && before?.type === 'missed' && sameAyah(before, mark)) remarks.at(-1)!.words.push(...words);
    else {
      const isOtherWord = mark.added || (kind === 'wrong' && !mark.overruled);
      remarks.push({ surah, ayah, kind, words, heard: isOtherWord ? mark.heard : null });
    }
  }
  return remarks;
}
