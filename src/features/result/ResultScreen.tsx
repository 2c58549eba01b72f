import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { useRecitationQuery } from '../../app/state/queries';
import { passageAyahs } from '../../quran';
import type { Recitation } from '../../storage';
import { Message } from '../../ui/Message';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Unloaded } from '../common/Unloaded';
import { Mushaf } from '../mushaf/Mushaf';
import { MistakeStepper } from './MistakeStepper';
import { ResultActions } from './ResultActions';
import { ResultNotices } from './ResultNotices';
import { review, type Entry } from './review';
import { ScoreCover } from './ScoreCover';
import { UnsureButton } from './UnsureButton';
import { useMarkedLooks } from './use-marked-looks';
import { useWordPlayback } from './use-word-playback';
import { WordPanel } from './WordPanel';

export function ResultScreen(props: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const query = useRecitationQuery(props.route.params.id);
  if (query.data) return <Result {...props} recitation={query.data} />;
  return (
    <Screen>
      <Header title={t('result.title')} onBack={() => props.navigation.goBack()} />
      {query.data === null ? <Message icon="delete" title={t('result.gone')} /> : <Unloaded query={query} />}
    </Screen>
  );
}

function Result({ navigation, route, recitation }: ScreenProps<'Result'> & { recitation: Recitation }) {
  const { grade, prompts } = recitation;
  const { passage } = grade;
  const marks = useMemo(() => review(grade, prompts), [grade, prompts]);
  const ayahs = useMemo(() => passageAyahs(passage), [passage]);
  const { playWord, playAyah } = useWordPlayback(recitation.id);

  // The page stays where it is when the panel closes, so the last word that was chosen is kept.
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const [panelOpen, setPanelOpen] = useState(false);
  const chosen = marks.find(chosenKey);
  const selected = panelOpen ? chosen : undefined;

  const select = useCallback((entry: Entry | undefined) => {
    setChosenKey(entry?.mark.markKey ?? null);
    setPanelOpen(true);
  }, []);
  const onTap = useCallback(
    (entry: Entry) => {
      select(entry);
      playWord(entry);
    },
    [select, playWord],
  );
  const lookOf = useMarkedLooks({ passage, marks, selected, onTap, onHold: playAyah });

  return (
    <Screen>
      <ScoreCover recitation={recitation} onBack={() => navigation.goBack()} />
      {!selected && <ResultNotices recitation={recitation} newMilestones={route.params.newMilestones} />}
      <Mushaf ayahs={ayahs} focus={chosen?.mark ?? { ...passage.start, last: passage.end }} lookOf={lookOf} />
      <Dock>
        {selected && (
          <WordPanel
            recitation={recitation}
            entry={selected}
            onPlayWord={() => playWord(selected)}
            onPlayAyah={() => playAyah(selected)}
            onClose={() => setPanelOpen(false)}
          />
        )}
        <UnsureButton unsure={marks.unsure} selected={selected} onListen={onTap} />
        <MistakeStepper marks={marks} selected={selected} onSelect={select} />
        <ResultActions grade={grade} queue={route.params.queue ?? []} compact={selected !== undefined} />
      </Dock>
    </Screen>
  );
}
