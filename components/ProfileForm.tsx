import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useTexts } from '@/contexts/appearance';
import { useAction } from '@/contexts/useAction';
import { JobRole, type Profile } from '@/types/people';
import { Button } from './design-system';
import { FieldError, RadioGroup, TextField } from './form';
import { checkName } from './form/checkName';

type ProfileFormProps = {
  profile: Profile | null;
  submitLabel: string;
  onSubmit(profile: Profile): Promise<void>;
  /** Told whether the form differs from the profile. */
  onChanged?(changed: boolean): void;
};

export function ProfileForm({ profile, submitLabel, onSubmit, onChanged }: ProfileFormProps): ReactNode {
  const { common, entrance } = useTexts();
  const texts = entrance.join;
  const [typedName, setTypedName] = useState(profile?.displayName ?? '');
  const [jobRole, setJobRole] = useState(profile?.jobRole);
  const [submitted, setSubmitted] = useState(false);
  const nameField = useRef<TextInput>(null);
  const { run, busy, error } = useAction();
  const { name, error: nameError } = checkName(typedName, texts.nameMissing);
  const changed = name !== profile?.displayName || jobRole !== profile?.jobRole;
  useEffect(() => onChanged?.(changed), [changed, onChanged]);

  function submit(): void {
    setSubmitted(true);
    if (!name) nameField.current?.focus();
    else if (jobRole) run(() => onSubmit({ displayName: name, jobRole }), { notInvited: texts.gone });
  }

  return (
    <>
      <TextField
        ref={nameField}
        label={texts.displayName}
        hint={texts.nameHint}
        error={submitted ? nameError : null}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={submit}
        autoComplete="name"
        autoCapitalize="words"
      />
      <RadioGroup
        label={texts.jobRole}
        options={JobRole.options.map((value) => ({ value, label: common.jobRoles[value] }))}
        value={jobRole}
        onChange={setJobRole}
        error={submitted && !jobRole ? texts.roleMissing : null}
      />
      <FieldError message={error} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
