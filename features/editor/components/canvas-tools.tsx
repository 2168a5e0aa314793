import Scissors from 'lucide-react-native/icons/scissors';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import type { CameraControl } from '../hooks/use-camera';
import type { ViewMode } from '../types';

const MODES = (['2D', '3D'] as const).map((value) => ({ value, label: value }));

interface Props {
  mode: ViewMode;
  showsTravel: boolean;
  view: CameraControl;
  onModeChange: (mode: ViewMode) => void;
  onTravelChange: (showsTravel: boolean) => void;
}

export function CanvasTools({ mode, showsTravel, view, onModeChange, onTravelChange }: Props): ReactElement {
  return (
    <View pointerEvents="box-none" className="flex-row items-center justify-between">
      <View className="min-w-28 rounded-[13px] border border-line">
        <Segments label="View" options={MODES} value={mode} onChange={onModeChange} />
      </View>
      <View className="flex-row rounded-[13px] border border-line bg-card p-0.5">
        {mode === '2D' && (
          <IconButton
            label={showsTravel ? 'Hide jumps and trims' : 'Show jumps and trims'}
            icon={Scissors}
            variant={showsTravel ? 'primary' : 'plain'}
            onPress={() => onTravelChange(!showsTravel)}
          />
        )}
        <IconButton label="Zoom out" icon={ZoomOut} isDisabled={!view.zoomOut} onPress={() => view.zoomOut?.()} />
        <IconButton label="Zoom in" icon={ZoomIn} isDisabled={!view.zoomIn} onPress={() => view.zoomIn?.()} />
      </View>
    </View>
  );
}
