import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ayahName, juzName, pair } from '../../i18n/format';
import { indexOfAyah, type AyahRef } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Message } from '../../ui/Message';
import { SectionTitle } from '../../ui/Row';
import { Body } from '../../ui/Screen';
import { SurahRow } from '../common/SurahRow';

/** How long candidates wait before they are shown. The next word usually rules out all but one. */
const WAIT_MS = 1500;

interface Props {
  listening: boolean;
  candidates: AyahRef[];
  onChoose: (ayah: AyahRef) => void;
}

/** Shown in place of the page until the place is known. It shows no Quran text, which would be a prompt. */
export function PlaceFinder({ listening, candidates, onChoose }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [stood, setStood] = useState<AyahRef[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setStood(candidates), WAIT_MS);
    return () => clearTimeout(timer);
  }, [candidates]);

  if (candidates.length === 0 || (listening && stood.length === 0)) {
    return (
      <Body>
        <Message
          icon="voice"
          title={t(listening ? 'justRecite.listening' : 'justRecite.invitation')}
          detail={t('justRecite.how')}
        />
      </Body>
    );
  }
  return (
    <Body>
      <SectionTitle title={t('justRecite.which')} detail={t(listening ? 'justRecite.carryOn' : 'justRecite.choose')} />
      {candidates.map((ayah) => (
        <SurahRow
          key={indexOfAyah(ayah)}
          surah={ayah.surah}
          title={ayahName(ayah, mushaf)}
          detail={pair(juzName(ayah, mushaf), t('mushaf.page', { page: mushaf.pageOf(ayah) }))}
          onPress={() => onChoose(ayah)}
        />
      ))}
    </Body>
  );
}
