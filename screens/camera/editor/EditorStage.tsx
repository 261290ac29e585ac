import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PaintLayer } from '@/components/PaintLayer';
import { useTexts } from '@/contexts/appearance';
import { intersect, type Rect, type Size, wholeOf } from '@/services/images/geometry';
import type { ColourTable } from '@/services/redaction/colourTable';
import { describeShapes } from '@/services/redaction/edits';
import { paintList } from '@/services/redaction/paintList';
import { toStage, touchTarget } from '@/services/redaction/viewport';
import { clamp } from '@/utils/clamp';
import { PhotoStage } from '../stage/PhotoStage';
import { nameOfBox } from '../wording';
import { BoxTarget } from './BoxTarget';
import type { Editing } from './editing';
import { Outlines } from './Outlines';
import { Pointing } from './pointing';

type Props = { editing: Editing; colours: ColourTable };

function Painted({ editing, colours }: Props): ReactNode {
  const edits = useStore(editing.store, ({ preview, history }) => preview ?? history.present);
  const selectedId = useStore(editing.store, (state) => state.selectedId);
  const frame = useStore(editing.zoom.sight, (sight) => sight.frame);
  const paints = useMemo(() => paintList(edits, editing.size, colours), [edits, editing, colours]);
  return (
    <>
      <PaintLayer paints={paints} photo={editing.size} frame={frame} />
      <Outlines shapes={edits.shapes} selectedId={selectedId} frame={frame} />
    </>
  );
}

/** A whole thumb's target on the stage, for whatever part of the box is in view. */
function targetFor(rect: Rect, stage: Size): Rect | null {
  const seen = intersect(rect, wholeOf(stage));
  if (!seen) return null;
  const { x, y, width, height } = touchTarget(seen);
  return { x: clamp(x, 0, stage.width - width), y: clamp(y, 0, stage.height - height), width, height };
}

function Targets({ editing, pointing }: { editing: Editing; pointing: Pointing }): ReactNode {
  const texts = useTexts();
  const edits = useStore(editing.store, ({ history }) => history.present);
  const selectedId = useStore(editing.store, (state) => state.selectedId);
  const { frame, stage } = useStore(editing.zoom.sight);
  const targets = describeShapes(edits).flatMap((description) => {
    const { id, box } = description.shape;
    const rect = targetFor(toStage(frame, box), stage);
    const label = nameOfBox(texts, description);
    return rect ? (
      <BoxTarget key={id} {...{ editing, pointing, id, label, ...rect }} selected={id === selectedId} />
    ) : (
      []
    );
  });
  if (targets.length === 0) return null;
  return (
    <View role="list" aria-label={texts.photoEditor.boxes} style={styles.layer}>
      {targets}
    </View>
  );
}

export function EditorStage({ editing, colours }: Props): ReactNode {
  const { picture } = useTexts().photoEditor;
  const pointing = useMemo(() => new Pointing(editing), [editing]);
  return (
    <PhotoStage zoom={editing.zoom} bytes={editing.bytes} label={picture} pointer={pointing}>
      <Painted editing={editing} colours={colours} />
      <Targets editing={editing} pointing={pointing} />
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'box-none' },
});
