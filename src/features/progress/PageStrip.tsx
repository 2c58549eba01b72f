import Svg, { Path } from 'react-native-svg';
import { JUZ_COUNT, PAGE_COUNT, pagePassage } from '../../quran';
import { tally, type Levels } from '../../revision';
import { useDirection } from '../../ui/direction';
import { useColours } from '../../ui/use-theme';
import { SHADES } from './shades';

const HEIGHT = 24;
const GAP = 2;
/** Of the last juz. */
const MOST_PAGES = 23;

/** As the print counts them: twenty to a juz, with the first and the last a little longer. */
export function pagesInJuz(juz: number): number[] {
  const first = juz === 1 ? 1 : 20 * juz - 18;
  const last = juz === JUZ_COUNT ? PAGE_COUNT : 20 * juz + 1;
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** A juz as a row of small pages, each filled from the bottom. One path a colour keeps 604 of them quick to draw. */
export function PageStrip({ juz, levels, width }: { juz: number; levels: Levels; width: number }) {
  const colours = useColours();
  const mirrored = useDirection() === 'rtl';
  const pages = pagesInJuz(juz).map((page) => tally(levels, pagePassage(page)));
  const step = width / MOST_PAGES;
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
