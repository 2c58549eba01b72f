import { passageBetween, sameAyah } from '../../quran';
import type { Judged } from '../caution';
import type { Evidence } from '../evidence';
import { Passes } from '../passes';
import type { Script } from '../script';
import { Transcript } from '../transcript';

/** What a word that is not the text's takes from the case that the recitation goes on. A word that follows on adds 1. */
const DEPARTURE = 0.5;
/** The follower can take almost any sound for the next word. */
const LEAST_CONFIDENCE = 0.2;
/** More added words than this before the first word or after the last are talk, and no slip. */
const MOST_EDGE_EXTRAS = 2;
/** To leave out fewer of the first ayah's words than this is a mistake, and more a choice of where to start. */
const FEWEST_BEFORE_START = 3;

const isWord = ({ kind }: Judged) => kind === 'text' || kind === 'other';

/** The findings that follow on from the word before, up to where the reciter stopped, talked, or took up another surah. */
function followingOn({ words, start, end }: Script, findings: Judged[]): Judged[] {
  const following: Judged[] = [];
  let [expected, furthest] = [start, start];
  let [sum, bestSum, bestCount] = [0, 0, 0];
  for (const finding of findings) {
    const { kind, position } = finding;
    if (kind === 'extra' || kind === 'other') sum -= following.length > 0 ? DEPARTURE : 0;
    if (!isWord(finding)) continue;
    const isHeard = kind === 'text' && finding.confidence >= LEAST_CONFIDENCE;
    if (isHeard && position === expected && position >= start && position < end) {
      const [from, to] = [words[furthest]!, words[position]!];
      // To leave out all that comes before another surah is a choice, unless that is no more than an ayah.
      const tookUpAnother = to.surah > from.surah && !sameAyah(from, words[position - to.wordIndex]!);
      if (tookUpAnother && following.length > 0) break;
      following.push(finding);
      if (++sum > bestSum) [bestSum, bestCount, furthest] = [sum, following.length, Math.max(furthest, position + 1)];
    }
    expected = position + 1;
  }
  return following.slice(0, bestCount);
}

/** The position after the last ayah that was recited. One word of an ayah is chance, unless that is half of it. */
function endOfRecital({ words, start }: Script, following: Judged[]): number {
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
 * out, since the follower takes any of its words that it can for another pass over the text.
 */
export function recitedPart(
  whole: Evidence,
  script: Script,
  findings: Judged[],
  msAt: (frame: number) => number,
): Evidence {
  const following = followingOn(script, findings);
  const end = endOfRecital(script, following);
  const lastRight = following.findLast(({ position }) => position < end);
  let count = lastRight ? findings.indexOf(lastRight) + 1 : findings.length;
  // The last ayah may end in mistakes.
  for (let i = count, at = lastRight?.position ?? 0; i < findings.length; i++) {
    const finding = findings[i]!;
    if (finding.position <= at || finding.position >= end) break;
    if (isWord(finding)) [at, count] = [finding.position, i + 1];
  }
  const afterwards = findings.slice(count).filter(({ kind }) => kind !== 'aside' && kind !== 'skipped');
  const firstWord = Math.max(0, findings.findIndex(isWord));
  const before = findings.slice(0, firstWord).filter(({ kind }) => kind === 'extra');
  const kept = [
    ...findings.slice(0, count).filter((each) => before.length <= MOST_EDGE_EXTRAS || !before.includes(each)),
    ...(afterwards.length <= MOST_EDGE_EXTRAS ? afterwards.filter(({ kind }) => kind === 'extra') : []),
  ];

  const recited = { ...script, end };
  const passes = new Passes(recited);
  for (const finding of kept) passes.add(finding);
  passes.finish();
  const transcript = new Transcript(recited, passes, msAt);
  const wordsBeforeStart = (findings[firstWord]?.position ?? script.start) - script.start;
  return {
    ...whole,
    ...(wordsBeforeStart >= FEWEST_BEFORE_START && { wordsBeforeStart }),
    passage: passageBetween(whole.passage.start, script.words[end - 1]),
    words: transcript.words(),
    extras: transcript.extras(),
    drifts: transcript.drifts(),
  };
}
