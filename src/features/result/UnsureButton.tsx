import { useTranslation } from 'react-i18next';
import { TextButton } from '../../ui/Button';
import type { Entry } from './review';

interface Props {
  unsure: Entry[];
  selected: Entry | undefined;
  onListen: (entry: Entry) => void;
}

/** Leads from one unsure word to the next, until the user has settled them all. */
export function UnsureButton({ unsure, selected, onListen }: Props) {
  const { t } = useTranslation();
  const next = unsure.find(({ order }) => order > (selected?.order ?? -1)) ?? unsure[0];
  if (!next || next === selected) return null;
  return (
    <TextButton
      icon="unsure"
      label={t('result.listenToUnsure', { count: unsure.length })}
      onPress={() => onListen(next)}
    />
  );
}
