import loadLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';
import { ImageError } from '@/services/images/errors';
import { checkPixelCount } from '@/services/images/header';
import type { Pixels } from '@/services/images/ports';
import { answerQuestions } from './workerCalls';

answerQuestions('unreadable', async (bytes: Uint8Array): Promise<Pixels> => {
  const { HeifDecoder } = await loadLibheif();
  const pictures = new HeifDecoder().decode(bytes);
  const picture = pictures.find((candidate) => candidate.is_primary()) ?? pictures[0];
  if (!picture) throw new ImageError('unreadable');

  const size = { width: picture.get_width(), height: picture.get_height() };
  checkPixelCount(size);
  const blank = { ...size, data: new Uint8ClampedArray(size.width * size.height * 4) };
  const pixels = await new Promise<Pixels | null>((resolve) => picture.display(blank, resolve));
  if (!pixels) throw new ImageError('unreadable');
  return pixels;
});
