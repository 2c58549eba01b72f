import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { number } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';

export type Checked = boolean | 'mixed';

interface Props {
  /** The tiles are numbered from 1 to this. */
  count: number;
  labelOf: (value: number) => string;
  /** What a tile shows, where that is not its number. */
  textOf?: (value: number) => string;
  checked: (value: number) => Checked;
  onToggle: (value: number) => void;
}

/** A grid of numbers, any of which can be ticked. */
export function NumberTiles({ count, labelOf, textOf = number, checked, onToggle }: Props) {
  const colours = useColours();
  const width = Math.min(useWindowDimensions().width, size.content) - 2 * space.gutter + space.sm;
  const tileWidth = Math.floor(width / (width < 500 ? 5 : 10)) - space.sm;
  return (
    <View style={styles.grid}>
      {Array.from({ length: count }, (_, index) => {
        const value = index + 1;
        const state = checked(value);
        const on = state === true;
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={state}
            aria-label={labelOf(value)}
            onPress={() => onToggle(value)}
            style={[
              styles.tile,
              {
                width: tileWidth,
                backgroundColor: colours[on ? 'accent' : state ? 'accentWash' : 'page'],
                borderColor: colours[state ? 'accent' : 'rule'],
                borderStyle: state === 'mixed' ? 'dashed' : 'solid',
              },
            ]}
          >
            <Text variant={on ? 'strong' : 'body'} colour={on ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.4}>
              {textOf(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.gutter },
  tile: {
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
