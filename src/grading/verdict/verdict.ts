import { ayahAt, everydayWords, indexOfAyah, passageAyahs, passageBetween, sameAyah } from '../../quran';
import { wasSaid, type Evidence, type ExtraEvidence } from '../evidence/evidence';
import { upgraded, type StoredEvidence } from '../evidence/first-format';
import type { Choices, ClarityLevel, Grade, Graded, JudgedMark, Mark, Mode } from '../types';
import { extraMark, inTextOrder, wordMark } from './marks';
import { outOfOrder } from './order';

const MIN_WORDS = 2;
/** With less than this share of what was said in the text, it was some other passage. */
const OWN_PASSAGE_SHARE = 0.4;

const clarityLevel = (clarity: number): ClarityLevel => (clarity >= 0.75 ? 'clear' : clarity >= 0.5 ? 'fair' : 'poor');
const count = (marks: Mark[], type: Mark['type']) => marks.filter((mark) => mark.type === type).length;
const extraKey = (index: number) => `extra ${index + 1}`;

function overrule(mark: Mark, markKey: string, { overrules }: Choices): JudgedMark {
  const wasRight = overrules?.[markKey];
  const judged = { ...mark, markKey, added: mark.type === 'extra', overruled: false };
  const isFlagged = mark.type !== 'ok' || mark.endingWrong || mark.vowelWrong || mark.unsure;
  if (wasRight === undefined || (wasRight ? !isFlagged : mark.type !== 'ok')) return judged;
  const cleared = { unsure: false, outOfOrder: false, endingWrong: false, vowelWrong: false };
  return { ...judged, ...cleared, type: wasRight ? 'ok' : 'wrong', overruled: true };
}

function shorten(marks: Mark[], recited: number, { wholeAyahs }: Choices): Mark[] {
  const next = marks[recited];
  const whole = wholeAyahs && next ? marks.findIndex((mark) => sameAyah(mark, next)) : 0;
  return marks.slice(0, whole || recited);
}

function isOtherPassage(
  { wordsAround, wordsMatched, placing }: Evidence,
  words: Mark[],
  extras: ExtraEvidence[],
): boolean {
  const matched = Math.min(wordsMatched, count(words, 'ok'));
  // Text from elsewhere, or from around the passage, does not count against a passage that is mostly there.
  const isMostlyThere = matched > (1 - OWN_PASSAGE_SHARE) * words.length;
  const added = isMostlyThere ? extras.filter(({ source }) => !source).length : extras.length + wordsAround;
  const fitsElsewhere = !!placing && placing.here < OWN_PASSAGE_SHARE * placing.elsewhere;
  return fitsElsewhere || matched === 0 || matched < OWN_PASSAGE_SHARE * (matched + count(words, 'wrong') + added);
}

function addedText(extras: ExtraEvidence[], marks: JudgedMark[]): Graded['added'] {
  const counted = new Set(marks.filter(({ type }) => type === 'extra').map(({ markKey }) => markKey));
  const stretches = new Map<string, Graded['added'][number]>();
  extras.forEach(({ surah, ayah, wordIndex, source }, i) => {
    if (!source || !counted.has(extraKey(i))) return;
    const stretch = { after: { surah, ayah, wordIndex }, source };
    const key = JSON.stringify(stretch);
    if (!stretches.get(key)?.markKeys.push(extraKey(i))) stretches.set(key, { ...stretch, markKeys: [extraKey(i)] });
  });
  return [...stretches.values()];
}

/** Applies a mode and the user's choices to stored evidence. */
export function grade(stored: StoredEvidence, mode: Mode, choices: Choices = {}): Grade {
  const evidence = upgraded(stored);
  const { passage, clarity, words } = evidence;
  if (evidence.wordsHeard < Math.min(MIN_WORDS, words.length)) return { status: 'unclear' };
  const spellings = passageAyahs(passage)
    .flatMap(({ surah, ayah }) => everydayWords(surah, ayah))
    .slice(words[0]!.wordIndex - 1);
  const given = Math.min(choices.givenWords ?? 0, words.length - 1);
  const asSaid = words.map((word, i) => wordMark(word, spellings[i]!, mode));
  const displaced = outOfOrder(evidence.runs, words);
  const misplaced = {
    type: 'wrong',
    outOfOrder: true,
    corrected: false,
    unsure: false,
    endingWrong: false,
    vowelWrong: false,
  } as const;
  const heard = asSaid
    .map((mark, i) => (displaced.has(i) && mark.type === 'ok' ? { ...mark, ...misplaced } : mark))
    .filter(({ type }, i) => i >= given || type !== 'missed');

  const recited = heard.findLastIndex((mark) => mark.type !== 'missed') + 1;
  const kept = choices.stoppedOnPurpose && recited > 0 ? shorten(heard, recited, choices) : heard;
  const last = kept.at(-1)!;
  const extras = evidence.extras.filter(wasSaid);
  const marks = [
    ...kept.map((mark) => overrule(mark, `${mark.surah}:${mark.ayah}:${mark.wordIndex}`, choices)),
    ...extras
      .map((extra, i) => overrule(extraMark(extra), extraKey(i), choices))
      .filter((mark) => inTextOrder(mark, last) <= 0),
  ].sort(inTextOrder);

  const outOf = kept.length + count(marks, 'extra');
  const mistakes = marks.length - count(marks, 'ok');
  return {
    status: 'graded',
    passage: passageBetween(passage.start, last),
    score: Math.round((1000 * (outOf - mistakes)) / outOf) / 10,
    clarity,
    clarityLevel: clarityLevel(clarity),
    marks,
    stoppedEarly: recited > 0 && recited < heard.length,
    otherPassage: isOtherPassage(evidence, asSaid, extras),
    drifts: evidence.drifts.filter(({ from }) => marks.some((mark) => sameAyah(mark, from) && mark.type !== 'ok')),
    outOfOrder: [...new Set(marks.filter((mark) => mark.outOfOrder).map(indexOfAyah))].map(ayahAt),
    added: addedText(extras, marks),
  };
}
