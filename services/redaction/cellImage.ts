import { channelsOf } from '../images/colours';
import type { Paint } from '../images/ports';

const HEADER_BYTES = 54;

/** The paint's cells as a BMP of one pixel each, for the screen to stretch smoothly. */
export function cellImageUri({ columns, rows, cells }: Paint): string {
  const stride = Math.ceil((columns * 3) / 4) * 4;
  const bytes = new Uint8Array(HEADER_BYTES + stride * rows);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // The length of the rest of the header
  header.setInt32(18, columns, true);
  header.setInt32(22, rows, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits a pixel

  cells.forEach((cell, index) => {
    const rowFromBottom = rows - 1 - Math.floor(index / columns);
    bytes.set(channelsOf(cell).reverse(), HEADER_BYTES + rowFromBottom * stride + (index % columns) * 3);
  });
  return `data:image/bmp;base64,${btoa(String.fromCharCode(...bytes))}`;
}
