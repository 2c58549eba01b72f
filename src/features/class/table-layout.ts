import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 720;

/** Whether there is room for the columns side by side, at the user's text size. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= WIDE_FROM;
}

export const COLUMN_WIDTHS = {
  name: { flex: 4 },
  work: { flex: 9 },
  mistakes: { flex: 2.2 },
  lastHeard: { flex: 2.6 },
  memorised: { flex: 2.6 },
} as const;
