import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { fileSize } from '../../i18n/format';
import { failureCode, type FailureCode } from '../../platform/failure';
import { reciterOf, type KeptPassage } from '../../playback';
import { indexOfAyah, passageAyahs, wordsAt, type AyahRef } from '../../quran';
import { useAppSelector, useMushaf, useServices } from '../../state/hooks';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { KeptList } from './KeptList';
import { missingMessage } from './playlist';
import { startListening } from './start-listening';
import { useSetPlaylist } from './use-choose-playlist';

/** The default reciter's audio has 128 kbit/s, and takes about 1.4 s over a word. */
const BYTES_A_WORD = 22_000;

export function KeepOffline({ ayahs }: { ayahs: readonly AyahRef[] }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const services = useServices();
  const { keptAudio, library } = services;
  const setPlaylist = useSetPlaylist();
  const reciter = useAppSelector(({ settings }) => reciterOf(settings));
  const { fetching } = useSyncExternalStore(keptAudio.subscribe, () => keptAudio.state);
  const [open, setOpen] = useState(false);
  const [failure, setFailure] = useState<FailureCode>();
  const kept = !fetching && keptAudio.holds(ayahs, reciter);

  function run(change: Promise<void>) {
    setFailure(undefined);
    change.catch((error: unknown) => {
      setFailure(failureCode(error));
      setOpen(true);
    });
  }

  async function play(chosen: KeptPassage) {
    const playlist = passageAyahs(chosen.passage);
    setOpen(false);
    setPlaylist(playlist);
    await library.updateSettings({ reciter: chosen.reciter });
    startListening(services, playlist);
  }

  const remove = (chosen?: KeptPassage) =>
    run(keptAudio.remove(chosen && passageAyahs(chosen.passage), chosen?.reciter));

  function content() {
    if (fetching) {
      const progress = t('offline.progress', fetching);
      return (
        <>
          <Text colour="muted">{progress}</Text>
          <ProgressBar label={progress} fraction={fetching.done / fetching.total} />
          <Button kind="secondary" label={t('common.cancel')} onPress={() => keptAudio.cancel()} />
        </>
      );
    }
    const words = ayahs.reduce(
      (sum, ayah) => sum + (keptAudio.fileOf(ayah, reciter) ? 0 : wordsAt(indexOfAyah(ayah))),
      0,
    );
    const missing = ayahs.filter((ayah) => keptAudio.isMissing(ayah, reciter));
    const passages = keptAudio.passages();
    const keep = () => run(keptAudio.keep(ayahs, reciter));
    return (
      <>
        <Text colour="muted">
          {kept ? t('offline.kept') : t('offline.offer', { size: fileSize(Math.max(words, 1) * BYTES_A_WORD) })}
        </Text>
        {failure && <Notice problem message={t(`failure.${failure}`)} />}
        {missing.length > 0 && (
          <Notice message={missingMessage(missing, mushaf)} actions={[{ label: t('common.retry'), onPress: keep }]} />
        )}
        {kept ? (
          <Button kind="secondary" label={t('offline.remove')} onPress={() => run(keptAudio.remove(ayahs, reciter))} />
        ) : (
          <Button icon="download" label={t('offline.keep')} onPress={keep} />
        )}
        {passages.length > 0 && <KeptList passages={passages} onPlay={(each) => run(play(each))} onRemove={remove} />}
      </>
    );
  }

  return (
    <>
      <IconButton
        icon={kept ? 'kept' : 'download'}
        label={t(kept ? 'offline.keptShort' : 'offline.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('offline.title')} onClose={() => setOpen(false)}>
          {content()}
        </Sheet>
      )}
    </>
  );
}
