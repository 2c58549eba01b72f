import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDirection } from '../../ui/direction';
import { useColours } from '../../ui/use-theme';

const HEIGHT = 24;
const BAR = 2;
const STEP = 3.5;

/** One path, since it is drawn ten times a second for a whole take. */
export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const { t } = useTranslation();
  const { accent } = useColours();
  const inReadingOrder = useDirection() === 'rtl' ? [...levels].reverse() : levels;
  const bars = inReadingOrder.map((level, index) => {
    const length = Math.round(level * (HEIGHT - BAR));
    return `M${(index + 0.5) * STEP} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View
      accessible
      role="meter"
      aria-label={t('recite.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
    >
      <Svg aria-hidden width={levels.length * STEP} height={HEIGHT}>
        <Path d={bars.join('')} stroke={accent} strokeWidth={BAR} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
