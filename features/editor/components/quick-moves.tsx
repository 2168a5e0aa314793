import { fitToHoop, type DesignExtent } from '@embroidery/engine/design';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { tidyPose } from '../gestures/move-design';
import { useEdit, useEditor } from '../stores/session-context';

export function QuickMoves({ extent }: { extent: DesignExtent }): ReactElement {
  const edit = useEdit();
  const change = useEditor((state) => state.change);
  const hoop = useEditor((state) => state.project.placement.hoop);
  const moves = [
    { label: 'Centre', icon: Crosshair, onPress: () => change({ xMm: 0, yMm: 0 }) },
    { label: 'Turn', icon: RotateCw, onPress: () => change(tidyPose({ ...edit, angleDeg: edit.angleDeg + 90 })) },
    { label: 'Fit', icon: Maximize, onPress: () => change(fitToHoop(extent, edit.angleDeg, hoop)) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {moves.map((move) => (
        <Button key={move.label} variant="soft" className="grow" {...move} />
      ))}
    </View>
  );
}
