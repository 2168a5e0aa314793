import { makeRedirectUri } from 'expo-auth-session';
import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';
import { DEFAULT_API_PORT, SIGN_IN_RETURN_PATH } from '@embroidery/server/contract';

/** Where this bundle came from. Expo's `hostUri` would do only in Expo Go. */
function metroHost(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants!() as { scriptURL: string };
  return new URL(scriptURL).hostname;
}

/** In development the server runs beside Metro. A release build without the setting has no server. */
export function apiAddress(): string | undefined {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__) return undefined;
  return `http://${metroHost()}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

/** Where the sign-in page sends the user back to. */
export function returnAddress(): string {
  // A build has one fixed address, which the server lists. Expo Go has its own.
  return makeRedirectUri({
    native: `${Constants.expoConfig?.scheme}://${SIGN_IN_RETURN_PATH}`,
    path: SIGN_IN_RETURN_PATH,
  });
}
