import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light vibration, for someone reciting with their eyes closed. Not every device can give one. */
export function vibrateLightly(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
