import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { pair, surahName } from '../../i18n/format';
import { wordOfKey } from '../../quran';
import { useAppSelector, useMushaf } from '../../state/hooks';
import { LinkRow } from '../common/LinkRow';

export function ReadRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = wordOfKey(useAppSelector(({ settings }) => settings.readerPlace));
  const detail = pair(surahName(place.surah), t('mushaf.page', { page: useMushaf().pageOf(place) }));
  return (
    <LinkRow icon="book" title={t('reader.title')} detail={detail} onPress={() => navigation.navigate('Reader')} />
  );
}
