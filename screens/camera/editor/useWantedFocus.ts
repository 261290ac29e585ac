import { type RefObject, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { useStore } from 'zustand';
import { moveFocus } from '@/lib/accessibility';
import type { Editing, Place } from './editing';

/** A ref for the control at `place`, which takes the focus when the editor sends it there. */
export function useWantedFocus<Control extends HostInstance>(
  editing: Editing,
  place: Place,
): RefObject<Control | null> {
  const control = useRef<Control>(null);
  const isWanted = useStore(editing.store, ({ wanted }) => wanted === place);
  useEffect(() => {
    if (!isWanted) return;
    // A field's own `focus` also brings up the keyboard, and scrolls to it.
    if (place === 'text') control.current?.focus();
    else moveFocus(control.current);
    editing.focus(null);
  }, [editing, place, isWanted]);
  return control;
}
