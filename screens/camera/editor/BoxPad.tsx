import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Trash from 'lucide-react-native/icons/trash';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type IconShape, Text } from '@/components/design-system';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useLayout } from '@/contexts/theme';
import type { ShapeDescription } from '@/services/redaction/edits';
import type { Zoom } from '../stage/zoom';
import { nameOfBox } from '../wording';
import { DIRECTIONS } from './adjustments';
import type { Editing } from './editing';

const ARROWS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };
const SIZES = { smaller: Minimize2, larger: Maximize2, narrower: FoldHorizontal, wider: UnfoldHorizontal };
/** On a narrower phone, the eight keys fit on one line only without margins. */
const SNUG_BELOW = 380;
/** Of the stage. */
const PAN_STEP = 0.4;

type KeysProps<Name extends string> = {
  icons: Record<Name, IconShape>;
  labels: Record<NoInfer<Name>, string>;
  onPress(name: Name): void;
};

function Keys<Name extends string>({ icons, labels, onPress }: KeysProps<Name>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {(Object.keys(icons) as Name[]).map((name) => (
        <IconButton
          key={name}
          label={labels[name]}
          icon={icons[name]}
          color="text"
          onPress={() => onPress(name)}
          style={styles.key}
        />
      ))}
    </View>
  );
}

/** Moves, resizes and removes the selected box by single taps. */
export function BoxPad({ editing, box }: { editing: Editing; box: ShapeDescription }): ReactNode {
  const styles = useStyles();
  const texts = useTexts();
  const { adjust, remove, deselect } = texts.photoEditor;
  const { width, largeText } = useLayout();
  const { id } = box.shape;
  return (
    <View role="group" aria-label={nameOfBox(texts, box)} style={styles.pad}>
      <View style={styles.heading}>
        <Text variant="detail" strong style={styles.name}>
          {nameOfBox(texts, box)}
        </Text>
        <IconButton label={remove} icon={Trash} color="danger" onPress={() => editing.remove(id)} />
        <IconButton label={deselect} icon={Check} kind="tinted" onPress={() => editing.deselect()} />
      </View>
      <View style={[styles.rows, width < SNUG_BELOW && !largeText && styles.snug]}>
        <Keys icons={ARROWS} labels={adjust} onPress={(name) => editing.adjust(id, name)} />
        <Keys icons={SIZES} labels={adjust} onPress={(name) => editing.adjust(id, name)} />
      </View>
    </View>
  );
}

/** Pans a zoomed photo by single taps. */
export function PanPad({ zoom }: { zoom: Zoom }): ReactNode {
  const { look } = useTexts().photoEditor;
  function pan(direction: keyof typeof ARROWS): void {
    const { x, y } = DIRECTIONS[direction];
    const { width, height } = zoom.layout.stage;
    zoom.pan({ x: -x * width * PAN_STEP, y: -y * height * PAN_STEP });
  }
  return <Keys icons={ARROWS} labels={look} onPress={pan} />;
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  pad: { gap: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  name: { flexGrow: 1, flexBasis: largeText ? '100%' : 0, paddingStart: SPACE.xs },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  snug: { columnGap: 0, marginHorizontal: -SPACE.sm },
  keys: { flexGrow: 1, flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.inset },
  key: { flexGrow: 1, borderRadius: RADIUS.control },
}));
