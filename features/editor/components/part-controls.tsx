import { STITCH_TYPES, type EditTarget, type StitchType } from '@embroidery/engine/design';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { NumberField } from '@/components/ui/number-field';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { LEFT_OUT_WORDS } from '@/features/projects/left-out-words';
import type { Correcting, Picked } from '../hooks/use-correcting';
import { SpoolRow } from './spool-row';

const REACH_NAMES: Record<EditTarget['reach'], string> = {
  piece: 'This piece',
  part: 'This part',
  colour: 'All of its colour',
};
const STITCH_NAMES: Record<StitchType, string> = { satin: 'Satin', fill: 'Fill', outline: 'Outline' };
const STITCHES = [
  { value: undefined, label: 'Auto' },
  ...STITCH_TYPES.map((value) => ({ value, label: STITCH_NAMES[value] })),
];

interface Props extends Pick<Correcting, 'choose' | 'setReach' | 'forget'> {
  picked: Picked;
}

/** The choices for the Part that was tapped. */
export function PartControls({ picked: { part, reach, stitched }, choose, setReach, forget }: Props): ReactElement {
  const { spool, isSewn, stitchType, directionDeg } = part.choice;
  const isFile = stitched.element.recipe.kind === 'file';
  const reaches = part.reaches.map((value) => ({
    value,
    label: isFile && value === 'part' ? 'Its block' : REACH_NAMES[value],
  }));
  if (!isSewn) {
    return (
      <View className="gap-3">
        <Text variant="hint">{part.leftOut ? LEFT_OUT_WORDS[part.leftOut] : 'You left this out'}</Text>
        <Button icon={Eye} variant="soft" label="Bring it back" onPress={() => choose({ isSewn: true })} />
      </View>
    );
  }
  return (
    <View className="gap-2">
      {reaches.length > 1 && <Segments label="Change" options={reaches} value={reach} onChange={setReach} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SpoolRow spool={spool} onPick={(chosen) => choose({ spool: chosen })} />
        </View>
        <Button variant="soft" label="Leave out" onPress={() => choose({ isSewn: false })} />
      </View>
      {part.outlineMm && (
        <Segments
          label="Stitch"
          options={STITCHES}
          value={stitchType}
          onChange={(type) => (type ? choose({ stitchType: type }) : forget())}
        />
      )}
      {part.outlineMm && stitchType !== 'outline' && (
        <NumberField
          label="Direction: drag the handle, or type it"
          unit="°"
          least={0}
          most={180}
          value={directionDeg}
          onChange={(typedDeg) => choose({ directionDeg: typedDeg })}
        />
      )}
    </View>
  );
}
