import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { starPath } from './star-path';

interface Props {
  colour: string;
  tile: number;
  opacity: number;
}

/** Fills its parent with stars that touch at their points, leaving crosses between them. */
export function Lattice({ colour, tile, opacity }: Props) {
  const id = useId().replace(/\W/g, '');
  const half = tile / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={tile} height={tile} patternUnits="userSpaceOnUse">
            <Path
              d={starPath(half, half, half) + starPath(half, half, half * 0.45)}
              fill="none"
              stroke={colour}
              strokeWidth={Math.max(0.8, tile / 50)}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
