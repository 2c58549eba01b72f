import { grade } from '../../src/grading';
import { listenTo } from '../../src/node/listen';
import { loadWordsModel } from '../../src/node/model';
import { ayahWords, parsePassage } from '../../src/quran';
import { joinAudio, quiet, RATE, recitation } from '../support';
import { corpusClips } from '../support/corpus';

/** A word of the media sample, and a word said alone that differs from it only in letters that sound alike. */
const SWAPS = [
  ['113:1:4', '30:46:11'], // الفلق, الفلك
  ['112:4:5', '2:27:3'], // أحد, عهد
  ['112:1:4', '2:27:3'],
  ['112:4:5', '3:183:5'],
];

/**
 * An ayah with one similar-letter substitution that Hard marks. The check is of re-grading, not of the model's ear,
 * so this takes the first swap that the model hears.
 */
export async function withSimilarLetter() {
  const recogniser = await loadWordsModel();
  const isolated = corpusClips('isolated-words');
  for (const [omit, other] of SWAPS) {
    const [surah, ayah, wordIndex] = omit.split(':').map(Number);
    const insert = joinAudio(quiet(0.2), isolated.find(({ row }) => row.word === other).audio());
    const microphone = recitation(`${surah}:${ayah}`, { omit, insert });
    const audio = [{ samples: microphone.slice(), sampleRate: RATE, progress: 1 }];
    const evidence = await listenTo(audio, parsePassage(`${surah}:${ayah}`), async () => recogniser);
    const [hard, medium] = [grade(evidence, 'hard'), grade(evidence, 'medium')];
    const marked = hard.marks?.filter((mark) => mark.type !== 'ok').map((mark) => `${mark.type} ${mark.wordIndex}`);
    if (`${marked}` === `wrong ${wordIndex}` && medium.score === 100) {
      return { microphone, surah, ayah, word: ayahWords(surah, ayah)[wordIndex - 1] };
    }
  }
  throw new Error('The model heard none of the similar-letter swaps as Wrong in Hard and ok in Medium.');
}
