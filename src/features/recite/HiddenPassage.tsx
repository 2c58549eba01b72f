import { useCallback, useMemo } from 'react';
import type { Turn } from '../../app/routes';
import { inPassage, passageAyahs } from '../../quran';
import type { LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import type { LivePage } from './live-page';
import { isGiven } from './turns';
import { useLive } from './use-live';

export function HiddenPassage({ turn, peeking, live }: { turn: Turn; peeking: boolean; live?: LivePage }) {
  const { passage } = turn;
  const ayahs = useMemo(() => passageAyahs(passage), [passage]);
  const whole = useMemo(() => ({ ...passage.start, last: passage.end }), [passage]);
  const focus = useLive(live, (page) => page.focus) ?? whole;
  const lookOf = useCallback<LookOf>(
    (item) => {
      const dimmed = !inPassage(passage, item);
      const given = !dimmed && item.kind === 'word' && isGiven(turn, item);
      return { hidden: !peeking && !given, dimmed };
    },
    [turn, passage, peeking],
  );
  return <Mushaf ayahs={ayahs} focus={focus} lookOf={lookOf} live={live} />;
}
