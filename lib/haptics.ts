import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Marks a main action. */
export function lightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
