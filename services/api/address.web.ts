import { DEFAULT_API_PORT } from '@embroidery/server/contract';

/** The server runs beside the page unless the build, or `api-address` in local storage, says otherwise. */
export function apiAddress(): string | undefined {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  const chosen = localStorage.getItem('api-address') ?? process.env.EXPO_PUBLIC_API_URL;
  return chosen || `http://${location.hostname}:${port}`;
}

/** The app's one page, since a static host serves no other path. */
export function returnAddress(): string {
  return location.origin + location.pathname;
}
