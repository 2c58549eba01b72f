import { inIndonesian } from './indonesian-names';
import { consonants, looseSpellings, plain, sound, spellingDistance, withAnyArticle, withoutArticle } from './spelling';
import { SURAHS, type Surah } from './surahs';
import { cleanTyped } from './typed';

/** Other names in wide use. */
const ALIASES: Record<number, string[]> = {
  1: ['Al-Hamd', 'الحمد', 'Ummul Kitab', 'أم الكتاب', 'أم القرآن', 'فاتحة الكتاب'],
  3: ['Ali Imran', 'Imran', 'عمران'],
  9: ["Bara'ah", 'براءة'],
  10: ['Younas'],
  12: ['Yousaf'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  20: ['طاها'],
  23: ["Al-Mu'minin", 'Al-Mukminun', 'المؤمنين'],
  32: ['Alif Lam Mim Sajdah', 'الم السجدة', 'الم سجدة'],
  36: ['ياسين', 'يسين'],
  38: ['Suad', 'صاد'],
  40: ["Al-Mu'min", 'Al-Mukmin', 'المؤمن'],
  41: ['Ha-Mim Sajdah', 'Ha-Mim As-Sajdah', 'حم السجدة', 'حم سجدة'],
  48: ['Al-Fateh'],
  50: ['قاف'],
  63: ['Al-Munafiqin', 'المنافقين'],
  67: ['Tabarak', 'تبارك'],
  68: ['Nun', 'نون'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  83: ['At-Tatfif', 'التطفيف'],
  94: ['Al-Inshirah', 'الانشراح', 'Alam Nashrah', 'ألم نشرح'],
  96: ['Iqra', 'اقرأ'],
  99: ['Az-Zilzal', 'الزلزال'],
  109: ['Al-Kafirin', 'الكافرين'],
  111: ['Al-Lahab', 'اللهب', 'Tabbat', 'تبت'],
  112: ['At-Tawhid', 'التوحيد', 'Qul Huwallahu Ahad', 'قل هو الله أحد'],
};

function buildIndex() {
  return SURAHS.map((surah) => {
    const indonesian = inIndonesian(surah.number);
    const meanings = [surah.meaning, indonesian.meaning].map((meaning) => withoutArticle(plain(meaning)));
    const full = [surah.nameTranslit, surah.nameArabic, indonesian.name, ...(ALIASES[surah.number] ?? [])].map(plain);
    const bare = full.map(withoutArticle);
    const names = [...new Set([...full, ...bare])];
    // Urdu often sounds a final ة: Qiyamat.
    const withT = bare.map((name) => name.replace(/(..a)h$/, '$1t').replace(/(...)ه$/, '$1ت'));
    const spellings = [...new Set([...bare, ...withT].flatMap(looseSpellings))];
    return { surah, names, sounds: names.map(sound), meanings, spellings, consonants: spellings.map(consonants) };
  });
}

type Entry = ReturnType<typeof buildIndex>[number];
let built: Entry[] | undefined;
const entries = () => (built ??= buildIndex());

/** How many vowels may differ. None may in a short name, or `fool` would match Al-Fil. */
const maxVowelEdits = ({ length }: string) => (length < 4 ? 0 : length < 7 ? 1 : 2);

/** The surahs whose names have the same consonants, with how far the vowels differ. Nearest first. */
function spelledLike(name: string) {
  return [...new Set(withAnyArticle(name).flatMap(looseSpellings))]
    .flatMap((typed) => {
      const wanted = consonants(typed);
      return entries()
        .filter((entry) => entry.consonants.includes(wanted))
        .map(({ surah, spellings }) => {
          const distance = Math.min(...spellings.map((spelling) => spellingDistance(typed, spelling)));
          return { surah, distance, isClose: distance <= maxVowelEdits(typed) };
        });
    })
    .sort((a, b) => a.distance - b.distance);
}

type Test = (entry: Entry) => boolean;

/** Tests of whether the text is a surah's whole name, or a part of it. The better fit comes first. */
function testsFor(name: string): { whole: Test[]; start: Test[]; within: Test[] } {
  const bare = withoutArticle(name);
  const sounds = withAnyArticle(name).map(sound);
  return {
    whole: [
      ({ names }) => names.includes(name) || names.includes(bare),
      (entry) => sounds.some((typed) => entry.sounds.includes(typed)),
      ({ meanings }) => meanings.includes(bare),
    ],
    start: [
      ({ names }) => names.some((each) => each.startsWith(name)),
      (entry) => entry.sounds.some((each) => sounds.some((typed) => each.startsWith(typed))),
    ],
    within: [
      ({ meanings }) => meanings.some((meaning) => ` ${meaning}`.includes(` ${bare}`)),
      (entry) => entry.sounds.some((each) => sounds.some((typed) => typed.length > 2 && each.includes(typed))),
    ],
  };
}

const passing = (test: Test) => entries().flatMap((entry) => (test(entry) ? [entry.surah] : []));

/** The surah that has this whole name, if no other fits as well. The name is `plain`. */
export function surahNamed(name: string): Surah | undefined {
  for (const test of testsFor(name).whole) {
    const found = entries().filter(test);
    if (found.length > 0) return found.length === 1 ? found[0]?.surah : undefined;
  }
  return undefined;
}

/** The surah for a variant spelling, such as qadar or ikhlash. None if the text also starts another surah's name. */
export function surahSpelled(name: string): Surah | undefined {
  const [best, ...others] = spelledLike(name).filter(({ isClose }) => isClose);
  if (!best) return undefined;
  const rivals = others.filter(({ distance }) => distance === best.distance).map(({ surah }) => surah);
  if (best.distance > 0) rivals.push(...testsFor(name).start.flatMap(passing));
  return rivals.every((surah) => surah === best.surah) ? best.surah : undefined;
}

function searchNames(name: string): Surah[] {
  const { whole, start, within } = testsFor(name);
  const spelled = surahSpelled(name);
  const found = [...whole, ({ surah }: Entry) => surah === spelled, ...start, ...within].flatMap(passing);
  const isWorthGuessing = found.length === 0 && consonants(name).length > 1;
  return [...new Set(isWorthGuessing ? spelledLike(name).map(({ surah }) => surah) : found)];
}

/** By number, name or meaning, or the start of one, best match first. An empty query gives all 114. */
export function searchSurahs(typed: string): readonly Surah[] {
  if (cleanTyped(typed) === '') return SURAHS;
  const query = plain(typed).replace(/^(s(u|oo)ra[ht]?(ul)?|سور[هت]) /, '');
  const [, number, name] = /^(?:0*(\d+) ?)?(.*)/.exec(query) ?? [];
  if (name) return searchNames(name).filter((surah) => !number || surah.number === +number);
  return number ? SURAHS.filter((surah) => `${surah.number}`.startsWith(number)) : [];
}
