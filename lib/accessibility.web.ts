import { SECOND } from '@/constants/limits';
import type { FocusTarget } from './accessibility';

const KEEP_ANNOUNCEMENT_MS = 10 * SECOND;
const liveRegion = document.getElementById('announcements');

export function announce(text: string): void {
  // A new node each time, so that the same words twice are said twice.
  const line = Object.assign(document.createElement('p'), { textContent: text });
  liveRegion?.append(line);
  setTimeout(() => line.remove(), KEEP_ANNOUNCEMENT_MS);
}

export function moveFocus(target: FocusTarget): void {
  if (!(target instanceof HTMLElement)) return;
  if (target.tabIndex < 0) target.tabIndex = -1;
  // react-native-web replaces a view's own `focus` with one that takes no options.
  HTMLElement.prototype.focus.call(target, { preventScroll: true });
}

export function rescueFocus(target: FocusTarget): void {
  const focused = document.activeElement;
  if (focused === document.body || !focused?.getClientRects().length) moveFocus(target);
}

export function notePress(): void {}

export function focusedControl(): FocusTarget {
  return document.activeElement as unknown as FocusTarget;
}
