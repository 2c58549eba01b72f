import { formsOf, lettersOf } from '../../quran';
import type { Mode } from '../types';

/** Letters that accents confuse. Medium and Easy hear each group as one letter: the app checks memory, not articulation. */
export const SIMILAR_LETTERS = ['sSv', 'tT', 'zVZ', 'hH', '23', 'kq', 'dD'];
const EASY_SLIP_FROM_LETTERS = 4;

const MERGED = new Map(SIMILAR_LETTERS.flatMap((group) => [...group].map((letter) => [letter, group[0]])));
export const mergeSimilar = (letters: string): string =>
  [...letters].map((letter) => MERGED.get(letter) ?? letter).join('');

export function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, j) => j);
  for (let i = 1; i <= a.length; i++) {
    const next = [i];
    for (let j = 1; j <= b.length; j++) {
      next[j] = Math.min(row[j]! + 1, next[j - 1]! + 1, row[j - 1]! + Number(a[i - 1] !== b[j - 1]));
    }
    row = next;
  }
  return row[b.length]!;
}

export const swapsPronoun = (a: string, b: string) =>
  (a.endsWith('hA') && b.endsWith('h')) || (a.endsWith('h') && b.endsWith('hA'));

/** Whether a mode accepts these letters for a word of the pronunciation table. */
export function accepts(mode: Mode, entry: number, heard: string): boolean {
  const forms = formsOf(entry);
  const written = forms.map((form) => form.letters);
  if (written.includes(heard)) return true;
  if (heard === '' || written.some((letters) => swapsPronoun(letters, heard))) return false;
  const asSounded = [...written, ...forms.map((form) => lettersOf(form.sounds))];
  if (mode === 'hard') return asSounded.includes(heard);
  const merged = mergeSimilar(heard);
  if (asSounded.some((letters) => mergeSimilar(letters) === merged)) return true;
  return (
    mode === 'easy' &&
    written.some(
      (letters) => letters.length >= EASY_SLIP_FROM_LETTERS && editDistance(mergeSimilar(letters), merged) <= 1,
    )
  );
}
