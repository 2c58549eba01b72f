import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayAndTime, pair } from '../../i18n/format';
import type { PickedFile } from '../../platform/types';
import { useAttempt, useServices, useToast } from '../../state/hooks';
import type { Backup, Identities, RestoreMode, UncertainProfile } from '../../storage';
import { Button, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Initial } from '../profiles/Initial';
import { useProfiles } from '../profiles/use-profiles';
import { IdentityQuestion } from './IdentityQuestion';
import { JobProgress } from './JobProgress';
import { JobSheet } from './JobSheet';
import { useJob } from './use-job';

/** A whole class would push the buttons out of sight. */
const MAX_PROFILES_LISTED = 5;

function Contents({ backup: { createdAt, profiles, recordings } }: { backup: Backup }) {
  const { t } = useTranslation();
  const { nameOf } = useProfiles();
  const audio = t(recordings.length > 0 ? 'backup.hasRecordings' : 'backup.noRecordings');
  return (
    <View>
      <Text variant="detail" colour="muted">
        {pair(dayAndTime(createdAt), audio)}
      </Text>
      {profiles.slice(0, MAX_PROFILES_LISTED).map((profile) => {
        const recitations = t('backup.recitations', { count: profile.recitations });
        if (profiles.length === 1 && !profile.name) return <Row key={profile.id} title={recitations} />;
        const name = nameOf(profile);
        return <Row key={profile.id} title={name} detail={recitations} leading={<Initial name={name} />} />;
      })}
      {profiles.length > MAX_PROFILES_LISTED && (
        <Row title={t('class.more', { number: profiles.length - MAX_PROFILES_LISTED })} colour="muted" />
      )}
    </View>
  );
}

export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { exchange, household } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const { profiles } = useProfiles();
  const job = useJob();
  const { percent, failure, run } = job;
  const [file, setFile] = useState<PickedFile>();
  const [backup, setBackup] = useState<Backup>();
  const [replacing, setReplacing] = useState(false);
  const [uncertain, setUncertain] = useState<UncertainProfile[]>([]);
  /** The answers so far, while the user is being asked. */
  const [answers, setAnswers] = useState<Identities>();
  useEffect(() => file?.release, [file]);

  async function choose() {
    const picked = await exchange.pick();
    if (!picked) return;
    setFile(picked);
    run(async (onProgress) => {
      const read = await household.readBackup(picked, onProgress);
      setUncertain(await household.uncertainProfiles(read));
      setBackup(read);
    });
  }

  const restore = (chosen: Backup, mode: RestoreMode, identities?: Identities) =>
    run(async (onProgress) => {
      await household.restore(chosen, mode, { identities, onProgress });
      show(t('backup.restored'));
      onClose();
    });

  function add(chosen: Backup, identities: Identities) {
    const answered = identities.size === uncertain.length;
    setAnswers(answered ? undefined : identities);
    if (answered) restore(chosen, 'add', identities);
  }

  const question = answers && uncertain[answers.size];
  if (backup && answers && question) {
    const { profile, candidates } = question;
    const given = [...answers.values()];
    const others = [...profiles, ...backup.profiles.filter(({ id }) => id !== profile.id), ...given];
    return (
      <JobSheet title={t('backup.restoreTitle')} job={job} onClose={() => setAnswers(undefined)}>
        <IdentityQuestion
          key={profile.id}
          profile={profile}
          candidates={candidates.filter(({ id }) => !given.some((each) => 'sameAs' in each && each.sameAs === id))}
          takenNames={others.flatMap((each) => ('name' in each ? each.name : []))}
          onAnswer={(identity) => add(backup, new Map([...answers, [profile.id, identity]]))}
        />
        <TextButton label={t('common.cancel')} onPress={() => setAnswers(undefined)} />
      </JobSheet>
    );
  }

  function actions() {
    if (percent !== null)
      return <JobProgress label={t(backup ? 'backup.restoring' : 'backup.checking')} done={percent} />;
    if (!backup) return <Button label={t('backup.choose')} onPress={() => attempt(choose())} />;
    return replacing ? (
      <>
        <Button kind="danger" label={t('backup.replaceConfirm')} onPress={() => restore(backup, 'replace')} />
        <Button kind="secondary" label={t('common.cancel')} onPress={() => setReplacing(false)} />
      </>
    ) : (
      <>
        <Button label={t('backup.add')} onPress={() => add(backup, new Map())} />
        <TextButton label={t('backup.replace')} onPress={() => setReplacing(true)} />
      </>
    );
  }

  return (
    <JobSheet title={t(replacing ? 'backup.replaceTitle' : 'backup.restoreTitle')} job={job} onClose={onClose}>
      {backup && <Contents backup={backup} />}
      <Text colour="muted">
        {t(!backup ? 'backup.restoreAbout' : replacing ? 'backup.replaceAbout' : 'backup.addAbout')}
      </Text>
      {failure && <Notice problem message={t('backup.refused', { reason: t(`failure.${failure}`) })} />}
      {actions()}
    </JobSheet>
  );
}
