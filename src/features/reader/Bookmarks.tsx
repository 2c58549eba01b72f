import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahName, pair } from '../../i18n/format';
import { indexOfAyah, sameAyah, type AyahRef } from '../../quran';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useBookmarksQuery } from '../../state/queries';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { Unloaded } from '../common/Unloaded';
import { QuranText } from '../mushaf/QuranText';

export function BookmarkButton({ ayah }: { ayah: AyahRef }) {
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const marked = useBookmarksQuery().data?.some((each) => sameAyah(each, ayah)) ?? false;
  return (
    <Touchable
      role="switch"
      aria-checked={marked}
      aria-label={t('reader.bookmark')}
      onPress={() => attempt(library.setBookmark(ayah, !marked))}
      style={styles.button}
    >
      <Icon name="bookmark" colour="accent" filled={marked} />
    </Touchable>
  );
}

export function BookmarksSheet({ onOpen, onClose }: { onOpen: (ayah: AyahRef) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const mushaf = useMushaf();
  const query = useBookmarksQuery();

  function row(ayah: AyahRef) {
    const [title, detail] = [ayahName(ayah, mushaf), t('mushaf.page', { page: mushaf.pageOf(ayah) })];
    return (
      <View key={indexOfAyah(ayah)} style={styles.bookmark}>
        <View style={styles.fill}>
          <Row
            aria-label={pair(title, detail)}
            title={title}
            detail={detail}
            trailing={<QuranText colour="muted">{mushaf.phrase(ayah, 1, 2)}</QuranText>}
            onPress={() => onOpen(ayah)}
          />
        </View>
        <IconButton
          icon="delete"
          colour="muted"
          label={t('reader.removeBookmark', { ayah: title })}
          onPress={() => attempt(library.setBookmark(ayah, false))}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('reader.bookmarks')} onClose={onClose}>
      {!query.data && <Unloaded query={query} />}
      {query.data?.length === 0 && (
        <Message icon="bookmark" title={t('reader.noBookmarks')} detail={t('reader.noBookmarksDetail')} />
      )}
      <View>{query.data?.map(row)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  bookmark: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
