import type { ReactNode } from 'react';
import { goBack, GroupedCode, Screen, Section, Text, TopBar } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useLocalState, useMessenger } from '@/contexts/messenger';
import { useOwnDevices } from '@/contexts/useOwnDevices';
import { DeviceRow } from './DeviceRow';
import { RecoverForm } from './RecoverForm';

export function DevicesScreen(): ReactNode {
  const texts = useTexts().devices;
  const messenger = useMessenger();
  const { devices, isWaiting, recoveryCode } = useOwnDevices();
  const lacksHistory = useLocalState(({ progress }) =>
    Object.values(progress).some(({ locked }) => Object.keys(locked).length > 0),
  );
  return (
    <Screen header={<TopBar title={texts.title} onBack={goBack} />}>
      {isWaiting && (
        <Section label={texts.waiting.title} note={recoveryCode ? undefined : texts.waiting.neither} padded>
          <Text>{texts.waiting.lead}</Text>
          <GroupedCode label={texts.digits} code={messenger.devices.codeOf(messenger.deviceId)} />
        </Section>
      )}
      {recoveryCode && (isWaiting || lacksHistory) && <RecoverForm />}
      <Section label={texts.count(devices.length)} note={isWaiting ? undefined : texts.note}>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} canManage={!isWaiting && !device.isThis} />
        ))}
      </Section>
    </Screen>
  );
}
