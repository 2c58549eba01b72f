import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passageAyahs } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { useResultQuery } from '../../state/queries';
import { totalsOf } from '../../storage';
import { Message } from '../../ui/Message';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Unloaded } from '../common/Unloaded';
import { MeaningPanel } from '../meaning/MeaningPanel';
import { Mushaf } from '../mushaf/Mushaf';
import { fixesOf } from '../practise/drills';
import { nameOfSpans } from '../recite/wording';
import type { ScreenProps } from '../routes';
import { MistakeStepper } from './MistakeStepper';
import { ResultActions } from './ResultActions';
import { ResultNotices } from './ResultNotices';
import type { Entry } from './review';
import { ScoreCover } from './ScoreCover';
import { hasParts, sittingReview, type Parts } from './sitting-review';
import { SittingSummary } from './SittingSummary';
import { UnsureButton } from './UnsureButton';
import { useMarkedLooks } from './use-marked-looks';
import { START, useTakePlayback } from './use-take-playback';
import { useWordPlayback } from './use-word-playback';
import { WordPanel } from './WordPanel';

/** One recitation, or all the parts of a sitting. */
export function ResultScreen(props: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const query = useResultQuery(props.route.params.id);
  if (query.data && hasParts(query.data.parts)) return <Result {...props} {...query.data} parts={query.data.parts} />;
  return (
    <Screen>
      <Header title={t('result.title')} onBack={() => props.navigation.goBack()} />
      {query.data ? <Message icon="delete" title={t('result.gone')} /> : <Unloaded query={query} />}
    </Screen>
  );
}

function Result({
  navigation,
  route,
  parts,
  isUnfinished,
}: ScreenProps<'Result'> & { parts: Parts; isUnfinished: boolean }) {
  const totals = useMemo(() => totalsOf(parts), [parts]);
  const marks = useMemo(() => sittingReview(parts), [parts]);
  const ayahs = useMemo(() => totals.spans.flatMap(passageAyahs), [totals]);
  const fixes = useMemo(() => fixesOf(parts), [parts]);
  const title = nameOfSpans(totals.spans, useMushaf());
  const { playWord, playAyah } = useWordPlayback(parts);

  // The page stays where it is when the panel closes, so the last word that was chosen or played is kept.
  const [place, setPlace] = useState(START);
  const [panelOpen, setPanelOpen] = useState(false);
  const part = parts[place.part] ?? parts[0];
  const chosen = marks.find(place.part, place.markKey);
  const selected = panelOpen ? chosen : undefined;
  const { stop: stopPlayback, ...playback } = useTakePlayback(parts, title, place, setPlace);

  const select = useCallback(
    (entry: Entry | undefined) => {
      stopPlayback();
      if (entry) setPlace({ part: entry.part, markKey: entry.mark.markKey });
      setPanelOpen(true);
    },
    [stopPlayback],
  );
  const onTap = useCallback(
    (entry: Entry) => {
      select(entry);
      playWord(entry);
    },
    [select, playWord],
  );
  const onPage = useMemo(() => marks.page(place.part), [marks, place.part]);
  const lookOf = useMarkedLooks({ marks: onPage, selected, onTap, onHold: playAyah });
  const focus = chosen?.mark ?? { ...part.passage.start, last: part.passage.end };

  function showPart(index: number) {
    stopPlayback();
    setPlace({ part: index, markKey: '' });
  }

  return (
    <Screen>
      <ScoreCover title={title} score={totals.score} parts={parts} onBack={() => navigation.goBack()} />
      {!selected && parts.length > 1 && (
        <SittingSummary
          parts={parts}
          totals={totals}
          mistakes={marks.mistakes}
          onSelect={select}
          onShowPart={showPart}
        />
      )}
      {!selected && <ResultNotices parts={parts} newMilestones={route.params.newMilestones} />}
      <Mushaf ayahs={ayahs} focus={focus} lookOf={lookOf} live={playback.live} />
      {selected && <MeaningPanel ayah={selected.mark} />}
      <Dock>
        {selected && (
          <WordPanel
            recitation={part}
            entry={selected}
            onPlayWord={() => playWord(selected)}
            onPlayAyah={() => playAyah(selected)}
            onClose={() => setPanelOpen(false)}
          />
        )}
        <UnsureButton unsure={marks.unsure} selected={selected} onListen={onTap} />
        <MistakeStepper marks={marks} selected={selected} onSelect={select} />
        <ResultActions
          spans={totals.spans}
          fixes={fixes}
          unfinished={isUnfinished ? route.params.id : undefined}
          playback={playback.action}
          compact={selected !== undefined}
        />
      </Dock>
    </Screen>
  );
}
