import type { ChartId, Thread } from '@embroidery/engine/design';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import { useMemo, type ReactElement } from 'react';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { ChoiceRow } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { nearestSpoolsFirst } from '../nearest-spools';
import { spoolNumber } from '../spool-words';

interface Props {
  chartId: ChartId;
  current: Thread;
  onPick: (thread: Thread) => void;
  onClose: () => void;
}

export function SpoolPicker({ chartId, current, onPick, onClose }: Props): ReactElement {
  const spools = useMemo(() => nearestSpoolsFirst(THREAD_CHARTS[chartId].threads, current.rgb), [chartId, current.rgb]);
  return (
    <PickerSheet
      title="Choose a spool"
      items={spools}
      searchText={({ name, code }) => `${name} ${code}`}
      onClose={onClose}
      renderItem={(spool) => (
        <ChoiceRow
          leading={<Swatch rgb={spool.rgb} />}
          label={spool.name}
          detail={spoolNumber(spool)}
          isChosen={spool.code === current.code && spool.brand === current.brand}
          onPress={() => {
            onClose();
            onPick(spool);
          }}
        />
      )}
    />
  );
}
