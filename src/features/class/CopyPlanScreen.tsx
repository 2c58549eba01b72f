import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MADINAH } from '../../quran';
import { useServices, useToast } from '../../state/hooks';
import { usePlanOfQuery } from '../../state/queries';
import type { Library } from '../../storage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { NextRow, Row, SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { JobProgress } from '../backup/JobProgress';
import { useJob } from '../backup/use-job';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { planName } from '../plan/wording';
import { ProfileChooser } from '../profiles/ProfileChooser';
import { useProfileSearch } from '../profiles/use-profile-search';
import { isolated, useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';

export function CopyPlanScreen({ navigation }: ScreenProps<'CopyPlan'>) {
  const { t } = useTranslation();
  const { household } = useServices();
  const show = useToast();
  const { current, nameOf } = useProfiles();
  const { found, searchBar, nobodyFound } = useProfileSearch();
  const { percent, failure, run } = useJob();
  const [source, setSource] = useState(current);
  const [choosing, setChoosing] = useState(false);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [mushafChoice, setMushafChoice] = useState<boolean>();
  const [copied, setCopied] = useState(false);
  useEffect(() => void (copied && navigation.goBack()), [copied, navigation]);

  const { currentData: original, error } = usePlanOfQuery(source.id);
  const withMushaf = mushafChoice ?? (original !== undefined && original.reading.mushaf !== MADINAH.id);
  const others = found.filter(({ id }) => id !== source.id);
  const targets = [...ticked].filter((id) => id !== source.id);
  const problem = failure ?? (typeof error === 'string' ? error : null);

  function tickRow(title: string, ids: string[]) {
    const checked = ids.every((id) => ticked.has(id)) || (ids.some((id) => ticked.has(id)) && 'mixed');
    const toggle = () =>
      setTicked(new Set(checked === true ? [...ticked].filter((id) => !ids.includes(id)) : [...ticked, ...ids]));
    return (
      <Row
        role="checkbox"
        aria-checked={checked}
        title={title}
        trailing={<Tick checked={checked} />}
        onPress={toggle}
      />
    );
  }

  function copy({ choice, reading }: NonNullable<typeof original>) {
    async function give(library: Library) {
      if (withMushaf) await library.updateSettings(reading);
      await library.setPlan(choice);
    }
    run(async (onProgress) => {
      await household.changeEach(targets, give, onProgress);
      show(t('copyPlan.copied'));
      setCopied(true);
    });
  }

  return (
    <Screen>
      <Header title={t('class.copyPlan')} onBack={navigation.goBack} />
      <FlatList
        data={others}
        extraData={ticked}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContent}
        ListHeaderComponent={
          <>
            <NextRow
              title={t('copyPlan.from', { name: isolated(nameOf(source)) })}
              detail={original && planName(original.choice.plan)}
              onPress={() => setChoosing(true)}
            />
            <SwitchRow
              title={t('copyPlan.mushaf')}
              detail={t('copyPlan.mushafDetail')}
              value={withMushaf}
              onChange={setMushafChoice}
            />
            <Text variant="detail" colour="muted" style={{ paddingTop: space.md }}>
              {t('copyPlan.about')}
            </Text>
            <SectionTitle title={t('copyPlan.to')} />
            <View style={{ marginHorizontal: -space.gutter }}>{searchBar}</View>
            {others.length > 1 &&
              tickRow(
                t('copyPlan.all'),
                others.map(({ id }) => id),
              )}
          </>
        }
        ListEmptyComponent={searchBar ? nobodyFound : null}
        renderItem={({ item }) => tickRow(item.name, [item.id])}
      />
      <Dock>
        {problem && <Notice problem message={t(`failure.${problem}`)} />}
        {percent === null ? (
          <Button
            label={targets.length > 0 ? t('copyPlan.copy', { count: targets.length }) : t('class.copyPlan')}
            disabled={!original || targets.length === 0}
            onPress={() => original && copy(original)}
          />
        ) : (
          <JobProgress label={t('copyPlan.copying')} done={percent} />
        )}
      </Dock>
      <UnsavedGuard unsaved={percent !== null && !copied} message={t('copyPlan.unfinished')} />
      {choosing && (
        <ProfileChooser
          title={t('copyPlan.whose')}
          chosenId={source.id}
          onChoose={(profile) => {
            setSource(profile);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
