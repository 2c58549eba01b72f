import type { Direction, Language } from '../../i18n/languages';

interface Figure {
  value: string;
  label: string;
}

/** With every text already in the reader's language. */
export interface Report {
  language: Language;
  direction: Direction;
  title: string;
  /** Empty if the profile has none. */
  name: string;
  dates: string;
  figures: Figure[];
  /** For a month or a term. Each week goes by its first day. */
  byWeek?: { title: string; weeks: { dates: string; figures: Figure[] }[] };
  /** One for each day, and then one for the takes that do not count. */
  sections: { title: string; detail?: string; entries: ReportEntry[] }[];
  footer: string[];
}

export interface ReportEntry {
  id: string;
  passage: string;
  score: string;
  detail: string;
  notes: ReportNote[];
}

export interface ReportNote {
  kind: string;
  isMistake: boolean;
  place: string;
  /** The Quran's own text. Empty for an extra word. */
  words: string;
  heard: { label: string; spelling: string } | null;
}
