import { at } from './at';
import table from './data/pronunciation.json';
import type { AyahNumber, SurahNumber } from './indexes';
import { getSurah } from './surahs';

/** A word sounds as one onset, then the stem, then one ending. Each character is one sound. */
export interface Pronunciation {
  startingOnset: string;
  joinedOnset: string;
  stem: string;
  joinedEnding: string;
  pausalEnding: string;
  /** The joined ending with no assimilation to the next word, as a learner without tajweed says it. */
  plainEnding: string;
  /** `a`, `i`, `u`, `an`, `in`, `un`, or empty. */
  lastVowel: string;
}

/** One way to say a word. */
export interface Form {
  sounds: string;
  /** Its consonants and long vowels, before any assimilation and without tanwin. The modes compare these. */
  letters: string;
}

export const CONSONANTS = '2btvjHxdVrzscSDTZ3gfqklmnhwy';
export const SOUNDS = `${CONSONANTS}aiuAIU`;
const IN_ARABIC = ['ء', ...'بتثجحخدذرزسشصضطظعغفقكلمنهوي', '', '', '', 'ا', 'ي', 'و'];

/** The table has one entry for all the words that sound alike. */
export const ENTRY_COUNT = table.entries.length;

/** For each word of an ayah, its entry in the pronunciation table. */
export const ayahEntries = (surah: SurahNumber, ayah: AyahNumber): number[] =>
  JSON.parse(`[${at(at(table.ayahs, getSurah(surah).number - 1), ayah - 1).replaceAll(' ', ',')}]`);

/** The usual reading, then any other that Hafs accepts. */
export const pronunciations = (entry: number): Pronunciation[] =>
  at(table.entries, entry)
    .split('|')
    .map((reading) => {
      // By index, since taking an array apart is slow with no JIT, and a launch reads every entry.
      const fields = reading.split(',');
      return {
        startingOnset: fields[0]!,
        joinedOnset: fields[1]!,
        stem: fields[2]!,
        joinedEnding: fields[3]!,
        pausalEnding: fields[4]!,
        plainEnding: fields[5]!,
        lastVowel: fields[6]!,
      };
    });

export const lettersOf = (sounds: string): string => sounds.replace(/[aiu]/g, '');

/** Unvowelled Arabic for sounds that are no word of the Quran. */
export const spell = (sounds: string): string =>
  [...sounds.replace(/^2A/, 'A')]
    .map((sound, i) => (sound === '2' && i === 0 ? 'أ' : IN_ARABIC[SOUNDS.indexOf(sound)]))
    .join('');

export function formsOf(entry: number): Form[] {
  const forms: Form[] = [];
  const add = (sounds: string, lettered: string) => {
    if (!forms.some((form) => form.sounds === sounds)) forms.push({ sounds, letters: lettersOf(lettered) });
  };
  for (const word of pronunciations(entry)) {
    const runOn = word.lastVowel.endsWith('n') ? word.plainEnding.slice(0, -1) : word.plainEnding;
    for (const onset of new Set([word.startingOnset, word.joinedOnset])) {
      const body = onset + word.stem;
      add(body + word.pausalEnding, body + word.pausalEnding);
      add(body + word.joinedEnding, body + runOn);
      add(body + word.plainEnding, body + runOn);
    }
  }
  return forms;
}

/** The letters of a word said alone. Words that share them count as the same word. */
export function lettersAlone(entry: number): string {
  const { startingOnset, stem, pausalEnding } = at(pronunciations(entry), 0);
  return lettersOf(startingOnset + stem + pausalEnding);
}
