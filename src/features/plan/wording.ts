import { i18n } from '../../i18n';
import { pair, shortDate, spanName } from '../../i18n/format';
import type { Mushaf } from '../../quran';
import type { Goal, GoalProgress } from '../../revision';

const { t } = i18n;

export const minutes = (count: number) => t('plan.minutes', { count });

export const timeNeeded = (seconds: number) => minutes(Math.max(1, Math.round(seconds / 60)));

export const goalName = ({ passage, by }: Goal, mushaf: Mushaf) =>
  by ? t('goal.nameBy', { name: spanName(passage, mushaf), day: shortDate(by) }) : spanName(passage, mushaf);

export const paceNeeded = ({ ayahs, minutes: count }: NonNullable<GoalProgress['pace']>) =>
  t('goal.pace', { ayahs: t('units.ayahs', { count: ayahs }), time: minutes(count) });

export function goalStatus({ ayahs, ayahsLeft, pace }: GoalProgress): string {
  if (ayahsLeft === 0) return t('goal.reached');
  const done = t('goal.progress', { done: ayahs - ayahsLeft, total: ayahs });
  return pace ? pair(done, paceNeeded(pace)) : done;
}
