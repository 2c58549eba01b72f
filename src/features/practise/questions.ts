import { everydayWords, indexOfAyah, passageBetween, type AyahRef } from '../../quran';
import { openingLength } from '../../sitting';
import type { Turn } from '../routes';

const QUESTIONS = 3;
const MIN_ANSWER_WORDS = 3;
/** About three lines of the mushaf. */
const ANSWER_WORDS = 25;

const wordsOf = ({ surah, ayah }: AyahRef) => everydayWords(surah, ayah);

/** The answer runs on through memorised ayahs of the same surah. */
function questionAt(memorised: readonly AyahRef[], at: number): Turn | null {
  const start = memorised[at];
  const opening = start && openingLength(start);
  if (!start || !opening) return null;
  let end = start;
  let answerWords = wordsOf(start).length - opening;
  for (let i = at + 1; answerWords < ANSWER_WORDS; i++) {
    const next = memorised[i];
    if (next?.surah !== start.surah || next.ayah !== end.ayah + 1) break;
    answerWords += wordsOf((end = next)).length;
  }
  return answerWords >= MIN_ANSWER_WORDS ? { passage: passageBetween(start, end), opening } : null;
}

/** Up to three questions that share no ayah. `memorised` is in the order of the mushaf. */
export function examQuestions(memorised: readonly AyahRef[], random: () => number): Turn[] {
  const untried = memorised.map((_, at) => at);
  const questions: Turn[] = [];
  while (questions.length < QUESTIONS && untried.length > 0) {
    const [at = 0] = untried.splice(Math.floor(random() * untried.length), 1);
    const question = questionAt(memorised, at);
    const apart = ({ passage }: Turn, { passage: other }: Turn) =>
      indexOfAyah(passage.end) < indexOfAyah(other.start) || indexOfAyah(other.end) < indexOfAyah(passage.start);
    if (question && questions.every((other) => apart(question, other))) questions.push(question);
  }
  return questions;
}
