import * as sodium from 'react-native-libsodium';
import type { Sodium } from '@/utils/cipher';

export async function loadSodium(): Promise<Sodium> {
  await sodium.ready;
  return sodium;
}
