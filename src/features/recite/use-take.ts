import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAttempt, useServices } from '../../app/state/hooks';
import { refreshQueries } from '../../app/state/queries';
import type { Choices } from '../../grading/types';
import { Emitter } from '../../platform/emitter';
import { failureCode, type FailureCode } from '../../platform/failure';
import type { Passage } from '../../quran';
import type { Following, Reading, Recording, TakeOutcome } from '../../recording';
import { knock } from '../../ui/haptics';

export type Stage =
  | { name: 'ready'; problem?: FailureCode | 'unclear' }
  | { name: 'countdown'; count: number }
  | { name: 'recording' }
  | { name: 'halted'; reason: 'interrupted' | 'low-storage' }
  | { name: 'checking' }
  | { name: 'unsaved'; problem: FailureCode };

const second = () => new Promise((resolve) => setTimeout(resolve, 1000));

interface Options {
  /** Null to have the place found. */
  passage: Passage | null;
  choices: Choices;
  onSaved: (saved: Extract<TakeOutcome, { status: 'saved' }>, atLimit: boolean) => void;
}

/** One recitation, from the tap on Record to its saved result. */
export function useTake({ passage, choices, onSaved }: Options) {
  const { recorder } = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [stage, setStage] = useState<Stage>({ name: 'ready' });
  const [readings] = useState(() => new Emitter<[Reading]>());
  const recording = useRef<Recording>(null);
  /** Raised by a new try, by cancelling and by leaving, so that the work of an older try stops. */
  const run = useRef(0);

  // Today offers an unfinished take, so leaving loses nothing.
  const keepForLater = useCallback(
    (take: Recording) => attempt(take.suspend().then(() => dispatch(refreshQueries()))),
    [attempt, dispatch],
  );

  useEffect(
    () => () => {
      run.current++;
      if (recording.current) keepForLater(recording.current);
    },
    [keepForLater],
  );

  const current = useCallback(() => recording.current, []);

  async function finish(atLimit = false) {
    const take = recording.current;
    if (!take) return;
    const mine = run.current;
    recording.current = null;
    setStage({ name: 'checking' });
    try {
      const outcome = await take.finish();
      if (run.current !== mine) return;
      if (outcome.status === 'saved') onSaved(outcome, atLimit);
      else setStage({ name: 'ready', problem: 'unclear' });
    } catch (error) {
      if (run.current !== mine) return keepForLater(take);
      recording.current = take;
      setStage({ name: 'unsaved', problem: failureCode(error) });
    }
  }

  async function begin(following: Following) {
    const mine = ++run.current;
    const abandoned = () => run.current !== mine;
    try {
      await recording.current?.discard();
      recording.current = null;
      if (!(await recorder.requestPermission())) return setStage({ name: 'ready', problem: 'microphone-denied' });
      for (let count = 3; count > 0 && !abandoned(); count--) {
        setStage({ name: 'countdown', count });
        await second();
      }
      if (abandoned()) return;
      const take = await recorder.start(passage, {
        choices,
        following,
        onReading: (reading) => readings.emit(reading),
        onEnded: (reason) => (reason === 'limit' ? void finish(true) : setStage({ name: 'halted', reason })),
      });
      if (abandoned()) return await take.discard();
      recording.current = take;
      knock();
      setStage((now) => (now.name === 'halted' ? now : { name: 'recording' }));
    } catch (error) {
      if (!abandoned()) setStage({ name: 'ready', problem: failureCode(error) });
    }
  }

  function cancelCountdown() {
    run.current++;
    setStage({ name: 'ready' });
  }

  return {
    stage,
    readings,
    current,
    begin: (following: Following): void => void begin(following),
    finish: () => void finish(),
    cancelCountdown,
  };
}

export type TakeControl = ReturnType<typeof useTake>;
