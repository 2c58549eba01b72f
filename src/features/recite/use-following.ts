import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Turn } from '../../app/routes';
import { useSettings } from '../../app/state/hooks';
import { passageAyahs, wordText, type AyahRef } from '../../quran';
import { knock } from '../../ui/haptics';
import { Teacher } from './teacher';
import { ayahsWithGivenWords } from './turns';
import type { TakeControl } from './use-take';

const NONE: AyahRef[] = [];

interface Question {
  answer(ayah: AyahRef): void;
  withdraw(): void;
}

/** Joins a take to a Teacher. With no turn, the engine finds the place first, and asks if several fit. */
export function useFollowing(take: TakeControl, picked: Turn | null, peeking: boolean) {
  const [settings] = useSettings();
  const [followed, setFollowed] = useState<{ turn: Turn; teacher: Teacher }>();
  const [candidates, setCandidates] = useState<AyahRef[]>([]);
  const question = useRef<Question>(null);
  /** A tap that comes after Stop, but before the engine has asked. */
  const earlyAnswer = useRef<AyahRef>(null);
  const hasLeft = useRef(false);
  const { stage, current } = take;
  const { revealAsIRecite, mode } = settings;
  const active = stage.name === 'ready' || stage.name === 'countdown' ? undefined : followed;
  const turn = picked ?? active?.turn;

  // Leaving without an answer keeps the take among the unfinished ones.
  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
      question.current?.withdraw();
    };
  }, []);

  useEffect(() => {
    if (!turn || stage.name !== 'recording') return;
    const helped = peeking ? passageAyahs(turn.passage) : ayahsWithGivenWords(turn);
    if (helped.length > 0) current()?.markAssisted(helped);
    if (revealAsIRecite) current()?.markRevealed(mode);
  }, [turn, peeking, revealAsIRecite, mode, stage.name, current]);

  function begin() {
    let teacher: Teacher | undefined;
    function follow(turn: Turn) {
      teacher = new Teacher(turn, settings, {
        notePrompt(word) {
          current()?.markPrompted(word);
          AccessibilityInfo.announceForAccessibility(wordText(word));
        },
        vibrate: knock,
        stop: take.finish,
      });
      setFollowed({ turn, teacher });
      setCandidates([]);
    }
    setCandidates([]);
    earlyAnswer.current = null;
    if (picked) follow(picked);
    else setFollowed(undefined);

    take.begin({
      onProgress: (progress) => teacher?.follow(progress),
      onPlace: (passage) => follow({ passage }),
      onCandidates: setCandidates,
      ask: (ayahs) =>
        new Promise((answer, refuse) => {
          if (earlyAnswer.current) return answer(earlyAnswer.current);
          question.current = { answer, withdraw: () => refuse(new Error('No place was chosen.')) };
          if (hasLeft.current) question.current.withdraw();
          else setCandidates(ayahs);
        }),
    });
  }

  function choose(ayah: AyahRef) {
    earlyAnswer.current = ayah;
    question.current?.answer(ayah);
    current()?.choose(ayah);
    question.current = null;
    setCandidates([]);
  }

  return { turn, teacher: active?.teacher, candidates: stage.name === 'ready' ? NONE : candidates, begin, choose };
}
