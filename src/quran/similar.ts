import type { AyahIndex, ConcordancePlace, WordIndex } from './indexes';
import type { Passage } from './passage';
import { ayahEntries, ENTRY_COUNT, lettersAlone } from './pronunciation';
import { ayahAt, ayahIndex, SURAHS, type AyahRef } from './surahs';
import { everydayWords } from './text';

/** The separator between ayahs. It counts as a word, so two ayahs that open or close alike score higher. */
const BREAK = 0;
const CONTEXT_WORDS = 3;
const MAX_LOOK_ALIKES = 3;

/**
 * The whole Quran as one row of word ids, indexed to find where else a phrase occurs. Words with the same letters share
 * an id.
 */
export class Concordance {
  private readonly wordOfEntry = new Int32Array(ENTRY_COUNT);
  private readonly firstPlaceOfEntry = new Int32Array(ENTRY_COUNT);
  private readonly text: number[] = [BREAK];
  private readonly ayahOfPlace: AyahIndex[] = [0];
  private readonly ayahStarts: ConcordancePlace[] = [];
  private readonly places: ConcordancePlace[][] = [[0]];

  constructor() {
    const numbers = new Map<string, number>();
    for (let entry = 0; entry < ENTRY_COUNT; entry++) {
      const letters = lettersAlone(entry);
      let word = numbers.get(letters);
      if (word === undefined) numbers.set(letters, (word = this.places.push([]) - 1));
      this.wordOfEntry[entry] = word;
    }
    const { text, places, ayahOfPlace, ayahStarts, wordOfEntry, firstPlaceOfEntry } = this;
    for (const { number: surah, ayahCount } of SURAHS) {
      for (let ayah = 1; ayah <= ayahCount; ayah++) {
        const index = ayahStarts.push(text.length) - 1;
        const entries = ayahEntries(surah, ayah);
        for (let i = 0; i <= entries.length; i++) {
          const word = i < entries.length ? wordOfEntry[entries[i]!]! : BREAK;
          if (word !== BREAK) firstPlaceOfEntry[entries[i]!] ||= text.length;
          places[word]!.push(text.length);
          text.push(word);
          ayahOfPlace.push(index);
        }
      }
    }
  }

  wordOf(entry: number): number {
    return this.wordOfEntry[entry]!;
  }

  count(word: number): number {
    return this.places[word]!.length;
  }

  placeOf({ surah, ayah }: AyahRef, wordIndex: WordIndex): ConcordancePlace {
    return this.ayahStarts[ayahIndex(surah, ayah)]! + wordIndex - 1;
  }

  /** Whether the second word comes straight after the first anywhere. */
  hasPair(first: number, second: number): boolean {
    return this.count(first) < this.count(second)
      ? this.places[first]!.some((at) => this.text[at + 1] === second)
      : this.places[second]!.some((at) => this.text[at - 1] === first);
  }

  /**
   * The passage that a row of word ids comes from, if about half of them occur together there. Some may be misheard.
   */
  sourceOf(words: number[], near: AyahRef): Passage | undefined {
    const { text, ayahOfPlace } = this;
    const own = ayahIndex(near.surah, near.ayah);
    let best = { score: Math.max(1.5, words.length * 0.4), first: 0, last: 0 };
    words.forEach((word, i) => {
      for (const first of this.places[word]!) {
        if (text[first + 1] !== words[i + 1]) continue;
        let [count, last] = [1, first];
        for (const next of words.slice(i + 1)) {
          const step = text.slice(last + 1, last + 2 + CONTEXT_WORDS).indexOf(next) + 1;
          if (step > 0) [count, last] = [count + 1, last + step];
        }
        // Of places that fit equally, the nearest.
        const score = count - Math.abs(ayahOfPlace[first]! - own) / (4 * this.ayahStarts.length);
        if (score > best.score) best = { score, first, last };
      }
    });
    return best.first ? { start: ayahAt(ayahOfPlace[best.first]!), end: ayahAt(ayahOfPlace[best.last]!) } : undefined;
  }

  /** In everyday spelling. */
  spelling(entry: number): string {
    const place = this.firstPlaceOfEntry[entry]!;
    const index = this.ayahOfPlace[place]!;
    const { surah, ayah } = ayahAt(index);
    return everydayWords(surah, ayah)[place - this.ayahStarts[index]!]!;
  }

