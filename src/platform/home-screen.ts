/**
 * On an iPhone or iPad a page on the home screen has storage of its own, and sees nothing that it stored in the
 * browser. This says which of the two is running. It is null everywhere else, where they share their storage.
 */
export function homeScreen(): 'inside' | 'outside' | null {
  const { standalone, maxTouchPoints } = (globalThis.navigator ?? {}) as Partial<Navigator> & { standalone?: boolean };
  // Safari on a Mac has the property too.
  if (standalone === undefined || !maxTouchPoints) return null;
  return standalone ? 'inside' : 'outside';
}
