import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../../i18n';
import type { PackKind, PackState, Wording } from '../../media';
import { useMushaf, useServices, useSettings } from '../../state/hooks';
import { DEFAULT_SETTINGS } from '../../storage';

export const inCurrentLanguage = (wording: Wording): string => wording[currentLanguage()] ?? wording.en;

export function usePacks(): readonly PackState[] {
  const { packs } = useServices();
  return useSyncExternalStore(packs.subscribe, () => packs.all);
}

export const usePack = (id: string) => usePacks().find((pack) => pack.id === id);

/** A sentence that names the reading and the mushaf in use. */
export function useEdition(): string {
  const { t } = useTranslation();
  const entry = usePack(useMushaf().id)?.entry;
  return entry ? t('packs.edition', { name: inCurrentLanguage(entry.name) }) : t('common.edition');
}

/** The profile's mushaf or translation. The default, which is the bundled mushaf or no translation, needs no pack. */
export function useChoice(kind: PackKind) {
  const { packs } = useServices();
  const [settings, updateSettings] = useSettings();
  const id = settings[kind];
  return {
    id,
    isDefault: id === DEFAULT_SETTINGS[kind],
    choose(chosen: string) {
      updateSettings({ [kind]: chosen });
      if (!packs.installedFile(chosen, kind)) void packs.download(chosen);
    },
    chooseDefault: () => updateSettings({ [kind]: DEFAULT_SETTINGS[kind] }),
  };
}
