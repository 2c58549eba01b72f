import { isWord } from '../align/slots';
import type { Evidence } from '../evidence/evidence';
import type { CalibratedSlot } from '../evidence/passes';
import type { Listener } from '../listener';
import type { Script } from '../script';
import { Continuity } from './continuity';

/** What a word that is not the text's takes from the case that the recitation goes on. A word that follows on adds 1. */
const DEPARTURE = 0.5;
/** More added words than this before the first word or after the last are talk, and no slip. */
const MAX_EDGE_EXTRAS = 2;
/** To leave out fewer of the first ayah's words than this is a mistake, and more a choice of where to start. */
const MIN_BEFORE_START = 3;

const isSaidWord = (slot: CalibratedSlot) => isWord(slot) && !!slot.said;

/** The slots that follow on from the word before, up to where the reciter stopped, talked, or took up another passage. */
function followingOn(script: Script, slots: CalibratedSlot[]): CalibratedSlot[] {
  const continuity = new Continuity(script);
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

/** The position after the last ayah that was recited. One word of an ayah is chance, unless that is half of it. */
function endOfRecital({ words, start }: Script, following: CalibratedSlot[]): number {
  const said = new Set(following.map(({ position }) => position));
  const ayahAround = (position: number) => {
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
export function recitedPart(listener: Listener, slots: CalibratedSlot[]): Evidence {
  const { script } = listener;
  const following = followingOn(script, slots);
  const end = endOfRecital(script, following);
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

  const wordsBeforeStart = (slots[firstWord]?.position ?? script.start) - script.start;
  return {
    ...listener.evidence({ ...script, end }, kept),
    ...(wordsBeforeStart >= MIN_BEFORE_START && { wordsBeforeStart }),
  };
}
