import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { passageLength, spanName } from '../../i18n/format';
import { LONGEST_KHATM_DAYS, type KhatmPlan } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { Choices } from '../../ui/Choices';
import { SectionTitle } from '../../ui/Row';
import { space } from '../../ui/theme';
import { LinkRow } from '../common/LinkRow';
import { CountField } from './CountField';

export function KhatmForm({ plan, onChange }: { plan: KhatmPlan; onChange: (plan: KhatmPlan) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mushaf = useMushaf();
  const pickSpan = () => navigation.navigate('Picker', { purpose: 'khatm' });
  return (
    <>
      <View style={styles.block}>
        <CountField
          label={t('plans.khatmDays')}
          first={1}
          last={LONGEST_KHATM_DAYS}
          count={plan.days}
          onChange={(days) => onChange({ ...plan, days })}
        />
      </View>
      <SectionTitle title={t('plans.khatmOf')} />
      <View style={styles.block}>
        <Choices
          label={t('plans.khatmOf')}
          options={[
            { value: false, label: t('plans.allKnown') },
            { value: true, label: t('plans.span') },
          ]}
          value={plan.span !== null}
          onChange={(isSpan) => (isSpan ? pickSpan() : onChange({ ...plan, span: null }))}
        />
      </View>
      {plan.span && (
        <LinkRow icon="book" title={spanName(plan.span, mushaf)} detail={passageLength(plan.span)} onPress={pickSpan} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: space.md } });
