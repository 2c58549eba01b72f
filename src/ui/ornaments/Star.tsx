import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColourName } from '../theme';
import { useColours } from '../use-theme';
import { starPath } from './star-path';

interface Props {
  size: number;
  line?: ColourName;
  fill?: ColourName;
  /** A second, finer outline inside the first. */
  double?: boolean;
  children?: ReactNode;
}

export function Star({ size, line = 'gilt', fill, double, children }: Props) {
  const colours = useColours();
  const centre = size / 2;
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Path
          d={starPath(centre, centre, centre - 1)}
          fill={fill ? colours[fill] : 'none'}
          stroke={colours[line]}
          strokeWidth={double ? 1.5 : 1}
        />
        {double && (
          <Path d={starPath(centre, centre, centre - 7)} fill="none" stroke={colours[line]} strokeWidth={0.6} />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
