import { i18n } from '../../i18n';
import { ayahTitle, pair, surahName } from '../../i18n/format';
import { reciterOf, type ListenItem } from '../../playback';
import type { AyahRef, Mushaf } from '../../quran';
import type { Services } from '../../services';

export const itemName = (item: ListenItem, mushaf: Mushaf) =>
  item.basmala ? i18n.t('listen.basmala') : ayahTitle(item, mushaf);

/** Plays these ayahs from the first, with the current profile's settings. */
export function startListening({ library, listenQueue, texts }: Services, ayahs: readonly AyahRef[]): void {
  const { repeatCount, ayahRepeats, listenGap: gap, playbackSpeed: speed } = library.settings;
  const describe = (item: ListenItem) => ({
    title: pair(surahName(item.surah), itemName(item, texts.current.mushaf)),
    artist: i18n.t(`reciters.${reciterOf(library.settings)}.name`),
  });
  listenQueue.play({ ayahs, repeatCount, ayahRepeats, gap, speed, describe });
}
