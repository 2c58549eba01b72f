import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvictionRiskQuery, useTotalsQuery } from '../../state/queries';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { EvictionNotice } from '../backup/EvictionNotice';

/** About the device's storage, whichever profile fills it. */
export function StorageNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerCleanUp = useTotalsQuery().data?.offerCleanUp;
  const { data: risk, refetch } = useEvictionRiskQuery();
  if (!offerCleanUp && !risk) return null;
  return (
    <View style={styles.notices}>
      {risk && <EvictionNotice risk={risk} onChange={() => void refetch()} />}
      {offerCleanUp && (
        <Notice
          message={t('home.cleanUp')}
          actions={[
            { label: t('common.openSettings'), onPress: () => navigation.navigate('Tabs', { screen: 'settings' }) },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { paddingTop: space.lg, gap: space.sm } });
