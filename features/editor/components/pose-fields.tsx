import { groupBox, groupScaleRange, movedGroup, type Pose } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NumberField } from '@/components/ui/number-field';
import { withBoxes } from '../element-edits';
import { boxOf } from '../element-space';
import { travelLimitMm } from '../gestures/move-design';
import { useEdit, useEditor, useSelection } from '../stores/session-context';

/** Any angle is some direction, so this only catches a slip of the finger. */
const MOST_ANGLE_DEG = 720;

export function PoseFields(): ReactElement {
  const edit = useEdit();
  const selection = useSelection();
  const change = useEditor((state) => state.change);
  const limit = travelLimitMm(useEditor((state) => state.project.design.hoop));
  const boxes = selection.map(boxOf);
  const { leastPct, mostPct } = groupScaleRange(boxes);
  const fields: { name: keyof Pose; label: string; least: number; most: number; meaning?: string }[] = [
    { name: 'xMm', label: 'X (mm)', least: -limit.x, most: limit.x, meaning: 'To the right of the hoop’s centre' },
    { name: 'yMm', label: 'Y (mm)', least: -limit.y, most: limit.y, meaning: 'Below the hoop’s centre' },
    { name: 'angleDeg', label: 'Angle (°)', least: -MOST_ANGLE_DEG, most: MOST_ANGLE_DEG, meaning: 'Clockwise' },
    { name: 'scalePct', label: 'Scale (%)', least: leastPct, most: mostPct },
  ];
  return (
    <View className="flex-row gap-2">
      {fields.map(({ name, meaning, ...field }) => (
        <NumberField
          // What was being typed for one Element must not carry over to the next.
          key={`${name} ${selection.map(({ element }) => element.id).join()}`}
          {...field}
          isLive
          accessibilityHint={meaning}
          value={groupBox(boxes).pose[name]}
          onChange={(value) =>
            change({ elements: withBoxes(edit, selection, movedGroup(boxes, { [name]: value })) }, name)
          }
          className="flex-1"
        />
      ))}
    </View>
  );
}
