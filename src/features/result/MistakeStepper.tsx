import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import type { Entry } from './review';
import type { SittingReview } from './sitting-review';

interface Props {
  marks: SittingReview;
  selected: Entry | undefined;
  onSelect: (entry: Entry | undefined) => void;
}

export function MistakeStepper({ marks, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const total = marks.mistakes.length;
  const index = marks.mistakes.findIndex(({ group }) => group === selected?.group) + 1;
  const allWords = marks.mistakes.every(({ group }) => group.length === 1);
  const summary = total
    ? t(allWords ? 'result.toReview' : 'result.placesToReview', { count: total })
    : t(marks.unsure.length > 0 ? 'result.noneMarked' : 'result.perfect');
  return (
    <View style={styles.row}>
      {total > 0 && (
        <IconButton icon="previous" label={t('result.previous')} onPress={() => onSelect(marks.previous(selected))} />
      )}
      <View style={styles.text}>
        <Text variant="strong" centred>
          {index ? t('result.position', { index, total }) : summary}
        </Text>
        {!selected && (
          <Text variant="caption" colour="muted" centred>
            {t('result.hint')}
          </Text>
        )}
      </View>
      {total > 0 && <IconButton icon="next" label={t('result.next')} onPress={() => onSelect(marks.next(selected))} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, text: { flex: 1 } });
