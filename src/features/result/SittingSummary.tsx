import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair, passageName, percent, stopwatch } from '../../i18n/format';
import { useMushaf } from '../../state/hooks';
import type { Recitation, SittingTotals } from '../../storage';
import { TextButton } from '../../ui/Button';
import { NextRow, Row, SectionTitle } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { InFixedBar, Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { QuranText } from '../mushaf/QuranText';
import { verdictOf, type Entry } from './review';

interface Props {
  parts: readonly Recitation[];
  totals: SittingTotals;
  /** Prompted words are included. */
  mistakes: readonly Entry[];
  onSelect: (entry: Entry) => void;
  onShowPart: (part: number) => void;
}

/** A page with more than this many is better stepped through on the page itself. */
const MAX_LISTED = 6;

function SummarySheet({ parts, mistakes, onSelect, onShowPart, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const pages = new Map<number, Entry[]>();
  for (const entry of mistakes) {
    const page = mushaf.pageOf(entry.mark);
    pages.set(page, [...(pages.get(page) ?? []), entry]);
  }
  const select = (entry: Entry) => () => (onClose(), onSelect(entry));
  return (
    <Sheet title={t('summary.title')} onClose={onClose}>
      <View>
        {[...pages].map(([page, entries]) => {
          const unlisted = entries[MAX_LISTED];
          return (
            <View key={page}>
              <SectionTitle title={t('mushaf.page', { page })} />
              {entries.slice(0, MAX_LISTED).map((entry) => (
                <Row
                  key={entry.order}
                  title={t(`marks.${verdictOf(entry)}`)}
                  detail={passageName({ start: entry.mark, end: entry.mark }, mushaf)}
                  trailing={
                    !entry.mark.added && (
                      <QuranText style={styles.word}>{mushaf.phrase(entry.mark, entry.mark.wordIndex)}</QuranText>
                    )
                  }
                  onPress={select(entry)}
                />
              ))}
              {unlisted && (
                <NextRow
                  title={t('summary.others', { number: entries.length - MAX_LISTED })}
                  onPress={select(unlisted)}
                />
              )}
            </View>
          );
        })}
        <SectionTitle title={t('summary.parts')} />
        {parts.map(({ id, passage, durationMs, score, counts }, part) => (
          <Row
            key={id}
            title={passageName(passage, mushaf)}
            detail={counts ? stopwatch(durationMs) : pair(stopwatch(durationMs), t('history.notCounted'))}
            trailing={
              <Text variant="heading" colour={counts ? 'ink' : 'muted'}>
                {percent(score)}
              </Text>
            }
            onPress={() => (onClose(), onShowPart(part))}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Under the score of a sitting that has several parts. */
export function SittingSummary(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { durationMs, mistakes } = props.totals;
  const prompts = props.mistakes.filter(({ prompted }) => prompted).length;
  const figures = pair(
    t('summary.time', { time: stopwatch(durationMs) }),
    mistakes > 0 ? t('result.mistakes', { count: mistakes }) : t('summary.clean'),
  );
  return (
    <View style={[column, styles.bar, { borderColor: useColours().rule }]}>
      <InFixedBar value>
        <Text variant="detail" style={styles.figures}>
          {prompts > 0 ? pair(figures, t('summary.prompts', { number: prompts })) : figures}
        </Text>
        <TextButton icon="book" label={t('summary.byPage')} onPress={() => setOpen(true)} />
      </InFixedBar>
      {open && <SummarySheet {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
  },
  figures: { flex: 1 },
  word: { fontSize: 22, lineHeight: 44, paddingHorizontal: space.xs },
});
