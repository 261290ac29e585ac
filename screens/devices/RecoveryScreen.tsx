import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Banner,
  Button,
  goBack,
  GroupedCode,
  Screen,
  Section,
  Text,
  TopBar,
} from '@/components/design-system';
import { FieldError } from '@/components/form';
import { useTexts } from '@/contexts/appearance';
import { confirm, copyText } from '@/contexts/dialogs';
import { useMessenger } from '@/contexts/messenger';
import { useAction } from '@/contexts/useAction';
import { useOwnDevices } from '@/contexts/useOwnDevices';
import { moveFocus } from '@/lib/accessibility';
import { inGroups } from '@/utils/codes';
import { RecoverForm } from './RecoverForm';

const GROUP_SIZE = 4;

function NewCode({ code }: { code: string }): ReactNode {
  const { common, devices } = useTexts();
  const lead = useRef<ComponentRef<typeof Text>>(null);
  useEffect(() => moveFocus(lead.current), []);
  return (
    <Section padded>
      <Text ref={lead} variant="subheading" heading={2}>
        {devices.recovery.writeDown}
      </Text>
      <GroupedCode label={devices.recovery.title} code={code} groupSize={GROUP_SIZE} />
      <Button
        kind="secondary"
        icon={Copy}
        label={common.copy}
        onPress={() => void copyText(inGroups(code, GROUP_SIZE).join(' '))}
      />
      <Button label={devices.recovery.written} onPress={goBack} />
    </Section>
  );
}

function CodeOffer({ onMade }: { onMade(code: string): void }): ReactNode {
  const {
    dates,
    devices: { recovery: texts },
  } = useTexts();
  const { devices } = useMessenger();
  const { isWaiting, recoveryCode } = useOwnDevices();
  const { run, busy, error } = useAction();
  const current = busy ? undefined : recoveryCode;

  async function create(): Promise<void> {
    const question = { title: texts.replace, message: texts.replaceWarning, confirmLabel: texts.replace };
    if (!current || (await confirm(question))) run(() => devices.createRecoveryCode().then(onMade));
  }

  return (
    <>
      <Section padded>
        <Text>{texts.lead}</Text>
        {current && (
          <Banner icon={KeyRound} tone="success" message={texts.madeOn(dates.date(current.linkedAt))} />
        )}
        <FieldError message={error} />
        {isWaiting ? (
          <Banner tone="warning" message={texts.approveFirst} />
        ) : (
          <Button
            kind={current ? 'secondary' : 'main'}
            label={current ? texts.replace : texts.create}
            busy={busy}
            onPress={() => void create()}
          />
        )}
      </Section>
      {current && <RecoverForm />}
    </>
  );
}

export function RecoveryScreen(): ReactNode {
  const { title } = useTexts().devices.recovery;
  const [code, setCode] = useState<string | null>(null);
  return (
    <Screen header={<TopBar title={title} onBack={goBack} />}>
      {code ? <NewCode code={code} /> : <CodeOffer onMade={setCode} />}
    </Screen>
  );
}
