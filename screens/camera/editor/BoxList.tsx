import Droplet from 'lucide-react-native/icons/droplet';
import ListIcon from 'lucide-react-native/icons/list';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Type from 'lucide-react-native/icons/type';
import { type ReactNode, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { IconButton, Row, Section, Sheet, Text } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { describeShapes } from '@/services/redaction/edits';
import { nameOfBox } from '../wording';
import type { Editing } from './editing';

export const SHAPE_ICONS = { face: ScanFace, blur: Droplet, cover: RectangleHorizontal, text: Type };

/** Every box as a row, also those that are tiny, hidden under others or out of view. */
export function BoxList({ editing }: { editing: Editing }): ReactNode {
  const texts = useTexts();
  const { listBoxes, boxes, noBoxes, keys } = texts.photoEditor;
  const edits = useStore(editing.store, ({ history }) => history.present);
  const [open, setOpen] = useState(false);
  const chosen = useRef<number | null>(null);

  function choose(id: number | null): void {
    chosen.current = id;
    setOpen(false);
  }

  function goToChosen(): void {
    if (chosen.current === null) return;
    editing.select(chosen.current);
    editing.focus(chosen.current);
  }

  return (
    <>
      <IconButton
        label={listBoxes(edits.shapes.length)}
        icon={ListIcon}
        color="text"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={boxes} onClose={() => choose(null)} onClosed={goToChosen}>
        {edits.shapes.length === 0 ? (
          <Text color="textSoft">{noBoxes}</Text>
        ) : (
          <Section note={keys}>
            {describeShapes(edits).map((box) => (
              <Row
                key={box.shape.id}
                icon={SHAPE_ICONS[box.group]}
                title={nameOfBox(texts, box)}
                onPress={() => choose(box.shape.id)}
              />
            ))}
          </Section>
        )}
      </Sheet>
    </>
  );
}
