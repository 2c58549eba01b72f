import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fileSize, pair, spanName } from '../../i18n/format';
import type { KeptPassage } from '../../playback';
import { useMushaf, useServices } from '../../state/hooks';
import { IconButton, TextButton } from '../../ui/Button';
import { Row, SectionTitle } from '../../ui/Row';

interface Props {
  passages: KeptPassage[];
  onPlay: (kept: KeptPassage) => void;
  /** With no argument, removes all the kept audio. */
  onRemove: (kept?: KeptPassage) => void;
}

export function KeptList({ passages, onPlay, onRemove }: Props) {
  const { t } = useTranslation();
  const { keptAudio } = useServices();
  const mushaf = useMushaf();
  const [bytes, setBytes] = useState(0);
  useEffect(() => void keptAudio.bytes().then(setBytes, () => setBytes(0)), [keptAudio, passages]);

  return (
    <>
      <View>
        <SectionTitle title={t('offline.list')} />
        {passages.map((kept) => {
          const [title, reciter] = [spanName(kept.passage, mushaf), t(`reciters.${kept.reciter}.name`)];
          const passage = pair(title, reciter);
          return (
            <Row
              key={passage}
              title={title}
              detail={reciter}
              trailing={
                <>
                  <IconButton icon="play" label={t('offline.playOne', { passage })} onPress={() => onPlay(kept)} />
                  <IconButton
                    icon="delete"
                    colour="wrong"
                    label={t('offline.removeOne', { passage })}
                    onPress={() => onRemove(kept)}
                  />
                </>
              }
            />
          );
        })}
      </View>
      <TextButton colour="wrong" label={t('offline.removeAll', { size: fileSize(bytes) })} onPress={() => onRemove()} />
    </>
  );
}
