import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { MACHINES } from '../catalogue';
import type { Machine } from '../types';

interface Props {
  machineId: string;
  onChoose: (machine: Machine) => void;
}

export function BrandList({ machineId, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Brand" className="flex-row flex-wrap gap-2">
      {MACHINES.map((machine) => {
        const isChosen = machine.id === machineId;
        return (
          <Pressable
            key={machine.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(machine)}
            className={`min-h-11 justify-center rounded-xl px-4 active:opacity-60 ${isChosen ? 'bg-ink' : 'bg-card'}`}
          >
            <Text variant="label" className={isChosen ? 'text-page' : 'text-ink'}>
              {machine.brand}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
