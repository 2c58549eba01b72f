import { useTranslation } from 'react-i18next';
import { dayAndTime, pair, passageName, percent } from '../../i18n/format';
import type { RecitationSummary } from '../../storage';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { TouchableProps } from '../../ui/Touchable';
import { SurahNumber } from '../common/SurahRow';

export function RecitationRow({
  recitation,
  ...press
}: { recitation: RecitationSummary } & Omit<TouchableProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  const { passage, createdAt, score, mistakes, counts } = recitation;
  const remark = counts ? mistakes > 0 && t('result.mistakes', { count: mistakes }) : t('history.notCounted');
  const detail = remark ? pair(dayAndTime(createdAt), remark) : dayAndTime(createdAt);
  return (
    <Row
      aria-label={pair(pair(passageName(passage), percent(score)), detail)}
      title={passageName(passage)}
      detail={detail}
      leading={<SurahNumber surah={passage.start.surah} />}
      trailing={
        <Text variant="heading" colour={counts ? (score === 100 ? 'accent' : 'ink') : 'muted'}>
          {percent(score)}
        </Text>
      }
      {...press}
    />
  );
}
