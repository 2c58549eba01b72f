import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Part } from '../../playback/take-player';
import { wordKey } from '../../quran';
import { useAttempt, useServices } from '../../state/hooks';
import type { Action } from '../../ui/Button';
import type { LiveLooks, Look } from '../mushaf/looks';

const SOUNDING: Look = { highlighted: true, playing: true };

/** A word of a sitting. With no such mark, the start of the part. */
export interface Place {
  part: number;
  markKey: string;
}

export const START: Place = { part: 0, markKey: '' };

/** Plays the whole recording on from where the page is, and moves the page with it. */
export function useTakePlayback(
  parts: readonly Part[],
  title: string,
  from: Place,
  onMove: (to: Place) => void,
  playLabel?: string,
) {
  const { t } = useTranslation();
  const { takePlayer } = useServices();
  const attempt = useAttempt();
  const playing = useSyncExternalStore(takePlayer.subscribe, () => takePlayer.place !== null);
  const stop = useCallback(() => takePlayer.stop(), [takePlayer]);
  useFocusEffect(useCallback(() => stop, [stop]));
  useEffect(
    () =>
      takePlayer.subscribe(() => {
        const { place } = takePlayer;
        if (place?.word) onMove({ part: place.part, markKey: place.word.markKey });
      }),
    [takePlayer, onMove],
  );

  const live = useMemo<LiveLooks>(
    () => ({
      subscribe: takePlayer.subscribe,
      lookAt: (key) => (takePlayer.place?.word && wordKey(takePlayer.place.word) === key ? SOUNDING : undefined),
    }),
    [takePlayer],
  );

  function play() {
    const marks = parts[from.part]?.grade.marks ?? [];
    const upTo = marks.slice(0, marks.findIndex(({ markKey }) => markKey === from.markKey) + 1);
    // A missed word has no time of its own. After the very last word, it starts again.
    const [word, last] = [upTo, marks].map((list) => list.findLast((mark) => mark.segStartMs !== null && !mark.added));
    const atEnd = from.part === parts.length - 1 && word === last;
    const start = atEnd ? undefined : { part: from.part, ms: word?.segStartMs ?? 0 };
    attempt(takePlayer.play(parts, { title, artist: t('appName') }, start));
  }

  const action: Action = playing
    ? { icon: 'stop', label: t('summary.stopPlaying'), onPress: stop }
    : { icon: 'play', label: playLabel ?? t('summary.play'), onPress: play };
  return { stop, live, action: parts.some(({ hasAudio }) => hasAudio) ? action : undefined };
}
