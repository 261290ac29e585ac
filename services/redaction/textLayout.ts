import { centreOf, type Rect } from '../images/geometry';
import type { Colour, TextLine } from '../images/ports';

const LINE_HEIGHT = 1.25;
/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.35;
const PADDING = 0.1;
const SHRINK_STEP = 0.94;

// Widths in ems of a bold sans-serif, on the generous side. Measuring would differ from device to device.
const WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f\u200d]|\ufe0f/, 0],
  [/[ .,:;!'|ijlI]/, 0.36],
  [/[frt()-]/, 0.5],
  [/[mwMW@%]/, 1.1],
  [/[A-Z\u00c0-\u00de\u0400-\u04ff]/, 0.82],
  [/[ -\u1fff]/, 0.7],
];
const WIDE = 1.25;

function widthOf(text: string): number {
  return Array.from(text).reduce(
    (sum, character) => sum + (WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE),
    0,
  );
}

type Run = { text: string; width: number };

function wrap(words: Run[], ems: number): Run[] {
  const lines: Run[] = [];
  for (const word of words) {
    const last = lines.at(-1);
    const width = (last?.width ?? Infinity) + widthOf(' ') + word.width;
    if (last && width <= ems) lines[lines.length - 1] = { text: `${last.text} ${word.text}`, width };
    else lines.push(word);
  }
  return lines;
}

/** The text at the largest size that fits the rectangle, centred, and broken only between words. */
export function layOutText(text: string, rect: Rect, colour: Colour): TextLine[] {
  const paragraphs = text
    .split('\n')
    .map((line) => (line.match(/\S+/g) ?? []).map((word) => ({ text: word, width: widthOf(word) })));
  const padding = PADDING * Math.min(rect.width, rect.height);
  const maxWidth = rect.width - 2 * padding;
  const maxHeight = rect.height - 2 * padding;
  const { x, y: middle } = centreOf(rect);

  for (let fontSize = maxHeight / LINE_HEIGHT; fontSize > 0; fontSize *= SHRINK_STEP) {
    const ems = maxWidth / fontSize;
    const lines = paragraphs.flatMap((words) => wrap(words, ems));
    const step = fontSize * LINE_HEIGHT;
    if (lines.length * step > maxHeight || lines.some((line) => line.width > ems)) continue;
    return lines.map((line, index) => {
      const y = middle + (index - (lines.length - 1) / 2) * step + BASELINE * fontSize;
      return { text: line.text, x, y, fontSize, maxWidth, colour };
    });
  }
  return [];
}
