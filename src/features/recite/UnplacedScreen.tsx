import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayAndTime, pair, passageName, stopwatch } from '../../i18n/format';
import type { Passage } from '../../quran';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useUnfinishedQuery } from '../../state/queries';
import { Button, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { oneRecitationOf } from '../picker/one-recitation';
import type { ScreenProps } from '../routes';

/** A recording that has not been graded, most often because its place was not found. */
export function UnplacedScreen({ navigation, route: { params } }: ScreenProps<'Unplaced'>) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { sittings, library } = useServices();
  const attempt = useAttempt();
  const take = useUnfinishedQuery().data?.takes.find(({ id }) => id === params.id);
  const [progress, setProgress] = useState<number>();
  const [notHeard, setNotHeard] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const passage = params.passage ? oneRecitationOf(params.passage) : take?.passage;
  const busy = progress !== undefined;

  async function check(named: Passage) {
    setProgress(0);
    try {
      const { recitationIds, newMilestones } = await sittings.checkUnfinished(params.id, named, setProgress);
      setNotHeard(recitationIds.length === 0);
      if (recitationIds.length > 0 && navigation.isFocused())
        navigation.replace('Result', { id: params.id, newMilestones });
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <Screen>
      <Header
        title={t('unplaced.title')}
        subtitle={take && pair(dayAndTime(take.createdAt), stopwatch(take.durationMs))}
        onBack={() => navigation.goBack()}
      />
      <Body>
        <Message
          icon="voice"
          title={t(take?.passage ? 'unplaced.unchecked' : 'unplaced.notFound')}
          detail={t('unplaced.how')}
        />
      </Body>
      <Dock>
        {notHeard && <Notice problem message={t('unplaced.notHeard')} />}
        {busy && <ProgressBar label={t('recite.checking')} fraction={progress} />}
        {passage && (
          <>
            <Text variant="strong" centred>
              {passageName(passage, mushaf)}
            </Text>
            <Button busy={busy} label={t('home.checkUnfinished')} onPress={() => attempt(check(passage))} />
          </>
        )}
        <Button
          kind={passage ? 'secondary' : 'primary'}
          disabled={busy}
          label={t(passage ? 'unplaced.rename' : 'unplaced.name')}
          onPress={() => navigation.navigate('Picker', { purpose: 'name' })}
        />
        <TextButton
          icon="delete"
          colour="wrong"
          disabled={busy}
          label={t('home.discard')}
          onPress={() => setDiscarding(true)}
        />
      </Dock>
      {discarding && (
        <Confirm
          title={t('home.discardTitle')}
          message={t('home.discardMessage')}
          confirmLabel={t('home.discard')}
          onConfirm={() => attempt(library.takes.discard(params.id).then(() => navigation.goBack()))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
