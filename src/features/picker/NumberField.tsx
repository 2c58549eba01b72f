import { StyleSheet, View } from 'react-native';
import { localDigits } from '../../i18n/format';
import { parseNumber } from '../../quran';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { size, space, typeScale } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { QuranText } from '../mushaf/QuranText';

interface Props {
  /** It runs from 1 to this. */
  last: number;
  /** The words of the mushaf that a number leads to, and a name for the place where the number is not enough. */
  placeOf: (value: number) => { words: string; name?: string };
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: string;
  problem?: string;
  onChange: (value: string) => void;
}

export function NumberField({ last, placeOf, label, lessLabel, moreLabel, value, problem, onChange }: Props) {
  const colours = useColours();
  const current = parseNumber(value) ?? 0;
  const place = current >= 1 && current <= last ? placeOf(current) : undefined;
  const step = (by: number) => onChange(String(Math.min(last, Math.max(1, current + by))));
  return (
    <View style={[styles.field, { borderColor: colours.rule }]}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <IconButton icon="minus" label={lessLabel} disabled={current <= 1} onPress={() => step(-1)} />
        <Input
          aria-label={label}
          value={localDigits(value)}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          maxFontSizeMultiplier={1.3}
          style={[
            typeScale.title,
            styles.input,
            { backgroundColor: colours.page, borderColor: colours[problem ? 'wrong' : 'gilt'] },
          ]}
        />
        <IconButton icon="plus" label={moreLabel} disabled={current >= last} onPress={() => step(1)} />
      </View>
      <View style={styles.below}>
        {problem ? (
          <Text role="alert" aria-live="polite" variant="detail" colour="wrong">
            {problem}
          </Text>
        ) : (
          place && (
            <>
              {place.name && (
                <Text variant="detail" colour="muted">
                  {place.name}
                </Text>
              )}
              <QuranText colour="muted" style={styles.opening}>
                {place.words}
              </QuranText>
            </>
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
  opening: { paddingHorizontal: space.md },
});
