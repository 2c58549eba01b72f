import { StyleSheet, View } from 'react-native';
import { parseNumber } from '../../quran';
import { Stepper, type StepperProps } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { space, typeScale } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { QuranText } from '../mushaf/QuranText';

interface Props extends Omit<StepperProps, 'first'> {
  /** The words of the mushaf that a number leads to, and a name for the place where the number is not enough. */
  placeOf: (value: number) => { words: string; name?: string };
  problem?: string;
}

export function NumberField({ placeOf, problem, ...stepper }: Props) {
  const current = parseNumber(stepper.value) ?? 0;
  const place = current >= 1 && current <= stepper.last ? placeOf(current) : undefined;
  return (
    <View style={[styles.field, { borderColor: useColours().rule }]}>
      <Stepper {...stepper} invalid={problem !== undefined} />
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
  below: { minHeight: typeScale.quran.lineHeight, justifyContent: 'center' },
  opening: { paddingHorizontal: space.md },
});
