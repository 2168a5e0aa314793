import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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
  /** Takes no touch, while something is being done with what it shows. */
  isLocked?: boolean;
  /** When it changes, the controls are others: the sheet goes back to rest and to its top. */
  contentKey?: string;
}

const SHEET_CORNER_PX = 16;
const RAISED_SHARE = 0.62;
/** What the keyboard may not lift the sheet over. */
const LEAST_ROOM_PX = 130;
const AT_REST_AFTER_MS = 80;

function useReportRoom(report: Props['onSheetMove']): (roomPx: number) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useCallback(
    (roomPx) => {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => report?.(roomPx), AT_REST_AFTER_MS);
    },
    [report],
  );
}

function Controls({
  isLocked,
  className,
  children,
}: Pick<Props, 'isLocked' | 'children'> & { className: string }): ReactElement {
  return (
    <View
      aria-disabled={isLocked}
      pointerEvents={isLocked ? 'none' : 'auto'}
      className={`gap-5 ${className} ${isLocked ? 'opacity-40' : 'opacity-100'}`}
    >
      {children}
    </View>
  );
}

function SheetLayout({
  canvas,
  children,
  footer,
  restingHeightPx = 200,
  onSheetMove,
  isLocked,
  contentKey,
}: Props): ReactElement {
  const [heightPx, setHeightPx] = useState(0);
  // The picture always stays in view, so the sheet never rises to the top.
  const snapPoints = useMemo(
    () => [restingHeightPx, Math.max(restingHeightPx + 1, RAISED_SHARE * heightPx)],
    [restingHeightPx, heightPx],
  );
  const topPx = useSharedValue(0);
  const reportRoom = useReportRoom(onSheetMove);
  // The sheet's own callbacks say nothing when the keyboard lifts it.
  useAnimatedReaction(
    () => Math.round(topPx.get()),
    (roomPx, before) => {
      if (roomPx !== before) scheduleOnRN(reportRoom, roomPx);
    },
  );
  return (
    <>
      <View
        className="flex-1 overflow-hidden bg-card"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeightPx(layout.height)}
      >
        <View
          pointerEvents={isLocked ? 'none' : 'auto'}
          className="flex-1"
          style={{ marginBottom: restingHeightPx - SHEET_CORNER_PX }}
        >
          {canvas}
        </View>
        <BottomSheet
          key={contentKey}
          {...useSheetStyles()}
          topInset={LEAST_ROOM_PX}
          snapPoints={snapPoints}
          animateOnMount={false}
          animatedPosition={topPx}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Controls isLocked={isLocked} className="px-5 pb-6 pt-1">
              {children}
            </Controls>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View className="gap-2 border-t border-line bg-sheet px-5 py-3">{footer}</View>
    </>
  );
}

function PanelLayout({ canvas, children, footer, isLocked, contentKey }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
      <View className="flex-1 overflow-hidden bg-card">{canvas}</View>
      <View className="w-[360px] bg-sheet">
        <ScrollView key={contentKey} className="flex-1" keyboardShouldPersistTaps="handled">
          <Controls isLocked={isLocked} className="p-5">
            {children}
          </Controls>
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
