import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

export interface ChoiceProps<Value> {
  /** Read aloud as the name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-card p-0.5">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow items-center justify-center rounded-[10px] px-3 active:opacity-60 ${isChosen ? 'bg-raised' : 'bg-card'}`}
          >
            <Text variant="label" numberOfLines={1} className={isChosen ? 'font-semibold' : 'text-muted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
