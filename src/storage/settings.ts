import type { Mode } from '../grading/types';
import { MADINAH, wholeSurah, type Passage, type WordKey } from '../quran';
import type { Goal } from '../revision';
import type { Db } from './schema';

export type RepeatCount = number | 'forever';

export interface Settings {
  mode: Mode;
  checkEndings: boolean;
  revealAsIRecite: boolean;
  vibrateOnMistake: boolean;
  promptOnSilence: boolean;
  stopAtEnd: boolean;
  soundOnMistake: boolean;
  spokenHelp: boolean;
  lessonListens: number;
  lessonRepeats: number;
  reminderOn: boolean;
  /** HH:mm */
  reminderTime: string;
  playbackSpeed: number;
  repeatCount: RepeatCount;
  ayahRepeats: number;
  /** Listen leaves a silence after each ayah, to recite it in. */
  listenGap: boolean;
  /** What Listen plays: in order, and never empty. */
  playlist: Passage[];
  /** A reciter's id, or empty for the default one. */
  reciter: string;
  planMinutes: number;
  goal: Goal | null;
  /** The id of a pack, or of the bundled mushaf. */
  mushaf: string;
  /** Numbers al-Fatiha's basmala as ayah 1 even where the print does not. */
  countBasmala: boolean;
  /** Above 1, the text is this much larger than the print's, and its lines are broken afresh. */
  textScale: number;
  /** The id of a pack, or empty for none. */
  translation: string;
  transliteration: boolean;
  /** The first word on the page that the reader last showed. */
  readerPlace: WordKey;
  readerShowsMeaning: boolean;
  readerShowsWeakWords: boolean;
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'ar' | 'ur' | 'id';
  /** The user has read that the app can be wrong and does not replace a teacher. */
  noticeAccepted: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  mode: 'medium',
  checkEndings: false,
  revealAsIRecite: false,
  vibrateOnMistake: false,
  promptOnSilence: false,
  stopAtEnd: false,
  soundOnMistake: false,
  spokenHelp: true,
  lessonListens: 3,
  lessonRepeats: 2,
  reminderOn: false,
  reminderTime: '19:00',
  playbackSpeed: 1,
  repeatCount: 1,
  ayahRepeats: 1,
  listenGap: false,
  playlist: [wholeSurah(1)],
  reciter: '',
  planMinutes: 20,
  goal: null,
  mushaf: MADINAH.id,
  countBasmala: false,
  textScale: 1,
  translation: '',
  transliteration: false,
  readerPlace: 1,
  readerShowsMeaning: false,
  readerShowsWeakWords: false,
  theme: 'system',
  language: 'system',
  noticeAccepted: false,
};

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.selectFrom('setting').selectAll().execute();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])) };
}

export async function writeSettings(db: Db, change: Partial<Settings>): Promise<void> {
  const rows = Object.entries(change)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name, json: JSON.stringify(value) }));
  if (rows.length > 0) await db.replaceInto('setting').values(rows).execute();
}

/** These belong to the phone: they go with the user from one profile to the next. */
export const PHONE_SETTINGS = ['language', 'theme', 'reminderOn', 'reminderTime', 'noticeAccepted'] as const;

export async function copySettings(from: Db, to: Db, names: readonly string[]): Promise<void> {
  const rows = await from.selectFrom('setting').selectAll().where('name', 'in', names).execute();
  if (rows.length > 0) await to.replaceInto('setting').values(rows).execute();
}
