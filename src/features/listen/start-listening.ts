import { i18n } from '../../i18n';
import { ayahTitle, pair, surahName } from '../../i18n/format';
import { reciterOf, type ListenItem } from '../../playback';
import type { AyahRef } from '../../quran';
import type { Services } from '../../services';

export const itemName = (item: ListenItem) => (item.basmala ? i18n.t('listen.basmala') : ayahTitle(item));

/** Plays these ayahs from the first, with the current profile's settings. */
export function startListening({ library, listenQueue }: Services, ayahs: readonly AyahRef[]): void {
  const { repeatCount, ayahRepeats, listenGap: gap, playbackSpeed: speed } = library.settings;
  const describe = (item: ListenItem) => ({
    title: pair(surahName(item.surah), itemName(item)),
    artist: i18n.t(`reciters.${reciterOf(library.settings)}.name`),
  });
  listenQueue.play({ ayahs, repeatCount, ayahRepeats, gap, speed, describe });
}
