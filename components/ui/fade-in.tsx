import type { ReactElement, ReactNode } from 'react';
import { MotionView } from './motion-view';

export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  return (
    <MotionView from={{ opacity: 0 }} animate={{ opacity: 1 }} transition={{ type: 'timing', duration: 250 }}>
      {children}
    </MotionView>
  );
}
