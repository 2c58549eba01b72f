import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair, passageLength, passageName } from '../../i18n/format';
import { splitPassage, surahsOf, type Passage } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { Body, Dock } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Purpose } from '../routes';
import { useChosenSpan } from './use-chosen-span';

interface Props {
  purpose: Purpose;
  /** Null while a field is wrong. */
  span: Passage | null;
  shortcut?: ReactNode;
  children: ReactNode;
}

/** The fields that set a span, and what can be done with it. */
export function SpanForm({ purpose, span, shortcut, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mushaf = useMushaf();
  const goOn = useChosenSpan();
  const parts = span && purpose === 'test' ? splitPassage(span, mushaf) : [];
  const [firstPart] = parts;
  return (
    <>
      <Body>
        {children}
        <View style={styles.shortcuts}>
          {purpose === 'test' && (
            <>
              <TextButton
                icon="listen"
                label={t('picker.listenFirst')}
                disabled={!span}
                onPress={() => span && goOn('listen', span)}
              />
              <TextButton
                icon="progress"
                label={t('picker.learn')}
                disabled={parts.length !== 1}
                onPress={() => span && navigation.navigate('Recite', { passage: span, lesson: true })}
              />
            </>
          )}
          {purpose === 'listen' && (
            <TextButton
              icon="check"
              label={t('listen.choose')}
              disabled={!span}
              onPress={() => span && navigation.navigate('ChooseAyahs', { surahs: surahsOf(span), ayahs: [] })}
            />
          )}
          {typeof purpose === 'object' && (
            <TextButton
              icon="search"
              label={t('work.another')}
              onPress={() => navigation.navigate('Picker', { purpose })}
            />
          )}
          {shortcut}
        </View>
      </Body>
      <Dock>
        {span && (
          <Text variant="detail" colour="muted" centred>
            {pair(passageName(span, mushaf), passageLength(span))}
            {firstPart &&
              parts.length > 1 &&
              `\n${t('picker.inParts', { parts: parts.length, first: passageName(firstPart, mushaf) })}`}
          </Text>
        )}
        <Button label={t('picker.continue')} disabled={!span} onPress={() => span && goOn(purpose, span)} />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingTop: space.sm,
  },
});
