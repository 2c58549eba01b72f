import { at } from './at';
import { ayahEntries, CONSONANTS, pronunciations } from './pronunciation';
import type { AyahRef } from './surahs';
import { ayahWords } from './text';

/** Any other sound is written as the pronunciation table writes it. */
// prettier-ignore
const IN_LATIN: Record<string, string> = {
  2: 'ʾ', 3: 'ʿ', v: 'th', H: 'ḥ', x: 'kh', V: 'dh', c: 'sh', S: 'ṣ', D: 'ḍ', T: 'ṭ', Z: 'ẓ', g: 'gh', A: 'ā', I: 'ī', U: 'ū',
};

/** In the order of CONSONANTS. */
const LETTERS = 'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي';
const SHADDA = '\u0651';
const VOWEL_SIGN = /[\u064b-\u0650]/;
/** The letters of the muqatta'at, and their names in the same order. */
const NAMED_LETTERS = 'المصركهيعطسحقن';
const LETTER_NAMES = '2alif lAm mIm SAd rA kAf hA yA 3ayn TA sIn HA qAf nUn'.split(' ');

/** The consonants that a word writes, and whether each is doubled. The pronunciation table does not say. */
function writtenConsonants(word: string) {
  return (word.match(/[ب-غف-ي][^ء-غف-يٱ]*/g) ?? []).map((letter) => ({
    sound: CONSONANTS[LETTERS.indexOf(letter.replace('ى', 'ي').charAt(0))],
    doubled: letter.includes(SHADDA),
    // A letter with no sign of its own is silent, or lengthens a vowel.
    signed: /[\u064b-\u0651\u0656\u0657\u065e\u06e1]/.test(letter),
  }));
}

function withDoubling(sounds: string, word: string): string {
  const said = [...sounds];
  let next = 0;
  for (const { sound, doubled, signed } of writtenConsonants(word)) {
    const place = sound && signed ? sounds.indexOf(sound, next) : -1;
    if (place < 0) continue;
    if (doubled) said[place] += sounds.charAt(place);
    next = place + 1;
  }
  return said.join('');
}

const inLatin = (sounds: string) =>
  sounds
    .replace(/(^|[ -])2/g, '$1')
    // Two letters that would be read as one sound are parted: mud·hinūn has no dh.
    .replace(/([tkds])(?=h)/g, '$1·')
    .replace(/[^ -]/g, (sound) => IN_LATIN[sound] ?? sound);

/** The ayah's first word. The article is parted from its noun, and the muqatta'at are spelt out. */
function opening(word: string, sounds: string): string {
  if (!VOWEL_SIGN.test(word))
    return [...word].flatMap((letter) => LETTER_NAMES[NAMED_LETTERS.indexOf(letter)] ?? []).join(' ');
  return /^(۞\s)?ٱل/.test(word) ? sounds.replace(/^2a(?!ll)./, '$&-') : sounds;
}

/** A word that starts with two consonants gives the first to the word before it, as it is said: mir rabbihim. */
function joined(line: string, sounds: string, gap: string): string {
  if (!/^[^aiuAIU]{2}/.test(sounds)) return `${line} ${sounds}`;
  if (/[aiuAIU]$/.test(line)) return line + sounds.charAt(0) + gap + sounds.slice(1);
  return line + gap + sounds.replace(/^(.)\1/, '$1');
}

/** An ayah as it sounds in one breath, for those who cannot yet read the script: `bismil-lāhir-raḥmānir-raḥīm`. */
export function transliterate({ surah, ayah }: AyahRef): string {
  const words = ayahWords(surah, ayah);
  const line = ayahEntries(surah, ayah).reduce((line, entry, index) => {
    const word = at(words, index);
    const { startingOnset, joinedOnset, stem, joinedEnding, pausalEnding } = at(pronunciations(entry), 0);
    const body = (index === 0 ? startingOnset : joinedOnset) + stem;
    const sounds = withDoubling(body + (index === words.length - 1 ? pausalEnding : joinedEnding), word);
    if (index === 0) return opening(word, sounds);
    return joined(line, sounds, startingOnset === joinedOnset ? ' ' : '-');
  }, '');
  return inLatin(line);
}
