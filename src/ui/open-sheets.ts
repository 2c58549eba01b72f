import { useEffect, useEffectEvent } from 'react';

/** How to close each sheet that is open, the topmost last. A browser's Back button needs this; Android's does not. */
export const openSheets: { closers: (() => void)[]; onChange?: () => void } = { closers: [] };

export function useOpenSheet(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const closer = () => close();
    openSheets.closers.push(closer);
    openSheets.onChange?.();
    return () => {
      openSheets.closers = openSheets.closers.filter((each) => each !== closer);
      openSheets.onChange?.();
    };
  }, []);
}
