import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Modal } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { confirm } from '@/contexts/dialogs';
import { useLoaded } from '@/contexts/useLoaded';
import { images } from '@/lib/images';
import type { Photo } from '@/services/images/pictures';
import { NO_EDITS } from '@/services/redaction/edits';
import type { Draft } from '../drafts';
import { Editor } from '../editor/Editor';
import { Opening } from '../Opening';
import { Check } from './Check';

type HideFacesProps = {
  /** Any picture. */
  bytes: Uint8Array;
  /** With the redacted photo, once it is checked. */
  onDone(photo: Photo): void;
  onClose(): void;
};

async function draftFrom(picture: Uint8Array): Promise<Draft> {
  const { bytes, width, height, thumbnail } = await images.prepare(picture);
  const read: Draft['read'] = async (part) => (part === 'original' ? bytes : thumbnail.bytes);
  return { id: 'picked', size: { width, height }, edits: NO_EDITS, read };
}

/** The editor and the check for a photo from outside the vault. It stores nothing. */
export function HideFaces({ bytes, onDone, onClose }: HideFacesProps): ReactNode {
  const { common, camera, photoEditor } = useTexts();
  const { value: opened, ...progress } = useLoaded(useCallback(() => draftFrom(bytes), [bytes]));
  const [edits, setEdits] = useState(NO_EDITS);
  const [checking, setChecking] = useState(false);
  const draft = useMemo(() => opened && { ...opened, edits }, [opened, edits]);
  const edit = (): void => setChecking(false);

  async function leave(): Promise<void> {
    const { discardQuestion: title, discardWarning: message, discard: confirmLabel } = photoEditor;
    const untouched = edits.shapes.length === 0 && !edits.blurAll;
    if (untouched || (await confirm({ title, message, confirmLabel, danger: true }))) onClose();
  }

  return (
    <>
      <Modal label={photoEditor.title} onClose={leave}>
        {draft ? (
          <Editor
            draft={draft}
            finishLabel={common.done}
            onChange={setEdits}
            onFinish={() => setChecking(true)}
            onBack={leave}
          />
        ) : (
          <Opening {...progress} onBack={onClose} />
        )}
      </Modal>
      {checking && draft && (
        <Modal label={camera.share.title} onClose={edit}>
          <Check draft={draft} number={1} of={1} onConfirm={onDone} onEdit={edit} onBack={edit} />
        </Modal>
      )}
    </>
  );
}
