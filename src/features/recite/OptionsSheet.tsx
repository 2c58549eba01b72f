import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number } from '../../i18n/format';
import { MAX_ROUNDS } from '../../sitting';
import { useSettings } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { RecitingSettings } from './RecitingSettings';

function CountRow({ name }: { name: 'lessonListens' | 'lessonRepeats' }) {
  const { t } = useTranslation();
  const [{ [name]: count }, updateSettings] = useSettings();
  const title = t(`lesson.${name}`);
  return (
    <Row
      title={title}
      detail={t(`lesson.${name}Detail`)}
      trailing={
        <View style={styles.count}>
          <IconButton
            icon="minus"
            label={t('lesson.fewer', { title })}
            disabled={count <= 1}
            onPress={() => updateSettings({ [name]: count - 1 })}
          />
          <Text variant="heading" centred aria-live="polite" style={styles.figure}>
            {number(count)}
          </Text>
          <IconButton
            icon="plus"
            label={t('lesson.more', { title })}
            disabled={count >= MAX_ROUNDS}
            onPress={() => updateSettings({ [name]: count + 1 })}
          />
        </View>
      }
    />
  );
}

export function OptionsSheet({ forLesson, onClose }: { forLesson: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(forLesson ? 'lesson.title' : 'following.title')} onClose={onClose}>
      {forLesson ? (
        <View>
          <CountRow name="lessonListens" />
          <CountRow name="lessonRepeats" />
        </View>
      ) : (
        <RecitingSettings />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center' },
  figure: { minWidth: space.xl },
});
