import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPassage, inIndonesian, parsePassage, PassageError, searchSurahs, SURAHS, wholeSurah } from '..';

function read(typed: string): string {
  try {
    return formatPassage(parsePassage(typed, Infinity));
  } catch (error) {
    assert.ok(error instanceof PassageError, `${typed}: ${error}`);
    return error.problem;
  }
}

/** Each row is what is meant, and ways to type it with `|` between them. */
function assertReads(rows: Record<string, string>) {
  const misread = Object.entries(rows).flatMap(([meant, ways]) =>
    ways.split(/\s*\|\s*/).flatMap((typed) => (read(typed) === meant ? [] : `${typed}: ${read(typed)}, not ${meant}`)),
  );
  assert.deepEqual(misread, []);
}

test('a number after a name is an ayah, and before it or in brackets the surah’s', () => {
  assertReads({
    '36:1-83': `Yasin (36) | Ya-Sin [36] | 36 yaseen | 36. Ya-Sin | 036-Yasin | (36) Yasin | Surah 36 (Yasin) | surah 36: yasin |
      Surah 36, Yaseen | سورة يس (٣٦) | 36th surah | surah no. 36 | surat ke-36 | Yasin يس | surah-e-yaseen | yaseen sharif | سورۂ یٰسین`,
    '36:36': 'Yasin 36 | yasin: 36 | yasin-36 | Yasin (36) 36 | 36 yasin 36',
    '67:1-30':
      '67 mulk | 67 - Al-Mulk | 067_Al_Mulk | 67 surah mulk | suratul mulk | Al-Mulk (30 ayat) | سورة الملك كاملة',
    '67:1-10':
      '67 mulk 1-10 | Al-Mulk (67): 1-10 | Al-Mulk (1-10) | 67:1-10 (Al-Mulk) | 67:1-10 - Mulk | Mulk, 67:1-10 | 1-10 mulk',
    disagreement: `Yasin (37) | 66 mulk | 66 - mulk | surah 3 baqarah | Al-Baqarah (255) | 3:5 baqarah | juz 1 al-mulk |
      ayatul kursi 2:256 | 67:1-10 (Yasin) | Yasin 67:1-10`,
  });
  assert.throws(() => parsePassage('Yasin (37)'), /Ya-Sin is surah 36, not 37/);
});

test('parts come in any order, among filler words, in four languages', () => {
  assertReads({
    '2:1-5': `chapter 2 verses 1-5 | verses 1-5 of chapter 2 | Ch. 2, vv. 1–5 | ayahs 1 to 5 of Surah al-Baqarah |
      from verse 1 through verse 5 in the Cow | Surah Al-Baqarah (2), Ayat 1-5 | Baqarah from 1 till 5 | 2:1..5 | verses 1-5, Baqarah |
      سورة البقرة من الآية ١ إلى ٥ | من الآية 1 إلى الآية 5 من سورة البقرة | البقرة: ١ ـ ٥ | الآيات ١-٥ من البقرة |
      من أول البقرة إلى الآية ٥ | البقرة من الآية الأولى إلى الخامسة | سورہ بقرہ آیت نمبر ۱ سے ۵ تک | سورۃ البقرۃ کی آیات ۱ تا ۵ |
      baqarah ki ayat 1 se 5 tak | baqarah 1 se 5 ayat | QS. Al-Baqarah [2]: 1-5 | Q.S. al-Baqarah/2: 1-5 | ayat 1 s/d 5 surat al baqoroh |
      Al Baqarah ayat 1 s.d. 5 | surat al-baqarah dari ayat 1 sampai dengan ayat 5 | QS 2 ayat 1-5 | 2 ayat 1-5`,
    '2:255': `Quran 2:255 | Qur'an, 2:255 | (The Holy Quran 2:255) | Q2:255 | 2/255 | 2,255 | verse 2:255 | Surah 2 - Verse 255 |
      2nd surah 255th verse | 255th ayah of baqarah | surah: 2, ayah: 255 | [البقرة: 255] | الآية رقم ٢٥٥ من سورة البقرة | Baqarah #255 |
      ayat ke-255 surat Al-Baqarah | البقرة الآية (٢٥٥) | baqarah255 | Al-Baqarah 2 (255) | Al-Baqarah 255 (2) | Quran - 2:255`,
    '2:285-3:2': `baqarah 285 to imran 2 | verse 285 of chapter 2 to verse 2 of chapter 3 | من البقرة ٢٨٥ إلى آل عمران ٢ |
      2 baqarah 285 - 3 ali imran 2`,
    '2:284-286':
      '2:284-end | baqarah 284 to the end | البقرة من ٢٨٤ إلى آخر السورة | Al-Baqarah 284 sampai akhir | بقرہ ۲۸۴ سے آخر تک',
    '78:1-40': 'juz 30 an-naba | Juz 30, Surat An-Naba ayat 1-40 | first surah of juz 30',
    '9:94-11:5': '11 para | para 11 | 11th para | para no. 11 | sipara 11 | پارہ نمبر ۱۱ | ۱۱واں پارہ | گیارہواں پارہ',
    '67:1-77:50':
      'juz tabarak | 29th juz | juz ke-29 | الجزء التاسع والعشرون | juz twenty-nine | juz dua puluh sembilan',
    '78:1-114:6': 'amma para | Juz 30 (Juz Amma) | the last juz | الجزء الثلاثون | آخری پارہ | تیسواں پارہ | 30 juz',
    '67:1-114:6': '29-30 para | juz 29 and 30 | juz 29, 30 | last two juz',
    '1:1-2:141': 'first juz | الجزء الأول | پہلا پارہ | juz pertama',
    '2:26-59': 'hizb 1 quarters 2-3 | quarters 2 and 3 of hizb 1',
  });
});

