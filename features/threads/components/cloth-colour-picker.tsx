import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CLOTH_COLOURS } from '@/components/stitches/cloth-colours';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';

interface Props {
  clothRgb?: string;
  onChange: (clothRgb: string) => void;
}

export function ClothColourPicker({ clothRgb, onChange }: Props): ReactElement {
  return (
    <Section title="Cloth colour">
      <View role="radiogroup" aria-label="Cloth colour" className="flex-row flex-wrap">
        {Object.entries(CLOTH_COLOURS).map(([name, rgb]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={rgb === clothRgb}
            onPress={() => onChange(rgb)}
            className="w-1/6 items-center py-0.5 active:opacity-60"
          >
            <View
              className={`h-11 w-11 items-center justify-center rounded-full border-2 ${rgb === clothRgb ? 'border-ink' : 'border-transparent'}`}
            >
              <Swatch rgb={rgb} />
            </View>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
