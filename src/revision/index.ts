export { Deck, MASTERED_STEP, OUTCOME, replay, type Card, type KnownAyah, type Review } from './cards';
export { addDays, type Day } from './days';
export { duePassages, forecast, type DuePassage, type ScheduledAyah } from './due';
export { goalProgress, type Goal, type GoalProgress } from './goal';
export { spreadKnown } from './known';
export { earliestDate } from './lesson';
export { countWithCards, isLearntAt, LEVEL, levelsOf, tally, type Levels, type Tally } from './levels';
export {
  activityMilestones,
  LONGEST_STREAK_NEEDED,
  masteryMilestones,
  MILESTONES,
  type MilestoneCode,
} from './milestones';
export { outcomesOf } from './outcomes';
export { paceOf } from './pace';
export { planDay, type DailyPlan } from './plan';
export * from './plans';
export { currentStreak } from './streak';
export { SlipTally, type WeakSpot } from './weak-spots';
