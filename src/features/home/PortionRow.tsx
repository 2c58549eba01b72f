import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair, passagesLength } from '../../i18n/format';
import type { Day, PlanKind, Portion } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row } from '../../ui/Row';
import { useColours } from '../../ui/use-theme';
import { SurahNumber } from '../common/SurahRow';
import { portionName, portionNotes, portionTitle } from '../plan/wording';
import { recitePortions } from '../recite/turns';
import { PortionSheet } from './PortionSheet';

const ICONS = { passed: 'check', failed: 'retry', putOff: 'clock' } as const;

function StatusStar({ status, passages }: Portion) {
  if (status === 'waiting' || status === 'begun') return <SurahNumber surah={passages[0]!.start.surah} />;
  const passed = status === 'passed';
  return (
    <Star size={42} fill={passed ? 'accent' : 'page'}>
      <Icon name={ICONS[status]} colour={passed ? 'onAccent' : 'giltInk'} size={18} strokeWidth={2.25} />
    </Star>
  );
}

/** A tap recites what is left of it. Everything else is behind the button at its end. */
export function PortionRow({ portion, kind, day }: { portion: Portion; kind: PlanKind; day: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const mushaf = useMushaf();
  const title = portionName(portion.passages, mushaf);
  const detail = portionNotes(kind, portion, day).reduce((a, b) => pair(a, b), passagesLength(portion.passages));
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Row
          aria-label={pair(title, detail)}
          title={portionTitle(portion.passages, mushaf)}
          detail={detail}
          leading={<StatusStar {...portion} />}
          onPress={() =>
            portion.left.length > 0 ? navigation.navigate('Recite', recitePortions([portion], mushaf)) : setOpen(true)
          }
        />
      </View>
      <View style={[styles.options, { borderColor: useColours().rule }]}>
        <IconButton icon="more" label={t('work.options', { passage: title })} onPress={() => setOpen(true)} />
      </View>
      {open && <PortionSheet title={title} portion={portion} kind={kind} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  row: { flex: 1 },
  options: { justifyContent: 'center', borderBottomWidth: 1 },
});
