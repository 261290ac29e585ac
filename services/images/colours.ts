import type { Colour } from './ports';

export type Channels = [red: number, green: number, blue: number];

export const channelsOf = (colour: Colour): Channels => [colour >> 16, (colour >> 8) & 0xff, colour & 0xff];

export const colourOf = ([red, green, blue]: Channels): Colour => (red << 16) | (green << 8) | blue;

export const cssColour = (colour: Colour): string => `#${colour.toString(16).padStart(6, '0')}`;

/** Whether each pixel is within `tolerance` of the colour that `expected` gives for its index. */
export function matchesColours(
  rgba: ArrayLike<number>,
  count: number,
  expected: (index: number) => Colour,
  tolerance: number,
): boolean {
  for (let index = 0; index < count; index++) {
    const near = channelsOf(expected(index)).every(
      (value, channel) => Math.abs((rgba[index * 4 + channel] ?? NaN) - value) <= tolerance,
    );
    if (!near) return false;
  }
  return true;
}
