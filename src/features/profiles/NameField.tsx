import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { MAX_NAME_LENGTH, type NameProblem } from '../../storage';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

interface Props extends TextInputProps {
  label: string;
  problem: NameProblem | null;
}

export function NameField({ label, problem, ...input }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={input.multiline ? 'enter' : 'done'}
        style={[
          styles.input,
          input.multiline && styles.lines,
          { backgroundColor: colours.page, borderColor: colours[problem ? 'wrong' : 'gilt'] },
        ]}
        {...input}
      />
      {problem && (
        <Text role="alert" aria-live="polite" variant="detail" colour="wrong">
          {t(`profiles.problems.${problem}`, { most: MAX_NAME_LENGTH })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs, paddingTop: space.lg },
  lines: { height: 160, paddingVertical: space.md, textAlignVertical: 'top' },
  input: { minHeight: size.button, paddingHorizontal: space.md, borderWidth: 1, borderRadius: size.radius },
});
