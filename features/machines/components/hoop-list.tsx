import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { NumberField } from '@/components/ui/number-field';
import { ChoiceRow } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { CUSTOM_HOOP_ID, describeHoop, HOOP_SHAPE_NAMES } from '../catalogue';
import type { Hoop } from '../types';
import { HoopOutline } from './hoop-outline';

const SIDE_FIELD = { unit: 'mm', least: 20, most: 500, isLive: true, className: 'flex-1' };
const SHAPES = (['rect', 'oval', 'round'] as const).map((value) => ({ value, label: HOOP_SHAPE_NAMES[value] }));

interface ChoiceProps {
  hoop: Hoop;
  onChoose: (hoop: Hoop) => void;
}

function customHoop({ shape, stitchWMm, stitchHMm }: Hoop): Hoop {
  return {
    id: CUSTOM_HOOP_ID,
    name: 'Custom size',
    shape,
    stitchWMm,
    stitchHMm: shape === 'round' ? stitchWMm : stitchHMm,
  };
}

function CustomHoopFields({ hoop, onChoose }: ChoiceProps): ReactElement {
  const isRound = hoop.shape === 'round';
  // A round hoop has one size, so the height waits here for another shape.
  const [heightMm, setHeightMm] = useState(isRound ? undefined : hoop.stitchHMm);
  function change(part: Partial<Hoop>): void {
    const stitchHMm = part.stitchHMm ?? heightMm;
    setHeightMm(stitchHMm);
    onChoose(customHoop({ ...hoop, ...part, stitchHMm: stitchHMm ?? hoop.stitchHMm }));
  }
  return (
    <View className="gap-3">
      <Segments label="Hoop shape" options={SHAPES} value={hoop.shape} onChange={(shape) => change({ shape })} />
      <View className="flex-row gap-3">
        <NumberField
          {...SIDE_FIELD}
          label={isRound ? 'Stitchable diameter' : 'Stitchable width'}
          value={hoop.stitchWMm}
          onChange={(stitchWMm) => change({ stitchWMm })}
        />
        {!isRound && (
          <NumberField
            {...SIDE_FIELD}
            label="Stitchable height"
            value={hoop.stitchHMm}
            onChange={(stitchHMm) => change({ stitchHMm })}
          />
        )}
      </View>
    </View>
  );
}

export function HoopList({ hoops, hoop: chosen, onChoose }: ChoiceProps & { hoops: Hoop[] }): ReactElement {
  const isCustom = chosen.id === CUSTOM_HOOP_ID;
  return (
    <View role="radiogroup" aria-label="Hoop">
      {hoops.map((hoop) => (
        <ChoiceRow
          key={hoop.id}
          label={hoop.name}
          detail={describeHoop(hoop)}
          leading={<HoopOutline hoop={hoop} />}
          isChosen={hoop.id === chosen.id}
          onPress={() => onChoose(hoop)}
        />
      ))}
      <ChoiceRow
        label="Custom size"
        leading={
          <View className="w-8 items-center">
            <Icon glyph={Ruler} colour="muted" />
          </View>
        }
        isChosen={isCustom}
        onPress={() => onChoose(customHoop(chosen))}
      />
      {isCustom && <CustomHoopFields hoop={chosen} onChoose={onChoose} />}
    </View>
  );
}
