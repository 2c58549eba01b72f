import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import type { Mushaf } from '../../quran';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { partName, statusName } from '../plan/wording';
import { cellsOf, passagesName, type Pupil } from './columns';
import { COLUMN_WIDTHS } from './table-layout';

const SIGNS = {
  waiting: { name: 'clock', colour: 'muted' },
  begun: { name: 'pause', colour: 'giltInk' },
  passed: { name: 'check', colour: 'accent' },
  failed: { name: 'retry', colour: 'wrong' },
  putOff: { name: 'calendar', colour: 'muted' },
} as const;

interface Props extends Pupil {
  wide: boolean;
  mushaf: Mushaf;
  /** Shown while the pupil has no row. */
  placeholder: string;
  onOpen: (id: string) => void;
}

const joined = (phrases: string[]) => phrases.reduce((first, second) => pair(first, second));

export const PupilRow = memo(function PupilRow({ id, name, row, wide, mushaf, placeholder, onOpen }: Props) {
  const { t } = useTranslation();
  const style = [styles.row, wide && styles.wide, { borderColor: useColours().rule }];
  const title = (
    <Text variant="strong" style={wide ? COLUMN_WIDTHS.name : styles.shrink}>
      {name}
    </Text>
  );
  if (!row) {
    return (
      <Touchable aria-label={pair(name, placeholder)} onPress={() => onOpen(id)} style={style}>
        {title}
        <Text variant="detail" colour="muted">
          {placeholder}
        </Text>
      </Touchable>
    );
  }

  const cells = cellsOf(row);
  const parts = row.parts.map((part) => ({
    sign: SIGNS[part.status],
    name: partName(row.kind, part.part),
    passages: passagesName(part, mushaf, wide ? 2 : 1),
    status: statusName(row.kind, part),
  }));
  const heard = joined([
    row.lastHeard ? t('class.heard', { day: cells.lastHeard }) : cells.lastHeard,
    ...(row.mistakes === null ? [] : [t('result.mistakes', { count: row.mistakes })]),
  ]);
  const amount = row.memorised.juz >= 1 ? cells.juz : cells.ayahs;
  const spokenWork = parts.map((part) => `${part.name} ${part.passages} ${part.status}`);
  const label = joined([name, ...(parts.length > 0 ? spokenWork : [cells.noWork]), heard, amount]);
  const work = (
    <View style={wide && COLUMN_WIDTHS.work}>
      {parts.length === 0 && (
        <Text variant="detail" colour="muted">
          {cells.noWork}
        </Text>
      )}
      {parts.map((part) => (
        <View key={part.name} style={styles.part}>
          <Icon {...part.sign} size={16} strokeWidth={2.25} />
          <Text variant="detail" style={styles.fill}>
            <Text variant="label">{part.name}</Text> {part.passages}
          </Text>
          <Text variant="caption" colour={part.sign.colour} style={wide && styles.status}>
            {part.status}
          </Text>
        </View>
      ))}
    </View>
  );

  return (
    <Touchable aria-label={label} onPress={() => onOpen(id)} style={style}>
      {wide ? (
        <>
          {title}
          {work}
          <Text colour={row.mistakes ? 'wrong' : 'ink'} style={COLUMN_WIDTHS.mistakes}>
            {cells.mistakes}
          </Text>
          <Text variant="detail" style={COLUMN_WIDTHS.lastHeard}>
            {cells.lastHeard}
          </Text>
          <View style={COLUMN_WIDTHS.memorised}>
            <Text variant="label">{cells.juz}</Text>
            <Text variant="caption" colour="muted">
              {cells.ayahs}
            </Text>
          </View>
        </>
      ) : (
        <>
          <View style={styles.firstLine}>
            {title}
            <Text variant="label" colour="giltInk">
              {amount}
            </Text>
          </View>
          {work}
          <Text variant="caption" colour="muted">
            {heard}
          </Text>
        </>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { gap: 2, paddingVertical: space.sm + 2, borderBottomWidth: 1 },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { paddingEnd: space.lg },
});
