import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLayers } from '@/components/design-system/Modal';
import { attempt } from '@/contexts/useAction';
import { useForeground } from '@/contexts/useForeground';
import type { ChatWindow } from '@/services/chats/chatWindow';
import type { ChatRow } from '@/services/chats/views';
import type { Sight } from './listProps';

/** More history loads when the screen is this few lines from an end. */
const LOOK_AHEAD = 12;

type Reading = { atEnd: boolean; onSight(sight: Sight): void };

/** Turns what is on the screen into read receipts and loads of history. `rows` are the ones being shown. */
export function useReading(window: ChatWindow, rows: ChatRow[]): Reading {
  const [foreground, focused] = [useForeground(), useIsFocused()];
  const covered = useLayers((layers) => layers.length > 0);
  const watching = foreground && focused && !covered;
  const [atEnd, setAtEnd] = useState(true);
  const latest = useRef<Sight>(null);
  const loading = useRef(false);

  const onSight = useCallback(
    (sight: Sight): void => {
      const { lines, first, last } = sight;
      latest.current = sight;
      setAtEnd(sight.atEnd);
      window.noteReader({ atEnd: sight.atEnd, watching });
      const seen = lines.slice(0, last + 1).findLast(({ index }) => index !== null)?.index;
      if (watching && typeof seen === 'number') window.markSeen(seen);

      const now = window.store.getState();
      if (loading.current || now.rows !== rows) return;
      const older = now.hasOlder && first < LOOK_AHEAD;
      if (!older && !(now.hasNewer && last >= lines.length - LOOK_AHEAD)) return;
      loading.current = true;
      attempt((older ? window.loadOlder() : window.loadNewer()).finally(() => (loading.current = false)));
    },
    [window, rows, watching],
  );

  useEffect(() => {
    if (latest.current) onSight(latest.current);
  }, [onSight]);

  return { atEnd, onSight };
}
