import { Appearance } from 'react-native';

/** Makes the keyboard and the system's own sheets follow the app's theme. */
export function applySystemScheme(choice: 'light' | 'dark' | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
