// From tokens to places: decides what each number counts, and which dashes and commas join two places.
import type { Passage } from '../passage';
import { ayahCount, isAyah } from '../surahs';
import { unreadable } from './error';
import { JOINS, type Join, type NumberToken, type Token } from './tokens';
import type { Level } from './vocabulary';

/** One end of a range, or one item of a list: `surah 2 ayah 255`, `hizb 3 quarter 2`, `the last 10 of al-Kahf`. */
export type Place = Partial<Record<Level, number>> & {
  /** The number of the surah that was named. */
  name?: number;
  /** A passage that has a name of its own. */
  known?: Passage;
  /** With no level, it is the very start or end, as in `2:284 to the end`. */
  edge?: { side: 'first' | 'last'; count: number; level?: Level };
};

/** The tokens between two joins. */
interface Phrase {
  /** The word or sign between it and the phrase before. */
  join?: Join;
  place: Place;
  /** A number with no label. The phrases around it decide what it counts. */
  bare?: number;
  /** What its last number or name counts. */
  level?: Level;
  /** Its label comes after its number, and so may serve the phrase before too: `29-30 para`. */
  labelFollows?: boolean;
}

function put<Key extends keyof Place>(place: Place, key: Key, value: Place[Key]) {
  if (place[key] !== undefined && place[key] !== value) throw unreadable();
  place[key] = value;
}

const isNumber = (token?: Token): token is NumberToken => token?.kind === 'number';

/** The number of each label: the one after it (`para 11`), or failing that the one before (`11 para`, `11th para`). */
function labelNumbers(tokens: Token[]): Map<Token, NumberToken> {
  const words = tokens.filter(({ kind }) => kind !== 'colon');
  const numbers = new Map<Token, NumberToken>();
  const isFree = (token?: Token): token is NumberToken => isNumber(token) && ![...numbers.values()].includes(token);
  for (let index = words.length - 1; index >= 0; index--) {
    const [earlier, before, label, after] = [-2, -1, 0, 1].map((offset) => words[index + offset]);
    if (label?.kind !== 'label' || (label.level === 'surah' && after?.kind === 'name')) continue;
    const isOwn = isFree(before) && earlier?.kind !== 'label';
    const number = [isOwn && before.written === 'ordinal' ? before : undefined, after, before].find(isFree);
    // In `verse 2:255` the label is the whole pair's.
    const [next, second] = number ? tokens.slice(tokens.indexOf(number) + 1) : [];
    if (number && !(label.level === 'ayah' && next?.kind === 'colon' && isNumber(second))) numbers.set(label, number);
  }
  return numbers;
}

/** Takes `last 10 ayahs`, `10 ayat terakhir`, `first page` or `end` out of the tokens. */
function takeEdge(tokens: Token[]): { edge?: Place['edge']; rest: Token[] } {
  const index = tokens.findIndex(({ kind }) => kind === 'first' || kind === 'last');
  const side = tokens[index]?.kind;
  if (side !== 'first' && side !== 'last') return { rest: tokens };
  const labelAt = (offset: number) => {
    const [label, next] = [tokens[index + offset], tokens[index + offset + 1]];
    const isNextOnes =
      offset > 0 && label?.kind === 'label' && label.level === 'surah' && next && next.kind !== 'label';
    // In النصف الأول من الصفحة ٣ the page has a number of its own.
    const isNumbered = offset === 1 && isNumber(next) && tokens[index - 1]?.kind === 'label';
    return label?.kind === 'label' && !isNextOnes && !isNumbered ? label : undefined;
  };
  const numberAt = (offset: number) => [tokens[index + offset]].find(isNumber);
  const orders = [
    [numberAt(1), numberAt(1) && labelAt(2)],
    [undefined, labelAt(-1)?.level === 'ayah' ? undefined : labelAt(1)],
    [tokens[index - 3]?.kind === 'label' ? undefined : numberAt(-2), labelAt(-1)],
    [numberAt(-1), labelAt(-2)?.counts ? labelAt(-2) : undefined],
  ] as const;
  const [number, label] = orders.find(([, each]) => each) ?? [numberAt(1) ?? numberAt(-1)];
  const count = number?.value ?? (label?.counts === 'two' ? 2 : 1);
  if (!number && label?.counts === 'several') throw unreadable();
  return {
    edge: { side, count, level: label?.level ?? (number && 'ayah') },
    rest: tokens.filter((token, each) => each !== index && token !== number && token !== label),
  };
}

