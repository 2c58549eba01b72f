import { StackActions, type NavigationState } from '@react-navigation/native';
import type { StackRoutes } from '../routes';

const STEPS: readonly string[] = ['Picker', 'Range', 'Span', 'Log'] satisfies (keyof StackRoutes)[];

/** To dispatch. Goes back to the screen whose work a passage was picked or logged for: Today, or a pupil's. */
export function backFromPicker({ routes }: NavigationState) {
  const { name, params } = routes.findLast((route) => !STEPS.includes(route.name))!;
  return StackActions.popTo(name, params);
}
