import { useCallback, useMemo } from 'react';
import { inPassage, passageAyahs } from '../../quran';
import type { SittingRunner } from '../../recording';
import { inSpan, isInCue, isLessonStep, type PageState } from '../../sitting';
import { MeaningPanel } from '../meaning/MeaningPanel';
import type { LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import { liveLooksOf } from './live-looks';
import { useSitting } from './use-sitting';

export function SittingPage({ runner, span }: { runner: SittingRunner; span: PageState['span'] }) {
  const live = useMemo(() => liveLooksOf(runner), [runner]);
  const ayahs = useMemo(() => passageAyahs(span), [span]);
  const whole = useMemo(() => ({ ...span.start, last: span.end }), [span]);
  const focus = useSitting(runner, ({ page, phase }) => (phase.name === 'ready' ? undefined : page?.focus)) ?? whole;
  const peeking = useSitting(runner, (sitting) => sitting.peeking);
  // A part that runs on from the last one changes nothing here, so the pages are not drawn again for it.
  const step = useSitting(runner, ({ steps: [step] }) => (step?.kind === 'test' && !step.cue ? undefined : step));

  const lookOf = useCallback<LookOf>(
    (item) => {
      if (!inPassage(span, item)) return { hidden: !peeking, dimmed: true };
      if (item.kind !== 'word') return {};
      const shown = peeking || isInCue(step, item);
      if (!isLessonStep(step)) return { hidden: !shown };
      const asked = inSpan(step.words, item);
      const withText = step.kind === 'listen' || step.kind === 'read';
      return { hidden: !shown && !withText, dimmed: !asked, highlighted: asked && withText };
    },
    [span, step, peeking],
  );
  // Only while the text shows, since a transliteration would give hidden words away.
  const studied = step?.kind === 'listen' || step?.kind === 'read' ? step.words.first : undefined;
  return (
    <>
      <Mushaf ayahs={ayahs} focus={focus} lookOf={lookOf} live={live} />
      {studied && <MeaningPanel ayah={studied} />}
    </>
  );
}
