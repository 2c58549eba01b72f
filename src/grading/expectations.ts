import { concordance, formsOf } from '../quran';
import { COSTS } from './costs';
import { editDistance } from './modes';
import type { Script } from './script';
import { slipsOf } from './slips';
import { SoundTree, utterancesOf, type Utterance } from './sound-tree';

/** The positions asked about lately. Older ones are worked out again, so that memory stays flat. */
const REMEMBERED = 64;

function remembered<T>(compute: (key: number) => T): (key: number) => T {
  const known = new Map<number, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === REMEMBERED) known.delete(known.keys().next().value!);
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

const likenessBonus = (likeness = 0) => COSTS.likeness * Math.min(likeness, COSTS.mostLikeness);

/** What a memoriser is likely to say at each position of a script, as costs. */
export class Expectations {
  readonly script: Script;
  private readonly openEnded: boolean;
  private readonly quran = concordance();
  private readonly trees: SoundTree[] = [];
  private readonly positionsOfWord = new Map<number, number[]>();

  constructor(script: Script, openEnded: boolean) {
    this.script = script;
    this.openEnded = openEnded;
    script.words.forEach(({ word }, position) => {
      if (!this.positionsOfWord.get(word)?.push(position)) this.positionsOfWord.set(word, [position]);
    });
  }

  private readonly replacements = remembered((position) => {
    const { place } = this.script.words[position]!;
    return this.quran.likenessBetween(place - 1, place + 1);
  });

  readonly slips = remembered((position) => {
    const forms = formsOf(this.script.words[position]!.entry);
    const own = new Set(forms.map(({ letters }) => letters));
    const slips = forms.flatMap(slipsOf).filter(({ letters }) => !own.has(letters));
    return { tree: new SoundTree(slips), letters: new Set(slips.map(({ letters }) => letters)), own: [...own] };
  });

  /** Between two ayahs, a word may be added to the end of one or to the start of the next. */
  private readonly additions = remembered((position) => {
    const { words } = this.script;
    const places = new Set([words[position - 1] && words[position - 1]!.place + 1, words[position]?.place]);
    return [...places].flatMap((place) => (place ? [this.quran.likenessBetween(place - 1, place)] : []));
  });

  /** How like another ayah it is to drop one word, or two. */
  private readonly omissions = remembered((position) =>
    [1, 2].map((count) => {
      const [first, next] = [this.script.words[position], this.script.words[position + count]];
      return first && next ? this.quran.likenessBetween(first.place - 1, next.place + 1)[next.word] : 0;
    }),
  );

  tree(position: number): SoundTree | undefined {
    const word = this.script.words[position];
    return word && (this.trees[position] ??= new SoundTree(utterancesOf(word.entry)));
  }

  positionsOf(entry: number): number[] {
    return this.positionsOfWord.get(this.quran.wordOf(entry)) ?? [];
  }

  isGraded(position: number): boolean {
    return position >= this.script.start && position < this.script.end;
  }

  startsAyah(position: number): boolean {
    return (this.script.words[position]?.wordIndex ?? 1) === 1;
  }

  /** Where the ayah after this position's starts. */
  ayahAfter(position: number): number {
    do position++;
    while (!this.startsAyah(position));
    return position;
  }

  wrong(position: number, { entry, letters }: Utterance): number {
    if (entry === undefined) return COSTS.slip;
    const word = this.quran.wordOf(entry);
    const slips = this.slips(position);
    const isNear = (own: string) => Math.abs(own.length - letters.length) <= 1 && editDistance(own, letters) === 1;
    const base = slips.letters.has(letters) ? COSTS.slip : slips.own.some(isNear) ? COSTS.nearWord : COSTS.wrongWord;
    const isShorter = slips.own.every((own) => letters.length < own.length);
    return Math.max(
      isShorter ? COSTS.cheapestShorter : COSTS.cheapest,
      base - this.frequencyBonus(word) - likenessBonus(this.replacements(position)[word]),
    );
  }

  extra(position: number, entry: number): number {
    const word = this.quran.wordOf(entry);
    // The word just before or after the passage is an early start or a late stop.
    const { start, end, words } = this.script;
    if ((position === start && words[start - 1]?.word === word) || (position === end && words[end]?.word === word))
      return Infinity;
    let likeness = 0;
    for (const alike of this.additions(position)) likeness = Math.max(likeness, alike[word]!);
    return Math.max(COSTS.cheapest, COSTS.extraWord - this.frequencyBonus(word) - likenessBonus(likeness));
  }

  /** Of leaving out the words from `from` up to `to`. */
  skip(from: number, to: number): number {
    const count = to - from;
    if (count <= 0) return 0;
    const distance = COSTS.skipDistance * Math.log(count);
    if (this.startsAyah(from) && this.startsAyah(to)) return COSTS.skipAyahs + distance;
    const likeness = count <= 2 && this.isGraded(from) ? this.omissions(from)[count - 1] : 0;
    return COSTS.skip + distance + COSTS.skippedWord * Math.min(count - 1, 4) - likenessBonus(likeness) / 2;
  }

  /** Of saying the word at `to` next. */
  move(from: number, to: number, afterBreath: boolean): number {
    const { start, end } = this.script;
    const leaves = (from >= start && to < start) || (from <= end && to >= end);
    const away = Math.max(start - to, to - end);
    const leaving = leaves ? COSTS.leavePassage + Math.min(away * COSTS.wordAway, COSTS.missPassage) : 0;
    const missesStart = (from < start && to > start) || (from === start && to >= end);
    if (to >= from) return this.skip(from, to) + leaving + (missesStart ? COSTS.missPassage : 0);
    const distance = Math.log(from - to) * (this.startsAyah(to) ? 0.5 : COSTS.skipDistance);
    return (afterBreath ? COSTS.goBackAfterBreath : COSTS.goBack) + distance + leaving;
  }

  aside(position: number): number {
    const { start, end, words } = this.script;
    const atEdge =
      position === start ||
      position === end ||
      (this.startsAyah(position) && (this.openEnded || words[position]?.ayah === 1));
    return atEdge ? COSTS.aside : COSTS.asideMidPassage;
  }

  /** Of ending the take here. */
  stop(position: number): number {
    const { start, end } = this.script;
    if (position < end && !(this.openEnded && position > start))
      return this.skip(position, end) + (position <= start ? COSTS.missPassage : 0);
    return this.startsAyah(position) ? 0 : COSTS.leavePassage;
  }

  private frequencyBonus(word: number): number {
    return COSTS.frequency * Math.log(this.quran.count(word));
  }
}
