import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Rejects on a device without a vibration motor, where silence is the right outcome.
  selectionAsync().catch(() => undefined);
}
