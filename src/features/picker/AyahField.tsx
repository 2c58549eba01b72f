import { StyleSheet, TextInput, View } from 'react-native';
import { ayahCount, ayahWords, isAyah, parseNumber } from '../../quran';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { size, space, typeScale } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

interface Props {
  surah: number;
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: string;
  problem?: string;
  onChange: (value: string) => void;
}

/** Enough to know an ayah by, since few people know their place by its number. */
const OPENING_WORDS = 4;

export function AyahField({ surah, label, lessLabel, moreLabel, value, problem, onChange }: Props) {
  const colours = useColours();
  const ayah = parseNumber(value) ?? 0;
  const last = ayahCount(surah);
  const step = (by: number) => onChange(String(Math.min(last, Math.max(1, ayah + by))));
  return (
    <View style={[styles.field, { borderColor: colours.rule }]}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <IconButton icon="minus" label={lessLabel} disabled={ayah <= 1} onPress={() => step(-1)} />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          maxFontSizeMultiplier={1.3}
          style={[
            typeScale.title,
            styles.input,
            { color: colours.ink, backgroundColor: colours.page, borderColor: colours[problem ? 'wrong' : 'gilt'] },
          ]}
        />
        <IconButton icon="plus" label={moreLabel} disabled={ayah >= last} onPress={() => step(1)} />
      </View>
      <View style={styles.below}>
        {problem ? (
          <Text role="alert" aria-live="polite" variant="detail" colour="wrong">
            {problem}
          </Text>
        ) : (
          isAyah(surah, ayah) && (
            <Text variant="quran" colour="muted" style={styles.opening}>
              {ayahWords(surah, ayah).slice(0, OPENING_WORDS).join(' ')}
            </Text>
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: space.lg, paddingBottom: space.sm, gap: space.sm, borderBottomWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  input: { width: 84, minHeight: size.button, textAlign: 'center', borderWidth: 1, borderRadius: size.radius },
  below: { minHeight: typeScale.quran.lineHeight, justifyContent: 'center' },
  opening: { writingDirection: 'rtl', textAlign: 'right', paddingHorizontal: space.md },
});
