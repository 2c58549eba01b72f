import { ayahAt, TOTAL_AYAHS, type AyahRef } from '../../quran';
import type { Frame, Recogniser } from '../../recognition';
import { align, type Match } from './alignment';
import { SeedChains } from './seed-chains';
import { soundText } from './sound-text';
import { greedyDecoder, type HeardSound } from './sounds';

/** Scores, in nats over chance. A word is worth about 10. */
const SCORES = {
  /** The score that settles a place during the take, and the margin that it needs over every other place. */
  sure: 32,
  margin: 14,
  /** The least score for a candidate, and how close to the best one it must be. */
  least: 12,
  near: 5,
  /** Most takes of a few words are of the surahs that are learnt first, which are a hundredth of the ayahs. */
  leastIfLearntFirst: 6,
  /** The least score for a candidate that is offered during the take. */
  offer: 22,
};
/** Talk holds words of the Quran too, so a match that is not sure needs this much more for each sound it leaves out. */
const UNEXPLAINED_SOUND = 0.3;
const MAX_ALIGNED = 40;
/** What is older is forgotten, so that memory stays flat however long nothing is found. */
export const REMEMBERED_MS = 90_000;
const REMEMBERED_SOUNDS = 320;
/** After this many sounds that add nothing to it, a phrase is over. */
const PHRASE_OVER_SOUNDS = 4;
/** A reciter who skips or goes back in the first words has begun at most this many ayahs before. */
const NEARBY_AYAHS = 3;
/** A word or two. */
const FEW_SOUNDS = 12;
/** A gap between two sounds that counts as a breath. */
const BREATH_MS = 600;
/** Replay starts this long before the first sound, for any that the model dropped. */
const LEAD_IN_MS = 2000;

/** Where a recitation begins, in the text and in the take. */
export interface Start {
  ayah: AyahRef;
  frame: number;
}

export interface Search {
  /** The places that fit about equally well, the likeliest first. */
  starts: Start[];
  /** Only one place fits, by a margin that more words would not overturn. */
  settled: boolean;
  /** Enough was said to show that it is one of them. */
  isSure: boolean;
}

const isAyah = ({ part }: Match) => part < TOTAL_AYAHS;
/** Al-Fatiha and the last ten surahs. */
const isLearntFirst = (part: number) => ayahAt(part).surah === 1 || ayahAt(part).surah >= 105;

/** Finds where in the Quran a take begins, from its frames. */
export class Finder {
  private readonly text = soundText();
  private readonly decodeFrame: ReturnType<typeof greedyDecoder>;
  private readonly frameMs: number;
  private chains = new SeedChains(this.text);
  /** Since the last opening phrase. The first is numbered `oldest`. */
  private readonly sounds: HeardSound[] = [];
  private oldest = 0;
  private readonly firstFrame: number;
  private frameCount: number;
  /** The last opening phrase, the frame to replay it from, its last frame, and the number of the sound after it. */
  private opening: { isBasmala: boolean; frame: number; lastFrame: number; to: number } | undefined;
  /** Undefined once more has been heard. */
  private matches: Match[] | undefined;

  /** `firstFrame` is the number, within the take, of the first frame that it will hear. */
  constructor({ vocabulary, frameMs }: Pick<Recogniser, 'vocabulary' | 'frameMs'>, firstFrame = 0) {
    this.frameCount = this.firstFrame = firstFrame;
    this.decodeFrame = greedyDecoder(vocabulary);
    this.frameMs = frameMs;
  }

  hear(frame: Pick<Frame, 'logProbs'>): void {
    const sound = this.decodeFrame(frame, this.frameCount++);
    const firstKept = this.frameCount - REMEMBERED_MS / this.frameMs;
    if (sound) {
      this.chains.hear(sound.likeliest, this.oldest + this.sounds.length);
      this.sounds.push(sound);
      this.matches = undefined;
    }
    if (this.sounds.length > REMEMBERED_SOUNDS || (this.sounds[0] && this.sounds[0].frame < firstKept)) {
      this.sounds.shift();
      this.oldest++;
      this.matches = undefined;
    }
  }

