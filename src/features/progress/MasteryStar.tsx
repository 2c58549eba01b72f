import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { starPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/use-theme';

export interface Mastery {
  surah: number;
  mastered: number;
  started: number;
  ayahCount: number;
}

/** Rounded down, so that 100 means all of it. */
export const masteredPercent = ({ mastered, ayahCount }: Mastery) => Math.floor((100 * mastered) / ayahCount);

/** A surah's star fills clockwise: pale as its ayahs enter revision, and deep as they are mastered. */
export const MasteryStar = memo(function MasteryStar({ mastery, size }: { mastery: Mastery; size: number }) {
  const colours = useColours();
  const { surah, mastered, started, ayahCount } = mastery;
  const centre = size / 2;
  const slice = (ayahs: number) => starPath(centre, centre, centre - 0.5, ayahs / ayahCount);
  const complete = mastered === ayahCount;
  return (
    <View style={styles.centre}>
      <Svg aria-hidden width={size} height={size}>
        <Path d={slice(ayahCount)} fill={colours.page} />
        {started > 0 && <Path d={slice(started)} fill={colours.accentSoft} />}
        {mastered > 0 && <Path d={slice(mastered)} fill={colours.accent} />}
        {started > 0 && !complete && <Circle cx={centre} cy={centre} r={12} fill={colours.page} />}
        <Path d={slice(ayahCount)} fill="none" stroke={colours[started ? 'gilt' : 'rule']} />
      </Svg>
      <Text
        variant="caption"
        colour={complete ? 'onAccent' : started ? 'ink' : 'muted'}
        allowFontScaling={false}
        style={styles.number}
      >
        {surah}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});
