import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PackKind } from '../../media';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { FileProgress } from '../download/DownloadProgress';
import { useChoice, usePack } from './use-packs';

/** Offers to fetch the profile's mushaf or translation when this device lacks it, as after a restore. */
export function MissingPackNotice({ kind }: { kind: PackKind }) {
  const { t } = useTranslation();
  const { id, isDefault, choose, chooseDefault } = useChoice(kind);
  const status = usePack(id)?.status;
  if (isDefault || status?.installed) return null;
  const fetching = status?.state === 'downloading' || status?.state === 'verifying';
  const actions = [
    { label: t('download.start'), onPress: () => choose(id) },
    { label: t('packs.doWithout'), onPress: chooseDefault },
  ];
  return (
    <View style={styles.block}>
      <Notice icon="download" message={t(`packs.missing.${kind}`)} actions={fetching ? [] : actions} />
      {status && status.state !== 'absent' && <FileProgress label={t(`packs.${kind}`)} status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: space.lg, gap: space.sm } });
