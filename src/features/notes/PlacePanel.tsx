import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahTitle, pair } from '../../i18n/format';
import { useMushaf } from '../../state/hooks';
import { IconButton, TextButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { verdictOf } from '../result/review';
import { useIsNew } from './use-is-new';
import type { Places } from './use-places';

/** What the app heard at the chosen place, and what the teacher can say about it. */
export function PlacePanel({ places }: { places: Places }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { mistakes: all, selected, isConfirmed, previous, next, visit, settle, playAll } = places;
  const isNew = useIsNew(`${selected?.part} ${selected?.mark.markKey}`);
  const total = all.length;

  function wording() {
    if (!selected) return [total > 0 ? t('notes.marked', { number: total }) : t('result.perfect'), t('notes.hint')];
    const { mark, group } = selected;
    const index = all.findIndex((entry) => entry.group === group) + 1;
    const verdict = t(`marks.${verdictOf(selected)}`);
    const heard = mark.type !== 'ok' && !mark.overruled && !mark.outOfOrder && mark.heard;
    const detail = heard ? t('result.heard', { word: heard }) : ayahTitle(mark, mushaf);
    return [
      index > 0 ? pair(verdict, t('notes.position', { index, total })) : verdict,
      isConfirmed ? pair(t('notes.confirmed'), detail) : detail,
    ];
  }

  const [title, detail] = wording();
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {total > 0 && (
          <IconButton icon="previous" label={t('notes.previousPlace')} onPress={() => visit(previous(selected))} />
        )}
        <View aria-live="polite" style={styles.text}>
          <Text variant="strong" centred>
            {title}
          </Text>
          <Text variant="detail" colour="muted" centred>
            {detail}
          </Text>
        </View>
        {total > 0 && <IconButton icon="next" label={t('notes.nextPlace')} onPress={() => visit(next(selected))} />}
      </View>
      {selected ? (
        <View style={[styles.row, styles.choices]}>
          <TextButton icon="check" label={t('notes.right')} disabled={isNew} onPress={() => settle(selected, true)} />
          <IconButton icon="retry" label={t('notes.playAgain')} onPress={() => visit(selected)} />
          <TextButton
            icon="close"
            colour="wrong"
            label={t('notes.mistake')}
            disabled={isNew}
            onPress={() => settle(selected, false)}
          />
          <IconButton icon="down" colour="muted" label={t('result.closeWord')} onPress={() => visit(undefined)} />
        </View>
      ) : (
        playAll && <TextButton {...playAll} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  choices: { justifyContent: 'space-between', columnGap: space.sm },
});
