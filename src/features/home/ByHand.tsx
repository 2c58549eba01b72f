import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/Button';
import { space } from '../../ui/theme';

export function ByHand() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pick = (purpose: 'add' | 'log') => () => navigation.navigate('Picker', { purpose });
  return (
    <View style={styles.byHand}>
      <TextButton icon="plus" label={t('work.add')} onPress={pick('add')} />
      <TextButton icon="teacher" label={t('logbook.title')} onPress={pick('log')} />
    </View>
  );
}

const styles = StyleSheet.create({
  byHand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.sm,
  },
});
