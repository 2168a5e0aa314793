import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';

export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  return (
    <MotiView from={{ opacity: 0 }} animate={{ opacity: 1 }} transition={{ type: 'timing', duration: 250 }}>
      {children}
    </MotiView>
  );
}
