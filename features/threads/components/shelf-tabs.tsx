import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { Chips } from '@/components/ui/chips';
import type { Shelf } from '../spool-shelves';

interface Props {
  shelves: Shelf[];
  index: number;
  onChange: (index: number) => void;
}

export function ShelfTabs({ shelves, index, onChange }: Props): ReactElement {
  const options = shelves.map(({ label }, value) => ({ label, value }));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <Chips label="Spools from" options={options} value={index} onChange={onChange} />
    </ScrollView>
  );
}
