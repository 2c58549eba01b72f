import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';

const SIZE = 76;

/** Reanimated holds it still where the system asks for reduced motion. */
function Pulse({ colour }: { colour: string }) {
  const phase = useSharedValue(0);
  useEffect(
    () => phase.set(withRepeat(withTiming(1, { duration: 1300, easing: Easing.out(Easing.quad) }), -1)),
    [phase],
  );
  const style = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - phase.get()),
    transform: [{ scale: 1 + 0.4 * phase.get() }],
  }));
  return <Animated.View style={[styles.disc, styles.pulse, { backgroundColor: colour }, style]} />;
}

const FACES = {
  ready: { label: 'recite.record', icon: 'microphone' },
  countdown: { label: 'common.cancel', icon: 'close' },
  recording: { label: 'recite.stop', icon: 'stop' },
  checking: { label: 'recite.checking', icon: null },
} as const;

export function RecordButton({ face, onPress }: { face: keyof typeof FACES; onPress: () => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { label, icon } = FACES[face];
  const recording = face === 'recording';
  return (
    <View>
      {recording && <Pulse colour={colours.recording} />}
      <Touchable
        aria-label={t(label)}
        aria-busy={!icon}
        onPress={onPress}
        style={[styles.disc, { backgroundColor: colours[recording ? 'recording' : 'accent'] }]}
      >
        <View style={[styles.ring, { borderColor: colours[recording ? 'onRecording' : 'onAccent'] }]} />
        {icon ? (
          <Icon
            name={icon}
            size={recording ? 26 : 30}
            filled={recording}
            colour={recording ? 'onRecording' : 'onAccent'}
          />
        ) : (
          <ActivityIndicator color={colours.onAccent} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  pulse: { position: 'absolute', pointerEvents: 'none' },
  ring: { position: 'absolute', inset: 4, borderRadius: SIZE / 2, borderWidth: 1, opacity: 0.35 },
});
