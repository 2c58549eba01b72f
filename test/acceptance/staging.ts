import { grade, type Mode } from '../../src/grading';
import { listenTo } from '../../src/node/listen';
import { loadWordsModel } from '../../src/node/model';
import { ayahWords, everydayWords } from '../../src/quran';
import { ayahAudio, cut, joinAudio, quiet, RATE } from '../support';
import { corpusClips } from '../support/corpus';

/** Pairs that Medium merges and Hard tells apart. */
const SIMILAR_LETTERS = ['قك', 'سص', 'ثس', 'حه', 'تط', 'ذز', 'ضد', 'أع'].flatMap(([a, b]) => [
  [a, b],
  [b, a],
]);
const LONGEST_AYAH_MS = 9000;
const MOST_TRIES = 40;

/** Every word of the corpus's short ayahs that were recited whole, in one breath. */
function spokenWords() {
  return corpusClips('recitation').flatMap(({ row, audio }) => {
    const [surah, ayah] = row.first_word.split(':').map(Number);
    const words = everydayWords(surah, ayah);
    const isWhole = row.first_word.endsWith(':1') && row.last_word === `${surah}:${ayah}:${words.length}`;
    if (!isWhole || words.length < 3 || Number(row.end_ms) - Number(row.start_ms) > LONGEST_AYAH_MS) return [];
    return words.map((text, index) => ({ text, index, isLast: index === words.length - 1, surah, ayah, audio }));
  });
}

type SpokenWord = ReturnType<typeof spokenWords>[number];

/** Pairs of words that differ in one similar letter, longest first. A last word has its pausal form, so it pairs with another. */
function similarPairs(): [SpokenWord, SpokenWord][] {
  const byText = new Map(spokenWords().map((word) => [`${word.text} ${word.isLast}`, word]));
  return [...byText]
    .flatMap(([key, word]) => SIMILAR_LETTERS.map(([a, b]) => [word, byText.get(key.replace(a, b))]))
    .filter((pair): pair is [SpokenWord, SpokenWord] => pair[1] !== undefined && pair[1] !== pair[0])
    .sort(([a], [b]) => b.text.length - a.text.length);
}

/**
 * An ayah with one word swapped for another that differs in a similar letter. The check is of re-grading, not of the
 * model's ear, so this takes the first swap that the model hears, wherever its frames happen to fall.
 */
export async function withSimilarLetter() {
  const recogniser = await loadWordsModel();
  const listen = (samples: Float32Array, { surah, ayah }: SpokenWord) =>
    listenTo(
      [{ samples: samples.slice(), sampleRate: RATE, progress: 1 }],
      { start: { surah, ayah }, end: { surah, ayah } },
      async () => recogniser,
    );

  async function splitAround(word: SpokenWord) {
    const samples = word.audio();
    const mark = grade(await listen(samples, word), 'easy').marks?.filter(({ type }) => type !== 'extra')[word.index];
    if (mark?.type !== 'ok') return undefined;
    return [
      cut(samples, 0, mark.segStartMs),
      cut(samples, mark.segStartMs, mark.segEndMs),
      cut(samples, mark.segEndMs),
    ];
  }

  async function isHeard(microphone: Float32Array, word: SpokenWord) {
    for (const lead of [0.31, 0.5, 0.72]) {
      const evidence = await listen(joinAudio(quiet(lead), microphone, quiet(1)), word);
      const marked = (mode: Mode) =>
        grade(evidence, mode)
          .marks?.flatMap(({ type, wordIndex }) => (type === 'ok' ? [] : `${type} ${wordIndex}`))
          .join();
      if (marked('hard') !== `wrong ${word.index + 1}` || marked('medium') !== '') return false;
    }
    return true;
  }

  for (const [word, other] of similarPairs().slice(0, MOST_TRIES)) {
    const [kept, swapped] = [await splitAround(word), await splitAround(other)];
    const microphone = kept && swapped && joinAudio(kept[0], swapped[1], kept[2]);
    if (microphone && (await isHeard(microphone, word))) {
      return { microphone, surah: word.surah, ayah: word.ayah, word: ayahWords(word.surah, word.ayah)[word.index] };
    }
  }
  throw new Error('The model heard no similar-letter swap as Wrong in Hard and ok in Medium.');
}

/** 112:1 with the same reciter's Allāhi, from the basmala, for its Allāhu. The sample's timings would cut off the vowels. */
export function withWrongEnding(): Float32Array {
  const ayah = ayahAudio(112, 1);
  return joinAudio(cut(ayah, 0, 900), cut(ayahAudio(1, 1), 720, 1550), cut(ayah, 1800));
}
