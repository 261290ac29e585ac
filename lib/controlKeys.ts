import type { Role } from 'react-native';

/** Props that give a control the keys that its role promises. A phone's system provides them. */
export function controlKeys(_role: Role, _reachedByArrows: boolean): object {
  return {};
}
