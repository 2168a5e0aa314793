import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from './use-palette';

/** What every sheet has in common. */
export function useSheetStyles(): Partial<BottomSheetProps> {
  const palette = usePalette();
  return {
    backgroundStyle: { backgroundColor: palette.sheet, borderRadius: 20 },
    handleIndicatorStyle: { backgroundColor: palette.faint, width: 40 },
    topInset: useSafeAreaInsets().top,
    enableDynamicSizing: false,
    keyboardBlurBehavior: 'restore',
    // Otherwise iOS reads the whole sheet as one element, and its controls cannot be reached.
    accessible: false,
  };
}
