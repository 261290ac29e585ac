import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Sheet } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { useChat, useMessenger } from '@/contexts/messenger';
import { pickThen } from '@/contexts/picking';
import { useAction } from '@/contexts/useAction';
import { pickDocuments, pickPhotos } from '@/lib/pickers';
import type { Selection } from '@/services/files/selection';
import type { Draft } from '@/services/storage/state';
import { SelectionReview } from './SelectionReview';
import { mayDiscard, sendSelection } from './sendSelection';

type ReviewSheetProps = {
  conversationId: string;
  selection: Selection;
  draft: Draft;
  onClose(sent: boolean): void;
};
type CaptionedProps = {
  selection: Selection;
  first: string;
  onCaption(caption: string): void;
  onEnter(): void;
};

/** A field in a sheet keeps its state inside the sheet. */
function Captioned({ selection, first, onCaption, onEnter }: CaptionedProps): ReactNode {
  const [caption, setCaption] = useState(first);
  function change(text: string): void {
    setCaption(text);
    onCaption(text);
  }
  return <SelectionReview selection={selection} caption={caption} onCaption={change} onEnter={onEnter} />;
}

/** The last step before photos and files go. It names who gets them. */
export function ReviewSheet({ conversationId, selection, draft, onClose }: ReviewSheetProps): ReactNode {
  const texts = useTexts().attachments;
  const { chats } = useMessenger();
  const chat = useChat(conversationId);
  const { run, busy, error } = useAction();
  const caption = useRef(draft.text);
  const add = (pick: typeof pickPhotos): void => pickThen(pick, (files) => selection.add(files));

  async function send(): Promise<void> {
    if (await sendSelection(chats, conversationId, selection, { ...draft, text: caption.current }))
      onClose(true);
  }

  async function close(): Promise<void> {
    // The files are being sealed, and closing would delete them halfway.
    if (busy && selection.state.getState().waiting === 0) return;
    if (await mayDiscard(selection, caption.current !== draft.text)) onClose(false);
  }

  const footer = (
    <>
      {error && <Banner strip spoken tone="danger" message={error} />}
      <Button label={texts.send} icon={SendHorizontal} maxScale={1.5} busy={busy} onPress={() => run(send)} />
    </>
  );
  return (
    <Sheet open title={texts.sendTo(chat?.title ?? '')} onClose={close} footer={footer}>
      <Captioned
        selection={selection}
        first={draft.text}
        onEnter={() => run(send)}
        onCaption={(text) => (caption.current = text)}
      />
      <View style={styles.more}>
        <Button
          label={texts.addPhotos}
          kind="quiet"
          icon={Plus}
          disabled={busy}
          onPress={() => add(pickPhotos)}
        />
        <Button
          label={texts.addFiles}
          kind="quiet"
          icon={Plus}
          disabled={busy}
          onPress={() => add(pickDocuments)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  more: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
