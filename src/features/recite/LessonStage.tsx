import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SittingRunner } from '../../recording';
import { roundsOf, type LessonStep, type Sitting } from '../../sitting';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { InFixedBar, Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { useSitting } from './use-sitting';

const STAGES: Record<LessonStep['kind'], IconName> = {
  listen: 'ear',
  read: 'book',
  recall: 'hide',
  join: 'link',
  final: 'goal',
};

const PICTURES = {
  listen: { icon: 'ear', fill: 'cover', ink: 'coverGilt' },
  recite: { icon: 'microphone', fill: 'recording', ink: 'onRecording' },
  right: { icon: 'check', fill: 'accent', ink: 'onAccent' },
  slip: { icon: 'retry', fill: 'giltWash', ink: 'giltInk' },
} as const;

/** How long the picture for the last try stays, from the start of its tone. */
const VERDICT_MS = 900;

function pictureOf({ sound, take, elapsedMs }: Sitting): keyof typeof PICTURES {
  if (take) return 'recite';
  const isVerdict = sound && elapsedMs - sound.startMs < VERDICT_MS;
  return isVerdict && (sound.first === 'right' || sound.first === 'slip') ? sound.first : 'listen';
}

/** Whose turn it is and what to do, in pictures first: the learner may be too young to read. */
export function LessonStage({ runner, step }: { runner: SittingRunner; step: LessonStep }) {
  const { t } = useTranslation();
  const colours = useColours();
  const picture = useSitting(runner, pictureOf);
  const rounds = useSitting(runner, ({ options }) => roundsOf(step, options));
  const { icon, fill, ink } = PICTURES[picture];
  const done = step.rounds ?? 0;
  return (
    <View style={[column, styles.stage]}>
      <InFixedBar value>
        <View accessible role="img" aria-label={t(`lesson.picture.${picture}`)}>
          <Star size={96} fill={fill} line="gilt" double>
            <Icon name={icon} colour={ink} size={38} strokeWidth={2} />
          </Star>
        </View>
        <View style={styles.text}>
          <Text variant="heading">{t(`lesson.${step.kind}`)}</Text>
          <View aria-hidden style={styles.row}>
            {Object.entries(STAGES).map(([kind, name]) => (
              <View key={kind} style={[styles.disc, kind === step.kind && { backgroundColor: colours.accent }]}>
                <Icon name={name} size={18} colour={kind === step.kind ? 'onAccent' : 'muted'} />
              </View>
            ))}
          </View>
          <View accessible role="img" aria-label={t('lesson.rounds', { done, total: rounds })} style={styles.row}>
            {Array.from({ length: rounds }, (_, round) => (
              <Star key={round} size={16} line="gilt" fill={round < done ? 'gilt' : 'page'} />
            ))}
          </View>
        </View>
      </InFixedBar>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  text: { flex: 1, gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  disc: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
