import { spoolKey, type Thread, type ThreadSet } from '@embroidery/engine/design';
import { rankSpools, showsWellOn } from '@embroidery/engine/spools';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { ChoiceRow } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { shelvesFor } from '../spool-shelves';
import { spoolNumber, spoolSearchText } from '../spool-words';
import { useMySpools } from '../stores/my-spools';
import { ShelfTabs } from './shelf-tabs';

interface Props {
  threadSet: ThreadSet;
  current: Thread;
  /** Offers only spools that stand out from a cloth of this colour. */
  againstRgb?: string;
  onPick: (thread: Thread) => void;
  /** Takes an earlier swap back. */
  onReset?: () => void;
  onClose: () => void;
}

/** Spools, the nearest to the current one first. */
export function SpoolPicker({ threadSet, current, againstRgb, onPick, onReset, onClose }: Props): ReactElement {
  const mySpools = useMySpools((store) => store.spools);
  const shelves = useMemo(() => shelvesFor(threadSet, mySpools), [threadSet, mySpools]);
  const [shelf, setShelf] = useState(0);
  const ranked = useMemo(
    () => rankSpools(current, shelves[shelf].spools).map(({ thread }) => thread),
    [current, shelves, shelf],
  );
  function reset(): void {
    onClose();
    onReset?.();
  }
  return (
    <PickerSheet
      isLow
      title="Choose a spool"
      items={againstRgb ? ranked.filter(({ rgb }) => showsWellOn(rgb, againstRgb)) : ranked}
      action={onReset && <Button variant="plain" label="Undo swap" onPress={reset} />}
      searchText={spoolSearchText}
      onClose={onClose}
      renderItem={(spool) => (
        <ChoiceRow
          leading={<Swatch rgb={spool.rgb} />}
          label={spool.name}
          detail={spoolNumber(spool)}
          isChosen={spoolKey(spool) === spoolKey(current)}
          onPress={() => {
            onClose();
            onPick(spool);
          }}
        />
      )}
    >
      <ShelfTabs shelves={shelves} index={shelf} onChange={setShelf} />
    </PickerSheet>
  );
}
