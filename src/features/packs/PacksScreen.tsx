import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings, useTexts } from '../../state/hooks';
import { usePacksListedQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { AyahMeaning } from '../meaning/AyahMeaning';
import { QuranText } from '../mushaf/QuranText';
import type { ScreenProps } from '../routes';
import { Option, PackRow } from './PackRow';
import { useChoice, usePacks } from './use-packs';

const SAMPLE = { surah: 1, ayah: 2 };

/** Chooses the profile's mushaf or its translation, and fetches it. */
export function PacksScreen({ navigation, route }: ScreenProps<'Packs'>) {
  const { t } = useTranslation();
  const colours = useColours();
  const { kind } = route.params;
  const choice = useChoice(kind);
  const { mushaf, canCountBasmala } = useTexts();
  const [{ countBasmala }, updateSettings] = useSettings();
  const packs = usePacks();
  const { error, isFetching, refetch } = usePacksListedQuery(undefined, { refetchOnMountOrArgChange: true });
  const rows = packs.flatMap(({ id, entry, status }) =>
    entry?.kind === kind ? <PackRow key={id} entry={entry} status={status} /> : [],
  );

  return (
    <Screen>
      <Header title={t(`packs.${kind}`)} onBack={() => navigation.goBack()} />
      <Body>
        <View style={[styles.sample, { backgroundColor: colours.page, borderColor: colours.gilt }]}>
          <QuranText centred>
            {mushaf
              .items(SAMPLE)
              .map(({ text }) => text)
              .join(' ')}
          </QuranText>
          {kind === 'translation' && <AyahMeaning ayah={SAMPLE} />}
        </View>
        <View role="radiogroup" aria-label={t(`packs.${kind}`)}>
          <Option
            title={t(`packs.default.${kind}`)}
            detail={kind === 'mushaf' ? t('packs.bundled') : undefined}
            chosen={choice.isDefault}
            onPress={choice.chooseDefault}
          />
          {rows}
        </View>
        {kind === 'mushaf' && canCountBasmala && (
          <SwitchRow
            title={t('packs.countBasmala')}
            detail={t('packs.countBasmalaDetail')}
            value={countBasmala}
            onChange={(value) => updateSettings({ countBasmala: value })}
          />
        )}
        {isFetching && rows.length === 0 && <Loading />}
        <View style={styles.notes}>
          {error && !isFetching && (
            <Notice
              icon={error === 'offline' ? 'offline' : 'warning'}
              message={t('packs.unlisted', { reason: t(`failure.${typeof error === 'string' ? error : 'unknown'}`) })}
              actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
            />
          )}
          <Text variant="detail" colour="muted">
            {t(`packs.note.${kind}`)}
          </Text>
        </View>
      </Body>
      <Dock>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sample: {
    marginTop: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  notes: { paddingTop: space.md, gap: space.md },
});
