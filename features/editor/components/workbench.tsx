import type { SkSize } from '@shopify/react-native-skia';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { WorkScreen } from '@/components/layout/work-screen';
import { Button, IconButton } from '@/components/ui/button';
import { describeChoice } from '@/features/machines/catalogue';
import { machineOf } from '@/features/projects/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCorrecting } from '../hooks/use-correcting';
import { useDraftGuard } from '../hooks/use-draft-guard';
import { useEdit, useEditor } from '../stores/session-context';
import { CanvasNotice } from './canvas-notice';
import { CorrectionControls, CorrectionFooter } from './correction-controls';
import { ElementChips } from './element-chips';
import { ExportButton } from './export-button';
import { HoopCanvas } from './hoop-canvas';
import { PoseFields } from './pose-fields';
import { SelectionControls } from './selection-controls';
import { SewingPlayer } from './sewing-player';

/** How much of the sheet shows at rest. On a short phone it leaves the hoop its room. */
const RESTING_PX = {
  one: { tall: 196, short: 124 },
  several: { tall: 252, short: 124 },
  correcting: { tall: 206, short: 144 },
};
const TALL_PHONE_PX = 740;
/** With less room than this, a notice would cover the hoop, and goes in the sheet: under the fields, so they stay put while typed in. */
const LEAST_ROOM_FOR_NOTICE_PX = 440;
const SHEET_OVERLAP_PX = 16;

function HistoryButtons(): ReactElement {
  const { past, future } = useEditor((state) => state.history);
  const undo = useEditor((state) => state.undo);
  const redo = useEditor((state) => state.redo);
  const step = (move: () => void) => (): void => {
    // A field that is being typed in would go on showing its own text.
    Keyboard.dismiss();
    move();
  };
  return (
    <>
      <IconButton label="Undo" icon={Undo2} isDisabled={past.length === 0} onPress={step(undo)} />
      <IconButton label="Redo" icon={Redo2} isDisabled={future.length === 0} onPress={step(redo)} />
    </>
  );
}

function Footer(): ReactElement {
  const navigation = useAppNavigation();
  const addTo = useEditor((state) => state.project.id);
  const adding = useDraftGuard(() => navigation.navigate('Start', { addTo }));
  return (
    <View className="flex-row gap-2">
      <Button variant="soft" icon={Plus} label="Add" onPress={adding.start} />
      <ExportButton />
      {adding.question}
    </View>
  );
}

export function Workbench(): ReactElement {
  const project = useEditor((state) => state.project);
  const hasSeveral = useEdit().elements.length > 1;
  const correcting = useCorrecting();
  const isPlacing = correcting.tool === 'place';
  const sewnShare = useSharedValue(1);
  const [size, setSize] = useState<SkSize>();
  const [sheetTopPx, setSheetTopPx] = useState(Infinity);
  const [sheetNoticePx, setSheetNoticePx] = useState(0);
  const isTall = useWindowDimensions().height >= TALL_PHONE_PX;
  const roomPx = Math.min(size?.height ?? Infinity, useIsWide() ? Infinity : sheetTopPx + SHEET_OVERLAP_PX);
  const hasRoomForNotice = roomPx >= LEAST_ROOM_FOR_NOTICE_PX;
  const restingPx = RESTING_PX[!isPlacing ? 'correcting' : hasSeveral ? 'several' : 'one'][isTall ? 'tall' : 'short'];
  const chips = hasSeveral && <ElementChips />;

  return (
    <WorkScreen
      title={project.name}
      subtitle={describeChoice(machineOf(project))}
      headerActions={<HistoryButtons />}
      restingHeightPx={restingPx + (isPlacing && !isTall ? sheetNoticePx : 0)}
      contentKey={String(isPlacing)}
      onSheetMove={setSheetTopPx}
      footer={isPlacing ? <Footer /> : <CorrectionFooter {...correcting} />}
      canvas={
        <View
          testID="hoop-room"
          className="flex-1"
          // In a browser, a screen that is hidden under another measures nothing.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setSize({ width: layout.width, height: layout.height })
          }
        >
          {size && (
            <HoopCanvas
              size={size}
              roomHeight={roomPx}
              showsNotice={isPlacing && hasRoomForNotice}
              correcting={correcting}
              sewnShare={sewnShare}
            />
          )}
        </View>
      }
    >
      {isPlacing ? (
        <>
          <View className="gap-3">
            {isTall && chips}
            <View>
              <PoseFields />
              <View onLayout={({ nativeEvent: { layout } }) => setSheetNoticePx(layout.height)}>
                {!hasRoomForNotice && <CanvasNotice className="mt-3" />}
              </View>
            </View>
            {!isTall && chips}
            <SewingPlayer sewnShare={sewnShare} />
          </View>
          <SelectionControls onCorrect={() => correcting.setTool('correct')} />
        </>
      ) : (
        <CorrectionControls correcting={correcting} />
      )}
    </WorkScreen>
  );
}
