import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/text';
import { elementName } from '../element-edits';
import { useEditor, useSelection, useStitched } from '../stores/session-context';

/** The whole design, then its Elements in sewing order. A tap on the canvas selects them too. */
export function ElementChips(): ReactElement {
  const all = useStitched();
  const selection = useSelection();
  const select = useEditor((state) => state.select);
  const chosenId = selection.length === 1 ? selection[0].element.id : undefined;
  const chips = [
    { id: undefined, label: 'All' },
    ...all.map(({ element }, index) => ({ id: element.id, label: `${index + 1}. ${elementName(element)}` })),
  ];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <View role="radiogroup" aria-label="Selection" className="flex-row gap-2">
        {chips.map(({ id, label }) => (
          <Pressable
            key={id ?? 'all'}
            role="radio"
            aria-checked={id === chosenId}
            onPress={() => select(id)}
            className={`min-h-11 min-w-14 max-w-44 items-center justify-center rounded-xl px-4 active:opacity-60 ${id === chosenId ? 'bg-ink' : 'bg-card'}`}
          >
            <Text variant="label" numberOfLines={1} className={id === chosenId ? 'text-page' : 'text-ink'}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