  /**
   * How well a word would fit between the places `before` and `after`, judged by its neighbours where it does occur.
   * The score is the shared neighbours' rarity, in nats.
   */
  likeness(word: number, before: ConcordancePlace, after: ConcordancePlace): number {
    const { text } = this;
    const shared = (own: number, other: number) =>
      own !== other && text[own] !== undefined && text[own] === text[other]
        ? Math.log(text.length / this.count(text[own]))
        : 0;
    let best = 0;
    for (const place of this.places[word]!) {
      let sum = 0;
      for (let step = 1; step <= CONTEXT_WORDS; step++)
        sum += (shared(before + 1 - step, place - step) + shared(after - 1 + step, place + step)) / Math.sqrt(step);
      best = Math.max(best, sum);
    }
    return best;
  }

  /** The other ayahs, by index, that have a pair of words in a row from this one: those that share most come first. */
  sharingPairsWith({ surah, ayah }: AyahRef): AyahIndex[] {
    const { text } = this;
    const own = ayahIndex(surah, ayah);
    const shared = new Map<AyahIndex, number>();
    for (let place = this.ayahStarts[own]!; place < (this.ayahStarts[own + 1] ?? text.length); place++) {
      const [first, second] = [text[place - 1]!, text[place]!];
      const pairs =
        this.count(first) < this.count(second)
          ? this.places[first]!.filter((at) => text[at + 1] === second).map((at) => at + 1)
          : this.places[second]!.filter((at) => text[at - 1] === first);
      const rarity = Math.log(text.length / pairs.length);
      for (const index of new Set(pairs.map((at) => this.ayahOfPlace[at]!)))
        shared.set(index, (shared.get(index) ?? 0) + rarity);
    }
    shared.delete(own);
    return [...shared].sort((a, b) => b[1] - a[1] || a[0] - b[0]).map(([index]) => index);
  }

  /** Whether some ayahs have more than half of another's words. */
  holdsMostOf(ayahs: AyahRef[], other: AyahRef): boolean {
    const wordsOf = (ref: AyahRef) => ayahEntries(ref.surah, ref.ayah).map((entry) => this.wordOf(entry));
    const [own, wanted] = [ayahs.flatMap(wordsOf), wordsOf(other)];
    return wanted.filter((word) => own.includes(word)).length > wanted.length / 2;
  }

  /** The ayahs that best explain how `said`, a list of words, departs from an ayah. */
  lookAlikes({ surah, ayah }: AyahRef, said: number[]): AyahRef[] {
    const own = ayahIndex(surah, ayah);
    const padded = [BREAK, ...said, BREAK];
    const shared = new Map<AyahIndex, { all: number; departing: number }>();
    for (let i = 1; i <= said.length; i++) {
      const [previous, word = BREAK, next] = padded.slice(i - 1, i + 2);
      const places = (this.places[word] ?? []).filter(
        (at) => this.text[at - 1] === previous && this.text[at + 1] === next,
      );
      const ayahs = new Set(places.map((place) => this.ayahOfPlace[place]!));
      for (const index of ayahs) {
        const { all, departing } = shared.get(index) ?? { all: 0, departing: 0 };
        shared.set(index, { all: all + 1, departing: departing + Number(!ayahs.has(own)) });
      }
    }
    const length = (index: AyahIndex) => (this.ayahStarts[index + 1] ?? this.text.length) - this.ayahStarts[index]! - 1;
    // One shared run of three words is chance, unless the ayah is hardly longer than that.
    const ranked = [...shared]
      .filter(([index, { all, departing }]) => departing > 0 && (all > 1 || length(index) <= 3))
      .map(([index, { all, departing }]) => ({
        index,
        fit: all + departing - Math.abs(length(index) - said.length) / 100,
      }))
      .sort((a, b) => b.fit - a.fit);
    return ranked
      .filter(({ fit }) => fit === ranked[0]!.fit)
      .slice(0, MAX_LOOK_ALIKES)
      .map(({ index }) => ayahAt(index));
  }
}

let built: Concordance | undefined;

export const concordance = (): Concordance => (built ??= new Concordance());
