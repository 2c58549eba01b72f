import { useCallback, useEffect, useRef, useState } from 'react';
import { Failure, failureCode, type FailureCode } from '../../platform/failure';
import { useServices } from '../../state/hooks';
import type { OnProgress } from '../../storage';

/** Long work with a progress bar. It keeps the screen on, and stops if it is told to or its component goes away. */
export function useJob() {
  const { device } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const running = useRef<{ stopped: boolean }>(null);

  const stop = useCallback(() => {
    if (running.current) running.current.stopped = true;
  }, []);
  useEffect(() => stop, [stop]);

  /** Does nothing while a job is running, as after a double tap. */
  function run(work: (onProgress: OnProgress) => Promise<void>): void {
    if (running.current) return;
    const job = (running.current = { stopped: false });
    const letSleep = device.keepAwake();
    setFailure(null);
    setPercent(0);
    void work((fraction) => {
      if (job.stopped) throw new Failure('unknown', 'The user has stopped it.');
      setPercent(Math.floor(fraction * 100));
    })
      .catch((error: unknown) => setFailure(job.stopped ? null : failureCode(error)))
      .finally(() => {
        running.current = null;
        letSleep();
        setPercent(null);
      });
  }

  return { percent, failure, run, stop };
}

export type Job = ReturnType<typeof useJob>;
