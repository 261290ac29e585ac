import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { coveredShare } from '@/services/images/geometry';
import { PaintLayer } from './PaintLayer';

const PHOTO = { width: 400, height: 300 };
const BLUR = {
  id: '1',
  rect: { x: 10, y: 20, width: 101, height: 53 },
  columns: 2,
  rows: 1,
  cells: [0x112233, 0x0000ff],
  lines: [],
};

const layer = (paint) => <PaintLayer paints={[paint]} photo={PHOTO} frame={{ x: 0, y: 0, ...PHOTO }} />;
const cells = () => screen.UNSAFE_getAllByType(Rect).map(({ props }) => props);

test('a blur is opaque before its smoothing image has loaded, and follows a drag', () => {
  render(layer(BLUR));
  expect(cells().map(({ fill }) => fill)).toEqual(['#112233', '#0000ff']);
  expect(coveredShare(BLUR.rect, cells())).toBe(1);

  const rect = { ...BLUR.rect, x: 200 };
  screen.rerender(layer({ ...BLUR, rect }));
  expect(coveredShare(rect, cells())).toBe(1);
});
