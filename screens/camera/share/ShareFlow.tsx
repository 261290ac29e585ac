import { type ReactNode, useState } from 'react';
import { Modal } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import type { Photo } from '@/services/images/pictures';
import type { Draft } from '../drafts';
import { Editor } from '../editor/Editor';
import { Check } from './Check';
import { SendStep } from './SendStep';

type ShareFlowProps = {
  /** Read once. */
  drafts: Draft[];
  /** The conversation, if it is already chosen. */
  to?: string;
  /** For a caller that has the editor open. Otherwise the flow opens its own. */
  onEdit?(): void;
  onClose(): void;
};

/** Each photo's check, one by one, and then the choice of conversation. Nothing is sent before its end. */
export function ShareFlow({ to, onEdit, onClose, ...given }: ShareFlowProps): ReactNode {
  const { common, photoEditor } = useTexts();
  const [drafts, setDrafts] = useState(given.drafts);
  const [checked, setChecked] = useState<Photo[]>([]);
  const [editing, setEditing] = useState(false);
  const draft = drafts[checked.length];

  function back(): void {
    if (editing) setEditing(false);
    else if (checked.length > 0) setChecked(checked.slice(0, -1));
    else onClose();
  }

  function step(): ReactNode {
    if (!draft) return <SendStep photos={checked} to={to} onBack={back} onSent={onClose} />;
    if (editing) {
      return (
        <Editor
          draft={draft}
          finishLabel={common.done}
          onChange={(edits) =>
            setDrafts((all) => all.map((one) => (one.id === draft.id ? { ...one, edits } : one)))
          }
          onFinish={back}
          onBack={back}
        />
      );
    }
    return (
      <Check
        key={draft.id}
        draft={draft}
        number={checked.length + 1}
        of={drafts.length}
        onConfirm={(photo) => setChecked([...checked, photo])}
        onEdit={onEdit ?? (() => setEditing(true))}
        onBack={back}
        onLeaveOut={drafts.length > 1 ? () => setDrafts(drafts.filter((one) => one !== draft)) : undefined}
      />
    );
  }

  return (
    <Modal label={photoEditor.share} onClose={back}>
      {step()}
    </Modal>
  );
}
