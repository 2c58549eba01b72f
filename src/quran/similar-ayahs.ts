import { ayahEntries, pronunciations } from './pronunciation';
import { concordance } from './similar';
import { ayahAt, ayahIndex, type AyahRef } from './surahs';

export interface LookAlike {
  ayah: AyahRef;
  identical: boolean;
}

const MAX_COMPARED = 60;
const MAX_LISTED = 12;
/** Two ayahs are alike if this share of their words is in both, in order, or else if so many words in a row are. */
const ALIKE_SHARE = 0.6;
const ALIKE_RUN = 5;

/** Each word as it sounds alone, so that neither its neighbours nor its spelling make it differ. */
const soundsOf = ({ surah, ayah }: AyahRef): string[] =>
  ayahEntries(surah, ayah).map((entry) => {
    const { startingOnset, stem, pausalEnding } = pronunciations(entry)[0]!;
    return startingOnset + stem + pausalEnding;
  });

/** The indexes of the words of a longest common subsequence. */
function commonWords(a: string[], b: string[]): [number, number][] {
  const width = b.length + 1;
  const longest = new Uint8Array((a.length + 1) * width);
  for (let i = a.length - 1; i >= 0; i--) {
    for (let j = b.length - 1, at = i * width + j; j >= 0; j--, at--) {
      longest[at] = a[i] === b[j] ? longest[at + width + 1]! + 1 : Math.max(longest[at + width]!, longest[at + 1]!);
    }
  }
  const common: [number, number][] = [];
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    if (a[i] === b[j]) common.push([i++, j++]);
    else if (longest[(i + 1) * width + j]! >= longest[i * width + j + 1]!) i++;
    else j++;
  }
  return common;
}

function longestRun(common: [number, number][]): number {
  let [run, longest] = [0, 0];
  common.forEach(([i, j], n) => {
    run = common[n - 1]?.[0] === i - 1 && common[n - 1]?.[1] === j - 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}

/** For each word of each ayah, whether the other lacks it there. */
export function differenceBetween(a: AyahRef, b: AyahRef): [boolean[], boolean[]] {
  // Where words change places, either may be called the one that moved. The choice must not depend on the order asked in.
  if (ayahIndex(a.surah, a.ayah) > ayahIndex(b.surah, b.ayah)) {
    const [ofB, ofA] = differenceBetween(b, a);
    return [ofA, ofB];
  }
  const [first, second] = [soundsOf(a), soundsOf(b)];
  const differs: [boolean[], boolean[]] = [first.map(() => true), second.map(() => true)];
  for (const [i, j] of commonWords(first, second)) differs[0][i] = differs[1][j] = false;
  return differs;
}

export const areIdentical = (a: AyahRef, b: AyahRef): boolean => soundsOf(a).join(' ') === soundsOf(b).join(' ');

/** The ayahs that a memoriser may confuse with this one, the most alike first. */
export function lookAlikesOf(ref: AyahRef): LookAlike[] {
  const own = soundsOf(ref);
  return concordance()
    .sharingPairsWith(ref)
    .slice(0, MAX_COMPARED)
    .flatMap((index) => {
      const ayah = ayahAt(index);
      const other = soundsOf(ayah);
      const common = commonWords(own, other);
      const share = (2 * common.length) / (own.length + other.length);
      const alike = share === 1 || (share >= ALIKE_SHARE && common.length > 1) || longestRun(common) >= ALIKE_RUN;
      return alike ? [{ ayah, index, share }] : [];
    })
    .sort((a, b) => b.share - a.share || a.index - b.index)
    .slice(0, MAX_LISTED)
    .map(({ ayah, share }) => ({ ayah, identical: share === 1 }));
}
