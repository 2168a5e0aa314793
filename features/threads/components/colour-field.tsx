import { hexOfWheel, parseHex, wheelOfHex, type WheelColour } from '@embroidery/engine/lib';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Slider } from '@/components/ui/slider';
import { TextField } from '@/components/ui/text-field';

const SLIDERS = [
  { part: 'hueDeg', label: 'Hue', most: 360, unit: '°' },
  { part: 'strengthPct', label: 'Strength', most: 100, unit: '%' },
  { part: 'brightnessPct', label: 'Brightness', most: 100, unit: '%' },
] as const;

interface Props {
  /** As typed. */
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

/** A colour by its code, or by eye. */
export function ColourField({ text, error, onChange }: Props): ReactElement {
  // Kept apart from the code, which forgets the hue of a grey.
  const [wheel, setWheel] = useState(() => wheelOfHex(parseHex(text) ?? '#808080'));
  function type(typed: string): void {
    const rgb = parseHex(typed);
    if (rgb) setWheel(wheelOfHex(rgb));
    onChange(typed);
  }
  function slide(moved: WheelColour): void {
    setWheel(moved);
    onChange(hexOfWheel(moved));
  }
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <TextField
          label="Colour code"
          className="flex-1"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          error={error}
          onChangeText={type}
        />
        <View className="flex-1 rounded-xl border border-muted" style={{ backgroundColor: hexOfWheel(wheel) }} />
      </View>
      <View>
        {SLIDERS.map(({ part, label, most, unit }) => (
          <Slider
            key={part}
            label={label}
            least={0}
            most={most}
            step={1}
            value={wheel[part]}
            words={`${Math.round(wheel[part])}${unit}`}
            onChange={(value) => slide({ ...wheel, [part]: value })}
          />
        ))}
      </View>
    </View>
  );
}
