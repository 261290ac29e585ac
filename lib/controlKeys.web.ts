import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const CHOICES: Role[] = ['radio', 'checkbox', 'switch', 'tab'];
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function neighbour(control: HTMLElement, step: number | undefined): HTMLElement | undefined {
  const group = control.closest('[role="radiogroup"], [role="tablist"]');
  if (!group || !step) return undefined;
  const choices = [...group.querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]')];
  return choices.at((choices.indexOf(control) + step) % choices.length);
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (event.altKey || event.metaKey) return;
  const chosen = event.key === ' ' ? event.currentTarget : neighbour(event.currentTarget, STEPS[event.key]);
  if (!chosen) return;
  event.preventDefault();
  chosen.focus();
  chosen.click();
}

/** react-native-web gives these roles Enter only. They also need Space and, in a group, the arrows. */
export function controlKeys(role: Role, reachedByArrows: boolean): object {
  return CHOICES.includes(role) ? { onKeyDown, ...(reachedByArrows && { tabIndex: -1 }) } : {};
}
