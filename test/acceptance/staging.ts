import { ayahWords } from '../../src/quran';
import { ayahAudio, cut, joinAudio } from '../support';

/** 112:1 with ع for the hamza of aḥad. That syllable is the same reciter's, from ʿalayhim. */
export function withSimilarLetter() {
  const ayah = ayahAudio(112, 1);
  const microphone = joinAudio(cut(ayah, 0, 1660), cut(ayahAudio(1, 7), 2720, 2950), cut(ayah, 1850));
  return { microphone, surah: 112, ayah: 1, word: ayahWords(112, 1)[3] };
}

/** 112:1 with the same reciter's Allāhi, from the basmala, for its Allāhu. The sample's timings would cut off the vowels. */
export function withWrongEnding(): Float32Array {
  const ayah = ayahAudio(112, 1);
  return joinAudio(cut(ayah, 0, 900), cut(ayahAudio(1, 1), 720, 1550), cut(ayah, 1800));
}
