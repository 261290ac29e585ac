import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Row } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { confirm } from '@/contexts/dialogs';
import { useMessenger } from '@/contexts/messenger';
import { useClient } from '@/contexts/session';
import { attempt } from '@/contexts/useAction';
import { useOwnDevices } from '@/contexts/useOwnDevices';
import { photoCount } from '@/services/vault/photos';

export function SignOutRow(): ReactNode {
  const texts = useTexts().settings.signOut;
  const { lostOnSignOut } = useTexts().camera.vault;
  const client = useClient();
  const messenger = useMessenger();
  const { devices, recoveryCode } = useOwnDevices();

  async function signOut(): Promise<void> {
    const unsent = Object.values(messenger.state.getState().outbox).filter(({ kind }) => kind === 'message');
    const photos = photoCount(messenger.state.getState());
    const hasHistoryElsewhere = devices.some(
      ({ isThis, approved, kind }) => !isThis && approved && kind !== 'watch',
    );
    const warnings = [
      texts.erases,
      photos > 0 && lostOnSignOut(photos),
      unsent.length > 0 && texts.unsent(unsent.length),
      !recoveryCode && (hasHistoryElsewhere ? texts.noCode : texts.noWayBack),
    ];
    const message = warnings.filter(Boolean).join('\n\n');
    if (await confirm({ title: texts.question, message, confirmLabel: texts.confirm, danger: true })) {
      await client.signOut();
    }
  }

  return <Row icon={LogOut} tone="danger" title={texts.action} onPress={() => attempt(signOut())} />;
}
