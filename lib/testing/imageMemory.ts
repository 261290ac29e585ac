import { MEGABYTE } from '@/constants/limits';
import { areaOf, type Size } from '@/services/images/geometry';

// What a device lends to decoded pictures, at four bytes a pixel. No maker states a figure for it: this one is
// less than one picture at the largest size that the app accepts.

const BUDGET = 256 * MEGABYTE;

export const memory = { budget: BUDGET, held: new Map<object, number>() };
export const resetMemory = () => void (memory.budget = BUDGET);

export function hold(picture: object, size: Size) {
  const inUse = [...memory.held.values()].reduce((sum, bytes) => sum + bytes, 0);
  if (inUse + areaOf(size) * 4 > memory.budget) throw new Error('Out of memory');
  memory.held.set(picture, areaOf(size) * 4);
}

export const free = (picture: object) => void memory.held.delete(picture);

/** Tiny ones, such as a blur's grid, may be left to the garbage collector. */
export const heldPictures = () => [...memory.held.values()].filter((bytes) => bytes > 16 * 16 * 4).length;
