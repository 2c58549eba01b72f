import { i18n } from '../../i18n';
import { pair, passageName, percent, shortDate } from '../../i18n/format';
import { MAX_RECORDING_SECONDS, passageBetween, type Mushaf } from '../../quran';
import { MAX_NOTE_BYTES } from '../../recording/voice-note';
import { totalsOf, type Recitation } from '../../storage';
import { nameOfSpans } from '../recite/wording';
import { verdictOf, type Entry } from '../result/review';

const { t } = i18n;
const MAX_AYAHS_LISTED = 8;

export const LIMITS = { minutes: MAX_RECORDING_SECONDS / 60, megabytes: MAX_NOTE_BYTES / 1e6 };

/** It quotes no word of the Quran, which a messenger would set in its own font. The picture shows them. */
export function feedbackText(parts: readonly Recitation[], mistakes: readonly Entry[], mushaf: Mushaf, pupil?: string) {
  const totals = totalsOf(parts);
  const byAyah = new Map<string, Set<string>>();
  for (const entry of mistakes) {
    const ayah = passageName(passageBetween(entry.mark), mushaf);
    byAyah.set(ayah, (byAyah.get(ayah) ?? new Set<string>()).add(t(`marks.${verdictOf(entry)}`)));
  }
  const lines = [...byAyah].map(([ayah, verdicts]) => `${ayah}: ${[...verdicts].reduce(pair)}`);
  const unlisted = lines.length - MAX_AYAHS_LISTED;
  const outcome = totals.mistakes > 0 ? t('result.mistakes', { count: totals.mistakes }) : t('result.perfect');
  return [
    ...(pupil ? [pupil] : []),
    pair(nameOfSpans(totals.spans, mushaf), shortDate(parts[0]!.day)),
    pair(percent(totals.score), outcome),
    ...lines.slice(0, MAX_AYAHS_LISTED),
    ...(unlisted > 0 ? [t('notes.moreAyahs', { number: unlisted })] : []),
  ].join('\n');
}
