import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Emitter } from '../../platform/emitter';
import { reciterOf } from '../../playback';
import { wordKey, type WordKey } from '../../quran';
import { useAppSelector, useServices } from '../../state/hooks';
import type { LiveLooks, Look } from '../mushaf/looks';

const EVERY_MS = 80;
const SPOKEN: Look = { playing: true };

function oneWordLooks() {
  const changes = new Emitter();
  let spoken: number | null = null;
  return {
    subscribe: changes.subscribe,
    lookAt: (key: WordKey) => (key === spoken ? SPOKEN : undefined),
    show(key: WordKey | null) {
      if (key === spoken) return;
      spoken = key;
      changes.emit();
    },
  };
}

/** Marks the word that the reciter is saying. Its timer only draws: playback does not depend on it. */
export function useSpokenWord(): LiveLooks {
  const { listenQueue, referenceAudio } = useServices();
  const [looks] = useState(oneWordLooks);
  const reciter = useAppSelector(({ settings }) => reciterOf(settings));
  const { surah, ayah } = useAppSelector(({ player }) => player.queue.current) ?? {};
  const isShown = useIsFocused();

  useEffect(() => {
    if (!surah || !ayah || !isShown) return;
    let starts: number[] = [];
    void referenceAudio.wordTimes({ surah, ayah }).then((times) => {
      starts = times?.words.map((span) => span?.[0] ?? Infinity) ?? [];
    });
    const timer = setInterval(() => {
      if (listenQueue.state.status !== 'playing') return;
      const positionMs = listenQueue.positionMs ?? -1;
      const wordIndex = starts.findLastIndex((startMs) => startMs <= positionMs) + 1;
      looks.show(wordIndex > 0 ? wordKey({ surah, ayah, wordIndex }) : null);
    }, EVERY_MS);
    return () => {
      clearInterval(timer);
      looks.show(null);
    };
  }, [surah, ayah, reciter, isShown, listenQueue, referenceAudio, looks]);
  return looks;
}
