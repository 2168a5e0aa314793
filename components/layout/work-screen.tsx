import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';
import { useSheetStyles } from '@/hooks/use-sheet-styles';
import { Header, type HeaderProps } from './header';
import { SafePage } from './safe-page';

interface Props extends HeaderProps {
  /** Fills the room that the resting sheet leaves. */
  canvas: ReactNode;
  /** The controls. */
  children: ReactNode;
  /** The one primary action. */
  footer: ReactNode;
  /** How much of the sheet shows at rest. */
  restingHeightPx?: number;
  /** Told how much of the canvas's height the sheet leaves in view, each time it comes to rest. */
  onSheetMove?: (roomPx: number) => void;
}

const SHEET_CORNER_PX = 16;

function SheetLayout({ canvas, children, footer, restingHeightPx = 200, onSheetMove }: Props): ReactElement {
  const snapPoints = useMemo(() => [restingHeightPx, '58%', '100%'], [restingHeightPx]);
  return (
    <>
      <View className="flex-1 overflow-hidden bg-card">
        <View className="flex-1" style={{ marginBottom: restingHeightPx - SHEET_CORNER_PX }}>
          {canvas}
        </View>
        <BottomSheet
          {...useSheetStyles()}
          topInset={0}
          snapPoints={snapPoints}
          animateOnMount={false}
          onChange={(_, topPx) => onSheetMove?.(topPx)}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-5 px-5 pb-6 pt-1">{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View className="gap-2 border-t border-line bg-sheet px-5 py-3">{footer}</View>
    </>
  );
}

function PanelLayout({ canvas, children, footer }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
      <View className="flex-1 overflow-hidden bg-card">{canvas}</View>
      <View className="w-[360px] bg-sheet">
        <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
          <View className="gap-5 p-5">{children}</View>
        </ScrollView>
        <View className="gap-2 border-t border-line px-5 py-3">{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A picture that fills the screen, with its controls in a sheet or, on a wide screen, a side panel. */
export function WorkScreen(props: Props): ReactElement {
  const Layout = useIsWide() ? PanelLayout : SheetLayout;
  return (
    <SafePage>
      <Header title={props.title} subtitle={props.subtitle} headerActions={props.headerActions} />
      <Layout {...props} />
    </SafePage>
  );
}
