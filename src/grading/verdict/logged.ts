import { ayahWords, passageAyahs, passageProblem, type Passage, type WordRef } from '../../quran';
import type { Choices, Graded, JudgedMark } from '../types';

/** Stored in place of evidence for a recitation that the app did not hear. */
export interface LoggedEvidence {
  version: 'logged';
  passage: Passage;
}

export const loggedEvidence = (passage: Passage): LoggedEvidence => ({ version: 'logged', passage });

export const markKeyOf = ({ surah, ayah, wordIndex }: WordRef): string => `${surah}:${ayah}:${wordIndex}`;

const UNHEARD = {
  heard: null,
  segStartMs: null,
  segEndMs: null,
  added: false,
  corrected: false,
  unsure: false,
  outOfOrder: false,
  endingWrong: false,
  vowelWrong: false,
};

/** Every word is right but those that the user marked, whatever the mode. */
export function gradeLogged({ passage }: LoggedEvidence, { overrules = {} }: Choices): Graded {
  const problem = passageProblem(passage);
  if (problem) throw new RangeError(`A logged recitation's passage is unusable: ${problem}.`);
  const marks = passageAyahs(passage).flatMap(({ surah, ayah }) =>
    ayahWords(surah, ayah).map((_, i): JudgedMark => {
      const word = { surah, ayah, wordIndex: i + 1 };
      const markKey = markKeyOf(word);
      const overruled = overrules[markKey] === false;
      return { ...UNHEARD, ...word, markKey, overruled, type: overruled ? 'wrong' : 'ok' };
    }),
  );
  return {
    status: 'graded',
    passage,
    score: Math.round((1000 * marks.filter(({ type }) => type === 'ok').length) / marks.length) / 10,
    marks,
    // A logged recitation always counts, as a clear recording does.
    clarity: 1,
    clarityLevel: 'clear',
    stoppedEarly: false,
    otherPassage: false,
    drifts: [],
    outOfOrder: [],
    added: [],
  };
}
