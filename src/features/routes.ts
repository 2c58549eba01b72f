import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PackKind } from '../media';
import type { AyahRef, Division, Passage, SurahNumber, WordRef } from '../quran';
import type { MilestoneCode, Portion } from '../revision';
import type { Turn } from '../sitting';

/** With a portion, the passage is to take that portion's place in today's work. */
export type Purpose = { portion: Portion } | 'test' | 'listen' | 'goal' | 'khatm' | 'add' | 'log' | 'name' | 'note';

export type { Turn };

/** A sitting's turns: `queue` holds those after the first. With `startAtOnce`, no tap on Record is needed. */
export type Turns = Turn & { queue?: Turn[]; startAtOnce?: boolean };

export type TabRoutes = Record<'today' | 'history' | 'progress' | 'listen' | 'settings', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With a passage, it goes on to Recite once the model is there. */
  Download: Turns | undefined;
  Picker: { purpose: Purpose | 'read' };
  /** With a passage that was typed, it starts out as that. */
  Range: { purpose: Purpose; surah: SurahNumber; passage?: Passage };
  Span: { purpose: Purpose; division: Division };
  ChooseAyahs: { surahs: SurahNumber[]; ayahs: AyahRef[] };
  /** With the span that has just been picked for a khatm. */
  Plan: { span: Passage } | undefined;
  /** "Recited to my teacher." */
  Log: { passages: Passage[] };
  /** With the passage that has just been picked for it. */
  Goal: { passage: Passage } | undefined;
  Known: undefined;
  /** Listen outside its tab: during the download, or before a test. */
  Listen: undefined;
  Recite: Turns;
  JustRecite: undefined;
  /** A paused sitting, and what the user has asked of it. */
  Resume: { id: string; action?: 'start' | 'stop' };
  /** A take, and the passage that has just been named for it. */
  Unplaced: { id: string; passage?: Passage };
  WeakSpots: undefined;
  OwnLookAlikes: undefined;
  /** The id is a recitation's or a sitting's. With the milestones that it has just earned. */
  Result: { id: string; newMilestones?: MilestoneCode[] };
  Surah: { surah: SurahNumber };
  Juz: { juz: number };
  SelfCheck: undefined;
  Profiles: undefined;
  AddProfile: undefined;
  Profile: { id: string };
  Class: undefined;
  AddPupils: undefined;
  CopyPlan: undefined;
  Pupil: { id: string };
  /** Without a place, it opens where the profile left it. */
  Reader: { place: WordRef; chosen?: Passage } | undefined;
  Search: undefined;
  Notes: undefined;
  /** A voice note, and the passage that has just been named for it. */
  Note: { id: string; passage?: Passage };
  NoteFeedback: { id: string };
  Packs: { kind: PackKind };
  Report: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
