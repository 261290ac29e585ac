import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, TopBar } from '@/components/design-system';
import { BAR_TEXT_SCALE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { useTheme } from '@/contexts/theme';
import { attempt, useAction } from '@/contexts/useAction';
import { useLoaded } from '@/contexts/useLoaded';
import { keyProps, type KeyPress } from '@/lib/deskInput';
import { images } from '@/lib/images';
import type { ColourTable } from '@/services/redaction/colourTable';
import type { Edits } from '@/services/redaction/edits';
import type { Draft } from '../drafts';
import { Opening } from '../Opening';
import { StageLayout } from '../stage/StageLayout';
import { BoxList } from './BoxList';
import { Editing } from './editing';
import { EditorStage } from './EditorStage';
import { Tools } from './Tools';
import { useWantedFocus } from './useWantedFocus';

const TOOLS_HEIGHT = 330;

type EditorProps = {
  /** Read once. Give each photo's editor its own key. */
  draft: Draft;
  /** The main button, which leads to the check. */
  finishLabel: string;
  onFinish(edits: Edits): void;
  onChange?(edits: Edits): void;
  onBack(): void;
};

type Opened = { editing: Editing; colours: ColourTable };

async function open({ read, size, edits }: Draft): Promise<Opened> {
  const [bytes, colours] = await Promise.all([
    read('original'),
    read('thumbnail').then((small) => images.colours(small)),
  ]);
  return { editing: new Editing(bytes, size, edits), colours };
}

function HistoryButton({ editing, way }: { editing: Editing; way: 'undo' | 'redo' }): ReactNode {
  const texts = useTexts().photoEditor;
  const steps = useStore(editing.store, ({ history }) => history[way === 'undo' ? 'past' : 'future'].length);
  return (
    <IconButton
      ref={useWantedFocus<View>(editing, way)}
      label={texts[way]}
      icon={way === 'undo' ? Undo2 : Redo2}
      color="text"
      disabled={steps === 0}
      onPress={() => editing.step(way)}
    />
  );
}

function Workbench({
  editing,
  colours,
  draft,
  finishLabel,
  onFinish,
  onChange,
  onBack,
}: EditorProps & Opened): ReactNode {
  const texts = useTexts().photoEditor;
  const { largeText } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const finishing = useAction();

  const changed = useEffectEvent((edits: Edits) => {
    onChange?.(edits);
    if (draft.keep) attempt(draft.keep(edits));
  });
  useEffect(
    () =>
      editing.store.subscribe(({ history }, before) => {
        if (history.present !== before.history.present) changed(history.present);
      }),
    [editing],
  );

  function onKey({ key, command, shift }: KeyPress): boolean {
    const way =
      command && { z: shift ? ('redo' as const) : ('undo' as const), y: 'redo' as const }[key.toLowerCase()];
    if (!way) return false;
    editing.step(way);
    // The box that had the focus may be gone.
    if (!editing.state.wanted) editing.focus(editing.selected?.id ?? 'addBox');
    return true;
  }

  function scrollTo({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A selected box's buttons come last, under its name.
    if (editing.selected) scroller.current?.scrollToEnd({ animated: false });
    else if (largeText) scroller.current?.scrollTo({ y: layout.y, animated: false });
  }

  async function finish(): Promise<void> {
    const edits = await editing.finish();
    if (edits) onFinish(edits);
  }

  const history = (
    <>
      <HistoryButton editing={editing} way="undo" />
      <HistoryButton editing={editing} way="redo" />
    </>
  );
  const bar = (
    <>
      <BoxList editing={editing} />
      <IconButton label={texts.zoomOut} icon={ZoomOut} color="text" onPress={() => editing.stepZoom('out')} />
      <IconButton label={texts.zoomIn} icon={ZoomIn} color="text" onPress={() => editing.stepZoom('in')} />
      <Button
        label={finishLabel}
        maxScale={BAR_TEXT_SCALE}
        busy={finishing.busy}
        onPress={() => finishing.run(finish)}
        style={styles.finish}
      />
    </>
  );
  return (
    <View style={styles.fill} {...keyProps(onKey)}>
      <StageLayout
        header={<TopBar title={texts.title} onBack={onBack} actions={history} />}
        stage={<EditorStage editing={editing} colours={colours} />}
        bar={bar}
        toolsHeight={TOOLS_HEIGHT}
        scroller={scroller}
      >
        <Tools editing={editing} onNews={scrollTo} />
      </StageLayout>
    </View>
  );
}

/** A whole screen for hiding faces and names in one photo. */
export function Editor(props: EditorProps): ReactNode {
  const [load] = useState(() => () => open(props.draft));
  const { value, ...progress } = useLoaded(load, ({ editing }) => editing.close());
  return value ? <Workbench {...props} {...value} /> : <Opening {...progress} onBack={props.onBack} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, finish: { flex: 1, marginStart: SPACE.xs } });
