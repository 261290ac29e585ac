import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { EmptyState, goBack, Screen, TopBar } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useLocalState, useMessenger } from '@/contexts/messenger';
import { type Draft, draftOf } from '../drafts';
import { ShareFlow } from '../share/ShareFlow';
import { Editor } from './Editor';

export function EditorScreen(): ReactNode {
  const { id, to } = useLocalSearchParams<{ id: string; to?: string }>();
  const { photoEditor, camera } = useTexts();
  const { vault } = useMessenger();
  const photo = useLocalState((state) => state.vault[id]);
  const [shared, setShared] = useState<Draft[] | null>(null);

  if (!photo) {
    return (
      <Screen header={<TopBar title={photoEditor.title} onBack={goBack} />}>
        <EmptyState icon={ImageOff} message={camera.vault.gone} />
      </Screen>
    );
  }
  const draft = draftOf(vault, photo);
  const close = (): void => setShared(null);
  return (
    <>
      <Editor
        key={id}
        draft={draft}
        finishLabel={photoEditor.share}
        onFinish={(edits) => setShared([{ ...draft, edits }])}
        onBack={goBack}
      />
      {shared && <ShareFlow drafts={shared} to={to} onEdit={close} onClose={close} />}
    </>
  );
}
