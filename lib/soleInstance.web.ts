import { IS_WATCH } from './variant';

/** Takes over from any older tab, and calls `onReplaced` when a newer one does the same. */
export function becomeSoleInstance(onReplaced: () => void): Promise<void> {
  return new Promise((resolve) => {
    const holdForGood = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(IS_WATCH ? 'watch' : 'app', { steal: true }, holdForGood).catch(onReplaced);
  });
}

/** Browsers offer locks and cryptography only over HTTPS and on localhost. */
export const IS_SECURE_CONTEXT = isSecureContext;

export function restartApp(): void {
  location.reload();
}
