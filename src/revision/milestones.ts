import { ayahCount, type SurahNumber } from '../quran';
import type { Day } from './days';
import { longestStreak } from './streak';

export const MILESTONES = [
  'first-recitation',
  'streak-7',
  'streak-30',
  'streak-100',
  'surah-mastered',
  'ayahs-1000',
] as const;
export type MilestoneCode = (typeof MILESTONES)[number];

const STREAK_NEEDED = [
  ['first-recitation', 1],
  ['streak-7', 7],
  ['streak-30', 30],
  ['streak-100', 100],
] as const;

export const LONGEST_STREAK_NEEDED = Math.max(...STREAK_NEEDED.map(([, days]) => days));

export function activityMilestones(activeDays: readonly Day[]): MilestoneCode[] {
  const longest = longestStreak(activeDays);
  return STREAK_NEEDED.filter(([, days]) => longest >= days).map(([code]) => code);
}

export function masteryMilestones(surah: SurahNumber, masteredInSurah: number, masteredInAll: number): MilestoneCode[] {
  const reached: MilestoneCode[] = [];
  if (masteredInSurah === ayahCount(surah)) reached.push('surah-mastered');
  if (masteredInAll >= 1000) reached.push('ayahs-1000');
  return reached;
}
