import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToast } from '../../state/hooks';
import type { Entry } from './review';

/** Added text has no reference audio, so the user's own recording of it is played, as one stretch. */
const spanOf = ({ mark, group }: Entry): Entry['mark'] =>
  mark.added ? { ...mark, type: 'extra', segStartMs: group[0]!.segStartMs, segEndMs: group.at(-1)!.segEndMs } : mark;

export function useWordPlayback(parts: readonly { id: string }[]) {
  const { t } = useTranslation();
  const { wordPlayer } = useServices();
  const show = useToast();

  useFocusEffect(useCallback(() => () => wordPlayer.stop(), [wordPlayer]));

  const playWord = useCallback(
    (entry: Entry) =>
      void wordPlayer.playWord(parts[entry.part]!.id, spanOf(entry)).then((played) => {
        if (played?.own === 'missing') show(t('result.noOwnAudio'), true);
        else if (played?.reference === 'unavailable') show(t('result.noReference'), true);
      }),
    [wordPlayer, parts, show, t],
  );

  const playAyah = useCallback(
    ({ mark: { surah, ayah } }: Entry) =>
      void wordPlayer.playAyah({ surah, ayah }).then((played) => {
        if (played === 'unavailable') show(t('result.noReference'), true);
      }),
    [wordPlayer, show, t],
  );

  return { playWord, playAyah };
}
