import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True for a moment after the key changes, so that the second tap of a double tap cannot settle what nobody has heard. */
export function useIsNew(key: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return settled !== key;
}
