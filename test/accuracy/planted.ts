import { altered, anyWord, picker, type Pick } from '../../scripts/calibration/plant';
import {
  withOtherEnding,
  withOtherLetter,
  withOtherPronoun,
  withOtherVowel,
  withSimilarLetter,
} from '../../scripts/calibration/variants';
import { grade, type Evidence, type Mode } from '../../src/grading';
import { wasSaid } from '../../src/grading/evidence/evidence';
import { transcriptFor, type TranscriptWord } from '../../src/grading/transcript';
import { wordMark } from '../../src/grading/verdict/marks';
import { accepts } from '../../src/grading/verdict/modes';
import type { Listen } from './listen';
import type { Recording } from './recordings';
import { Tally } from './tally';

/** Changes in one take stay at least this many words apart. */
const SPACING = 8;
const CHANCES = [0, 0.1, 0.6, 0.9];

interface Change {
  name: string;
  /** What is expected in place of a word, if the change can be made to it. */
  expect(word: TranscriptWord, pick: Pick, isJoined: boolean): TranscriptWord[] | undefined;
  mode?: Mode;
}

const CHANGES: Change[] = [
  { name: 'Word added', expect: (word, pick) => [anyWord(word, pick), word] },
  { name: 'Word removed', expect: () => [] },
  { name: 'Word replaced', expect: (word, pick) => [anyWord(word, pick)] },
  { name: 'One letter', expect: altered(withOtherLetter) },
  { name: 'ها/ه', expect: altered(withOtherPronoun) },
  { name: 'Similar letter, in Hard', expect: altered(withSimilarLetter), mode: 'hard' },
  { name: 'Inner vowel', expect: altered(withOtherVowel) },
  { name: 'Last vowel', expect: (word, pick, joined) => (joined ? altered(withOtherEnding)(word, pick) : undefined) },
];

/** Words run on to the next when less than this lies between them. */
const JOIN_MS = 200;

export const runsOn = ({ words }: Evidence, index: number): boolean => {
  const [word, next] = [words[index], words[index + 1]];
  return !!word?.span && !!next?.span && next.wordIndex > 1 && next.span[0] - word.span[1] < JOIN_MS;
};

async function plant(recording: Recording, clean: Evidence, change: Change, round: number, listen: Listen) {
  const pick = picker(`${change.name} ${round} ${recording.voice} ${JSON.stringify(recording.passage)}`);
  const { words, start, end } = transcriptFor(recording.passage);
  const expected: TranscriptWord[] = [];
  const places: number[] = [];
  for (let from = start; from < end; from += 2 * SPACING) {
    const block = words.slice(from, Math.min(end, from + 2 * SPACING));
    const options = block.slice(0, SPACING).flatMap((word, i) => {
      const instead = change.expect(word, pick, runsOn(clean, from - start + i));
      return instead && block.length + instead.length > 2 ? { i, instead } : [];
    });
    const chosen = pick(options);
    if (chosen) places.push(expected.length + chosen.i);
    expected.push(...(chosen ? block.toSpliced(chosen.i, 1, ...chosen.instead) : block));
  }
  if (places.length === 0) return undefined;
  const transcript = { words: words.toSpliced(start, end - start, ...expected), start, end: start + expected.length };
  const evidence = await listen(recording, { transcript });
  const markAt = (i: number) =>
    expected[i] && wordMark(evidence.words[i], '', change.mode ?? 'medium', expected[i].entry);
  const isMarked = (i: number) => !!expected[i] && markAt(i).type !== 'ok';
  const addedBefore = (i: number) => {
    const { ayah, wordIndex } = expected[i - 1] ?? { ...expected[0], wordIndex: 0 };
    return evidence.extras.some((extra) => wasSaid(extra) && extra.ayah === ayah && extra.wordIndex === wordIndex);
  };
  const found = places.map((i) => {
    if (change.name === 'Last vowel') return markAt(i).endingWrong;
    if (change.name === 'Inner vowel') return markAt(i).vowelWrong;
    return isMarked(i) || (change.name === 'Word removed' && (addedBefore(i) || isMarked(i - 1)));
  });
  const doubted = evidence.words.flatMap(({ rivals = [] }, i) =>
    rivals
      .filter(({ kind, letters }) => kind === 'word' && !accepts('medium', expected[i].entry, letters))
      .slice(0, 1)
      .map(({ textChance }) => ({ textChance, wasText: !places.includes(i) })),
  );
  return { found, doubted };
}

/** Correct recordings, graded against a text that has been changed. Small groups get more rounds. */
export async function measurePlanted(recordings: Recording[], listen: Listen) {
  const [caught, calibration] = [new Tally(), new Tally()];
  for (const { group } of recordings) for (const least of CHANCES) calibration.add(group, `From ${least}`, 0, 0);
  const groups = new Map<string, { recording: Recording; clean: Evidence }[]>();
  for (const recording of recordings) {
    const clean = await listen(recording);
    if (grade(clean, 'medium').status !== 'graded') continue;
    groups.set(recording.group, [...(groups.get(recording.group) ?? []), { recording, clean }]);
  }
  for (const [group, takes] of groups) {
    const rounds = takes.flatMap(({ clean }) => clean.words).length < 700 ? 3 : 1;
    for (const change of CHANGES)
      for (let round = 0; round < rounds; round++)
        for (const { recording, clean } of takes) {
          const { found = [], doubted = [] } = (await plant(recording, clean, change, round, listen)) ?? {};
          for (const each of found) caught.add(change.name, group, each);
          for (const { textChance, wasText } of change.name === 'One letter' ? doubted : [])
            calibration.add(group, `From ${CHANCES.findLast((least) => textChance >= least)}`, wasText);
        }
  }
  return {
    'Caught, of changes planted in the expected text': caught,
    'Doubted words that were the text, by their probability, with one-letter changes planted': calibration,
  };
}
