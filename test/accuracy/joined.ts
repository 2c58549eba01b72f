import { grade, MODES, type Evidence, type Graded, type Mark } from '../../src/grading';
import { accepts, editDistance, mergeSimilar } from '../../src/grading/verdict/modes';
import { ayahEntries, lettersAlone, parsePassage, passageBetween, sameAyah, type Pronunciation } from '../../src/quran';
import { cut, joinAudio, quiet } from '../support/audio';
import type { Listen } from './listen';
import { runsOn } from './planted';
import type { Recording } from './recordings';
import { picker } from '../../scripts/calibration/plant';
import { Tally } from './tally';
import { usual, withOtherPronoun } from '../../scripts/calibration/variants';

const LONGEST_AYAH_MS = 14000;
const MAX_JOINS = 100;
/** A join that few words allow is made with up to this many others for each. */
const MAX_OTHERS = 4;
const FADE_SAMPLES = 80;

interface Spoken {
  recording: Recording;
  mark: Mark;
  entry: number;
  word: Pronunciation;
  span: [number, number];
  ayahSpan: [number, number];
  /** Whether it runs on from the word before, and into the one after. */
  joins: [boolean, boolean];
}

interface Join {
  name: string;
  /** Whether another word of the same voice may take a word's place. Without it, the word is left out. */
  fits?(word: Spoken, other: Spoken): boolean;
  isMarked(markIn: (mode: (typeof MODES)[number]) => Mark | undefined): boolean;
}

const differsByOneLetter = (entry: number, other: number): boolean =>
  editDistance(mergeSimilar(lettersAlone(entry)), mergeSimilar(lettersAlone(other))) === 1 &&
  !accepts('medium', entry, lettersAlone(other));
const isFlagged = (mark: Mark | undefined) => mark?.type !== 'ok';
const body = ({ word }: Spoken) => word.joinedOnset + word.stem;

const JOINS: Join[] = [
  { name: 'Control: the same word', fits: (a, b) => a.entry === b.entry, isMarked: (at) => isFlagged(at('medium')) },
  {
    name: 'Control: the same word, underlined',
    fits: (a, b) => a.entry === b.entry,
    isMarked: (at) => !!at('medium')?.endingWrong,
  },
  { name: 'Word left out', isMarked: (at) => isFlagged(at('medium')) },
  {
    name: 'Near word',
    fits: (a, b) => differsByOneLetter(a.entry, b.entry),
    isMarked: (at) => isFlagged(at('medium')),
  },
  {
    name: 'ها/ه, in every mode',
    fits: (a, b) =>
      withOtherPronoun(b.word).length > 0 && withOtherPronoun(a.word)[0]?.stem === b.word.stem + b.word.pausalEnding,
    isMarked: (at) => MODES.every((mode) => isFlagged(at(mode))),
  },
  {
    name: 'Similar letter, in Hard',
    fits: (a, b) =>
      mergeSimilar(lettersAlone(a.entry)) === mergeSimilar(lettersAlone(b.entry)) &&
      !accepts('hard', a.entry, lettersAlone(b.entry)),
    isMarked: (at) => isFlagged(at('hard')),
  },
  {
    name: 'Other ending, underlined',
    fits: (a, b) =>
      a.joins[1] &&
      body(a) === body(b) &&
      a.word.pausalEnding.replace('A', '') === b.word.pausalEnding.replace('A', '') &&
      a.word.lastVowel.length === b.word.lastVowel.length &&
      a.word.lastVowel !== b.word.lastVowel,
    isMarked: (at) => !!at('medium')?.endingWrong,
  },
];

/** The words of the ayahs that were recited once, without a mark. */
function spokenWords(recording: Recording, evidence: Evidence): Spoken[] {
  const all = (grade(evidence, 'medium') as Graded).marks ?? [];
  const marks = all.filter(({ type }) => type !== 'extra');
  return marks.flatMap((mark, i) => {
    const ayah = all.filter((other) => sameAyah(other, mark));
    if (ayah.length < 3 || ayah.some(({ type }) => type !== 'ok')) return [];
    const entry = ayahEntries(mark.surah, mark.ayah)[mark.wordIndex - 1];
    return {
      recording,
      mark,
      entry,
      word: usual(entry),
      span: [mark.segStartMs!, mark.segEndMs!],
      ayahSpan: [Math.max(0, ayah[0].segStartMs! - 120), ayah.at(-1)!.segEndMs! + 120],
      joins: [runsOn(evidence, i - 1), runsOn(evidence, i)],
    };
  });
}

const faded = (samples: Float32Array) =>
  samples.map((sample, i) => sample * Math.min(1, i / FADE_SAMPLES, (samples.length - i) / FADE_SAMPLES));

function joined({ recording, mark, span, ayahSpan }: Spoken, other?: Spoken) {
  return {
    passage: passageBetween(mark),
    async audio() {
      const samples = await recording.audio();
      const instead = other ? [cut(await other.recording.audio(), ...other.span)] : [];
      const parts = [cut(samples, ayahSpan[0], span[0]), ...instead, cut(samples, span[1], ayahSpan[1])];
      return joinAudio(quiet(0.3), ...parts.map(faded), quiet(0.3));
    },
  };
}

/** Ayahs with one word cut out or replaced by another from the same voice, in memory. */
export async function measureJoined(recordings: Recording[], listen: Listen) {
  const voices = new Map<string, Spoken[]>();
  for (const each of new Map(recordings.map((recording) => [recording.key, recording])).values()) {
    const recording = each.said ? { ...each, passage: parsePassage(each.said) } : each;
    voices.set(each.voice, [...(voices.get(each.voice) ?? []), ...spokenWords(recording, await listen(recording))]);
  }
  const marked = new Tally();
  for (const { name, fits, isMarked } of JOINS) {
    const pick = picker('joins');
    const possible = [...voices.values()].flatMap((words) =>
      words.flatMap((word) => {
        if (word.ayahSpan[1] - word.ayahSpan[0] > LONGEST_AYAH_MS) return [];
        const alike = (other: Spoken) => other !== word && `${other.joins}` === `${word.joins}` && fits!(word, other);
        if (!fits) return { word, other: undefined };
        const others = words.filter(alike);
        const picked = new Set(Array.from({ length: MAX_OTHERS }, () => pick(others)));
        return [...picked].flatMap((other) => (other ? { word, other } : []));
      }),
    );
    // One for each word first, so that common words do not crowd out the rest.
    const firsts = possible.filter(({ word }, i) => word !== possible[i - 1]?.word);
    const pool = firsts.length >= MAX_JOINS / 2 ? firsts : possible;
    const chosen = pool.filter((_, i) => (i * MAX_JOINS) % pool.length < MAX_JOINS);
    for (const { word, other } of chosen) {
      const evidence = await listen(joined(word, other));
      const isTheWord = ({ type, wordIndex }: Mark) => type !== 'extra' && wordIndex === word.mark.wordIndex;
      marked.add(
        name,
        'Marked',
        isMarked((mode) => (grade(evidence, mode) as Graded).marks?.find(isTheWord)),
      );
    }
  }
  return { "Audio that departs from the text, in professionals' voices": marked };
}
