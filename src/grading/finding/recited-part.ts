import type { WordPosition } from '../../quran';
import { isWord } from '../align/slots';
import type { Evidence } from '../evidence/evidence';
import type { CalibratedSlot } from '../evidence/passes';
import type { Pipeline } from '../pipeline';
import type { Transcript } from '../transcript';
import { Continuity } from './continuity';

/**
 * In the running score that finds where the recitation ends, a word that follows on adds 1 and any other costs this.
 */
const DEPARTURE = 0.5;
/** More added words than this, before the first word or after the last, are taken as talk and are not marked. */
const MAX_EDGE_EXTRAS = 2;
/** Leaving out this many of the first ayah's words counts as starting later. Leaving out fewer is a mistake. */
const MIN_BEFORE_START = 3;

const isSaidWord = (slot: CalibratedSlot) => isWord(slot) && !!slot.said;

/** The slots that follow on from the word before, up to where the reciter stopped, talked, or took up another passage. */
function followingOn(transcript: Transcript, slots: CalibratedSlot[]): CalibratedSlot[] {
  const continuity = new Continuity(transcript);
  const following: CalibratedSlot[] = [];
  let [sum, bestSum, bestCount] = [0, 0, 0];
  for (const slot of slots) {
    if (continuity.add(slot)) {
      following.push(slot);
      if (++sum > bestSum) [bestSum, bestCount] = [sum, following.length];
    } else if (following.length > 0 && (slot.kind === 'insertion' || slot.kind === 'substitution')) sum -= DEPARTURE;
  }
  return following.slice(0, bestCount);
}

/** The position after the last ayah that was recited. An ayah counts if two of its words were said, or half of them. */
function endOfRecital({ words, start }: Transcript, following: CalibratedSlot[]): number {
  const said = new Set(following.map(({ position }) => position));
  const ayahAround = (position: WordPosition) => {
    const from = position - words[position]!.wordIndex + 1;
    let to = position + 1;
    while ((words[to]?.wordIndex ?? 1) > 1) to++;
    return { to, length: to - from, saidCount: [...said].filter((each) => each >= from && each < to).length };
  };
  for (const position of [...said].sort((a, b) => b - a)) {
    const { to, length, saidCount } = ayahAround(position);
    if (saidCount >= Math.min(2, length / 2)) return to;
  }
  return ayahAround(start).to;
}

/**
 * The evidence for the ayahs that were recited, from all that was found in a take. Whatever came afterwards is left
 * out, since the aligner takes any of its words that it can for another pass over the text.
 */
export function recitedPart(pipeline: Pipeline, slots: CalibratedSlot[]): Evidence {
  const { transcript } = pipeline;
  const following = followingOn(transcript, slots);
  const end = endOfRecital(transcript, following);
  const lastRight = following.findLast(({ position }) => position < end);
  let count = lastRight ? slots.indexOf(lastRight) + 1 : slots.length;
  // The last ayah may end in mistakes.
  for (let i = count, at = lastRight?.position ?? 0; i < slots.length; i++) {
    const slot = slots[i]!;
    if (slot.position <= at || slot.position >= end) break;
    if (isSaidWord(slot)) [at, count] = [slot.position, i + 1];
  }
  const afterwards = slots.slice(count).filter(({ kind }) => kind !== 'aside' && kind !== 'deletion');
  const firstWord = Math.max(0, slots.findIndex(isSaidWord));
  const before = slots.slice(0, firstWord).filter(({ kind }) => kind === 'insertion');
  const kept = [
    ...slots.slice(0, count).filter((each) => before.length <= MAX_EDGE_EXTRAS || !before.includes(each)),
    ...(afterwards.length <= MAX_EDGE_EXTRAS ? afterwards.filter(({ kind }) => kind === 'insertion') : []),
  ];

  const wordsBeforeStart = (slots[firstWord]?.position ?? transcript.start) - transcript.start;
  return {
    ...pipeline.evidence({ ...transcript, end }, kept),
    ...(wordsBeforeStart >= MIN_BEFORE_START && { wordsBeforeStart }),
  };
}
