import { Overlay as BaseOverlay } from '@gluestack-ui/core/overlay/creator';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

/** A layer over the whole app, open for as long as it is rendered. Android's back button and Escape close it. */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  // Sheets and dialogs make room only for a keyboard that opens after them. Their own fields mount a render later.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BaseOverlay isOpen isKeyboardDismissable onRequestClose={onClose}>
      {children}
    </BaseOverlay>
  );
}
