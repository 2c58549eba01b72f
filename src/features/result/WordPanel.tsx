import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JudgedMark } from '../../grading/types';
import { ayahNumber, passageName } from '../../i18n/format';
import { useAppSelector, useAttempt, useMushaf, useServices } from '../../state/hooks';
import type { Recitation } from '../../storage';
import { IconButton, TextButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { LookAlikesSheet } from '../look-alikes/LookAlikesSheet';
import { Sign } from '../mushaf/MarkSigns';
import { QuranText } from '../mushaf/QuranText';
import { Overrules } from './Overrules';
import { verdictOf, type Entry } from './review';
import { MARK_LOOKS } from './use-marked-looks';

interface Props {
  recitation: Recitation;
  entry: Entry;
  onPlayWord: () => void;
  onPlayAyah: () => void;
  onClose: () => void;
}

export function WordPanel({ recitation: { id }, entry, onPlayWord, onPlayAyah, onClose }: Props) {
  const { t } = useTranslation();
  const { library } = useServices();
  const mushaf = useMushaf();
  const attempt = useAttempt();
  const playing = useAppSelector(({ player }) => player.word);
  const [comparing, setComparing] = useState(false);
  const { mark, group, source } = entry;
  const { added } = mark;
  const verdict = verdictOf(entry);
  const sign = verdict === 'extra' ? verdict : MARK_LOOKS[verdict];

  function overrule(marks: JudgedMark[], wasRight: boolean | null) {
    attempt(library.setChoices(id, { overrules: Object.fromEntries(marks.map(({ markKey }) => [markKey, wasRight])) }));
  }

  function detail() {
    if (playing) return t(`result.playing.${playing}`);
    if (source) return t('result.addedFrom', { source: passageName(source, mushaf) });
    if (verdict === 'outOfOrder' || verdict === 'ending' || verdict === 'vowel' || verdict === 'unsure')
      return t(`result.${verdict}Detail`);
    if (verdict === 'missed' && group.length > 1) return t('result.wholeAyah', { ayah: ayahNumber(mark, mushaf) });
    if (mark.heard && (added || (mark.type === 'wrong' && !mark.overruled)))
      return t('result.heard', { word: mark.heard });
    return t('mushaf.ayah', { ayah: ayahNumber(mark, mushaf) });
  }

  return (
    <View
      role="region"
      aria-label={t('result.selected')}
      aria-live="polite"
      style={[styles.panel, { borderColor: useColours().rule }]}
    >
      <View style={styles.row}>
        {sign && <Sign mark={sign} size={20} />}
        <View style={styles.text}>
          <Text variant="strong">{t(`marks.${verdict}`)}</Text>
          <Text variant="detail" colour="muted">
            {detail()}
          </Text>
        </View>
        {!added && <QuranText style={styles.word}>{mushaf.phrase(mark, mark.wordIndex)}</QuranText>}
        <View style={styles.icons}>
          <IconButton icon="compare" label={t('lookAlikes.title')} onPress={() => setComparing(true)} />
          <IconButton icon="down" colour="muted" label={t('result.closeWord')} onPress={onClose} />
        </View>
      </View>
      <View style={[styles.row, styles.actions]}>
        <TextButton icon="sound" label={t('result.word')} spokenLabel={t('result.playWord')} onPress={onPlayWord} />
        <TextButton icon="play" label={t('result.ayah')} spokenLabel={t('result.playAyah')} onPress={onPlayAyah} />
        <Overrules entry={entry} onOverrule={overrule} />
      </View>
      {comparing && <LookAlikesSheet ayah={mark} onClose={() => setComparing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.md },
  text: { flex: 1 },
  icons: { flexDirection: 'row' },
  word: { fontSize: 26, lineHeight: 52, paddingHorizontal: space.xs },
  actions: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
