import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED, sizeIn } from '../redaction/testing/arbitraries';
import { coveredShare, halvingSteps } from './geometry';

const gridRect = fc.record({
  x: fc.nat(10),
  y: fc.nat(10),
  width: fc.integer({ min: 1, max: 10 }),
  height: fc.integer({ min: 1, max: 10 }),
});

test('the covered share equals a count of pixels, however the covers overlap', () => {
  const squaresOf = ({ x, y, width, height }) =>
    Array.from({ length: width * height }, (_, i) => `${x + (i % width)},${y + Math.floor(i / width)}`);
  fc.assert(
    fc.property(gridRect, fc.array(gridRect, { maxLength: 6 }), (rect, covers) => {
      const hidden = new Set(covers.flatMap(squaresOf));
      const squares = squaresOf(rect);
      const counted = squares.filter((square) => hidden.has(square)).length / squares.length;
      expect(coveredShare(rect, covers)).toBeCloseTo(counted);
    }),
    SEEDED,
  );
});

test('resizing ends at the wanted size, and no step shrinks by more than half', () => {
  fc.assert(
    fc.property(sizeIn(1, 9000), sizeIn(1, 2000), (from, to) => {
      const steps = halvingSteps(from, to);
      expect(steps.at(-1)).toEqual(to);
      steps.forEach((step, index) => {
        const before = steps[index - 1] ?? from;
        expect(step.width * 2 >= before.width && step.height * 2 >= before.height).toBe(true);
      });
    }),
    SEEDED,
  );
});
