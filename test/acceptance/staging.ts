import { ayahWords } from '../../src/quran';
import { ayahAudio, cut, joinAudio } from '../support';

/** 112:2 with س for the ص of aṣ-ṣamad. The "sa" is the same reciter's, from ḥasad. */
export function withSimilarLetter() {
  const ayah = ayahAudio(112, 2);
  const microphone = joinAudio(cut(ayah, 0, 1100), cut(ayahAudio(113, 5), 4020, 4270), cut(ayah, 1500));
  return { microphone, surah: 112, ayah: 2, word: ayahWords(112, 2)[1] };
}

/** 112:1 with the same reciter's Allāhi, from the basmala, for its Allāhu. The sample's timings would cut off the vowels. */
export function withWrongEnding(): Float32Array {
  const ayah = ayahAudio(112, 1);
  return joinAudio(cut(ayah, 0, 900), cut(ayahAudio(1, 1), 720, 1550), cut(ayah, 1800));
}
