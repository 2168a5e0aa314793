import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from './use-app-navigation';

/** Tidies up when the user goes back from this screen, unless a guard keeps them on it. A failure changes nothing. */
export function useGoingBack(tidyUp: () => Promise<unknown> | undefined): void {
  const navigation = useAppNavigation();
  const leave = useEffectEvent(tidyUp);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!['GO_BACK', 'POP'].includes(event.data.action.type)) return;
        // The guard that asks first hears the same event, so its answer is known a moment later.
        void Promise.resolve().then(() => event.defaultPrevented || leave()?.catch(() => undefined));
      }),
    [navigation],
  );
}
