import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { homeScreen } from '../../platform/home-screen';
import { useAppSelector, useServices } from '../../state/hooks';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Cover } from '../../ui/Cover';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Star } from '../../ui/ornaments/Star';
import { Dock, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { DownloadProgress } from './DownloadProgress';
import { useDownloadAction } from './use-download-action';

const PROMISES = [
  ['teacher', 'common.caution'],
  ['book', 'common.edition'],
  ['private', 'common.privacy'],
] as const;

export function DownloadScreen({ navigation, route }: ScreenProps<'Download'>) {
  const { t } = useTranslation();
  const { models } = useServices();
  const status = useAppSelector(({ downloads }) => downloads.words);
  const action = useDownloadAction('words');
  const turns = route.params;
  const where = homeScreen();
  const done = useIsFocused() && status.installed !== null;

  useEffect(() => {
    const { state } = models.status('words');
    // On an iPhone the installed app has storage of its own, so a model downloaded in the browser would be wasted.
    if (state === 'absent' && homeScreen() === 'outside') return;
    if (state === 'absent' || state === 'failed') void models.download('words');
  }, [models]);

  useEffect(() => {
    if (!done) return;
    if (turns) navigation.replace('Recite', turns);
    else navigation.popTo('Tabs');
  }, [done, turns, navigation]);

  return (
    <Screen>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.grow}>
        <Cover grows style={styles.cover}>
          {navigation.canGoBack() && (
            <View style={styles.back}>
              <IconButton icon="back" colour="onCover" label={t('common.back')} onPress={() => navigation.goBack()} />
            </View>
          )}
          <Star size={132} line="coverGilt" fill="cover" double>
            <Text role="heading" variant="figure" colour="coverGilt" allowFontScaling={false}>
              {t('appName')}
            </Text>
          </Star>
          <Text variant="heading" colour="onCover" centred>
            {t('download.tagline')}
          </Text>
        </Cover>
        <View style={[column, styles.promises]}>
          {PROMISES.map(([icon, text]) => (
            <View key={icon} style={styles.promise}>
              <Icon name={icon} colour="giltInk" size={20} />
              <Text variant="detail" style={styles.fill}>
                {t(text)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <Dock>
        {where && <Notice message={t(`download.homeScreen.${where}`)} />}
        <View>
          <Text variant="strong">{t('download.title')}</Text>
          <Text variant="caption" colour="muted">
            {t('download.why')}
          </Text>
        </View>
        <DownloadProgress kind="words" status={status} />
        {action ? (
          <Button {...action} kind={status.state === 'downloading' ? 'secondary' : 'primary'} />
        ) : (
          <Button busy kind="secondary" label={t('download.pause')} onPress={() => undefined} />
        )}
        <View style={styles.meanwhile}>
          <TextButton icon="listen" label={t('download.listen')} onPress={() => navigation.navigate('Listen')} />
          <TextButton
            icon="book"
            label={t('packs.choose.mushaf')}
            onPress={() => navigation.navigate('Packs', { kind: 'mushaf' })}
          />
        </View>
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cover: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: space.md, padding: space.xl },
  back: { position: 'absolute', top: space.sm, start: space.sm },
  promises: { padding: space.gutter, gap: space.md },
  promise: { flexDirection: 'row', gap: space.md },
  meanwhile: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.md },
  fill: { flex: 1 },
});
