import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Image, Rect as SvgRect, Text as SvgText } from 'react-native-svg';
import { cssColour } from '@/services/images/colours';
import type { Rect, Size } from '@/services/images/geometry';
import type { Paint } from '@/services/images/ports';
import { cellImageUri } from '@/services/redaction/cellImage';
import { cellRects } from '@/services/redaction/paintList';

function PaintedBox({ paint }: { paint: Paint }): ReactElement {
  return (
    <G>
      {/* Images load late, so the box is opaque without the one that smooths it. */}
      {cellRects(paint).map((cell, index) => (
        <SvgRect key={index} {...cell} fill={cssColour(paint.cells[index]!)} />
      ))}
      {paint.cells.length > 1 && (
        <Image {...paint.rect} href={cellImageUri(paint)} preserveAspectRatio="none" />
      )}
      {paint.lines.map(({ text, x, y, fontSize, colour }, index) => (
        <SvgText
          key={index}
          {...{ x, y, fontSize }}
          fill={cssColour(colour)}
          fontFamily="sans-serif"
          fontWeight="bold"
          textAnchor="middle"
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
}

/** A drag makes a new list for each frame, in which one paint differs. */
const SteadyBox = memo(PaintedBox, (a, b) => JSON.stringify(a.paint) === JSON.stringify(b.paint));

type Props = {
  paints: Paint[];
  /** The photo's size in pixels. */
  photo: Size;
  /** Where the photo lies in the parent view, which this layer fills. */
  frame: Rect;
};

/** Draws a paint list over a photo. It takes no touches, and screen readers skip it. */
export function PaintLayer({ paints, photo, frame }: Props): ReactElement {
  const scale = `${frame.width / photo.width} ${frame.height / photo.height}`;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${frame.x} ${frame.y}) scale(${scale})`}>
          {paints.map((paint) => (
            <SteadyBox key={paint.id} paint={paint} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
