import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fileSize, timeLeft } from '../../i18n/format';
import type { DownloadStatus, ModelKind } from '../../media';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function DownloadProgress({ kind, status }: { kind: ModelKind; status: DownloadStatus }) {
  const { t } = useTranslation();
  const whenOffline = kind === 'words' ? t('download.offline') : undefined;
  return <FileProgress label={t(`settings.modelNames.${kind}`)} status={status} whenOffline={whenOffline} />;
}

export function FileProgress({
  label,
  status,
  whenOffline,
}: {
  label: string;
  status: DownloadStatus;
  whenOffline?: string;
}) {
  const { t } = useTranslation();
  const { state, offered, bytesDone, secondsLeft, failure } = status;
  const offline = failure === 'offline';

  function stage() {
    if (state === 'paused' || state === 'verifying') return t(`download.${state}`);
    if (state !== 'downloading') return '';
    return secondsLeft === null ? t('download.starting') : timeLeft(secondsLeft);
  }

  return (
    <View style={styles.block}>
      <ProgressBar label={label} fraction={offered ? bytesDone / offered.sizeBytes : 0} />
      <View style={styles.figures}>
        <Text variant="detail" colour="muted">
          {offered && t('download.progress', { done: fileSize(bytesDone), total: fileSize(offered.sizeBytes) })}
        </Text>
        <Text variant="detail" colour="muted">
          {stage()}
        </Text>
      </View>
      {failure && (
        <Notice
          problem={!offline}
          icon={offline ? 'offline' : undefined}
          message={offline && whenOffline ? whenOffline : t(`failure.${failure}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
