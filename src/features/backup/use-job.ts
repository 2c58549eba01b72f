import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../app/state/hooks';
import { Failure, failureCode, type FailureCode } from '../../platform/failure';
import type { OnProgress } from '../../storage';

/** Long work with a progress bar. It keeps the screen on, and stops if its component goes away. */
export function useJob() {
  const { device } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const wanted = useRef(true);

  useEffect(() => {
    wanted.current = true;
    return () => void (wanted.current = false);
  }, []);

  function run(work: (onProgress: OnProgress) => Promise<void>): void {
    const letSleep = device.keepAwake();
    setFailure(null);
    setPercent(0);
    void work((fraction) => {
      if (!wanted.current) throw new Failure('unknown', 'The user has left.');
      setPercent(Math.floor(fraction * 100));
    })
      .catch((error: unknown) => setFailure(failureCode(error)))
      .finally(() => {
        letSleep();
        setPercent(null);
      });
  }

  return { percent, failure, run };
}
