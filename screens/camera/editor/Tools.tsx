import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, SwitchRow, Text } from '@/components/design-system';
import { BareInput, SegmentedControl } from '@/components/form';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import { themedStyles, useTheme } from '@/contexts/theme';
import { describeShapes, LABEL_LENGTH, type Shape } from '@/services/redaction/edits';
import { SHAPE_ICONS } from './BoxList';
import { BoxPad, PanPad } from './BoxPad';
import type { Editing } from './editing';
import { useWantedFocus } from './useWantedFocus';

const MODES = ['blur', 'cover', 'text'] as const;

function Wording({ editing, shape }: { editing: Editing; shape: Shape }): ReactNode {
  const styles = useStyles();
  const { textField } = useTexts().photoEditor;
  const field = useWantedFocus<TextInput>(editing, 'text');
  return (
    <BareInput
      ref={field}
      label={textField}
      placeholder={textField}
      value={shape.text}
      onChangeText={(text) => editing.write(shape.id, text)}
      maxLength={LABEL_LENGTH}
      enterKeyHint="done"
      autoComplete="off"
      style={styles.field}
    />
  );
}

type ToolsProps = {
  editing: Editing;
  /** Something that the person should see has been laid out in the scrolling tools. */
  onNews(event: LayoutChangeEvent): void;
};

/** The current mode's tools, and no others. */
export function Tools({ editing, onNews }: ToolsProps): ReactNode {
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const texts = useTexts().photoEditor;
  const mode = useStore(editing.store, (state) => state.mode);
  const edits = useStore(editing.store, ({ history }) => history.present);
  const selectedId = useStore(editing.store, (state) => state.selectedId);
  const searching = useStore(editing.store, (state) => state.searching);
  const report = useStore(editing.store, (state) => state.report);
  const zoomed = useStore(editing.zoom.sight, ({ viewport }) => viewport.zoom > 1);
  const addButton = useWantedFocus<View>(editing, 'addBox');
  const box = describeShapes(edits).find(({ shape }) => shape.id === selectedId);
  // With large text it fills the tools' room, so the buttons come first.
  const tip = (
    <Text variant="caption" color="textSoft" centered={!largeText}>
      {texts.tips[mode]}
    </Text>
  );

  return (
    <>
      <SegmentedControl
        label={texts.mode}
        options={MODES.map((value) => ({ value, icon: SHAPE_ICONS[value], label: texts.modes[value] }))}
        value={mode}
        onChange={(chosen) => editing.setMode(chosen)}
      />
      {!largeText && tip}
      <View style={styles.row}>
        {mode === 'blur' && (
          <Button
            label={texts.findFaces}
            kind="quiet"
            icon={SHAPE_ICONS.face}
            busy={searching}
            onPress={() => editing.findFaces()}
            style={[styles.tool, styles.tinted]}
          />
        )}
        {box?.shape.kind === 'text' && <Wording editing={editing} shape={box.shape} />}
        <Button
          ref={addButton}
          label={texts.addBox}
          kind="secondary"
          icon={Plus}
          onPress={() => editing.addAt()}
          style={styles.tool}
        />
      </View>
      {largeText && tip}
      {box && (
        <View key={box.shape.id} onLayout={mode === 'text' ? undefined : onNews}>
          <BoxPad editing={editing} box={box} />
        </View>
      )}
      {!box && zoomed && <PanPad zoom={editing.zoom} />}
      {!box && report && (mode === 'blur' || report.tone === 'danger') && (
        <View onLayout={onNews} style={[styles.report, { backgroundColor: colors[`${report.tone}Tint`] }]}>
          <Text variant="caption">{report.text}</Text>
        </View>
      )}
      {!box && mode === 'blur' && (
        <SwitchRow
          title={texts.blurAll}
          value={edits.blurAll}
          onChange={(on) => editing.setBlurAll(on)}
          style={styles.whole}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  row: {
    flexDirection: largeText ? 'column' : 'row',
    flexWrap: largeText ? 'nowrap' : 'wrap',
    gap: SPACE.sm,
  },
  tool: { flexGrow: 1, minHeight: SIZE.control, paddingHorizontal: SPACE.sm },
  tinted: { backgroundColor: colors.linkTint, borderWidth: 1, borderColor: colors.link },
  field: {
    ...(!largeText && { flexGrow: 5, flexBasis: 160 }),
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  report: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
  whole: {
    minHeight: SIZE.target,
    paddingVertical: 0,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
}));
