import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, type ColourName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useColours } from './use-theme';

interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  colour?: ColourName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One ruled line of a list. */
export function Row({ title, detail, colour, leading, trailing, ...press }: RowProps) {
  const colours = useColours();
  const style = [styles.row, { borderColor: colours.rule }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" colour={colour}>
          {title}
        </Text>
        {detail && (
          <Text variant="detail" colour="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!press.onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable style={style} {...press}>
      {content}
    </Touchable>
  );
}

/** A row that opens a screen or a sheet. */
export const NextRow = (props: Omit<RowProps, 'trailing'>) => (
  <Row {...props} trailing={<Icon name="next" colour="muted" />} />
);

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={[styles.section, { borderColor: useColours().gilt }]}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {detail && (
        <Text variant="detail" colour="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingVertical: space.sm + 2,
    borderBottomWidth: 1,
    // A disabled row says why, so it must stay readable.
    opacity: 1,
  },
  text: { flex: 1 },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
  },
});