function readPhrase(all: Token[], join: Join | undefined): Phrase {
  const { edge, rest: tokens } = takeEdge(all);
  if (all.length === 0 || all.at(-1)?.kind === 'colon') throw unreadable();
  const place: Place = edge ? { edge } : {};
  const phrase: Phrase = { join, place };
  const levels = new Map<Token, Level>();
  const labelled = labelNumbers(tokens);
  const name = tokens.find((token) => token.kind === 'name');

  tokens.forEach((token, index) => {
    if (token.kind === 'name') put(place, 'name', token.surah);
    if (token.kind === 'passage') put(place, 'known', token.passage);
    if (token.kind !== 'label') return;
    const number = labelled.get(token);
    if (!number) {
      if (token.level !== 'surah' && token.level !== 'ayah') throw unreadable();
      return;
    }
    phrase.labelFollows = tokens.indexOf(number) < index;
    if (phrase.labelFollows && token.level === 'ayah' && number.written !== 'ordinal' && !join) {
      // `Al-Mulk (30 ayat)` gives the surah's length.
      if (name && number.value === ayahCount(name.surah)) return;
      if (token.counts) throw unreadable();
    }
    put(place, token.level, number.value);
    levels.set(number, token.level);
  });

  const bare = tokens.filter(isNumber).filter((number) => ![...labelled.values()].includes(number));
  const ayahAt = tokens.findIndex((token) => levels.get(token) === 'ayah');
  const isSurahs = (number: NumberToken) =>
    tokens.indexOf(number) < Math.max(name ? tokens.indexOf(name) : -1, ayahAt) ||
    (bare.length > 1 && number === bare[0]);
  // In `Al-Baqarah 2 (255)` the first number is plainly the surah's.
  const bracketed = name && bare[0]?.value !== name.surah && bare.find(({ written }) => written === 'bracketed');
  const surah = bracketed || bare.find((number) => isSurahs(number) || (name && number.written === 'bracketed'));
  for (const number of bare) {
    const opensPhrase = number === tokens[0] && number.written !== 'bracketed' && bare.length === 1 && ayahAt < 0;
    const isAlone = tokens.length === 1;
    if (opensPhrase || isAlone) phrase.bare = number.value;
    else {
      levels.set(number, number === surah ? 'surah' : 'ayah');
      put(place, number === surah ? 'surah' : 'ayah', number.value);
    }
  }
  const last = tokens.findLast((token) => levels.has(token));
  phrase.level = place.ayah === undefined ? (edge?.level ?? (last ? levels.get(last) : name && 'surah')) : 'ayah';
  return phrase;
}

function splitPhrases(tokens: Token[]): Phrase[] {
  const parts: { join?: Join; tokens: Token[] }[] = [{ tokens: [] }];
  for (const token of tokens) {
    const part = parts.at(-1)!;
    const join = JOINS.find((kind) => kind === token.kind);
    if (!join) part.tokens.push(token);
    else if (part.tokens.length > 0) parts.push({ join, tokens: [] });
    // `1, 2, and 3` has two joins in a row, and والعصر opens with one.
    else if (part.join === 'comma' && join !== 'comma') part.join = join;
    else if (part.join || join !== 'and') throw unreadable();
  }
  return parts.map((part) => readPhrase(part.tokens, part.join));
}

const isPunctuation = (join?: Join) => join === 'dash' || join === 'comma';

/** What a number with no label counts: mostly, the same as the number before it. */
function levelOfBare(phrases: Phrase[], index: number, value: number): Level {
  const [before, phrase] = [phrases[index - 1], phrases[index]!];
  const names = new Set(phrases.flatMap(({ place }) => place.name ?? []));
  const { name } = phrase.place;
  if (name !== undefined) {
    // The 3 of `2:285 - 3 Ali Imran`, but not the 2 of `ayahs 1-2 of al-Baqarah`.
    const opensNextSurah = value === name && (before?.place.surah ?? name) !== name;
    const within = before?.level === 'ayah' || before?.level === 'ruku' ? before.level : undefined;
    return within && names.size === 1 && !opensNextSurah ? within : 'surah';
  }
  if (!before) {
    const next = phrases.find(({ place }) => Object.keys(place).length > 0);
    if (next?.labelFollows && next.level) return next.level;
    // `1-5 al-Baqarah`
    return next?.place.name !== undefined && next.bare !== undefined && names.size === 1 ? 'ayah' : 'surah';
  }
  if (before.level !== 'surah') return before.level ?? 'ayah';
  if (!isPunctuation(phrase.join)) return 'surah';
  // `Al-Baqarah - 255`
  if (before.place.name !== undefined) return 'ayah';
  // `2,255` is an ayah, and `113,114` two surahs.
  const { surah = 0 } = before.place;
  return phrase.join === 'comma' && (isAyah(surah, value) || value !== surah + 1) ? 'ayah' : 'surah';
}

/** Whether two phrases say different things about one place: `Surah 2, verse 255`, `67 - Al-Mulk`. */
function completes(one: Place, other: Place): boolean {
  const keys = Object.keys(other) as (keyof Place)[];
  const isOpenEnd = other.edge !== undefined && other.edge.level === undefined;
  return !isOpenEnd && keys.every((key) => one[key] === undefined || (key === 'name' && one.name === other.name));
}

/** The ranges that the tokens list. Each has one place, or the two at its ends. */
export function readRanges(tokens: Token[]): Place[][] {
  const phrases = splitPhrases(tokens);
  const ranges: Place[][] = [];
  phrases.forEach((phrase, index) => {
    const { join, place, bare } = phrase;
    if (bare !== undefined) put(place, (phrase.level = levelOfBare(phrases, index, bare)), bare);
    const range = ranges.at(-1) ?? [];
    const before = range.at(-1);
    // In `67:1-10 al-Mulk` the name is of the whole range, and must agree with its start.
    if (bare !== undefined && phrase.level === 'ayah' && before?.ayah !== undefined) place.surah ??= before.surah;
    if (before && isPunctuation(join) && completes(before, place)) Object.assign(before, place);
    else if (join !== 'to' && join !== 'dash') ranges.push([place]);
    else if (range.push(place) > 2) throw unreadable();
  });
  return ranges;
}
