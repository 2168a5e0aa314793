import { selectionAsync } from 'expo-haptics';

/** The lightest tap. A device that cannot vibrate stays still. */
export function hapticTick(): void {
  selectionAsync().catch(() => undefined);
}
