import { useState } from 'react';
import { nameProblem } from '../../storage';
import { Button } from '../../ui/Button';
import { NameField } from './NameField';

interface Props {
  label: string;
  action: string;
  initial?: string;
  taken: readonly string[];
  onSubmit: (name: string) => void;
}

/** For a sheet that needs a profile's name before it can go on. */
export function NameForm({ label, action, initial = '', taken, onSubmit }: Props) {
  const [name, setName] = useState(initial);
  const [correcting, setCorrecting] = useState(false);
  const problem = nameProblem(name, taken);
  const submit = () => (problem ? setCorrecting(true) : onSubmit(name));
  return (
    <>
      <NameField
        label={label}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        problem={correcting ? problem : null}
      />
      <Button label={action} onPress={submit} />
    </>
  );
}
