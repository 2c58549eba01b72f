import {
  ayahEntries,
  compareAyahs,
  everydayWords,
  passageAyahs,
  passageBetween,
  sameAyah,
  type WordRef,
} from '../quran';
import { stands, type Evidence, type ExtraEvidence, type WordEvidence } from './evidence';
import { accepts } from './modes';
import type { Choices, ClarityLevel, Grade, JudgedMark, Mark, Mode } from './types';

const FEWEST_WORDS = 2;
/** With less than this share of what was said in the text, it was some other passage. */
const OWN_PASSAGE_SHARE = 0.4;

/** An ending is underlined only when the text's vowel is less likely than this. */
const ENDING_ACCEPTS = 0.15;

const UNFLAGGED = { corrected: false, unsure: false, outOfOrder: false, endingWrong: false, vowelWrong: false };

const clarityLevel = (clarity: number): ClarityLevel => (clarity >= 0.75 ? 'clear' : clarity >= 0.5 ? 'fair' : 'poor');

const entryOf = ({ surah, ayah, wordIndex }: WordRef) => ayahEntries(surah, ayah)[wordIndex - 1]!;

export function wordMark(word: WordEvidence, spelling: string, mode: Mode, entry?: number): Mark {
  const { surah, ayah, wordIndex, span } = word;
  const isMistake = ({ letters }: { letters: string }) => !accepts(mode, entry ?? entryOf(word), letters);
  const said = word.doubts?.find(stands);
  const type = !span || said?.letters === '' ? 'missed' : said && isMistake(said) ? 'wrong' : 'ok';
  const [segStartMs = null, segEndMs = null] = type === 'missed' ? [] : (span ?? []);
  const corrected = type === 'ok' && !!word.earlierDoubts?.some((doubt) => stands(doubt) && isMistake(doubt));
  const endingWrong = type === 'ok' && (word.endingChance ?? 1) < ENDING_ACCEPTS;
  const heard = type === 'missed' ? null : (said?.spelling ?? spelling);
  return { surah, ayah, wordIndex, type, heard, ...UNFLAGGED, corrected, endingWrong, segStartMs, segEndMs };
}

function extraMark({ surah, ayah, wordIndex, spelling, span: [segStartMs, segEndMs] }: ExtraEvidence): Mark {
  return {
    surah,
    ayah,
    wordIndex,
    type: 'extra',
    heard: spelling,
    ...UNFLAGGED,
    segStartMs,
    segEndMs,
  };
}

function overrule(mark: Mark, markKey: string, { overrules }: Choices): JudgedMark {
  const wasRight = overrules?.[markKey];
  const overruled = wasRight !== undefined && (wasRight ? mark.type !== 'ok' || mark.endingWrong : mark.type === 'ok');
  const judged = { ...mark, markKey, added: mark.type === 'extra', overruled };
  return overruled ? { ...judged, type: wasRight ? 'ok' : 'wrong', endingWrong: false } : judged;
}

const inOrder = (a: Mark, b: Mark) => compareAyahs(a, b) || a.wordIndex - b.wordIndex;

/** The marks other than ok that `grade` gives to these words. */
export function mistakesIn(words: WordEvidence[], extras: ExtraEvidence[], mode: Mode): Mark[] {
  const marks = words.map((word) => wordMark(word, '', mode)).filter(({ type }) => type !== 'ok');
  return [...marks, ...extras.filter(stands).map(extraMark)].sort(inOrder);
}

function shorten(marks: Mark[], recited: number, { wholeAyahs }: Choices): Mark[] {
  const next = marks[recited];
  const whole = wholeAyahs && next ? marks.findIndex((mark) => sameAyah(mark, next)) : 0;
  return marks.slice(0, whole || recited);
}

/** Applies a mode and the user's choices to stored evidence. */
export function grade(evidence: Evidence, mode: Mode, choices: Choices = {}): Grade {
  const { passage, clarity, words } = evidence;
  if (evidence.wordsHeard < Math.min(FEWEST_WORDS, words.length)) return { status: 'unclear' };
  const spellings = passageAyahs(passage)
    .flatMap(({ surah, ayah }) => everydayWords(surah, ayah))
    .slice(words[0]!.wordIndex - 1);
  const given = Math.min(choices.givenWords ?? 0, words.length - 1);
  const heard = words
    .map((word, i) => wordMark(word, spellings[i]!, mode))
    .filter(({ type }, i) => i >= given || type !== 'missed');

  const recited = heard.findLastIndex((mark) => mark.type !== 'missed') + 1;
  const kept = choices.stoppedOnPurpose && recited > 0 ? shorten(heard, recited, choices) : heard;
  const last = kept.at(-1)!;
  const extras = evidence.extras.filter(stands).map(extraMark);
  const marks = [
    ...kept.map((mark) => overrule(mark, `${mark.surah}:${mark.ayah}:${mark.wordIndex}`, choices)),
    ...extras.map((mark, i) => overrule(mark, `extra ${i + 1}`, choices)).filter((mark) => inOrder(mark, last) <= 0),
  ].sort(inOrder);

  const count = (list: Mark[], type: Mark['type']) => list.filter((mark) => mark.type === type).length;
  const outOf = kept.length + count(marks, 'extra');
  const mistakes = marks.length - count(marks, 'ok');
  const matched = count(heard, 'ok');
  return {
    status: 'graded',
    passage: passageBetween(passage.start, last),
    score: Math.round((1000 * (outOf - mistakes)) / outOf) / 10,
    clarity,
    clarityLevel: clarityLevel(clarity),
    marks,
    stoppedEarly: recited > 0 && recited < heard.length,
    otherPassage: matched === 0 || matched < OWN_PASSAGE_SHARE * (matched + count(heard, 'wrong') + extras.length),
    drifts: evidence.drifts.filter(({ from }) => marks.some((mark) => sameAyah(mark, from) && mark.type !== 'ok')),
    outOfOrder: [],
    added: [],
  };
}
