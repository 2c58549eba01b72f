import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { InFixedBar, Text } from './Text';
import { column, space, wideColumn } from './theme';
import { useColours } from './use-theme';

export function Screen({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColours().ground, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  trailing?: ReactNode;
  /** A tab's title is large, unless the page needs the room. */
  compact?: boolean;
  wide?: boolean;
}

export function Header({ title, subtitle, onBack, trailing, wide, compact = Boolean(onBack) }: HeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, borderBottomWidth: 1, borderColor: useColours().rule }}>
      <View style={[wide ? wideColumn : column, styles.header, onBack && styles.withBack]}>
        <InFixedBar value>
          {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
          <View style={styles.fill}>
            <Text role="heading" variant={compact ? 'heading' : 'title'}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="caption" colour="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </InFixedBar>
      </View>
    </View>
  );
}

export function Body({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listContent}>
      {children}
    </ScrollView>
  );
}

/** The bar that holds a screen's main action. Tabs keep clear of the home bar themselves. */
export function Dock({ children, aboveTabs }: { children: ReactNode; aboveTabs?: boolean }) {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  // At large text sizes it scrolls, rather than leave the screen no room.
  const maxHeight = useWindowDimensions().height * 0.55;
  return (
    <View style={[styles.dock, { borderColor: colours.rule, paddingBottom: aboveTabs ? 0 : bottom }]}>
      <ScrollView
        style={{ maxHeight, flexGrow: 0 }}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.dockContent]}
      >
        <InFixedBar value>{children}</InFixedBar>
      </ScrollView>
    </View>
  );
}

export const listContent = { ...column, flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.xl };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.gutter,
    paddingEnd: space.gutter,
    paddingVertical: space.sm,
  },
  withBack: { paddingStart: space.xs },
  dock: { borderTopWidth: 1 },
  dockContent: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
});
