import type { LucideIcon } from 'lucide-react-native';
import Palette from 'lucide-react-native/icons/palette';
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
  showsClothColours: boolean;
}

interface Props {
  choices: ViewChoices;
  view: CameraControl;
  onChange: (choices: ViewChoices) => void;
}

export function CanvasTools({ choices, view, onChange }: Props): ReactElement {
  const toggle = (name: 'showsTravel' | 'showsClothColours', what: string, icon: LucideIcon): ReactElement => (
    <IconButton
      label={`${choices[name] ? 'Hide' : 'Show'} ${what}`}
      icon={icon}
      variant={choices[name] ? 'primary' : 'plain'}
      onPress={() => onChange({ ...choices, [name]: !choices[name] })}
    />
  );
  return (
    <View pointerEvents="box-none" className="flex-row items-center justify-between">
      <View className="min-w-28 rounded-[13px] border border-line">
        <Segments
          label="View"
          options={MODES}
          value={choices.mode}
          onChange={(mode) => onChange({ ...choices, mode })}
        />
      </View>
      <View className="flex-row rounded-[13px] border border-line bg-card p-0.5">
        {choices.mode === '2D' && toggle('showsTravel', 'jumps and trims', Scissors)}
        {toggle('showsClothColours', 'cloth colours', Palette)}
        <IconButton label="Zoom out" icon={ZoomOut} isDisabled={!view.zoomOut} onPress={() => view.zoomOut?.()} />
        <IconButton label="Zoom in" icon={ZoomIn} isDisabled={!view.zoomIn} onPress={() => view.zoomIn?.()} />
      </View>
    </View>
  );
}
