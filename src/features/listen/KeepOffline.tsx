import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/state/hooks';
import { fileSize } from '../../i18n/format';
import { failureCode, type FailureCode } from '../../platform/failure';
import { indexOfAyah, wordsAt, type AyahRef } from '../../quran';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** The reference audio has 128 kbit/s, and takes about 1.4 s over a word. */
const BYTES_A_WORD = 22_000;

export function KeepOffline({ ayahs }: { ayahs: readonly AyahRef[] }) {
  const { t } = useTranslation();
  const { keptAudio } = useServices();
  const { ayahs: keptInAll, fetching } = useSyncExternalStore(keptAudio.subscribe, () => keptAudio.state);
  const [open, setOpen] = useState(false);
  const [failure, setFailure] = useState<FailureCode>();
  const [bytes, setBytes] = useState(0);
  const isFetching = fetching !== null;
  const kept = !isFetching && keptAudio.holds(ayahs);

  useEffect(() => {
    if (open && !isFetching) keptAudio.bytes().then(setBytes, () => setBytes(0));
  }, [keptAudio, open, isFetching, keptInAll]);

  function run(change: Promise<void>) {
    setFailure(undefined);
    change.catch((error: unknown) => {
      setFailure(failureCode(error));
      setOpen(true);
    });
  }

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
    const words = ayahs.reduce((sum, ayah) => sum + (keptAudio.fileOf(ayah) ? 0 : wordsAt(indexOfAyah(ayah))), 0);
    return (
      <>
        <Text colour="muted">
          {kept ? t('offline.kept') : t('offline.offer', { size: fileSize(Math.max(words, 1) * BYTES_A_WORD) })}
        </Text>
        {failure && <Notice problem message={t(`failure.${failure}`)} />}
        {kept ? (
          <Button kind="secondary" label={t('offline.remove')} onPress={() => run(keptAudio.remove(ayahs))} />
        ) : (
          <Button icon="download" label={t('offline.keep')} onPress={() => run(keptAudio.keep(ayahs))} />
        )}
        {keptInAll > 0 && (
          <TextButton
            colour="wrong"
            label={t('offline.removeAll', { size: fileSize(bytes) })}
            onPress={() => run(keptAudio.remove())}
          />
        )}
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
