import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ListenState } from '../../playback';
import { useServices } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Directed } from '../../ui/direction';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { RepeatOption, SpeedOption } from './PlayerOptions';

export function Transport({ status, onStart }: { status: ListenState['status']; onStart: () => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { listenQueue } = useServices();
  const idle = status === 'idle';
  const running = status === 'playing' || status === 'loading';

  function toggle() {
    if (idle) onStart();
    else if (running) listenQueue.pause();
    else listenQueue.resume();
  }

  return (
    // Playback controls run the same way in every language.
    <Directed direction="ltr" style={styles.row}>
      <View style={[styles.side, styles.start]}>
        <RepeatOption />
      </View>
      <IconButton icon="skipBack" label={t('listen.previous')} disabled={idle} onPress={() => listenQueue.previous()} />
      <Touchable
        aria-label={t(running ? 'listen.pause' : 'listen.play')}
        aria-busy={status === 'loading'}
        onPress={toggle}
      >
        <Star size={68} fill="accent" line="accent">
          {status === 'loading' ? (
            <ActivityIndicator color={colours.onAccent} />
          ) : (
            <Icon name={running ? 'pause' : 'play'} colour="onAccent" filled />
          )}
        </Star>
      </Touchable>
      <IconButton icon="skipForward" label={t('listen.next')} disabled={idle} onPress={() => listenQueue.next()} />
      <View style={[styles.side, styles.end]}>
        <SpeedOption />
      </View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: { flex: 1 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
});