  /** Call it every half second or so. With `ended`, it makes the best of what there is. */
  search(ended = false): Search {
    const matches = (this.matches ??= this.matchPastOpenings());
    const [best, second] = matches;
    const needed = (part: number) =>
      !ended ? SCORES.offer : isLearntFirst(part) ? SCORES.leastIfLearntFirst : SCORES.least;
    const explains = ({ score, from, to, part }: Match) =>
      score >= SCORES.sure || score - UNEXPLAINED_SOUND * (this.sounds.length - (to - from)) >= needed(part);
    if (!best || !isAyah(best) || !explains(best)) {
      const onlyBasmala = this.opening?.isBasmala && this.sounds.length < FEW_SOUNDS;
      const starts = ended && onlyBasmala ? [{ ayah: ayahAt(0), frame: this.opening!.frame }] : [];
      return { starts, settled: false, isSure: false };
    }
    const near = matches.filter((match) => isAyah(match) && match.score >= best.score - SCORES.near);
    return {
      starts: near.map((match) => this.startOf(match, matches)),
      isSure: best.score >= SCORES.sure,
      settled: best.score >= SCORES.sure && best.score - (second?.score ?? 0) >= SCORES.margin,
    };
  }

  /** The best match for each ayah, the best first. None unless some place is worth naming. */
  placesHeard(): Match[] {
    return this.search(true).starts.length > 0 ? this.matches!.filter(isAyah) : [];
  }

  /** The best match for each part, the best first. An isti'adha or a basmala that is over is set aside first. */
  private matchPastOpenings(): Match[] {
    const { text, sounds, oldest } = this;
    const matches = this.chains
      .ranked(oldest)
      .slice(0, MAX_ALIGNED)
      .map((chain) => align(text, chain, sounds, oldest, !!this.opening?.isBasmala))
      .sort((a, b) => b.score - a.score || a.part - b.part)
      .filter((match, i, all) => all.findIndex(({ part }) => part === match.part) === i);
    const [best] = matches;
    if (!best || isAyah(best) || best.score < SCORES.least) return matches;
    if (!best.finished && oldest + sounds.length - best.to < PHRASE_OVER_SOUNDS) return matches;

    const isBasmala = text.kinds[best.part] === 'basmala';
    this.opening = { isBasmala, frame: this.leadIn(best), lastFrame: sounds[best.to - oldest - 1]!.frame, to: best.to };
    sounds.splice(0, best.to - oldest);
    this.oldest = best.to;
    this.chains = new SeedChains(text);
    sounds.forEach(({ likeliest }, i) => this.chains.hear(likeliest, best.to + i));
    return this.matchPastOpenings();
  }

  private startOf(match: Match, matches: Match[]): Start {
    const earlier = matches.find(
      ({ part, score, to }) =>
        part < match.part && part >= match.part - NEARBY_AYAHS && score >= SCORES.least && to <= match.from + 2,
    );
    if (earlier) return this.startOf(earlier, matches);
    const { opening } = this;
    if (match.part === 1 && opening?.isBasmala && match.from - match.passedOver - opening.to < FEW_SOUNDS)
      return { ayah: ayahAt(0), frame: opening.frame };
    return { ayah: ayahAt(match.part), frame: this.leadIn(match) };
  }

  /** The frame to replay from: early enough for words that were not recognised, but after any talk. */
  private leadIn({ from, passedOver }: Match): number {
    const { sounds, opening, frameMs } = this;
    const isAfterBreath = (i: number) => (sounds[i]!.frame - sounds[i - 1]!.frame) * frameMs >= BREATH_MS;
    const first = Math.max(0, from - this.oldest - 2 * passedOver);
    const earliest = Math.max(0, first - FEW_SOUNDS);
    let start = first;
    while (start > earliest && !isAfterBreath(start)) start--;
    if (start === 0 && opening?.to === this.oldest && (sounds[0]!.frame - opening.lastFrame) * frameMs < BREATH_MS)
      return opening.frame;
    if (start > 0 && !isAfterBreath(start)) start = first;
    const silentFrom = start > 0 ? sounds[start - 1]!.frame + 2 : (opening?.lastFrame ?? this.firstFrame - 2) + 2;
    return Math.min(
      sounds[start]!.frame,
      Math.max(silentFrom, sounds[start]!.frame - Math.round(LEAD_IN_MS / frameMs)),
    );
  }
}
