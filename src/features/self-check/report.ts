import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { i18n } from '../../i18n';
import { fileSize, localDigits } from '../../i18n/format';
import type { DownloadStatus } from '../../media';
import { CHECKS, type Check, type Finding } from '../../services';

const { t } = i18n;

export type Findings = Partial<Record<Check, Finding>>;

export function describeFinding(finding: Finding): string {
  if ('failure' in finding) return t(`failure.${finding.failure}`);
  const { seconds = 0, level = 0, audio = 0, freeBytes = 0 } = finding.figures ?? {};
  return t(`selfCheck.notes.${finding.note}`, { seconds, level, audio, free: fileSize(freeBytes) });
}

export const verdictOf = ({ passed }: Finding) => t(passed ? 'selfCheck.passed' : 'selfCheck.failed');

function deviceName(): string {
  if (Platform.OS === 'android') {
    const { Release, Brand, Model } = Platform.constants;
    return `Android ${Release}, ${Brand} ${Model}`;
  }
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}, ${Platform.constants.interfaceIdiom}`;
  return navigator.userAgent;
}

/** Names the kind of device, and nothing about its user. */
export function report(findings: Findings, { installed }: DownloadStatus): string {
  const model = installed
    ? t('settings.modelInstalled', { version: localDigits(installed.version), size: fileSize(installed.sizeBytes) })
    : t('settings.modelAbsent');
  const lines = CHECKS.flatMap((check) => {
    const finding = findings[check];
    if (!finding) return [];
    const line = `${t(`selfCheck.checks.${check}`)}: ${verdictOf(finding)}. ${describeFinding(finding)}`;
    return 'cause' in finding ? `${line} (${finding.cause})` : line;
  });
  const head = [`${t('appName')} ${version}`, deviceName(), `${t('settings.modelNames.words')}: ${model}`];
  return [...head, '', ...lines].join('\n');
}
