import { Overlay as BaseOverlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** Lowest first. */
const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** `aria-modal` holds only a browser's screen reader, so a phone's is kept out of whatever is covered. */
function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      // Flattened away while uncovered, it would remount every native view in it each time a dialog opens.
      collapsable={false}
      pointerEvents="box-none"
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

/** Holds the screens, and the overlays above them. Whatever follows it in the tree, such as a toast, is above both. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenOverlays(({ ids }) => ids.length > 0);
  return (
    <View className="z-0 flex-1">
      <OverlayProvider>
        <Layer isCovered={isCovered}>{children}</Layer>
      </OverlayProvider>
    </View>
  );
}

/** A layer over the whole app, open for as long as it is rendered. Android's back button and Escape close it. */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  const id = useId();
  const isCovered = useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    // Sheets and dialogs make room only for a keyboard that opens after them. Their own fields mount a render later.
    Keyboard.dismiss();
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return (
    <BaseOverlay isOpen isKeyboardDismissable onRequestClose={onClose}>
      <Layer isCovered={isCovered}>{children}</Layer>
    </BaseOverlay>
  );
}
