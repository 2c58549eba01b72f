// The words of a reference, in English, Arabic, Urdu (in either script) and Indonesian.
import type { SurahNumber } from '../indexes';
import { passageIn, type Passage } from '../passage';
import type { Unit } from '../units';

/** What a number can count. */
export type Level = 'surah' | 'ayah' | Unit;

export const LABELS: Record<Level, string> = {
  surah: `surah, surahs, sura, suras, surat, surath, soorah, soora, soorat, sorah, sourate, suratu, suratul, suratun,
    suratur, suratus, suratut, suratud, suratuz, suratush, sooratul, suraten, suratein, chapter, chapters, chap, ch, s,
    سورة, السورة, سورت, سورتي, سورتا, سور, السور, سورتیں`,
  ayah: 'ayah, aya, ayat, ayath, aayah, aayat, ayet, verse, v, آية, الآية, آیت',
  juz: 'juz, juzz, juzu, juzuk, juzs, jus, juza, ajza, ج, جزء, الجزء, جزو, أجزاء, الأجزاء',
  para: 'para, paras, parah, paara, parha, pare, paray, sipara, siparah, separa, sipare, پارہ, پارا, پارے, سپارہ, سپارے, سیپارہ, سیپارے',
  hizb: 'hizb, hizbs, hizib, حزب, الحزب',
  quarter: `quarter, quarters, hizb quarter, hizb quarters, quarter hizb, rub, rubu, rub el hizb, rub al hizb, rubu al hizb,
    rubul hizb, seperempat, seperempat hizb, ربع, الربع, ربع حزب, ربع الحزب, الأرباع`,
  page: 'page, pages, pg, pgs, p, pp, halaman, hal, hlm, safha, safhah, safah, صفحة, الصفحة, صفحات, الصفحات',
  paraQuarter: 'pao, paao, pau, paau, پاؤ',
  ruku: 'ruku, rukus, rukoo, rukoos, rukuk, ركوع, الركوع, ركوعات',
  halfPage: 'half, nisf, adha, aadha, setengah, separuh, paruh, نصف, النصف, آدھا',
  line: 'line, lines, satar, satr, baris, سطر, السطر, أسطر, الأسطر, سطور, السطور, سطریں, لائن, لائنیں',
};

/** After a number these count ayahs: `10 verses` is not verse 10. */
export const AYAHS = 'ayahs, ayas, ayats, ayaat, aayaat, ayaten, ayatein, verses, vv, vs, آيات, الآيات, آیتیں';
/** Arabic's dual, which is a number and a label in one word. */
export const TWO_AYAHS = 'آيتين, آيتان, الآيتين, الآيتان';

export const KEYWORDS = {
  to: 'to, up to, upto, till, til, until, through, thru, sampai, sampai dengan, hingga, s d, sd, ta, se, إلى, حتى, تا, سے, سے لے کر',
  and: 'and, dan, aur, wa, wal, wad, wat, و, اور',
  first: `first, opening, start, beginning, pertama, awal, pehla, pehli, pahla, pahli, ibtidai, shuru,
    أول, الأول, الأولى, أوائل, الأوائل, بداية, پہلا, پہلی, پہلے, ابتدائی, شروع`,
  last: `last, final, end, terakhir, akhir, selesai, akhri, aakhri, akhiri, aakhir,
    آخر, آخرها, الآخر, الأخير, الأخيرة, الأخيرتان, الأخيرتين, أواخر, الأواخر, نهاية, النهاية, آخری`,
  /** Words that change nothing. */
  filler: `quran, al quran, alquran, quraan, koran, holy, q, qs, q s, the, of, from, in, number, no, num, whole, full, all, entire,
    complete, e, sharif, shareef, ka, ki, ke, tak, dari, nomor, nomer, yang, lengkap,
    قرآن, القرآن, الكريم, كريم, مجيد, پاک, من, في, رقم, كاملة, كامل, نمبر, کا, کی, تک, شریف, مکمل`,
};

