import type { SurahNumber } from '../indexes';
import { namesOfPara } from '../para-names';
import { PARAS } from '../paras';
import type { Passage } from '../passage';
import { surahNamed, surahSpelled } from '../search';
import { foldLetters, plain, sound } from '../spelling';
import { cleanTyped } from '../typed';
import { unreadable } from './error';
import {
  AT_TIN,
  AYAHS,
  JUZ_OF_NAME,
  KEYWORDS,
  KNOWN_PASSAGES,
  LABELS,
  LARGE_NUMBERS,
  SMALL_NUMBERS,
  TWO_AYAHS,
  type Level,
} from './vocabulary';

/** `to` and `dash` make a range, and `and` and `comma` a list. A dash or a comma may also be mere punctuation. */
export const JOINS = ['to', 'dash', 'and', 'comma'] as const;
export type Join = (typeof JOINS)[number];

export interface NumberToken {
  kind: 'number';
  value: number;
  written: 'digits' | 'ordinal' | 'bracketed' | 'words' | 'paraName';
}

export type Token =
  | NumberToken
  | { kind: 'label'; level: Level; counts?: 'two' | 'several' }
  | { kind: 'name'; surah: SurahNumber }
  | { kind: 'passage'; passage: Passage }
  | { kind: Join | 'colon' | 'first' | 'last' | 'filler' };

function buildDictionary() {
  const listed = (phrases: string, token: Token) => phrases.split(',').map((each) => [plain(each), token] as const);
  const number = (phrases: string, value: number) => listed(phrases, { kind: 'number', value, written: 'words' });
  const passages = KNOWN_PASSAGES.flatMap(([passage, names]) => listed(names, { kind: 'passage', passage }));
  const paras = Array.from({ length: PARAS.count }, (_, index) => index + 1).flatMap((value) =>
    listed(namesOfPara(value).join(), { kind: 'number', value, written: 'paraName' }),
  );
  return {
    bySpelling: new Map([
      ...Object.entries(LABELS).flatMap(([level, words]) => listed(words, { kind: 'label', level: level as Level })),
      ...listed(AYAHS, { kind: 'label', level: 'ayah', counts: 'several' }),
      ...listed(TWO_AYAHS, { kind: 'label', level: 'ayah', counts: 'two' }),
      ...Object.entries(KEYWORDS).flatMap(([kind, words]) => listed(words, { kind: kind as keyof typeof KEYWORDS })),
      ...SMALL_NUMBERS.flatMap((words, index) => number(words, index + 1)),
      ...Object.entries(LARGE_NUMBERS).flatMap(([value, words]) => number(words, +value)),
    ]),
    bySound: new Map([...passages, ...paras].map(([name, token]) => [sound(name), token])),
  };
}
let dictionary: ReturnType<typeof buildDictionary> | undefined;

