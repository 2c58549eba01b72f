import { inIndonesian } from './indonesian-names';
import { SURAHS, type Surah } from './surahs';
import { cleanTyped } from './typed';

/** Other names in wide use. */
const ALIASES: Record<number, string[]> = {
  1: ['Al-Hamd', 'الحمد'],
  3: ['Ali Imran', 'Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha-Mim Sajdah'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  94: ['Al-Inshirah', 'الانشراح'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'اللهب'],
  112: ['At-Tawhid', 'التوحيد'],
};

function plain(text: string): string {
  return cleanTyped(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}ـء'’‘`ʿʾ]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ةہھ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/[^a-z\dا-ي]+/g, ' ')
    .trim()
    .replace(/^(s(u|oo)ra[ht]?(ul)?|سور[هت]) /, '');
}

const withoutArticle = (name: string) => name.replace(/^(the|[aeu]([lnrstdz]|s[hy]|dh|th)) |^ال/, '');

/** Merges the usual ways to write one sound: yaseen and Ya-Sin, Kauthar and Kawthar, Baqara and Baqarah. */
function sound(name: string): string {
  return name
    .replace(/ /g, '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/(.h?)\1+/g, '$1')
    .replace(/ah$/, 'a');
}

/** Consonants alone, with those merged that Urdu, Turkish and Malay spellings swap. */
function outline(name: string): string {
  return sound(name).replace(/q/g, 'k').replace(/dh|z/g, 'd').replace(/th/g, 's').replace(/[aiu]/g, '');
}

let index: { surah: Surah; names: string[]; sounds: string[]; outlines: string[]; meanings: string[] }[] | undefined;

function buildIndex() {
  return SURAHS.map((surah) => {
    const indonesian = inIndonesian(surah.number);
    const meanings = [surah.meaning, indonesian.meaning].map(plain);
    const full = [surah.nameTranslit, surah.nameArabic, indonesian.name, ...(ALIASES[surah.number] ?? [])].map(plain);
    const names = [...full, ...full.map(withoutArticle)];
    return { surah, names, sounds: names.map(sound), outlines: names.map(outline), meanings };
  });
}

const NO_MATCH = Infinity;
const LAST_WHOLE_NAME_RANK = 2;
const GUESS_RANK = 7;

function ranked(query: string): { surah: Surah; rank: number }[] {
  const bare = withoutArticle(query);
  const sounds = [sound(query), sound(bare), sound(query.replace(/^al(?=...)/, ''))].filter(Boolean);
  const anySound = (names: string[], fits: (name: string, typed: string) => boolean) =>
    names.some((name) => sounds.some((typed) => fits(name, typed)));

  return (index ??= buildIndex())
    .map((entry) => {
      const rank = [
        entry.names.includes(query) || entry.names.includes(bare),
        anySound(entry.sounds, (name, typed) => name === typed),
        entry.meanings.some((meaning) => withoutArticle(meaning) === bare),
        entry.names.some((name) => name.startsWith(query)),
        anySound(entry.sounds, (name, typed) => name.startsWith(typed)),
        entry.meanings.some((meaning) => ` ${meaning}`.includes(` ${bare}`)),
        anySound(entry.sounds, (name, typed) => typed.length > 2 && name.includes(typed)),
        outline(bare).length > 1 && entry.outlines.includes(outline(bare)),
      ].indexOf(true);
      return { surah: entry.surah, rank: rank < 0 ? NO_MATCH : rank };
    })
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((a, b) => a.rank - b.rank || a.surah.number - b.surah.number);
}

/** By number, name or meaning, best match first. An empty query gives all 114. */
export function searchSurahs(typed: string): readonly Surah[] {
  if (cleanTyped(typed) === '') return SURAHS;
  const query = plain(typed);
  if (query === '') return [];
  const number = /^0*(\d+)/.exec(query)?.[1];
  if (number) {
    const isWholeQuery = /^\d+$/.test(query);
    return SURAHS.filter((surah) => (isWholeQuery ? `${surah.number}`.startsWith(number) : surah.number === +number));
  }
  const matches = ranked(query);
  const sure = matches.filter(({ rank }) => rank < GUESS_RANK);
  return (sure.length > 0 ? sure : matches).map(({ surah }) => surah);
}

/** The surah that has this whole name, if no other fits as well. */
export function surahNamed(name: string): Surah | undefined {
  const [best, next] = ranked(plain(name));
  return best && best.rank <= LAST_WHOLE_NAME_RANK && best.rank !== next?.rank ? best.surah : undefined;
}
