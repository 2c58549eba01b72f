import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHistoryInfiniteQuery } from '../../state/queries';
import { TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useProfiles } from '../profiles/use-profiles';
import { RecitationList } from './RecitationList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shownName } = useProfiles();
  const hasHistory = Boolean(useHistoryInfiniteQuery({}).data?.pages[0]?.length);
  const test = { label: t('home.test'), onPress: () => navigation.navigate('Picker', { purpose: 'test' }) };
  return (
    <Screen>
      <Header
        title={t('tabs.history')}
        subtitle={shownName}
        trailing={
          hasHistory && (
            <TextButton icon="teacher" label={t('report.open')} onPress={() => navigation.navigate('Report')} />
          )
        }
      />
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
