import { i18n } from '../../i18n';
import { pair, passageLength, passageName, spanName } from '../../i18n/format';
import { countAyahs, MAX_PASSAGE_AYAHS, passageBetween, type Mushaf, type Passage } from '../../quran';
import { spansAfter, type Step } from '../../sitting';

const { t } = i18n;

/** A long span is known by its juz or its surah, and a short one by its ayahs. */
export const nameOfSpan = (span: Passage, mushaf: Mushaf): string =>
  countAyahs(span) > MAX_PASSAGE_AYAHS ? spanName(span, mushaf) : passageName(span, mushaf);

export function nameOfSpans([first, ...others]: readonly Passage[], mushaf: Mushaf): string {
  const name = first ? nameOfSpan(first, mushaf) : '';
  return others.length > 0 ? t('summary.andMore', { name, count: others.length }) : name;
}

/** An examiner's question is never named. */
export function nameOfStep(step: Step, mushaf: Mushaf): string {
  if (step.kind === 'open') return t('justRecite.title');
  return step.kind === 'test' && step.question ? t('startAnywhere.title') : nameOfSpan(step.span, mushaf);
}

export const carryOnLabel = (step: Step | undefined, mushaf: Mushaf): string =>
  step?.kind === 'test' && !step.question
    ? t('sitting.carryOnFrom', { place: passageName(passageBetween(step.passage.start), mushaf) })
    : t('sitting.carryOn');

/** `found` is the place that an open step has found. */
export function detailOfSteps(steps: readonly Step[], found: Passage | undefined, mushaf: Mushaf): string | undefined {
  const [step] = steps;
  if (!step) return undefined;
  if (step.kind === 'open')
    return found && t('justRecite.from', { place: passageName(passageBetween(found.start), mushaf) });
  const later = spansAfter(steps);
  const toCome = later > 0 ? t('recite.toCome', { number: later }) : undefined;
  if (step.kind === 'test' && step.question) return toCome;
  const what = step.kind === 'test' ? passageLength(step.span) : t('lesson.title');
  return toCome ? pair(what, toCome) : what;
}