/** From 1. Others are sums of these: twenty nine, التاسع والعشرون, dua belas. */
export const SMALL_NUMBERS = [
  'one, satu, واحد, الحادي, ایک',
  'two, second, dua, kedua, do, dusra, doosra, الثاني, الثانية, دو, دوسرا, دوسری',
  'three, third, tiga, ketiga, teesra, ثلاث, ثلاثة, الثلاث, الثالث, الثالثة, تیسرا, تیسری',
  'four, fourth, empat, keempat, char, chautha, أربع, أربعة, الأربع, الرابع, الرابعة, چار, چوتھا, چوتھی',
  'five, fifth, lima, kelima, panch, paanch, خمس, خمسة, الخمس, الخامس, الخامسة, پانچ, پانچواں, پانچویں',
  'six, sixth, enam, keenam, ست, ستة, السادس, السادسة, چھ, چھٹا, چھٹی',
  'seven, seventh, tujuh, ketujuh, سبع, سبعة, السابع, السابعة, سات, ساتواں, ساتویں',
  'eight, eighth, delapan, kedelapan, ثمان, ثماني, ثمانية, الثامن, الثامنة, آٹھ, آٹھواں, آٹھویں',
  'nine, ninth, sembilan, kesembilan, تسع, تسعة, التاسع, التاسعة, نو, نواں, نویں',
];
export const LARGE_NUMBERS: Record<number, string> = {
  10: 'ten, tenth, sepuluh, kesepuluh, belas, das, dus, عشر, عشرة, العشر, العاشر, العاشرة, دس, دسواں, دسویں',
  11: 'eleven, eleventh, sebelas, گیارہواں',
  12: 'twelve, twelfth, بارہواں',
  13: 'thirteen, thirteenth, تیرہواں',
  14: 'fourteen, fourteenth, چودہواں',
  15: 'fifteen, fifteenth, پندرہواں',
  16: 'sixteen, sixteenth, سولہواں',
  17: 'seventeen, seventeenth, سترہواں',
  18: 'eighteen, eighteenth, اٹھارہواں',
  19: 'nineteen, nineteenth, انیسواں',
  20: 'twenty, twentieth, dua puluh, عشرون, عشرين, العشرون, العشرين, بیس, بیسواں',
  21: 'اکیسواں',
  22: 'بائیسواں',
  23: 'تئیسواں',
  24: 'چوبیسواں',
  25: 'پچیسواں',
  26: 'چھبیسواں',
  27: 'ستائیسواں',
  28: 'اٹھائیسواں',
  29: 'انتیسواں',
  30: 'thirty, thirtieth, tiga puluh, teeswan, ثلاثون, ثلاثين, الثلاثون, الثلاثين, تیس, تیسواں',
};

/** The juz that are called by a surah's other name, by that surah: Juz Tabarak and Juz Amma. */
export const JUZ_OF_NAME: Record<number, number> = { 67: 29, 78: 30 };

/** Urdu's three, تین or teen, is also the name of this surah. */
export const AT_TIN = 95;

const lastSurahs = (first: SurahNumber): Passage => ({
  start: { surah: first, ayah: 1 },
  end: { surah: 114, ayah: 6 },
});

export const KNOWN_PASSAGES: [Passage, names: string][] = [
  [
    passageIn(2, 255),
    `ayatul kursi, ayat al kursi, ayah al kursi, ayat el kursi, ayat kursi, ayah kursi, al kursi, kursi, throne verse,
    verse of the throne, آية الكرسي, آیت الکرسی, الكرسي`,
  ],
  [passageIn(2, 282), 'ayat ad dayn, ayat al dayn, ayatud dayn, verse of debt, آية الدين, آية المداينة'],
  [
    passageIn(2, 285, 286),
    `amanar rasul, amana ar rasul, amana al rasul, amanar rasulu, aman ar rasul, amenerrasulu, آمن الرسول, خواتيم البقرة,
    خواتيم سورة البقرة, أواخر البقرة, أواخر سورة البقرة`,
  ],
  [passageIn(24, 35), 'ayatun nur, ayat an nur, ayat al nur, light verse, verse of light, آية النور'],
  [lastSurahs(112), "3 qul, 3 quls, three qul, three quls, teen qul, al mu'awwidhat, mu'awwidhat, المعوذات, تین قل"],
  [
    lastSurahs(113),
    `al mu'awwidhatayn, mu'awwidhatayn, al mu'awwidzatain, mu'awwidzatain, mu'awwizatain, mu'awwazatain, المعوذتان,
    المعوذتين, معوذتین`,
  ],
];
