export { Deck, INTERVAL_DAYS, MASTERED_STEP, OUTCOME, replay, type Card, type Review } from './cards';
export { addDays, type Day } from './days';
export { duePassages, forecast, type DuePassage } from './due';
export { activityMilestones, masteryMilestones, MILESTONES, type MilestoneCode } from './milestones';
export { ayahOutcomes } from './outcomes';
export { currentStreak } from './streak';
export { SlipTally, type WeakSpot } from './weak-spots';
