import { memo, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { PlainImage } from '@/components/PlainImage';
import { watchWheel } from '@/lib/deskInput';
import type { Rect } from '@/services/images/geometry';
import { type Pointer, stageGestures } from './gestures';
import type { Zoom } from './zoom';

export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

const SteadyImage = memo(PlainImage);

type PhotoStageProps = {
  zoom: Zoom;
  bytes: Uint8Array;
  label: string;
  pointer: Pointer;
  onShown?(): void;
  onBroken?(): void;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** A photo that can be zoomed and panned. */
export function PhotoStage({
  zoom,
  bytes,
  label,
  pointer,
  onShown,
  onBroken,
  children,
}: PhotoStageProps): ReactNode {
  const surface = useRef<View>(null);
  const frame = useStore(zoom.sight, (sight) => sight.frame);
  const gestures = useMemo(() => stageGestures(zoom, pointer), [zoom, pointer]);

  useEffect(() => {
    if (!surface.current) return;
    return watchWheel(surface.current, {
      pan: (by) => zoom.pan(by),
      scale: (factor, at) => zoom.zoomTo(zoom.level * factor, at),
    });
  }, [zoom]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View ref={surface} style={styles.fill}>
        <GestureDetector gesture={gestures}>
          <View
            testID="stage"
            collapsable={false}
            onLayout={({ nativeEvent }) => zoom.resize(nativeEvent.layout)}
            style={styles.fill}
          >
            <View style={styles.window}>
              <View style={placedAt(frame)}>
                <SteadyImage
                  bytes={bytes}
                  label={label}
                  contentFit="fill"
                  allowDownscaling={false}
                  onLoad={onShown}
                  onError={onBroken}
                />
              </View>
            </View>
            {children}
          </View>
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
