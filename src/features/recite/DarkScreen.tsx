import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { stopwatch } from '../../i18n/format';
import { sameAyah, wordKey, wordOfKey, type Mushaf } from '../../quran';
import type { SittingRunner } from '../../recording';
import type { Sitting } from '../../sitting';
import { useMushaf } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { useOpenSheet } from '../../ui/open-sheets';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { QuranText } from '../mushaf/QuranText';
import { useSitting } from './use-sitting';

const HOLD_MS = 1000;

/** The prompted words that have not been said yet. With no audio to say them, they can only be shown. */
function promptOf({ page }: Sitting, mushaf: Mushaf): string {
  const words = page ? [...page.prompted].filter((key) => key >= wordKey(page.focus)).map(wordOfKey) : [];
  // An ayah at a time, since a mushaf may write two of the record's words as one.
  return words
    .filter((word) => word === words.findLast((other) => sameAyah(other, word)))
    .map((last) => mushaf.phrase(last, words.find((word) => sameAyah(word, last))!.wordIndex, last.wordIndex))
    .join(' ');
}

/**
 * A black screen for reciting with the phone in a pocket, since a browser stops listening when the screen is off. Only
 * a long press on the star closes it.
 */
export function DarkScreen({ runner, onClose }: { runner: SittingRunner; onClose: () => void }) {
  const { t } = useTranslation();
  const time = useSitting(runner, ({ elapsedMs }) => stopwatch(elapsedMs));
  const running = useSitting(runner, ({ phase }) => phase.name === 'running');
  const mushaf = useMushaf();
  const prompt = useSitting(runner, (sitting) => promptOf(sitting, mushaf));
  useOpenSheet(onClose);
  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={t('sitting.darken')} onRequestClose={onClose}>
      <View style={styles.face}>
        <QuranText colour="coverGilt" centred style={styles.prompt}>
          {prompt}
        </QuranText>
        <Text variant="figure" colour="onCoverMuted">
          {time}
        </Text>
        <Text variant="detail" colour="onCoverMuted" centred>
          {t(running ? 'sitting.notice' : 'sitting.paused.asked')}
        </Text>
        <Touchable
          delayLongPress={HOLD_MS}
          onLongPress={onClose}
          onAccessibilityTap={onClose}
          onAccessibilityEscape={onClose}
          style={styles.wake}
        >
          <Star size={88} fill="cover" line="gilt">
            <Icon name="dark" colour="onCoverMuted" size={30} />
          </Star>
          <Text variant="detail" colour="onCoverMuted" centred>
            {t('sitting.wake')}
          </Text>
        </Touchable>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Black in both themes: an OLED screen then uses no power for it.
  face: {
    flex: 1,
    backgroundColor: 'black',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    userSelect: 'none',
  },
  prompt: { fontSize: 30, lineHeight: 64, minHeight: 64, writingDirection: 'rtl' },
  wake: { alignItems: 'center', gap: space.md, marginTop: space.xxl },
});
