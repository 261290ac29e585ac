import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { SECOND } from '@/constants/limits';
import { moveFocus } from '@/lib/accessibility';
import type { Place } from '@/services/chats/chatWindow';

const LIT_MS = 2 * SECOND;
/** A list mounts a message again whenever it scrolls back in, which must not take the focus again. */
const focused = new WeakSet<Place>();

/** Gives the focus to a message that the list has gone to. True while it should stand out. */
export function usePlace(place: Place | undefined, frame: RefObject<View | null>): boolean {
  const [faded, setFaded] = useState<Place>();
  useEffect(() => {
    if (!place || place.reason === 'missed') return;
    if (!focused.has(place)) moveFocus(frame.current);
    focused.add(place);
    if (place.reason !== 'asked') return;
    const timer = setTimeout(() => setFaded(place), LIT_MS);
    return () => clearTimeout(timer);
  }, [place, frame]);
  return place?.reason === 'asked' && place !== faded;
}
