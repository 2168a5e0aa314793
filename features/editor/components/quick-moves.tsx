import { fitToHoop, movedGroup } from '@embroidery/engine/design';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { withBoxes } from '../element-edits';
import { useBoxes, useEdit, useEditor, useSelection } from '../stores/session-context';

export function QuickMoves(): ReactElement {
  const edit = useEdit();
  const selection = useSelection();
  const change = useEditor((state) => state.change);
  const hoop = useEditor((state) => state.project.design.hoop);
  const boxes = useBoxes(selection);
  const moves = [
    { label: 'Centre', icon: Crosshair, moved: () => movedGroup(boxes, { xMm: 0, yMm: 0 }) },
    { label: 'Turn', icon: RotateCw, moved: () => movedGroup(boxes, { angleDeg: boxes[0].pose.angleDeg + 90 }) },
    { label: 'Fit', icon: Maximize, moved: () => fitToHoop(boxes, hoop) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {moves.map(({ moved, ...move }) => (
        <Button
          key={move.label}
          variant="soft"
          className="grow"
          {...move}
          onPress={() => change({ elements: withBoxes(edit, selection, moved()) })}
        />
      ))}
    </View>
  );
}
