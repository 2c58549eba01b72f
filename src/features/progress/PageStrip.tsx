import Svg, { Path } from 'react-native-svg';
import type { Tally } from '../../revision';
import { useDirection } from '../../ui/direction';
import { useColours } from '../../ui/use-theme';
import { SHADES } from './shades';

const HEIGHT = 24;
const GAP = 2;

interface Props {
  pages: Tally[];
  /** The page count of the longest juz, which fills the width. */
  mostPages: number;
  width: number;
}

/** A juz as a row of small pages, each filled from the bottom. One path a colour keeps hundreds of them quick to draw. */
export function PageStrip({ pages, mostPages, width }: Props) {
  const colours = useColours();
  const mirrored = useDirection() === 'rtl';
  const step = width / mostPages;
  const boxes = (shares: number[]) =>
    shares
      .map((share, index) => {
        const x = (mirrored ? width - (index + 1) * step : index * step) + GAP / 2;
        return share > 0
          ? `M${x.toFixed(1)} ${HEIGHT + 0.5}v${(-share * HEIGHT).toFixed(1)}h${(step - GAP).toFixed(1)}V${HEIGHT + 0.5}z`
          : '';
      })
      .join('');
  const outlines = boxes(pages.map(() => 1));
  return (
    <Svg aria-hidden width={width} height={HEIGHT + 1}>
      <Path d={outlines} fill={colours.page} stroke={colours.rule} />
      {SHADES.map(({ name, colour, share }) => (
        <Path key={name} d={boxes(pages.map(share))} fill={colours[colour]} />
      ))}
    </Svg>
  );
}
