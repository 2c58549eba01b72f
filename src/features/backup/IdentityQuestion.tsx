import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameProblem, type UncertainProfile } from '../../storage';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { NameForm } from '../profiles/NameForm';
import { isolated } from '../profiles/use-profiles';

interface Props extends UncertainProfile {
  takenNames: string[];
  onAnswer: (identity: { sameAs: string } | { name: string }) => void;
}

export function IdentityQuestion({ profile, candidates, takenNames, onAnswer }: Props) {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  const { name } = profile;
  if (naming) {
    return (
      <NameForm
        label={t('profiles.newName')}
        action={t('profiles.create')}
        initial={name}
        taken={takenNames}
        onSubmit={(typed) => onAnswer({ name: typed })}
      />
    );
  }
  return (
    <>
      <Text variant="strong">{name ? t('backup.whoIs', { name: isolated(name) }) : t('backup.whose')}</Text>
      <Text colour="muted">{t('backup.mergeAbout')}</Text>
      {candidates.map((candidate) => (
        <Button
          key={candidate.id}
          kind="secondary"
          label={candidate.name ? t('backup.sameAs', { name: isolated(candidate.name) }) : t('backup.sameAsMe')}
          onPress={() => onAnswer({ sameAs: candidate.id })}
        />
      ))}
      <Button
        kind="secondary"
        label={t('backup.someoneElse')}
        onPress={() => (nameProblem(name, takenNames) ? setNaming(true) : onAnswer({ name }))}
      />
    </>
  );
}
