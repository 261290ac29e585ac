import { DAY, HOUR } from '@/constants/limits';
import type { Texts } from '@/constants/translations';
import { FileProblem } from '@/services/files/sealedFiles';
import { ImageError } from '@/services/images/errors';
import { countShapes, type Edits, type ShapeDescription } from '@/services/redaction/edits';

/** "Face 2 of 5, top left, blurred". */
export function nameOfBox(
  { photoEditor }: Texts,
  { shape, group, number, of, region }: ShapeDescription,
): string {
  const { numbered, groups, regions, effects } = photoEditor;
  return `${numbered(groups[group], number, of)}, ${regions[region]}, ${shape.text.trim() || effects[shape.kind]}`;
}

/** "3 faces blurred, 1 area covered". Empty if nothing is hidden. */
export function whatIsHidden({ camera }: Texts, edits: Edits): string {
  const { hidden, wholeBlurred } = camera.share;
  const counts = countShapes(edits);
  const groups = edits.blurAll ? (['cover', 'text'] as const) : (['face', 'blur', 'cover', 'text'] as const);
  const parts = groups.filter((group) => counts[group] > 0).map((group) => hidden[group](counts[group]));
  return [...(edits.blurAll ? [wholeBlurred] : []), ...parts].join(', ');
}

export function timeLeft({ camera }: Texts, expiresAt: number, now = Date.now()): string {
  const left = expiresAt - now;
  return left > DAY - HOUR
    ? camera.vault.daysLeft(Math.round(left / DAY))
    : camera.vault.hoursLeft(Math.floor(left / HOUR));
}

export function reasonFor({ camera }: Texts, error: unknown): string {
  if (error instanceof ImageError) return camera.problems[error.reason];
  if (error instanceof FileProblem)
    return camera.problems[error.reason === 'tooLarge' ? 'tooLarge' : 'unreadable'];
  return camera.problems.failed;
}
