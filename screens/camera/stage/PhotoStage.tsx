import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { PlainImage } from '@/components/PlainImage';
import type { Rect } from '@/services/images/geometry';
import type { Pointer } from './gestures';
import type { Zoom } from './zoom';
import { ZoomSurface } from './ZoomSurface';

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
  const frame = useStore(zoom.sight, (sight) => sight.frame);
  return (
    <ZoomSurface zoom={zoom} pointer={pointer}>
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
    </ZoomSurface>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
