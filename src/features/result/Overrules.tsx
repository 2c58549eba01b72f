import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JudgedMark } from '../../grading/types';
import { TextButton } from '../../ui/Button';
import { space } from '../../ui/theme';
import { isFaulted, verdictOf, type Entry } from './review';

interface Props {
  entry: Entry;
  /** Null takes an overrule back. */
  onOverrule: (marks: JudgedMark[], wasRight: boolean | null) => void;
}

/** What the user can say about a mark, and about the whole mistake that it is part of. */
export function Overrules({ entry, onOverrule }: Props) {
  const { t } = useTranslation();
  const { mark, group } = entry;

  function choices(): [label: string, marks: JudgedMark[], wasRight: boolean | null][] {
    if (mark.added) return [mark.overruled ? [t('result.undo'), group, null] : [t('result.acceptExtra'), group, true]];
    if (verdictOf(entry) === 'unsure')
      return [
        [t('result.accept'), [mark], true],
        [t('result.reject'), [mark], false],
      ];
    if (!mark.overruled && !isFaulted(mark)) return [[t('result.reject'), [mark], false]];
    const [action, wasRight] = mark.overruled ? (['undo', null] as const) : (['accept', true] as const);
    return group.length > 1
      ? [
          [t(`result.${action}Ayah`), group, wasRight],
          [t(`result.${action}Word`), [mark], wasRight],
        ]
      : [[t(`result.${action}`), [mark], wasRight]];
  }

  return (
    <View style={[styles.choices, choices().length > 1 && styles.ownLine]}>
      {choices().map(([label, marks, wasRight]) => (
        <TextButton key={label} label={label} onPress={() => onOverrule(marks, wasRight)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  ownLine: { width: '100%' },
});
