import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-wagmi-charts';
import { dayAndTime, percent, shortDate } from '../../i18n/format';
import { Directed } from '../../ui/direction';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

interface Score {
  createdAt: number;
  score: number;
}

const HEIGHT = 140;
const GUTTER = 10;
/** The library keeps this much below the line, for labels of its own. */
const LIBRARY_FOOT = 40;
const AXIS_WIDTH = 40;
const DOT = 8;
const MAX_DOTS = 30;

export function ScoreChart({ scores }: { scores: Score[] }) {
  const { t } = useTranslation();
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(-1);
  const single = scores.length === 1;
  // The library draws nothing for one point, so that one is given twice.
  const data = useMemo(
    () =>
      (single ? [...scores, ...scores] : scores).map(({ createdAt, score }) => ({
        timestamp: createdAt,
        value: score,
      })),
    [scores, single],
  );
  const [first, last] = [scores[0], scores.at(-1)];
  if (!first || !last) return null;

  const shown = scores[touched] ?? last;
  const floor = Math.min(80, Math.floor(Math.min(...scores.map(({ score }) => score)) / 20) * 20);
  const yOf = (score: number) => GUTTER + ((100 - score) / (100 - floor)) * (HEIGHT - 2 * GUTTER);
  const xOf = (index: number) => (single ? width / 2 : (width * index) / (scores.length - 1));

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.chart', { count: scores.length, first: percent(first.score), last: percent(last.score) })}
    >
      <View style={styles.reading}>
        <Text variant="title" colour="accent">
          {percent(shown.score)}
        </Text>
        <Text variant="detail" colour="muted">
          {dayAndTime(shown.createdAt)}
        </Text>
      </View>
      <Directed direction="ltr">
        <View
          style={styles.plot}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          {[100, (100 + floor) / 2, floor].map((score) => (
            <View key={score} style={[styles.gridLine, { top: yOf(score), borderColor: colours.rule }]}>
              <Text variant="caption" colour="muted" allowFontScaling={false} style={styles.axis}>
                {percent(score)}
              </Text>
            </View>
          ))}
          {width > 0 && (
            <LineChart.Provider data={data} yRange={{ min: floor, max: 100 }} onCurrentIndexChange={setTouched}>
              <LineChart width={width} height={HEIGHT + LIBRARY_FOOT} yGutter={GUTTER}>
                <LineChart.Path color={colours.accent} width={2} pathProps={{ isTransitionEnabled: false }} />
                <LineChart.CursorCrosshair color={colours.gilt} minDurationMs={150} />
              </LineChart>
            </LineChart.Provider>
          )}
          {scores.length <= MAX_DOTS &&
            scores.map(({ score }, index) => (
              <View
                key={index}
                style={[styles.dot, { left: xOf(index), top: yOf(score), backgroundColor: colours.accent }]}
              />
            ))}
        </View>
        <View style={[styles.dates, single && styles.oneDate]}>
          {(single ? [first] : [first, last]).map(({ createdAt }, index) => (
            <Text key={index} variant="caption" colour="muted">
              {shortDate(createdAt)}
            </Text>
          ))}
        </View>
      </Directed>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    paddingVertical: space.md,
  },
  plot: { height: HEIGHT, marginLeft: AXIS_WIDTH, marginRight: DOT / 2 },
  gridLine: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1 },
  axis: { position: 'absolute', left: -AXIS_WIDTH, top: -10 },
  dot: { position: 'absolute', width: DOT, height: DOT, margin: -DOT / 2, borderRadius: DOT, pointerEvents: 'none' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH, pointerEvents: 'none' },
  oneDate: { justifyContent: 'center' },
});
