import { MAX_SCALE_PCT, MIN_SCALE_PCT, type Pose } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NumberField } from '@/components/ui/number-field';
import { tidyPose, travelLimitMm } from '../gestures/move-design';
import { useEdit, useEditor } from '../stores/session-context';

export function PoseFields(): ReactElement {
  const edit = useEdit();
  const change = useEditor((state) => state.change);
  const limit = travelLimitMm(useEditor((state) => state.project.placement.hoop));
  const fields: { name: keyof Pose; label: string; least: number; most: number; meaning?: string }[] = [
    { name: 'xMm', label: 'X (mm)', least: -limit.x, most: limit.x, meaning: 'To the right of the hoop’s centre' },
    { name: 'yMm', label: 'Y (mm)', least: -limit.y, most: limit.y, meaning: 'Below the hoop’s centre' },
    { name: 'angleDeg', label: 'Angle (°)', least: -360, most: 360, meaning: 'Clockwise' },
    { name: 'scalePct', label: 'Scale (%)', least: MIN_SCALE_PCT, most: MAX_SCALE_PCT },
  ];
  return (
    <View className="flex-row gap-2">
      {fields.map(({ name, meaning, ...field }) => (
        <NumberField
          key={name}
          {...field}
          isLive
          accessibilityHint={meaning}
          value={edit[name]}
          onChange={(value) => change(tidyPose({ ...edit, [name]: value }), name)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
