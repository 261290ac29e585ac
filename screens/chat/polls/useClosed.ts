import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE } from '@/constants/limits';
import { useMessenger } from '@/contexts/messenger';

/** Whether the closing time has come by the server's clock. Turns true at that moment. */
export function useClosed(closesAt: number | null): boolean {
  const { clockOffset } = useMessenger();
  const left = useCallback(
    (): number => (closesAt ?? Infinity) - Date.now() - clockOffset.getState(),
    [closesAt, clockOffset],
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function check(): void {
        clearTimeout(timer);
        onChange();
        // Long timers overflow, and stand still while the device sleeps.
        if (closesAt !== null && left() > 0) timer = setTimeout(check, Math.min(left(), MINUTE));
      }
      check();
      const stop = clockOffset.subscribe(check);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [closesAt, clockOffset, left],
  );

  return useSyncExternalStore(subscribe, () => left() <= 0);
}
