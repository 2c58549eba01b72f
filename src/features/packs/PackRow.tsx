import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fileSize, pair } from '../../i18n/format';
import type { DownloadStatus, PackEntry } from '../../media';
import { useAttempt, useServices } from '../../state/hooks';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { FileProgress } from '../download/DownloadProgress';
import { useNextAction } from '../download/use-download-action';
import { useChoice, inCurrentLanguage } from './use-packs';

interface OptionProps {
  title: string;
  detail?: string;
  chosen: boolean;
  needsDownload?: boolean;
  onPress: () => void;
  /** A button at the row's end, which is no part of the choice. */
  beside?: ReactNode;
}

export function Option({ title, detail, chosen, needsDownload, onPress, beside }: OptionProps) {
  return (
    <View style={styles.option}>
      <Row
        role="radio"
        aria-checked={chosen}
        title={title}
        detail={detail}
        onPress={onPress}
        leading={
          <Star size={36} fill={chosen ? 'accent' : 'page'}>
            {chosen && <Icon name="check" colour="onAccent" size={16} strokeWidth={3} />}
            {!chosen && needsDownload && <Icon name="download" colour="accent" size={16} />}
          </Star>
        }
        trailing={<View style={{ width: size.touch - space.md }} />}
      />
      <View style={styles.beside}>{beside}</View>
    </View>
  );
}

export function PackRow({ entry, status }: { entry: PackEntry; status: DownloadStatus }) {
  const { t } = useTranslation();
  const { packs } = useServices();
  const attempt = useAttempt();
  const { id, kind } = entry;
  const choice = useChoice(kind);
  const action = useNextAction(status, { download: () => packs.download(id), pause: () => packs.pause(id) });
  const [aboutOpen, setAboutOpen] = useState(false);
  const { state, installed } = status;
  const name = inCurrentLanguage(entry.name);
  const detail = pair(inCurrentLanguage(entry.detail), fileSize(entry.sizeBytes));

  function remove() {
    setAboutOpen(false);
    if (choice.id === id) choice.chooseDefault();
    attempt(packs.remove(id));
  }

  return (
    <>
      <Option
        title={name}
        detail={installed ? pair(detail, t('packs.installed')) : detail}
        chosen={choice.id === id}
        needsDownload={!installed}
        onPress={() => choice.choose(id)}
        beside={
          <IconButton
            icon="info"
            colour="muted"
            label={t('packs.about', { name })}
            onPress={() => setAboutOpen(true)}
          />
        }
      />
      {state !== 'absent' && (state !== 'ready' || action) && (
        <View style={styles.download}>
          {state !== 'ready' && <FileProgress label={name} status={status} />}
          {action && <TextButton {...action} spokenLabel={pair(action.label, name)} />}
        </View>
      )}
      {aboutOpen && (
        <Sheet title={name} onClose={() => setAboutOpen(false)}>
          <Text colour="muted">{detail}</Text>
          <Text style={styles.credit}>{entry.credit}</Text>
          <Text>{inCurrentLanguage(entry.terms)}</Text>
          {state !== 'absent' && (
            <>
              <Text variant="detail" colour="muted">
                {t('packs.removeDetail')}
              </Text>
              <Button kind="danger" icon="delete" label={t('packs.remove')} onPress={remove} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center' },
  beside: { position: 'absolute', end: -space.sm },
  download: { paddingTop: space.md },
  credit: { writingDirection: 'ltr' },
});
