import { useTranslation } from 'react-i18next';
import { Choices } from '../../ui/Choices';

type ListName = 'surah' | 'juz' | 'para' | 'quarter' | 'paraQuarter' | 'ruku' | 'page';

interface Props<List> {
  lists: readonly List[];
  value: List;
  onChange: (list: List) => void;
}

/** Shows the Quran by surah, juz, quarter, ruku or page. */
export function ListChoice<List extends ListName>({ lists, ...choice }: Props<List>) {
  const { t } = useTranslation();
  const nameOf = (list: ListName) => t(`picker.lists.${list === 'paraQuarter' ? 'quarter' : list}`);
  return (
    <Choices label={t('picker.by')} options={lists.map((value) => ({ value, label: nameOf(value) }))} {...choice} />
  );
}
