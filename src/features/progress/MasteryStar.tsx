import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { number as formatNumber, pair } from '../../i18n/format';
import { i18n } from '../../i18n';
import type { Tally } from '../../revision';
import { useDirection } from '../../ui/direction';
import { starPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/use-theme';
import { SHADES } from './shades';

/** Adds to a description how many ayahs are untested, if any are. */
export const withUntested = (text: string, { untested }: Tally) =>
  untested > 0 ? pair(text, i18n.t('progress.untestedCount', { ayahs: untested })) : text;

export const masteryDetail = (counts: Tally) =>
  withUntested(i18n.t('progress.masteredOf', { mastered: counts.mastered, total: counts.ayahs }), counts);

const CENTRE_RADIUS = 12;
const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const isStarted = (counts: Tally) => SHADES[0].share(counts) > 0;
const isComplete = ({ mastered, ayahs }: Tally) => mastered === ayahs;

/**
 * Stars that fill clockwise: gilt for what is known but untested, pale green in revision, and deep green once mastered.
 * They lie behind their parent's content, in one drawing, which opens much sooner than 114 would.
 */
export function StarGrid({ tallies, size, columns }: { tallies: Tally[]; size: number; columns: number }) {
  const colours = useColours();
  const mirrored = useDirection() === 'rtl';
  const stars = tallies.map((counts, index) => {
    const column = mirrored ? columns - 1 - (index % columns) : index % columns;
    const [x, y] = [(column + 0.5) * size, (Math.floor(index / columns) + 0.5) * size];
    const slice = (share: number) => starPath(x, y, size / 2 - 0.5, share);
    return { counts, slice, whole: slice(1), centre: disc(x, y, CENTRE_RADIUS) };
  });
  const path = (draw: (star: (typeof stars)[number]) => string | false) =>
    stars.map((star) => draw(star) || '').join('');
  return (
    <Svg aria-hidden width={size * columns} height={size * Math.ceil(stars.length / columns)} style={styles.behind}>
      <Path d={path(({ counts, whole }) => !isStarted(counts) && whole)} fill={colours.page} stroke={colours.rule} />
      <Path d={path(({ counts, whole }) => isStarted(counts) && whole)} fill={colours.page} />
      {SHADES.map(({ name, colour, share }, index) => {
        const shows = (counts: Tally) => share(counts) > (SHADES[index + 1]?.share(counts) ?? 0);
        return (
          <Path
            key={name}
            d={path(({ counts, slice }) => shows(counts) && slice(share(counts)))}
            fill={colours[colour]}
          />
        );
      })}
      <Path d={path(({ counts, centre }) => isStarted(counts) && !isComplete(counts) && centre)} fill={colours.page} />
      <Path d={path(({ counts, whole }) => isStarted(counts) && whole)} fill="none" stroke={colours.gilt} />
    </Svg>
  );
}

export function StarNumber({ number, counts }: { number: number; counts: Tally }) {
  return (
    <Text
      variant="caption"
      colour={isComplete(counts) ? 'onAccent' : isStarted(counts) ? 'ink' : 'muted'}
      allowFontScaling={false}
    >
      {formatNumber(number)}
    </Text>
  );
}

export const starCell = (size: number) =>
  ({ width: size, height: size, alignItems: 'center', justifyContent: 'center' }) as const;

export function MasteryStar({ number, size, counts }: { number: number; size: number; counts: Tally }) {
  return (
    <View style={starCell(size)}>
      <StarGrid tallies={[counts]} size={size} columns={1} />
      <StarNumber number={number} counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', top: 0, pointerEvents: 'none' } });
