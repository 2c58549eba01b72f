import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { number as formatNumber, pair } from '../../i18n/format';
import { i18n } from '../../i18n';
import type { Tally } from '../../revision';
import { starPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/use-theme';
import { SHADES } from './shades';

/** Adds to a description how many ayahs are untested, if any are. */
export const withUntested = (text: string, { untested }: Tally) =>
  untested > 0 ? pair(text, i18n.t('progress.untestedCount', { ayahs: untested })) : text;

export const masteryDetail = (counts: Tally) =>
  withUntested(i18n.t('progress.masteredOf', { mastered: counts.mastered, total: counts.ayahs }), counts);

/** A star that fills clockwise: gilt for what is known but untested, pale green in revision, and deep green once mastered. */
export const MasteryStar = memo(function MasteryStar({
  number,
  size,
  ...counts
}: Tally & { number: number; size: number }) {
  const colours = useColours();
  const centre = size / 2;
  const slice = (share: number) => starPath(centre, centre, centre - 0.5, share);
  const started = SHADES[0].share(counts) > 0;
  const complete = counts.mastered === counts.ayahs;
  return (
    <View style={styles.centre}>
      <Svg aria-hidden width={size} height={size}>
        <Path d={slice(1)} fill={colours.page} />
        {SHADES.map(({ name, colour, share }, index) => {
          const shows = share(counts) > (SHADES[index + 1]?.share(counts) ?? 0);
          return shows && <Path key={name} d={slice(share(counts))} fill={colours[colour]} />;
        })}
        {started && !complete && <Circle cx={centre} cy={centre} r={12} fill={colours.page} />}
        <Path d={slice(1)} fill="none" stroke={colours[started ? 'gilt' : 'rule']} />
      </Svg>
      <Text
        variant="caption"
        colour={complete ? 'onAccent' : started ? 'ink' : 'muted'}
        allowFontScaling={false}
        style={styles.number}
      >
        {formatNumber(number)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});
