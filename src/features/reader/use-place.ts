import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { wordKey, wordOfKey, type WordRef } from '../../quran';
import { useSettings } from '../../state/hooks';

/** A saved setting makes other screens read their data again, which must not hold up a run of page turns. */
const SAVE_AFTER_MS = 700;

/** Where the reader is open. It is a word and not a page, so that it holds in any mushaf. */
export function usePlace(): [WordRef, (word: WordRef) => void] {
  const [{ readerPlace }, updateSettings] = useSettings();
  const [place, setPlace] = useState(() => wordOfKey(readerPlace));
  const save = useEffectEvent(() => {
    if (wordKey(place) !== readerPlace) updateSettings({ readerPlace: wordKey(place) });
  });

  useEffect(() => {
    const timer = setTimeout(save, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [place]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => save());
    return () => {
      leaving.remove();
      save();
    };
  }, []);

  return [place, setPlace];
}
