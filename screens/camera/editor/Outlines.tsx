import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';
import { centredOn, inflate, type Rect } from '@/services/images/geometry';
import { cornerOf, CORNERS } from '@/services/redaction/boxes';
import type { Shape } from '@/services/redaction/edits';
import { toStage } from '@/services/redaction/viewport';
import { placedAt } from '../stage/PhotoStage';
import { handleFrame } from './adjustments';

const HANDLE = { width: 18, height: 18 };

/** Black beside white, so that one of the two shows on any photo. */
const Outline = memo(function Outline({ selected, ...rect }: Rect & { selected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[placedAt(inflate(rect, 1)), styles.dark]}>
        <View style={[styles.light, selected && styles.bold]} />
      </View>
      {selected &&
        CORNERS.map((corner) => (
          <View
            key={corner}
            style={[placedAt(centredOn(cornerOf(handleFrame(rect), corner), HANDLE)), styles.handle]}
          >
            <View style={styles.knob} />
          </View>
        ))}
    </>
  );
});

type OutlinesProps = { shapes: Shape[]; selectedId: number | null; frame: Rect };

export function Outlines({ shapes, selectedId, frame }: OutlinesProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      {shapes.map(({ id, box }) => (
        <Outline key={id} selected={id === selectedId} {...toStage(frame, box)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  dark: { borderWidth: 1, borderRadius: 3, borderColor: colors.stage },
  light: { flex: 1, borderWidth: 1, borderRadius: 2, borderColor: colors.onStage },
  bold: { borderWidth: 3 },
  handle: { zIndex: 1, padding: 1, borderRadius: RADIUS.round, backgroundColor: colors.stage },
  knob: {
    flex: 1,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    borderColor: colors.onStage,
    backgroundColor: colors.fillEnd,
  },
}));
