import { at } from './at';
import { plain, sound } from './spelling';

/** A para is called by its opening words: in Latin letters, in Arabic, and then as others write them. */
const NAMES = [
  'Alif Lam Mim, الم, الف لام ميم',
  'Sayaqul, سيقول, Sayaqulu',
  'Tilkar Rusul, تلك الرسل, Tilkal Rusul, Tilka ar Rusul, Tilkar Rasul',
  'Lan Tanalu, لن تنالوا, Lan Tanalul Birr, لن تنالو',
  'Wal Muhsanat, والمحصنات, Wal Mohsinat, والمحصنت',
  'La Yuhibbullah, لا يحب الله, La Yuhibbullahu',
  'Wa Idha Sami‘u, وإذا سمعوا, Wa Iza Samiu',
  'Wa Law Annana, ولو أننا',
  'Qalal Mala’, قال الملأ, Qalal Malau',
  'Wa‘lamu, واعلموا',
  'Ya‘tadhirun, يعتذرون, Yatazirun',
  'Wa Ma Min Dabbah, وما من دابة, Wa Ma Min Dabbat',
  'Wa Ma Ubarri’u, وما أبرئ, Wa Ma Ubriu, Wa Ma Ubarri',
  'Rubama, ربما',
  'Subhanalladhi, سبحان الذي, Subhanallazi, سبحن الذي',
  'Qala Alam, قال ألم, Qal Alam',
  'Iqtaraba, اقترب للناس, Iqtaraba Linnas, Iqtarab, اقترب',
  'Qad Aflaha, قد أفلح, Qad Aflah',
  'Wa Qalalladhina, وقال الذين, Wa Qalallazina',
  'Amman Khalaq, أمن خلق, Amman Khalaqa',
  'Utlu Ma Uhiya, اتل ما أوحي, Utlu Ma Uhi',
  'Wa Man Yaqnut, ومن يقنت',
  'Wa Ma Liya, وما لي, Wa Mali',
  'Faman Azlam, فمن أظلم, Faman Azlamu',
  'Ilayhi Yuraddu, إليه يرد, Ilayhi Yurad',
  'Ha Mim, حم, حا ميم',
  'Qala Fama Khatbukum, قال فما خطبكم',
  'Qad Sami‘allah, قد سمع الله, Qad Samia, قد سمع',
  'Tabarakalladhi, تبارك الذي, Tabarakallazi, تبرك الذي',
  '‘Amma Yatasa’alun, عم يتساءلون',
].map((names) => names.split(', '));

export const namesOfPara = (para: number): readonly string[] => at(NAMES, para - 1);

export const paraName = (para: number, script: 'latin' | 'arabic'): string =>
  at(namesOfPara(para), script === 'latin' ? 0 : 1);

/** The paras that have a name which starts so. */
export function searchParas(typed: string): number[] {
  const start = sound(plain(typed));
  if (start.length < 3) return [];
  return NAMES.flatMap((names, index) => (names.some((name) => sound(plain(name)).startsWith(start)) ? index + 1 : []));
}
