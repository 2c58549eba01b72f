import { concordance, formsOf, type Form } from '../quran';
import { COSTS } from './costs';
import { accepts } from './modes';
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
  private readonly quran = concordance();
  private readonly trees: SoundTree[] = [];
  private readonly positionsOfWord = new Map<number, number[]>();

  constructor(script: Script) {
    this.script = script;
    script.words.forEach(({ word }, position) => {
      if (!this.positionsOfWord.get(word)?.push(position)) this.positionsOfWord.set(word, [position]);
    });
  }

  private readonly replacements = remembered((position) => {
    const { place, entry } = this.script.words[position]!;
    const slips = new Set(formsOf(entry).flatMap(({ sounds }) => slipsOf(sounds).map(({ letters }) => letters)));
    return { alike: this.quran.wordsBetween(place - 1, place + 1), slips };
  });

  /** Between two ayahs, a word may be added to the end of one or to the start of the next. */
  private readonly additions = remembered((position) => {
    const { words } = this.script;
    const places = new Set([words[position - 1] && words[position - 1]!.place + 1, words[position]?.place]);
    return [...places].flatMap((place) => (place ? [this.quran.wordsBetween(place - 1, place)] : []));
  });

  /** How like another ayah it is to drop one word, or two. */
  private readonly omissions = remembered((position) =>
    [1, 2].map((count) => {
      const [first, next] = [this.script.words[position], this.script.words[position + count]];
      return first && next ? this.quran.wordsBetween(first.place - 1, next.place + 1).get(next.word) : 0;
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

  wrong(position: number, said: Utterance): number {
    const { alike, slips } = this.replacements(position);
    const word = this.quran.wordOf(said.entry);
    const base = slips.has(said.letters) ? COSTS.slip : COSTS.wrongWord - this.frequencyBonus(word);
    return Math.max(COSTS.cheapest, base - likenessBonus(alike.get(word)));
  }

  extra(position: number, said: Utterance): number {
    const word = this.quran.wordOf(said.entry);
    const likeness = Math.max(0, ...this.additions(position).map((alike) => alike.get(word) ?? 0));
    return Math.max(COSTS.cheapest, COSTS.extraWord - this.frequencyBonus(word) - likenessBonus(likeness));
  }

  /** Whether saying this at the position could be marked in Medium. */
  differs(position: number, { letters }: Form): boolean {
    return !accepts('medium', this.script.words[position]!.entry, letters);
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
    const leaves = (from >= start && to < start) || (from <= end && to >= end) ? COSTS.leavePassage : 0;
    if (to >= from) return this.skip(from, to) + leaves;
    const distance = Math.log(from - to) * (this.startsAyah(to) ? 0.5 : COSTS.skipDistance);
    return (afterBreath ? COSTS.goBackAfterBreath : COSTS.goBack) + distance + leaves / 2;
  }

  aside(position: number): number {
    const { start, end, words } = this.script;
    const atEdge = position === start || position === end || (this.startsAyah(position) && words[position]?.ayah === 1);
    return atEdge ? COSTS.aside : COSTS.asideMidPassage;
  }

  /** Of ending the take here. */
  stop(position: number): number {
    if (position < this.script.end) return this.skip(position, this.script.end);
    return this.startsAyah(position) ? 0 : COSTS.leavePassage;
  }

  private frequencyBonus(word: number): number {
    return COSTS.frequency * Math.log(this.quran.count(word));
  }
}
