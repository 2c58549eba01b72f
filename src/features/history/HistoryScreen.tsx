import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Message } from '../../ui/Message';
import { Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { RecitationList } from './RecitationList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const test = { label: t('home.test'), onPress: () => navigation.navigate('Picker', { purpose: 'test' }) };
  return (
    <Screen>
      <Header title={t('tabs.history')} />
      <RecitationList
        header={
          <Text
            variant="detail"
            colour="muted"
            style={{ paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs }}
          >
            {t('history.hint')}
          </Text>
        }
        empty={<Message icon="history" title={t('history.empty')} detail={t('history.emptyDetail')} action={test} />}
      />
    </Screen>
  );
}
