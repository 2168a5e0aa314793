import type { ZippedDesign } from '@embroidery/engine/formats';
import type { ReactElement } from 'react';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';

export interface ZipQuestion {
  choices: ZippedDesign[];
  /** With no path if the user backs out. */
  answer: (path?: string) => void;
}

export function ZipPicker({ choices, answer }: ZipQuestion): ReactElement {
  function row({ path, format }: ZippedDesign): ReactElement {
    const names = path.split('/');
    const label = names.pop()!;
    return <Row label={label} detail={[format, ...names].join(' · ')} onPress={() => answer(path)} />;
  }
  return (
    <PickerSheet
      title="Choose a design"
      items={choices}
      searchText={({ path }) => path}
      renderItem={row}
      onClose={() => answer()}
    >
      <Text variant="hint">This ZIP holds {choices.length}. Any format can be exported for your machine.</Text>
    </PickerSheet>
  );
}
