import { ayahEntries, compareAyahs, type WordRef } from '../../quran';
import { wasSaid, type ExtraEvidence, type RivalEvidence, type WordEvidence } from '../evidence/evidence';
import type { Mark, Mode } from '../types';
import { accepts } from './modes';

/** A word that is accepted with a lower probability than this is unsure. */
const SURE = 0.8;

const UNFLAGGED = { corrected: false, unsure: false, outOfOrder: false, endingWrong: false, vowelWrong: false };
const NO_RIVALS: RivalEvidence[] = [];

const entryOf = ({ surah, ayah, wordIndex }: WordRef) => ayahEntries(surah, ayah)[wordIndex - 1]!;
const hasOtherLetters = ({ kind }: RivalEvidence) => kind !== 'vowel' && kind !== 'ending';

export function wordMark(word: WordEvidence, spelling: string, mode: Mode, entry?: number): Mark {
  const { surah, ayah, wordIndex, span, rivals = NO_RIVALS, earlierRivals = NO_RIVALS } = word;
  const isMistake = (rival: RivalEvidence) =>
    hasOtherLetters(rival) && !accepts(mode, entry ?? entryOf(word), rival.letters);
  const said = rivals.filter(wasSaid);
  const other = said.find(isMistake) ?? said.find(hasOtherLetters);
  const type = !span || other?.letters === '' ? 'missed' : other && isMistake(other) ? 'wrong' : 'ok';
  const isOk = type === 'ok';
  return {
    surah,
    ayah,
    wordIndex,
    type,
    heard: type === 'missed' ? null : (other?.spelling ?? spelling),
    corrected: isOk && earlierRivals.some((rival) => wasSaid(rival) && isMistake(rival)),
    unsure: isOk && rivals.some((rival) => rival.textChance < SURE && isMistake(rival)),
    outOfOrder: false,
    endingWrong: isOk && said.some(({ kind }) => kind === 'ending'),
    vowelWrong: isOk && said.some(({ kind }) => kind === 'vowel'),
    segStartMs: type === 'missed' ? null : span![0],
    segEndMs: type === 'missed' ? null : span![1],
  };
}

export function extraMark({ surah, ayah, wordIndex, spelling, span: [segStartMs, segEndMs] }: ExtraEvidence): Mark {
  return { surah, ayah, wordIndex, type: 'extra', heard: spelling, ...UNFLAGGED, segStartMs, segEndMs };
}

export const inTextOrder = (a: Mark, b: Mark): number => compareAyahs(a, b) || a.wordIndex - b.wordIndex;

/** The marks other than ok that `grade` gives to these words. Order is left out: the reciter may yet go back. */
export function mistakesIn(words: WordEvidence[], extras: ExtraEvidence[], mode: Mode): Mark[] {
  const marks = words.map((word) => wordMark(word, '', mode)).filter(({ type }) => type !== 'ok');
  return [...marks, ...extras.filter(wasSaid).map(extraMark)].sort(inTextOrder);
}
