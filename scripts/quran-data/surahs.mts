import { getAyahCountInSurah, type Surah as SurahNumber } from 'quran-meta/hafs';
import { surahNamesEn } from 'quran-meta/i18n';
import { at } from '../../src/quran/at';
import { arabicSurahNames } from './sources.mjs';

const TRANSLITERATIONS = `
  Al-Fatihah, Al-Baqarah, Al Imran, An-Nisa, Al-Ma'idah, Al-An'am, Al-A'raf, Al-Anfal, At-Tawbah, Yunus, Hud, Yusuf,
  Ar-Ra'd, Ibrahim, Al-Hijr, An-Nahl, Al-Isra, Al-Kahf, Maryam, Ta-Ha, Al-Anbiya, Al-Hajj, Al-Mu'minun, An-Nur,
  Al-Furqan, Ash-Shu'ara, An-Naml, Al-Qasas, Al-Ankabut, Ar-Rum, Luqman, As-Sajdah, Al-Ahzab, Saba, Fatir, Ya-Sin,
  As-Saffat, Sad, Az-Zumar, Ghafir, Fussilat, Ash-Shura, Az-Zukhruf, Ad-Dukhan, Al-Jathiyah, Al-Ahqaf, Muhammad,
  Al-Fath, Al-Hujurat, Qaf, Adh-Dhariyat, At-Tur, An-Najm, Al-Qamar, Ar-Rahman, Al-Waqi'ah, Al-Hadid, Al-Mujadilah,
  Al-Hashr, Al-Mumtahanah, As-Saff, Al-Jumu'ah, Al-Munafiqun, At-Taghabun, At-Talaq, At-Tahrim, Al-Mulk, Al-Qalam,
  Al-Haqqah, Al-Ma'arij, Nuh, Al-Jinn, Al-Muzzammil, Al-Muddaththir, Al-Qiyamah, Al-Insan, Al-Mursalat, An-Naba,
  An-Nazi'at, Abasa, At-Takwir, Al-Infitar, Al-Mutaffifin, Al-Inshiqaq, Al-Buruj, At-Tariq, Al-A'la, Al-Ghashiyah,
  Al-Fajr, Al-Balad, Ash-Shams, Al-Layl, Ad-Duha, Ash-Sharh, At-Tin, Al-Alaq, Al-Qadr, Al-Bayyinah, Az-Zalzalah,
  Al-Adiyat, Al-Qari'ah, At-Takathur, Al-Asr, Al-Humazah, Al-Fil, Quraysh, Al-Ma'un, Al-Kawthar, Al-Kafirun, An-Nasr,
  Al-Masad, Al-Ikhlas, Al-Falaq, An-Nas`
  .trim()
  .split(/,\s+/);

/** The source misplaces the hamza in these. */
const ARABIC_CORRECTIONS: Record<number, string> = { 14: 'إبراهيم', 76: 'الإنسان', 82: 'الانفطار', 84: 'الانشقاق' };
/** The source gives these two meanings at once, or another surah's. */
const MEANING_CORRECTIONS: Record<number, string> = { 97: 'The Power', 103: 'The Declining Day', 113: 'The Daybreak' };

export const surahs = TRANSLITERATIONS.map((nameTranslit, index) => {
  const number = index + 1;
  return {
    number,
    nameArabic: ARABIC_CORRECTIONS[number] ?? at(arabicSurahNames, index),
    nameTranslit,
    meaning: MEANING_CORRECTIONS[number] ?? at(at(surahNamesEn, number), 1),
    ayahCount: getAyahCountInSurah(number as SurahNumber),
  };
});
