import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineItem } from '../../quran';
import type { ExtraLook, LookOf, MarkLook } from '../mushaf/looks';
import { verdictOf, type Entry, type Verdict } from './review';
import type { SittingReview } from './sitting-review';

export const MARK_LOOKS: Partial<Record<Verdict, MarkLook>> = {
  wrong: 'wrong',
  outOfOrder: 'wrong',
  missed: 'missed',
  unsure: 'unsure',
  prompted: 'prompted',
  corrected: 'corrected',
  accepted: 'corrected',
};

interface Options {
  marks: ReturnType<SittingReview['page']>;
  selected: Entry | undefined;
  onTap: (entry: Entry) => void;
  onHold: (entry: Entry) => void;
}

/** Draws a take's marks on the page. */
export function useMarkedLooks({ marks, selected, onTap, onHold }: Options): LookOf {
  const { t } = useTranslation();
  const gestures = useMemo(() => {
    const onEntry = (act: (entry: Entry) => void) => (item: LineItem) => {
      const entry = item.kind === 'word' && marks.word(item, item.wordIndex);
      if (entry) act(entry);
    };
    return { onPress: onEntry(onTap), onLongPress: onEntry(onHold) };
  }, [marks, onTap, onHold]);

  return useCallback<LookOf>(
    (item) => {
      if (!marks.holds(item)) return { dimmed: true };
      if (item.kind === 'marker') return {};
      const entry = marks.word(item, item.wordIndex);
      if (!entry) return { dimmed: true };

      function chip(added: Entry[]): ExtraLook | undefined {
        const standing = added.filter(({ mark }) => mark.type === 'extra');
        const shown = standing.length ? standing : added;
        const [first] = shown;
        if (!first) return;
        const current = selected ? added.indexOf(selected) : -1;
        const word = shown.map(({ mark }) => mark.heard).join(' ');
        return {
          count: shown.length,
          label: t('marks.spoken', { mark: t(`marks.${verdictOf(first)}`), word }),
          dismissed: standing.length === 0,
          selected: current >= 0,
          onPress: () =>
            onTap(
              (current < 0 ? undefined : added.slice(current).find(({ group }) => group !== selected?.group)) ?? first,
            ),
        };
      }

      const verdict = verdictOf(entry);
      return {
        mark: MARK_LOOKS[verdict],
        prompted: entry.prompted,
        endingWrong: entry.mark.endingWrong || entry.mark.vowelWrong,
        selected: entry === selected,
        label: verdict === 'ok' ? undefined : t('marks.spoken', { mark: t(`marks.${verdict}`), word: item.text }),
        ...gestures,
        extraBefore: item.wordIndex === 1 ? chip(marks.addedAfter(item, 0)) : undefined,
        extraAfter: chip(marks.addedAfter(item, item.wordIndex)),
      };
    },
    [marks, selected, onTap, gestures, t],
  );
}