/** A number in brackets, a number with its ordinal ending, a word, or a sign. */
const PIECE = /[([{﴾﴿] *\d+ *[)\]}﴾﴿]|\d+(?: ?(?:st|nd|rd|th|wan|وان|وين)(?!\p{L}))?|\p{L}+|-+|\.{2,}|\S/gu;
const SIGNS: [RegExp, Token][] = [
  [/^(-+|\.{2,}|~)$/, { kind: 'dash' }],
  [/^[:./٫۔]$/, { kind: 'colon' }],
  [/^[,،;؛|·]$/, { kind: 'comma' }],
  [/^[&+]$/, { kind: 'and' }],
  [/^[()[\]{}﴾﴿"“”«»#*_\u06dd]$/, { kind: 'filler' }],
];

function piecesOf(typed: string): string[] {
  // A tatweel is a dash, unless it stretches a word.
  const dashed = cleanTyped(typed).replace(/[\u2010-\u2015\u2212]|(?<=[\d ])ـ+/g, '-');
  const text = foldLetters(dashed)
    .replace(/\s+/g, ' ')
    .replace(/[.۔]$/, '')
    .replace(/\bke-/g, 'ke ')
    .replace(/\b1st (?=\d)/, 'first ')
    .replace(/سوره(?=\p{L})/gu, '$& ')
    // `Yasin no. 36` says the same as `Yasin (36)`.
    .replace(/ (?:no|number|nomor|رقم|نمبر)\.? ?(\d+)/g, ' ($1)')
    // Arabic joins its "and" to the next word.
    .replace(/(^| )و(?=ال|سور|اي[هت])/g, ' و ');
  return text.match(PIECE) ?? [];
}

const isWord = (piece = '') => /^\p{L}/u.test(piece);

function signOrNumber(piece: string): Token | undefined {
  const digits = /\d+/.exec(piece);
  if (!digits) return SIGNS.find(([sign]) => sign.test(piece))?.[1];
  const written = digits[0] === piece ? 'digits' : digits.index > 0 ? 'bracketed' : 'ordinal';
  return { kind: 'number', value: Number(digits[0]), written };
}

/** A guess at a spelling counts as this many tokens, so that known words are never read as part of one. */
const GUESS_COST = 3;

/** The one token that these pieces make together, if they do. */
function tokenOf(pieces: string[]): { token: Token; cost: number } | undefined {
  const [first = '', last = ''] = [pieces[0], pieces.at(-1)];
  if (!isWord(last)) {
    const token = pieces.length === 1 ? signOrNumber(last) : undefined;
    return token && { token, cost: 1 };
  }
  const words = pieces.filter((piece) => !/^[-./_]$/.test(piece));
  if (words[0] !== first) return undefined;
  const phrase = words.join(' ');
  const { bySpelling, bySound } = (dictionary ??= buildDictionary());
  const known = bySpelling.get(phrase) ?? bySound.get(sound(phrase));
  if (known) return { token: { ...known }, cost: 1 };
  if (!words.every(isWord)) return undefined;
  const named = surahNamed(phrase);
  const surah = named ?? surahSpelled(phrase);
  return surah && { token: { kind: 'name', surah: surah.number }, cost: named ? 1 : GUESS_COST };
}

/** Alif-Lam-Mim-Sajdah has seven. */
const MAX_PIECES_A_TOKEN = 7;

/** Names hold spaces and dashes, so the pieces are grouped in whichever way gives the fewest tokens. */
function group(pieces: string[]): Token[] {
  const best: ({ tokens: Token[]; cost: number } | undefined)[] = [{ tokens: [], cost: 0 }];
  pieces.forEach((_, start) => {
    const before = best[start];
    for (let end = start + 1; before && end <= Math.min(start + MAX_PIECES_A_TOKEN, pieces.length); end++) {
      const next = tokenOf(pieces.slice(start, end));
      if (next && before.cost + next.cost < (best[end]?.cost ?? Infinity))
        best[end] = { tokens: [...before.tokens, next.token], cost: before.cost + next.cost };
    }
  });
  const whole = best[pieces.length];
  if (!whole) throw unreadable();
  return whole.tokens;
}

const inWords = (token?: Token): token is NumberToken => token?.kind === 'number' && token.written === 'words';

/** Adds units to their tens, in either order: twenty-nine, التاسع والعشرون. */
function sumNumberWords(tokens: Token[]): Token[] {
  const summed: Token[] = [];
  for (const token of tokens) {
    const back = ['and', 'dash'].includes(summed.at(-1)?.kind ?? '') ? 2 : 1;
    const earlier = summed.at(-back);
    const [units = 10, tens = 0] =
      inWords(token) && inWords(earlier) ? [token.value, earlier.value].sort((a, b) => a - b) : [];
    if (units < 10 && tens % 10 === 0)
      summed.splice(-back, back, { kind: 'number', value: units + tens, written: 'words' });
    else summed.push(token);
  }
  return summed;
}

const isJuz = (label?: Token) => label?.kind === 'label' && (label.level === 'juz' || label.level === 'para');

/** A para's name needs no label: `Sayaqul`, `Sayaqul ruku 3`. */
function labelParaName(token: Token, index: number, tokens: Token[]): Token[] {
  if (token.kind !== 'number' || token.written !== 'paraName') return [token];
  return isJuz(tokens[index - 1]) || isJuz(tokens[index + 1]) ? [token] : [{ kind: 'label', level: 'para' }, token];
}

/** A surah's name that stands for a number: `juz amma`, and the three of `آخری تین آیات`. */
function nameAsNumber(token: Token, index: number, tokens: Token[]): Token {
  if (token.kind !== 'name') return token;
  const [before, after, later] = [-1, 1, 2].map((offset) => tokens[index + offset]);
  const namesJuz = isJuz(before) || (isJuz(after) && later?.kind !== 'number');
  const counts = (before?.kind === 'first' || before?.kind === 'last') && after?.kind === 'label';
  const value = counts && token.surah === AT_TIN ? 3 : namesJuz ? JUZ_OF_NAME[token.surah] : undefined;
  return value ? { kind: 'number', value, written: 'words' } : token;
}

/** Throws a PassageError at a word or sign that has no place in a reference. */
export function tokenise(typed: string): Token[] {
  const all = group(piecesOf(typed));
  // `Quran, 2:255`: the sign after an opening filler goes with it.
  const start = all[0]?.kind === 'filler' ? all.findIndex(({ kind }) => !/filler|comma|dash|colon/.test(kind)) : 0;
  const tokens = sumNumberWords(all.slice(start).filter(({ kind }) => kind !== 'filler'));
  // A number word alone is more likely the start of a name: نو of نوح.
  if (tokens.every(inWords)) throw unreadable();
  return tokens.map(nameAsNumber).flatMap(labelParaName);
}
