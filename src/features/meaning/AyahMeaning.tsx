import { memo } from 'react';
import { View } from 'react-native';
import { transliterate, type AyahRef } from '../../quran';
import { useAppSelector, useTexts } from '../../state/hooks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { TranslatedText } from './TranslatedText';

const TRANSLITERATION = { script: 'latin', language: 'ar-Latn' } as const;

/** Whether the profile has chosen a translation or the transliteration. */
export function useHasMeaning(): boolean {
  const { translation } = useTexts();
  return useAppSelector(({ settings }) => settings.transliteration) || translation !== null;
}

/** An ayah's transliteration and its translation, with any footnotes: whichever the profile has chosen. */
export const AyahMeaning = memo(function AyahMeaning({ ayah }: { ayah: AyahRef }) {
  const { translation } = useTexts();
  const transliterated = useAppSelector(({ settings }) => settings.transliteration);
  const meaning = translation?.meaningOf(ayah);
  return (
    <View style={{ gap: space.xs }}>
      {transliterated && (
        <TranslatedText translation={TRANSLITERATION} text={transliterate(ayah)} aside={translation !== null} />
      )}
      {translation && meaning && (
        <>
          <TranslatedText translation={translation} text={meaning.text} />
          {meaning.notes.map(({ number, text }) => (
            <TranslatedText key={number} aside translation={translation} text={`[${number}] ${text}`} />
          ))}
        </>
      )}
    </View>
  );
});

/** A translation's terms ask that its source and version be shown with it. */
export function TranslationCredit({ centred }: { centred?: boolean }) {
  const { translation } = useTexts();
  if (!translation) return null;
  return (
    <Text variant="caption" colour="muted" centred={centred} style={{ writingDirection: 'ltr' }}>
      {translation.credit}
    </Text>
  );
}
