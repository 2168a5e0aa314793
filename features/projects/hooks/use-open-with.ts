import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { watchIncomingFiles } from '@/services/incoming-files';

/** Opens what other apps send with "Open with", over whatever the user is working on. */
export function useOpenWith(): void {
  const navigation = useAppNavigation();
  useEffect(
    () => watchIncomingFiles((url) => navigation.push('Start', { resume: 'file', incomingUrl: url })),
    [navigation],
  );
}
