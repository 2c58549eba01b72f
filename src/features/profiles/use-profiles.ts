import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import type { Profile } from '../../storage';

export function useProfiles() {
  const { t } = useTranslation();
  const { profiles, current } = useAppSelector((state) => state.household);
  const nameOf = ({ name }: Profile) => name || t('profiles.unnamed');
  /** With one profile there is nobody to tell it apart from. */
  const shownName = profiles.length > 1 ? nameOf(current) : undefined;
  return { profiles, current, nameOf, shownName };
}

/** Wraps a name in Unicode's bidi isolates, so that its direction does not reorder the sentence around it. */
export const isolated = (name: string) => `\u2068${name}\u2069`;
