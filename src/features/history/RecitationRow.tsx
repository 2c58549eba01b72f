import { useTranslation } from 'react-i18next';
import { dayAndTime, dayName, pair, percent } from '../../i18n/format';
import { useMushaf } from '../../state/hooks';
import type { HistoryEntry } from '../../storage';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { TouchableProps } from '../../ui/Touchable';
import { SurahNumber } from '../common/SurahRow';
import { nameOfSpans } from '../recite/wording';

export function RecitationRow({
  recitation,
  ...press
}: { recitation: HistoryEntry } & Omit<TouchableProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  const { spans, createdAt, day, heardBy, score, mistakes, counts } = recitation;
  const name = nameOfSpans(spans, useMushaf());
  const remark = counts ? mistakes > 0 && t('result.mistakes', { count: mistakes }) : t('history.notCounted');
  const when = heardBy === 'app' ? dayAndTime(createdAt) : pair(dayName(day), t(`logbook.sources.${heardBy}`));
  const detail = remark ? pair(when, remark) : when;
  const isScored = heardBy !== 'self';
  return (
    <Row
      aria-label={pair(isScored ? pair(name, percent(score)) : name, detail)}
      title={name}
      detail={detail}
      leading={spans[0] && <SurahNumber surah={spans[0].start.surah} />}
      trailing={
        isScored ? (
          <Text variant="heading" colour={counts ? (score === 100 ? 'accent' : 'ink') : 'muted'}>
            {percent(score)}
          </Text>
        ) : (
          <Icon name="check" colour="accent" />
        )
      }
      {...press}
    />
  );
}
