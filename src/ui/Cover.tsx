import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Lattice } from './ornaments/Lattice';
import { InFixedBar } from './Text';
import { column } from './theme';
import { useColours } from './use-theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Takes whatever height the rest of the screen leaves. */
  grows?: boolean;
}

/** The green binding at the top of a screen. It runs under the status bar. */
export function Cover({ children, style, grows }: Props) {
  const colours = useColours();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View style={{ backgroundColor: colours.cover, paddingTop: top, flexGrow: grows ? 1 : 0 }}>
      {focused && <StatusBar style="light" />}
      <Lattice colour={colours.coverGilt} tile={56} opacity={0.11} />
      <View style={[column, style]}>
        <InFixedBar value>{children}</InFixedBar>
      </View>
      <View style={[styles.tooling, { borderColor: colours.gilt }]} />
    </View>
  );
}

const styles = StyleSheet.create({ tooling: { height: 5, borderTopWidth: 1, borderBottomWidth: 2 } });
