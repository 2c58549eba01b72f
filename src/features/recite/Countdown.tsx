import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { number } from '../../i18n/format';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';

export function Countdown({ count }: { count: number }) {
  const { t } = useTranslation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(number(count)), [count]);
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.centre]}>
      <Star size={200} fill="cover" line="coverGilt" double>
        <Text variant="heading" colour="onCover" allowFontScaling={false}>
          {t('recite.getReady')}
        </Text>
        <Animated.View key={count} entering={FadeIn}>
          <Text variant="figure" colour="coverGilt" allowFontScaling={false}>
            {number(count)}
          </Text>
        </Animated.View>
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' } });
