import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './segments';
import { Text } from './text';

/** One choice among more than a segmented control has room for. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 min-w-20 items-center justify-center rounded-xl px-4 active:opacity-60 ${option.value === value ? 'bg-ink' : 'bg-card'}`}
        >
          <Text variant="label" className={option.value === value ? 'text-page' : 'text-ink'}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
