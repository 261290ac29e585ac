import { type ReactNode, useState } from 'react';
import { Banner, Button, Section } from '@/components/design-system';
import { TextField } from '@/components/form';
import { LIMITS } from '@/constants/limits';
import { useLanguage, useTexts } from '@/contexts/appearance';
import { useMessenger, useSchool } from '@/contexts/messenger';
import { useAction } from '@/contexts/useAction';
import { readAddresses } from '@/services/people/pastedAddresses';

export function InviteForm({ onInvited }: { onInvited(): void }): ReactNode {
  const texts = useTexts().admin.invite;
  const language = useLanguage();
  const { api } = useMessenger();
  const { schoolId } = useSchool();
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState('');
  const { run, busy, error, setError } = useAction();

  function invite(): void {
    const { emails, repeats, invalid } = readAddresses(typed);
    const complaint = invalid.length > 0 ? texts.invalid(invalid.join(', ')) : null;
    setOutcome('');
    if (emails.length === 0) return setError(complaint ?? texts.none);
    if (emails.length > LIMITS.invitationsAtOnce) return setError(texts.tooMany(LIMITS.invitationsAtOnce));
    run(async () => {
      const { results } = await api.call('invite', { schoolId, emails, language });
      const members = results
        .filter((result) => result.outcome === 'alreadyMember')
        .map(({ email }) => email);
      const lines = [
        texts.invited(results.length - members.length),
        members.length > 0 && texts.members(members.join(', ')),
        repeats.length > 0 && texts.repeats(repeats.join(', ')),
      ];
      setOutcome(lines.filter(Boolean).join(' '));
      // What could not be invited stays in the field, to be corrected.
      setTyped(invalid.join('\n'));
      setError(complaint);
      onInvited();
    });
  }

  return (
    <Section label={texts.title} padded>
      <TextField
        label={texts.field}
        hint={texts.hint}
        error={error}
        value={typed}
        onChangeText={setTyped}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {outcome ? <Banner tone="success" message={outcome} spoken /> : null}
      <Button label={texts.action} busy={busy} onPress={invite} />
    </Section>
  );
}
