import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Directed } from '../direction';

const LEFT_END = 'M20 0.5C13 0.5 10 5 10 11C10 19 5 22 0.8 26C5 30 10 33 10 41C10 47 13 51.5 20 51.5';
const RIGHT_END = 'M0 0.5C7 0.5 10 5 10 11C10 19 15 22 19.2 26C15 30 10 33 10 41C10 47 7 51.5 0 51.5';

interface Props {
  fill: string;
  line: string;
  endWidth?: number;
}

/** Fills its parent with a panel that comes to a point at both ends, like the title of a surah. */
export function Cartouche({ fill, line, endWidth = 20 }: Props) {
  const end = (outline: string) => (
    <View style={{ width: endWidth }}>
      <Svg width="100%" height="100%" viewBox="0 0 20 52" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
        <Path d={outline} fill={fill} stroke={line} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
  return (
    <Directed direction="ltr" aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
      {end(LEFT_END)}
      <View style={[styles.middle, { backgroundColor: fill, borderColor: line }]} />
      {end(RIGHT_END)}
    </Directed>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'none' },
  // The overlap hides the seams at fractional pixel widths.
  middle: { flex: 1, marginHorizontal: -1, borderTopWidth: 1, borderBottomWidth: 1 },
});
