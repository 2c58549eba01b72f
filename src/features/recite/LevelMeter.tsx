import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../ui/use-theme';

const HEIGHT = 24;

export function LevelMeter({ levels }: { levels: number[] }) {
  const { t } = useTranslation();
  const backgroundColor = useColours().accent;
  return (
    <View
      accessible
      role="meter"
      aria-label={t('recite.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: 2 + level * (HEIGHT - 2), opacity: 0.25 + (0.75 * index) / levels.length },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  bar: { width: 2, borderRadius: 1 },
});
