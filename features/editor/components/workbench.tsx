import type { SkSize } from '@shopify/react-native-skia';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { WorkScreen } from '@/components/layout/work-screen';
import { IconButton } from '@/components/ui/button';
import { describeChoice } from '@/features/machines/catalogue';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { useIsWide } from '@/hooks/use-is-wide';
import { useDesignExtent, useEditor } from '../stores/session-context';
import { DesignThreads } from './design-threads';
import { ExportButton } from './export-button';
import { HoopCanvas } from './hoop-canvas';
import { PoseFields } from './pose-fields';
import { ProjectLinks } from './project-links';
import { QuickMoves } from './quick-moves';
import { SewingPlayer } from './sewing-player';

const FIELDS_AND_PLAYER_PX = 196;
const FIELDS_ONLY_PX = 114;
/** On a shorter phone the resting sheet shows only the fields, to leave the hoop its room. */
const TALL_PHONE_PX = 740;
/** With less room than this above the sheet, the hoop stays as it is behind it. */
const LEAST_ROOM_PX = 220;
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

export function Workbench(): ReactElement {
  const { name, placement } = useEditor((state) => state.project);
  const fabric = useEditor((state) => state.history.present.fabric);
  const change = useEditor((state) => state.change);
  const extent = useDesignExtent();
  const sewnShare = useSharedValue(1);
  const [size, setSize] = useState<SkSize>();
  const [sheetTopPx, setSheetTopPx] = useState(Infinity);
  const isTall = useWindowDimensions().height >= TALL_PHONE_PX;
  const isCovered = !useIsWide() && sheetTopPx >= LEAST_ROOM_PX;
  const roomPx = isCovered ? sheetTopPx + SHEET_OVERLAP_PX : Infinity;

  return (
    <WorkScreen
      title={name}
      subtitle={describeChoice(placement)}
      headerActions={<HistoryButtons />}
      restingHeightPx={isTall ? FIELDS_AND_PLAYER_PX : FIELDS_ONLY_PX}
      onSheetMove={setSheetTopPx}
      footer={<ExportButton extent={extent} />}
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
            <HoopCanvas size={size} roomHeight={Math.min(size.height, roomPx)} extent={extent} sewnShare={sewnShare} />
          )}
        </View>
      }
    >
      <View className="gap-3">
        <PoseFields />
        <SewingPlayer sewnShare={sewnShare} />
      </View>
      <QuickMoves extent={extent} />
      <FabricPicker fabric={fabric} onChange={(chosen) => change({ fabric: chosen })} />
      <ProjectLinks />
      <DesignThreads />
    </WorkScreen>
  );
}