test('a list is one passage if it leaves nothing out', () => {
  assertReads({
    '112:1-2':
      '112:1,2 | 112:1, 112:2 | ikhlas 1 & 2 | الإخلاص ١ و٢ | الآيتان ١ و ٢ من الإخلاص | al-ikhlas ayat 1 dan 2 | اخلاص آیت ۱ اور ۲',
    '112:1-4': '112:1,2,3,4 | 112:1-2, 3-4 | ikhlas 1, 2, 3, and 4 | سورۃ الاخلاص',
    '113:1-114:6':
      '113 and 114 | 113,114 | surahs 113 & 114 | nas and falaq | falaq, nas | الفلق والناس | سورتي الفلق والناس',
    '112:1-114:6': '112, 113, 114 | ikhlas, falaq and nas | 112 ikhlas - 114 nas',
    gap: '112:1,3 | 112 and 114 | yasin and mulk | pages 3, 5',
  });
  assert.throws(() => parsePassage('112:1,4'), /leaves out 112:2-3/);
});

test('well-known passages have names', () => {
  assertReads({
    '2:255': `ayatul kursi | Ayat al-Kursi | ayat-ul-kursi | Aayatul Kursee | ayat kursi | آية الكرسي | آیت الکرسی | آیۃ الکرسی |
      the Throne Verse | Ayatul Kursi (2:255) | Al-Baqarah 255 - Ayat Kursi | آية الكرسي من سورة البقرة`,
    '2:285-286': `amana rasul | Amanar-Rasool | خواتيم سورة البقرة | last two ayahs of al-baqarah | baqarah last 2 verses | baqarah, last 2 |
      آخر آيتين من سورة البقرة | سورہ بقرہ کی آخری دو آیات | dua ayat terakhir surat al-baqarah | surah 2 last 2 ayat`,
    '18:1-10':
      'first 10 verses of kahf | أول عشر آيات من سورة الكهف | العشر الأوائل من الكهف | الآيات العشر الأولى من الكهف | 10 ayat pertama al-kahfi',
    '112:1-114:6': '3 quls | the three quls | المعوذات | last 3 surahs | tiga surat terakhir | آخری تین سورتیں',
    '113:1-114:6': "المعوذتين | al-mu'awwidhatayn | muawwidzatain",
    '59:22-24': 'last 3 ayat of surah hashr | سورہ حشر کی آخری تین آیات | hashr ki akhri teen ayat',
    '95:1-8': 'teen | surah teen | سورہ تین | والتين',
  });
});

test('what could mean several things, or nothing, is refused', () => {
  assertReads({
    unreadable: `ayah 5 | verses 1-5 | end of baqarah | last verses of kahf | kahf 10 verses | 1-2-3 | 2:1:5 | 2:1- | -5 | juz | page |
      surah | quran | milk | fool | hello | test | fati | mu | two | 4 quls | yasin mulk | juz 3 page 5 | last ayah | 2 255 256`,
  });
});

