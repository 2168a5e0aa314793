import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CLOTH_COLOURS } from '@/components/stitches/cloth-colours';
import { Swatch } from '@/components/ui/swatch';
import { useClothColour } from '../hooks/use-scene';
import { useEditor } from '../stores/session-context';

export function ClothColourPicker(): ReactElement {
  const chosen = useClothColour();
  const change = useEditor((state) => state.change);
  return (
    <View className="max-w-full self-center overflow-hidden rounded-full bg-sheet">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Cloth colour" className="flex-row p-1">
          {Object.entries(CLOTH_COLOURS).map(([name, clothRgb]) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={clothRgb === chosen}
              onPress={() => change({ clothRgb })}
              className="active:opacity-60"
            >
              <View
                className={`h-[44px] w-[44px] items-center justify-center rounded-full border-2 ${clothRgb === chosen ? 'border-ink' : 'border-transparent'}`}
              >
                <Swatch rgb={clothRgb} />
              </View>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
