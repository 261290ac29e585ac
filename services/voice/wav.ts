import { clamp } from '@/utils/clamp';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** One channel of samples from -1 to 1, as a 16-bit PCM WAV file. */
export function wavOf(samples: Float32Array, sampleRate: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  const view = new DataView(bytes.buffer);
  const tag = (offset: number, text: string): void => bytes.set(new TextEncoder().encode(text), offset);

  tag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  tag(8, 'WAVEfmt ');
  // The format chunk: its length, PCM, one channel, samples and bytes a second, bytes and bits a sample.
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  tag(36, 'data');
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
  samples.forEach((sample, index) =>
    view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, clamp(sample, -1, 1) * 0x7fff, true),
  );
  return bytes;
}