const SPELLINGS = `1 fateha fatiha alfatihah faatihah فاتحہ, 2 baqra baqoroh bakara albaqarah بقرہ, 3 aal-e-imran ale-imran ali-imron,
  4 nisaa annisa an-nisaa’ نساء, 5 maida maaidah maeda مائدہ, 6 anaam, 7 aaraf a’rof, 9 tauba tawba taubat توبہ, 10 younus younas yoonus,
  11 hood, 12 yousuf yousaf yusup, 13 raad ar-ro’d, 14 ibraheem ibrohim ابرٰھیم, 15 hijar, 16 nahal, 17 bani-israel isro, 18 kahaf kahfi kehf,
  19 mariam, 20 thaha thoha taahaa طٰہٰ, 21 ambiya anbiyaa, 22 haj, 23 mominoon mukminun مومنون, 24 noor annur, 25 furqon, 26 shuara syuara asy-syu’aro,
  27 namal, 28 qashash qoshosh, 29 ankaboot, 30 room, 31 lukman, 32 sajda assajdah sajadah, 35 fathir faatir, 36 yaasiin yaseen یاسین,
  37 ash-shaffat shoffat, 38 shad shod saad, 40 momin ghofir, 41 fushshilat fushilat, 42 shoora syuro, 44 dukhon, 45 jasia jatsiyah jasiya,
  47 mohammad mohammed, 48 fatah fateh, 49 hujraat hujurot, 50 qof, 51 zariyat adz-dzariyat, 52 toor ath-thur, 53 najam, 54 qomar,
  55 rehman arrahman ar-rohman رحمٰن الرحمان, 56 waqia waqiya waaqi’ah واقعہ, 57 hadeed, 58 mujadila mujadalah, 59 hashar hasyr, 60 mumtahina,
  61 saf ash-shaff, 62 juma jumma jumuah jumat, 63 munafiqoon, 64 taghobun, 65 ath-thalaq tholaq, 66 tehreem, 67 mulk almulk muluk tabarok, 68 qolam,
  69 haaqqa, 71 nooh, 73 muzammil muzamil, 74 mudassir muddatstsir muddatsir mudathir, 75 qiyama qiyamat, 76 dahar, 79 naziat, 80 abas,
  81 takweer, 82 infithar, 83 muthaffifin, 84 insyiqoq, 85 burooj, 86 ath-thariq thoriq, 87 aala اعلیٰ, 88 ghashia ghasyiyah, 89 fajar,
  91 syams asysyams, 92 lail, 93 zuha adh-dhuha doha ضحیٰ, 94 insyiroh alam-nashrah, 96 alak, 97 qadar qodr qodar, 98 bayyina, 99 zilzaal,
  100 aadiyaat, 101 qaria qori’ah, 102 takatsur takasur, 103 asar ashr al-ashr, 104 humaza, 105 feel fiil, 106 quraish quraisy quresh,
  107 maoon, 108 kausar kautsar kauser kosar, 109 kafiroon kaafirun, 110 nasar nashr, 111 lahab, 112 ikhlash ikhlaas iklas ekhlas, 113 falak, 114 naas annas`;

test('surahs are known by their usual Urdu and Indonesian spellings', () => {
  const rows = SPELLINGS.split(',').map((row) => row.trim().split(' '));
  assertReads(Object.fromEntries(rows.map(([surah, ...ways]) => [formatPassage(wholeSurah(+surah)), ways.join('|')])));
  for (const [surah, ...ways] of rows) for (const way of ways) assert.equal(searchSurahs(way)[0].number, +surah, way);
});

test('any surah’s ayahs are read in any of these forms', () => {
  const forms = [
    'N A-B',
    'S N A-B',
    'N (S) A-B',
    'N S:A-B',
    'S:A-B (N)',
    'verses A to B of surah N',
    'QS N [S]: A-B',
    'سورة N من الآية A إلى B',
    'سورہ N کی آیت A سے B تک',
    'ayat A sampai B surat N',
    'N A - N B',
  ];
  const property = fc.property(
    fc.constantFrom(...SURAHS),
    fc.constantFrom(...forms),
    fc.nat(),
    fc.nat(2),
    (surah, form, nat, which) => {
      const first = 1 + (nat % (surah.ayahCount - 1));
      const name = [surah.nameTranslit, surah.nameArabic, inIndonesian(surah.number).name][which];
      const parts = { N: name, S: surah.number, A: first, B: surah.ayahCount };
      const typed = form.replace(/\b[NSAB]\b/g, (part) => parts[part]);
      assert.equal(read(typed), `${surah.number}:${first}-${surah.ayahCount}`, typed);
    },
  );
  fc.assert(property, { seed: 36, numRuns: 1500 });
});
