import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AyahRef } from '../../quran';
import { useMushaf, useServices, useToast } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { QuranText } from '../mushaf/QuranText';

/** The examiner's question: an ayah's first words, with nothing to say where they are from. */
export function Opening({ ayah, words, playable }: { ayah: AyahRef; words: number; playable: boolean }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { wordPlayer } = useServices();
  const mushaf = useMushaf();
  const show = useToast();
  useFocusEffect(useCallback(() => () => wordPlayer.stop(), [wordPlayer]));

  async function play() {
    if ((await wordPlayer.playOpening(ayah, words)) === 'unavailable') show(t('result.noReference'), true);
  }

  return (
    <Body>
      <View style={styles.question}>
        <View style={[styles.frame, { backgroundColor: colours.page, borderColor: colours.gilt }]}>
          <View style={[styles.inner, { borderColor: colours.gilt }]}>
            <QuranText centred style={styles.words}>
              {mushaf.phrase(ayah, 1, words)}
            </QuranText>
          </View>
        </View>
        <Text variant="heading" centred>
          {t('startAnywhere.question')}
        </Text>
        <Text variant="detail" colour="muted" centred>
          {t('startAnywhere.how')}
        </Text>
        {playable && <TextButton icon="sound" label={t('startAnywhere.play')} onPress={() => void play()} />}
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingTop: space.xl },
  frame: { borderWidth: 1.5, padding: 2, marginBottom: space.md },
  inner: { borderWidth: 0.5, paddingHorizontal: space.lg, paddingVertical: space.xl },
  words: { fontSize: 30, lineHeight: 64, writingDirection: 'rtl' },
});
