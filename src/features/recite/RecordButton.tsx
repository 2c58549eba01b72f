import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';

const SIZE = 76;

/** A CSS animation, which runs no JavaScript for each frame of a long take. */
const PULSING: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.5, transform: [{ scale: 1 }] }, to: { opacity: 0, transform: [{ scale: 1.4 }] } },
  animationDuration: 1300,
  animationTimingFunction: 'ease-out',
  animationIterationCount: 'infinite',
};

function Pulse({ colour }: { colour: string }) {
  if (useReducedMotion()) return null;
  return <Animated.View style={[styles.disc, styles.pulse, { backgroundColor: colour }, PULSING]} />;
}

const FACES = {
  ready: { label: 'recite.record', icon: 'microphone' },
  lesson: { label: 'lesson.start', icon: 'play' },
  countdown: { label: 'recite.getReady', icon: 'microphone' },
  teaching: { label: 'sitting.pause', icon: 'pause' },
  recording: { label: 'recite.stop', icon: 'stop' },
  checking: { label: 'recite.checking', icon: null },
} as const;

export function RecordButton({ face, onPress }: { face: keyof typeof FACES; onPress?: () => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { label, icon } = FACES[face];
  const recording = face === 'recording' || face === 'teaching';
  return (
    <View>
      {recording && <Pulse colour={colours.recording} />}
      <Touchable
        aria-label={t(label)}
        aria-busy={!onPress}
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
