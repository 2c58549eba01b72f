import { StyleSheet, View } from 'react-native';
import type { TextLine } from '../../quran';
import { setLine, type Geometry } from './geometry';
import type { LiveLooks, LookOf } from './looks';
import { JoinedWords, Word } from './Word';

interface Props {
  line: TextLine;
  geometry: Geometry;
  fontFamily: string;
  lookOf: LookOf;
  live: LiveLooks | undefined;
}

/** The outer words of a line reach this far into the margin. */
const EDGE = 2;

export function Line({ line, geometry, fontFamily, lookOf, live }: Props) {
  const { fontSize, stretch, gap } = setLine(line, geometry);
  return (
    <View style={styles.line}>
      {line.items.map((item, index) => {
        const place = {
          live,
          fontFamily,
          fontSize,
          stretch,
          height: geometry.lineHeight,
          before: index === 0 ? EDGE : gap / 2,
          after: index === line.items.length - 1 ? EDGE : gap / 2,
        };
        return item.kind === 'word' && item.holdsNext ? (
          <JoinedWords key={index} item={item} lookOf={lookOf} {...place} />
        ) : (
          <Word key={index} item={item} look={lookOf(item)} {...place} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row-reverse' } });
