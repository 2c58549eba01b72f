import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { InFixedBar, Text } from '../../ui/Text';
import { space, wideColumn } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { COLUMNS, isDescending, type Order } from './columns';
import { COLUMN_WIDTHS, useIsWide } from './table-layout';

/** A tap sorts by the column, and a second reverses the order. */
export function Headings({ order, onSort }: { order: Order; onSort: (order: Order) => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  const wide = useIsWide();
  const descending = isDescending(order);
  return (
    <View style={[wideColumn, styles.gutter]}>
      <View style={[styles.headings, wide ? styles.wide : styles.narrow, { borderColor: colours.gilt }]}>
        <InFixedBar value>
          {COLUMNS.map((by) => {
            const column = t(`class.columns.${by}`);
            const chosen = by === order.by;
            return (
              <Touchable
                key={by}
                aria-label={t(!chosen ? 'class.sortBy' : descending ? 'class.descending' : 'class.ascending', {
                  column,
                })}
                onPress={() => onSort({ by, reversed: chosen && !order.reversed })}
                style={[styles.heading, wide && COLUMN_WIDTHS[by]]}
              >
                <Text variant={wide ? 'label' : 'caption'} colour={chosen ? 'accent' : 'giltInk'} style={styles.text}>
                  {column}
                </Text>
                {chosen && (
                  <View style={!descending && styles.up}>
                    <Icon name="down" colour="accent" size={14} strokeWidth={2.5} />
                  </View>
                )}
              </Touchable>
            );
          })}
        </InFixedBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.gutter },
  headings: { flexDirection: 'row', borderBottomWidth: 1 },
  wide: { columnGap: space.md },
  narrow: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
  up: { transform: [{ scaleY: -1 }] },
});
