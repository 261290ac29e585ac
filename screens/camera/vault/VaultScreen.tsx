import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Images from 'lucide-react-native/icons/images';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, goBack, IconButton, Screen, TopBar } from '@/components/design-system';
import { LIMITS } from '@/constants/limits';
import { BAR_TEXT_SCALE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { confirm, notify } from '@/contexts/dialogs';
import { useMessenger } from '@/contexts/messenger';
import { themedStyles } from '@/contexts/theme';
import { attempt } from '@/contexts/useAction';
import { moveFocus } from '@/lib/accessibility';
import { type Draft, draftOf } from '../drafts';
import { ShareFlow } from '../share/ShareFlow';
import { PhotoGrid } from './PhotoGrid';
import { usePhotos } from './usePhotos';

/** With `to`, a conversation's composer has opened it, to choose photos for that conversation. */
export function VaultScreen(): ReactNode {
  const styles = useStyles();
  const { to } = useLocalSearchParams<{ to?: string }>();
  const { common, camera, photoEditor } = useTexts();
  const texts = camera.vault;
  const { vault } = useMessenger();
  const { photos } = usePhotos(to);
  const atRest = to ? new Set<string>() : null;
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(atRest);
  const [shared, setShared] = useState<Draft[] | null>(null);
  const cameraButton = useRef<View>(null);
  /** In the order in which they were chosen. */
  const chosen = [...(selection ?? [])].flatMap((id) => photos.find((photo) => photo.id === id) ?? []);
  const everyOne = chosen.length === photos.length;

  const open = useCallback(
    (id: string) => router.push({ pathname: '/camera/photo/[id]', params: { id } }),
    [],
  );
  const toggle = useCallback((id: string) => {
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  const openCamera = (): void =>
    to ? router.push({ pathname: '/camera', params: { to } }) : router.dismissTo('/camera');

  function share(): void {
    if (chosen.length > LIMITS.filesPerMessage) notify(texts.tooMany(LIMITS.filesPerMessage), 'failure');
    else setShared(chosen.map((photo) => draftOf(vault, photo)));
  }

  async function remove(): Promise<void> {
    const question = { title: texts.deleteQuestion(chosen.length), message: texts.deleteWarning };
    if (!(await confirm({ ...question, confirmLabel: texts.delete, danger: true }))) return;
    await vault.remove(chosen.map(({ id }) => id));
    setSelection(atRest);
    notify(texts.deleted(chosen.length));
    moveFocus(cameraButton.current);
  }

  const selecting = selection && photos.length > 0;
  const header = (
    <TopBar
      title={texts.title}
      subtitle={selecting ? texts.selected(chosen.length) : texts.count(photos.length)}
      onBack={goBack}
      actions={
        <IconButton
          ref={cameraButton}
          label={texts.openCamera}
          icon={Camera}
          kind="tinted"
          onPress={openCamera}
        />
      }
    />
  );
  if (photos.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Images} title={texts.emptyTitle} message={texts.empty}>
          <Button label={camera.title} icon={Camera} onPress={openCamera} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <View style={styles.buttons}>
      {!to && (
        <Button
          label={selecting ? common.cancel : texts.select}
          kind="secondary"
          icon={selecting ? undefined : SquareCheck}
          maxScale={BAR_TEXT_SCALE}
          onPress={() => setSelection(selecting ? null : new Set())}
          style={styles.grow}
        />
      )}
      {selecting && (
        <>
          <IconButton
            label={everyOne ? texts.selectNone : texts.selectAll}
            icon={CheckCheck}
            color="link"
            onPress={() => setSelection(new Set(everyOne ? [] : photos.map(({ id }) => id)))}
          />
          <IconButton
            label={texts.delete}
            icon={Trash}
            color="danger"
            disabled={chosen.length === 0}
            onPress={() => attempt(remove())}
          />
          <Button
            label={photoEditor.share}
            maxScale={BAR_TEXT_SCALE}
            disabled={chosen.length === 0}
            onPress={share}
            style={styles.grow}
          />
        </>
      )}
    </View>
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <PhotoGrid photos={photos} selection={selection} onOpen={open} onToggle={toggle} />
      {shared && <ShareFlow drafts={shared} to={to} onClose={() => setShared(null)} />}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  grow: { flexGrow: 1, paddingHorizontal: SPACE.sm },
}));
