import type { Edits } from './edits';

const MAX_STEPS = 200;

export type History = { past: Edits[]; present: Edits; future: Edits[]; gesture?: string };

export const startHistory = (present: Edits): History => ({ past: [], present, future: [] });

/** Changes in a row under one `gesture`, such as a drag's frames or typed letters, undo as one step. */
export function record(history: History, edits: Edits, gesture?: string): History {
  if (edits === history.present) return history;
  const continues = gesture !== undefined && gesture === history.gesture;
  const past = continues ? history.past : [...history.past, history.present].slice(-MAX_STEPS);
  return { past, present: edits, future: [], gesture };
}

export function undo(history: History): History {
  const previous = history.past.at(-1);
  if (!previous) return history;
  return { past: history.past.slice(0, -1), present: previous, future: [history.present, ...history.future] };
}

export function redo(history: History): History {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...history.past, history.present], present: next, future };
}
