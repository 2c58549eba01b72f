import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useSettings } from '../../state/hooks';
import { useManifestReadQuery } from '../../state/queries';
import { Choices } from '../../ui/Choices';
import { NextRow, SectionTitle } from '../../ui/Row';
import { Body, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ReciterChoice } from '../listen/ReciterChoice';
import { TextSettings } from '../packs/TextSettings';
import { useEdition } from '../packs/use-packs';
import { useProfiles } from '../profiles/use-profiles';
import { RecitingSettings } from '../recite/RecitingSettings';
import { CheckingSettings } from './CheckingSettings';
import { DataSettings } from './DataSettings';
import { LanguageRow } from './LanguageRow';
import { ModelRow } from './ModelRow';
import { ReminderSettings } from './ReminderSettings';

const THEMES = ['system', 'light', 'dark'] as const;

/** False only once the server's manifest has been read and lists no endings model. */
function useEndingsExist(): boolean {
  const { isSuccess: manifestRead } = useManifestReadQuery();
  return useAppSelector(({ downloads: { endings } }) => {
    const unlisted = (manifestRead || endings.failure === 'not-offered') && !endings.offered;
    return endings.installed !== null || !unlisted;
  });
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const [{ theme }, updateSettings] = useSettings();
  const endingsExist = useEndingsExist();
  const about = [t('common.caution'), useEdition(), t('common.privacy'), t('settings.credits')];
  const { shownName } = useProfiles();
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('tabs.settings')} subtitle={shownName} />
      <Body>
        <CheckingSettings endingsExist={endingsExist} />
        <SectionTitle title={t('packs.title')} />
        <TextSettings />
        <SectionTitle title={t('following.title')} />
        <RecitingSettings />
        <ReciterChoice as="row" />
        <ReminderSettings />
        <SectionTitle title={t('settings.appearance')} />
        <LanguageRow />
        <View style={styles.block}>
          <Choices
            label={t('settings.appearance')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </View>
        <SectionTitle title={t('settings.models')} />
        <ModelRow kind="words" />
        {endingsExist && <ModelRow kind="endings" />}
        <DataSettings />
        <SectionTitle title={t('settings.about')} />
        <NextRow
          title={t('selfCheck.title')}
          detail={t('selfCheck.detail')}
          onPress={() => navigation.navigate('SelfCheck')}
        />
        <View style={styles.block}>
          {about.map((text) => (
            <Text key={text} variant="detail" colour="muted">
              {text}
            </Text>
          ))}
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: space.md, gap: space.md } });
