import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { indexOfAyah } from '../../quran';
import { useLookAlikesQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { AyahPair } from '../look-alikes/AyahPair';
import { reciteInTurn } from '../recite/turns';
import type { ScreenProps } from '../routes';
import { lookAlikeDrill } from './drills';

export function OwnLookAlikesScreen({ navigation }: ScreenProps<'OwnLookAlikes'>) {
  const { t } = useTranslation();
  const query = useLookAlikesQuery(undefined, { skip: !useIsFocused() });
  const pairs = query.data;
  return (
    <Screen>
      <Header
        title={t('ownLookAlikes.title')}
        subtitle={t('ownLookAlikes.detail')}
        onBack={() => navigation.goBack()}
      />
      {!pairs && <Unloaded query={query} />}
      {pairs?.length === 0 && (
        <Message icon="compare" title={t('ownLookAlikes.none')} detail={t('ownLookAlikes.rule')} />
      )}
      {pairs && pairs.length > 0 && (
        <>
          <Body>
            {pairs.map(({ from, into, slips }) => (
              <View key={`${indexOfAyah(from)} ${indexOfAyah(into)}`} style={{ gap: space.sm, paddingTop: space.lg }}>
                <Text variant="label">{t('weakSpots.slips', { count: slips })}</Text>
                <AyahPair first={from} second={into} captions={[t('lookAlikes.asked'), t('lookAlikes.followed')]} />
              </View>
            ))}
          </Body>
          <Dock>
            <Text variant="detail" colour="muted" centred>
              {t('ownLookAlikes.how')}
            </Text>
            <Button
              icon="microphone"
              label={t('ownLookAlikes.drill')}
              onPress={() => navigation.navigate('Recite', reciteInTurn(lookAlikeDrill(pairs)))}
            />
          </Dock>
        </>
      )}
    </Screen>
  );
}
