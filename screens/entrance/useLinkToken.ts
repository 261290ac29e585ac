import { useLocalSearchParams } from 'expo-router';

/** What follows the `#` of the link that opened this screen, less any full stop or bracket copied with it. */
export function useLinkToken(): string | undefined {
  return /^[\w-]+/.exec(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '')?.[0];
}
