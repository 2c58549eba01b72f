import { partHolding } from '../../quran/surahs';
import type { SeedChain } from './seed-chains';
import type { SoundText } from './sound-text';
import type { HeardSound } from './sounds';

/** In nats, as the sounds' fits are. */
const COSTS = {
  addedSound: 2.5,
  droppedSound: 2,
  /** The cost of beginning at an ayah other than a surah's first. */
  midSurah: 2,
  midSurahAfterBasmala: 5,
  /** The cost of beginning within an ayah is 1 for each sound skipped, up to this. */
  midAyah: 6,
  unfinishedAyah: 3,
};
/** How far an alignment may reach past its seed chain: in sounds before and after it, and in shift. */
const BEFORE = 40;
const AFTER = 16;
const SLACK = 5;

/** How well a stretch of the take is explained by a stretch of the text. */
export interface Match {
  /** In nats over chance. */
  score: number;
  /** The part of the text in which it begins, and how many of that part's sounds come before. */
  part: number;
  passedOver: number;
  /** Whether it reaches the end of a part. */
  finished: boolean;
  /** The numbers of its first sound, and of the one after its last. */
  from: number;
  to: number;
}

/** The best banded local alignment along a seed chain. `sounds[0]` is the sound numbered `oldest`. */
export function align(
  text: SoundText,
  chain: SeedChain,
  sounds: HeardSound[],
  oldest: number,
  afterBasmala: boolean,
): Match {
  const from = Math.max(oldest, chain.firstSound - BEFORE);
  const to = Math.min(oldest + sounds.length, chain.lastSound + AFTER);
  const width = chain.mostShift - chain.leastShift + 2 * SLACK + 1;
  const origin = from + chain.leastShift - SLACK;

  const length = to - from + width;
  const codes = new Uint8Array(length);
  const begin = new Float32Array(length).fill(-Infinity);
  const end = new Float32Array(length).fill(-COSTS.unfinishedAyah);
  const { starts, kinds } = text;
  const midSurah = afterBasmala ? COSTS.midSurahAfterBasmala : COSTS.midSurah;
  let part = partHolding(starts, Math.max(0, origin)) - 1;
  for (let at = Math.max(0, -origin); at < length && origin + at < text.sounds.length; at++) {
    if (origin + at === starts[part + 1]) part++;
    codes[at] = text.sounds.charCodeAt(origin + at);
    begin[at] = -(kinds[part] === 'ayah' ? midSurah : 0) - Math.min(origin + at - starts[part]!, COSTS.midAyah);
    if (origin + at + 1 === starts[part + 1]) end[at] = 0;
  }

  // Cell k of a row: the best alignment that ends with this sound and the text at row + k, and the cell where it began.
  const scores = new Float32Array(width + 1).fill(-Infinity);
  const began = new Int32Array(width + 1);
  const { addedSound, droppedSound } = COSTS;
  let [bestScore, bestBegan, bestRow, bestAt] = [-Infinity, 0, 0, 0];
  for (let row = 0; row < to - from; row++) {
    const { fits } = sounds[from - oldest + row]!;
    let left = -Infinity;
    let leftBegan = 0;
    for (let k = 0, at = row; k < width; k++, at++) {
      let score = scores[k]!;
      let start = began[k]!;
      if (begin[at]! > score) {
        score = begin[at]!;
        start = row * width + k;
      }
      score += fits[codes[at]!]!;
      if (scores[k + 1]! - addedSound > score) {
        score = scores[k + 1]! - addedSound;
        start = began[k + 1]!;
      }
      if (left - droppedSound > score) {
        score = left - droppedSound;
        start = leftBegan;
      }
      scores[k] = left = score;
      began[k] = leftBegan = start;
      if (score + end[at]! <= bestScore) continue;
      bestScore = score + end[at]!;
      bestBegan = start;
      bestRow = row;
      bestAt = at;
    }
  }

  const firstRow = Math.floor(bestBegan / width);
  const place = origin + firstRow + (bestBegan % width);
  part = partHolding(starts, place) - 1;
  return {
    score: bestScore,
    part,
    passedOver: place - starts[part]!,
    finished: end[bestAt] === 0,
    from: from + firstRow,
    to: from + bestRow + 1,
  };
}
