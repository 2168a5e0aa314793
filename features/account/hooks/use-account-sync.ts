import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/services/network';
import { sessions } from '../stores/sessions';
import { wallets } from '../stores/wallets';
import { retryFailedSync, syncInBackground } from '../sync-account';

const RETRY_MS = 30_000;

/** Reads the saved account, then keeps it in step with the server. Says whether it has been read. */
export function useAccountSync(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([sessions.load(), wallets.load()]).then(() => {
      setIsLoaded(true);
      syncInBackground();
    });
    const stopWatchingNetwork = onReconnect(syncInBackground);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && syncInBackground());
    const retries = setInterval(retryFailedSync, RETRY_MS);
    return () => {
      stopWatchingNetwork();
      foreground.remove();
      clearInterval(retries);
    };
  }, []);

  return isLoaded;
}
