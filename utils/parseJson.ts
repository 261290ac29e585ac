import type { z } from 'zod';
import { orNull } from './orNull';

export function parseJson<Schema extends z.ZodType>(schema: Schema, text: string): z.output<Schema> | null {
  return orNull(() => schema.parse(JSON.parse(text)));
}
