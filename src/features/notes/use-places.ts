import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices } from '../../state/hooks';
import { steppingThrough, verdictOf, type Entry } from '../result/review';
import { sittingReview, type Parts } from '../result/sitting-review';
import { START, useTakePlayback, type Place } from '../result/use-take-playback';
import { stretchAround } from './places';
import { useAmendNote } from './note-queries';

const placeOf = ({ part, mark }: Entry): Place => ({ part, markKey: mark.markKey });

/** Steps through a note's marked and unsure places, and plays each. It begins with the first that is not settled. */
export function usePlaces(noteId: string, parts: Parts, title: string) {
  const { t } = useTranslation();
  const { takePlayer } = useServices();
  const amend = useAmendNote(noteId);
  const attempt = useAttempt();
  const marks = useMemo(() => sittingReview(parts), [parts]);
  const all = useMemo(() => [...marks.mistakes, ...marks.unsure].sort((a, b) => a.order - b.order), [marks]);
  const isSettled = ({ part, mark }: Entry) => parts[part]!.choices.overrules?.[mark.markKey] !== undefined;
  const unsettled = all.filter((entry) => !isSettled(entry));

  const [chosen, setChosen] = useState(() => unsettled[0] && placeOf(unsettled[0]));
  // Where the page is: at the last word that was chosen or played.
  const [cursor, setCursor] = useState(chosen ?? START);
  const selected = chosen && marks.find(chosen.part, chosen.markKey);
  const { live, action, stop } = useTakePlayback(parts, title, START, setCursor, t('notes.playAll'));

  const play = useCallback(
    ({ part, group }: Entry) => attempt(takePlayer.playClips(parts, [{ part, ...stretchAround(group, parts[part]!) }])),
    [attempt, parts, takePlayer],
  );
  const visit = useCallback(
    (entry: Entry | undefined) => {
      setChosen(entry && placeOf(entry));
      if (!entry) return stop();
      setCursor(placeOf(entry));
      play(entry);
    },
    [play, stop],
  );
  const playFirst = useEffectEvent(() => selected && parts[selected.part]!.hasAudio && play(selected));
  useEffect(() => void playFirst(), []);

  function settle(entry: Entry, wasRight: boolean) {
    // To call a wrong vowel a mistake would mark the whole word as Wrong.
    const staysAsItIs = !wasRight && ['ending', 'vowel'].includes(verdictOf(entry));
    const overrules = Object.fromEntries(entry.group.map(({ markKey }) => [markKey, wasRight]));
    const { id } = parts[entry.part]!;
    if (!staysAsItIs) amend((library) => library.setChoices(id, { overrules }));
    visit(unsettled.find(({ order, group }) => order > entry.order && group !== entry.group));
  }

  const front = (chosen ?? cursor).part;
  const { passage } = parts[front] ?? parts[0];
  return {
    ...steppingThrough(all),
    selected,
    isConfirmed: selected !== undefined && isSettled(selected) && selected.mark.type !== 'ok',
    onPage: useMemo(() => marks.page(front), [marks, front]),
    focus: (selected ?? marks.find(cursor.part, cursor.markKey))?.mark ?? { ...passage.start, last: passage.end },
    live,
    playAll: action,
    visit,
    settle,
  };
}

export type Places = ReturnType<typeof usePlaces>;
