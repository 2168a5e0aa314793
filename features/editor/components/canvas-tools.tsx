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

/** How the canvas is being looked at. None of it changes the design. */
export interface ViewChoices {
  mode: ViewMode;
  showsTravel: boolean;
}

interface Props {
  choices: ViewChoices;
  view: CameraControl;
  /** Parts are corrected in 2D. */
  isPlacing: boolean;
  onChange: (choices: ViewChoices) => void;
}

export function CanvasTools({ choices, view, isPlacing, onChange }: Props): ReactElement {
  const { mode, showsTravel } = choices;
  return (
    <View pointerEvents="box-none" className="flex-row items-center">
      {isPlacing && (
        <View className="min-w-28 rounded-[13px] border border-line">
          <Segments
            label="View"
            options={MODES}
            value={mode}
            onChange={(chosen) => onChange({ ...choices, mode: chosen })}
          />
        </View>
      )}
      <View className="ml-auto flex-row rounded-[13px] border border-line bg-card p-0.5">
        {(mode === '2D' || !isPlacing) && (
          <IconButton
            label={`${showsTravel ? 'Hide' : 'Show'} jumps and trims`}
            icon={Scissors}
            variant={showsTravel ? 'primary' : 'plain'}
            onPress={() => onChange({ ...choices, showsTravel: !showsTravel })}
          />
        )}
        <IconButton label="Zoom out" icon={ZoomOut} isDisabled={!view.zoomOut} onPress={() => view.zoomOut?.()} />
        <IconButton label="Zoom in" icon={ZoomIn} isDisabled={!view.zoomIn} onPress={() => view.zoomIn?.()} />
      </View>
    </View>
  );
}
