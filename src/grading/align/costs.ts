import { concordance, type WordPosition } from '../../quran';
import { startsAyah, type Transcript } from '../transcript';

/** The cost of each kind of arc, in nats. They only steer the alignment: what is marked is decided by rescoring. */
export const COSTS = {
  insertion: 11,
  /** For each further inserted word, and for one that follows the previous one somewhere in the Quran. */
  nextInsertion: 9,
  phraseInsertion: 3,
  skip: 7,
  /** For each of the first few words of a skip that is not of whole ayahs. */
  skippedWord: 1,
  goBack: 10,
  goBackAfterBreath: 4,
  /** For each nat of the logarithm of a jump's length, so that a refrain is followed to its nearest repeat. */
  distance: 2,
  falseStart: 8,
  /** For each second. */
  pauseInWord: 5,
  leavePassage: 6,
  wordAway: 0.3,
  /** Reciting only what lies around the passage. High, so that a look-alike nearby is taken as a drift. */
  missPassage: 18,
  aside: 2,
  asideMidPassage: 14,
};

/** Where a hypothesis is between two words. */
export interface Place {
  position: WordPosition;
  /** The position after the furthest word that has been said. */
  furthest: WordPosition;
  /** How many words have been inserted since the last word of the text. */
  inserted: number;
}

export const insertionCost = (previous: number | undefined, word: number): number =>
  previous === undefined
    ? COSTS.insertion
    : concordance().hasPair(previous, word)
      ? COSTS.phraseInsertion
      : COSTS.nextInsertion;

/** The first word that a jump forward leaves out. Returning to the furthest point leaves out nothing. */
export const firstSkipped = ({ position, furthest }: Omit<Place, 'inserted'>, to: WordPosition): number =>
  to >= furthest ? Math.max(position, furthest) : position;

function skipCost(transcript: Transcript, place: Place, to: WordPosition): number {
  const from = firstSkipped(place, to);
  // Each inserted word may have been said in place of a skipped one, and has been paid for.
  const count = to - from - place.inserted;
  if (count <= 0) return 0;
  const words = startsAyah(transcript, from) && startsAyah(transcript, to) ? 0 : Math.min(count, 5);
  return COSTS.skip + COSTS.distance * Math.log(count) + COSTS.skippedWord * words;
}

/** The cost of saying the word at `to` next. */
export function jumpCost(transcript: Transcript, place: Place, to: WordPosition, afterBreath: boolean): number {
  const { start, end } = transcript;
  const from = place.position;
  const leaves = (from >= start && to < start) || (from <= end && to >= end);
  const away = Math.max(start - to, to - end);
  const leaving = leaves ? COSTS.leavePassage + Math.min(away * COSTS.wordAway, COSTS.missPassage) : 0;
  const missesStart = (from < start && to > start) || (from === start && to >= end);
  if (to >= from)
    return skipCost(transcript, place, to) + leaving + (missesStart && place.furthest <= start ? COSTS.missPassage : 0);
  const distance = (COSTS.distance * Math.log(from - to)) / (startsAyah(transcript, to) ? 4 : 1);
  return (afterBreath || to === from - 1 ? COSTS.goBackAfterBreath : COSTS.goBack) + distance + leaving;
}

/** With `openEnded`, the reciter may stop after any ayah. */
export function asideCost(transcript: Transcript, position: WordPosition, openEnded: boolean): number {
  const atEdge =
    position === transcript.start ||
    position === transcript.end ||
    (startsAyah(transcript, position) && (openEnded || transcript.words[position]?.ayah === 1));
  return atEdge ? COSTS.aside : COSTS.asideMidPassage;
}

/** The cost of ending the take here. */
export function stopCost(transcript: Transcript, place: Place, openEnded: boolean): number {
  const { start, end } = transcript;
  if (place.position < end && !(openEnded && place.position > start))
    return (
      skipCost(transcript, place, end) +
      (Math.max(place.furthest, place.position + place.inserted) <= start ? COSTS.missPassage : 0)
    );
  return startsAyah(transcript, place.position + place.inserted) ? 0 : COSTS.leavePassage;
}
