import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitPassage, type Passage } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { IconButton, type Action } from '../../ui/Button';
import { Directed, InLanguageDirection } from '../../ui/direction';
import { Icon } from '../../ui/Icon';
import { Cartouche } from '../../ui/ornaments/Cartouche';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { useChosenSpan } from '../picker/use-chosen-span';

/** Both bars are one row of these, so that the page never moves when one takes the other's place. */
function Tool({ label, icon, onPress, main, disabled }: Required<Action> & { main?: boolean; disabled?: boolean }) {
  const { accent } = useColours();
  const colour = main ? 'onAccent' : 'accent';
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.tool, main && styles.main]}>
      {main && <Cartouche fill={accent} line={accent} endWidth={16} />}
      <View style={styles.label}>
        <Icon name={icon} colour={colour} size={20} />
        <Text variant="caption" colour={colour} centred>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface PageBarProps {
  hidden: boolean;
  /** Left out at either end of the mushaf. */
  onNext?: () => void;
  onPrevious?: () => void;
  onHide: () => void;
  onOptions: () => void;
}

export function PageBar({ hidden, onNext, onPrevious, onHide, onOptions }: PageBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    // The next page lies to the left in every language.
    <Directed direction="ltr" style={styles.row}>
      <IconButton icon="previous" label={t('reader.nextPage')} disabled={!onNext} onPress={() => onNext?.()} />
      <InLanguageDirection style={[styles.row, styles.tool]}>
        <Tool icon="book" label={t('reader.goTo')} onPress={() => navigation.navigate('Picker', { purpose: 'read' })} />
        <Tool icon={hidden ? 'show' : 'hide'} label={t(hidden ? 'reader.show' : 'reader.hide')} onPress={onHide} />
        <Tool icon="textSize" label={t('reader.display')} onPress={onOptions} />
      </InLanguageDirection>
      <IconButton icon="next" label={t('reader.previousPage')} disabled={!onPrevious} onPress={() => onPrevious?.()} />
    </Directed>
  );
}

export function PassageBar({ passage, onAbout }: { passage: Passage; onAbout: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goOn = useChosenSpan();
  const fitsALesson = splitPassage(passage, useMushaf()).length === 1;
  return (
    <View style={styles.row}>
      <Tool icon="info" label={t('reader.about')} onPress={onAbout} />
      <Tool icon="listen" label={t('reader.listen')} onPress={() => goOn('listen', passage)} />
      <Tool
        icon="progress"
        label={t('reader.learn')}
        disabled={!fitsALesson}
        onPress={() => navigation.navigate('Recite', { passage, lesson: true })}
      />
      <Tool main icon="microphone" label={t('reader.test')} onPress={() => goOn('test', passage)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1, justifyContent: 'center' },
  main: { flex: 1.4 },
  label: { alignItems: 'center', paddingTop: 2 },
});
