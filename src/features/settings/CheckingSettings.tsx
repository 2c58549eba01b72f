import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODES } from '../../grading/types';
import { fileSize } from '../../i18n/format';
import { useAppSelector, useAttempt, useServices, useSettings } from '../../state/hooks';
import { Choices } from '../../ui/Choices';
import { SectionTitle } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { DownloadProgress } from '../download/DownloadProgress';

export function CheckingSettings({ endingsExist }: { endingsExist: boolean }) {
  const { t } = useTranslation();
  const { models } = useServices();
  const attempt = useAttempt();
  const [{ mode, checkEndings }, updateSettings] = useSettings();
  const endings = useAppSelector(({ downloads }) => downloads.endings);
  // The setting can outlast its model: it comes with a backup, or another profile deletes the model.
  const endingsOn = checkEndings && endingsExist && endings.state !== 'absent';
  const downloading = endingsOn && !endings.installed;

  function setCheckEndings(on: boolean) {
    updateSettings({ checkEndings: on });
    if (endings.installed) return;
    if (on) attempt(models.download('endings'));
    else if (endings.state === 'downloading') attempt(models.pause('endings'));
  }

  function endingsDetail() {
    if (!endingsExist) return t('settings.endingsNotOffered');
    if (endings.installed || !endings.offered) return t('settings.endingsDetail');
    return t('settings.endingsNeedsModel', { size: fileSize(endings.offered.sizeBytes) });
  }

  return (
    <>
      <SectionTitle title={t('settings.strictness')} />
      <View style={[styles.block, { borderColor: useColours().rule }]}>
        <Choices
          label={t('settings.strictness')}
          options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={(value) => updateSettings({ mode: value })}
        />
        <Text variant="detail">{t(`settings.modeDetail.${mode}`)}</Text>
        <Text variant="detail" colour="muted">
          {t('settings.modeNote')}
        </Text>
      </View>
      <SwitchRow
        title={t('settings.endings')}
        detail={endingsDetail()}
        value={endingsOn}
        disabled={!endingsExist}
        onChange={setCheckEndings}
      />
      {downloading && (
        <View style={styles.download}>
          <DownloadProgress kind="endings" status={endings} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: space.md, gap: space.sm, borderBottomWidth: 1 },
  download: { paddingTop: space.md },
});
