import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Text } from './text';
import { Track } from './track';

interface Props {
  label: string;
  value: number;
  least: number;
  most: number;
  step: number;
  /** The value in words, beside the label. */
  words: string;
  /** Told when the thumb comes to rest. */
  onChange: (value: number) => void;
}

export function Slider({ label, value, least, most, step, words, onChange }: Props): ReactElement {
  const restingShare = (value - least) / (most - least);
  const share = useSharedValue(restingShare);
  useEffect(() => share.set(restingShare), [share, restingShare]);
  const rest = (at: number): void => onChange(least + step * Math.round((at * (most - least)) / step));
  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="text-muted">
          {label}
        </Text>
        <Text variant="label">{words}</Text>
      </View>
      <View className="flex-row">
        <Track label={label} share={share} spoken={{ least, most, now: value }} onRest={rest} />
      </View>
    </View>
  );
}
