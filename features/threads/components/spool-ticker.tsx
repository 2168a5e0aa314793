import { spoolKey, type Thread } from '@embroidery/engine/design';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { showError } from '@/components/ui/toast';
import type { Shelf } from '../spool-shelves';
import { spoolNumber, spoolSearchText } from '../spool-words';
import { useMySpools } from '../stores/my-spools';
import { ShelfTabs } from './shelf-tabs';

function TickRow({ spool }: { spool: Thread }): ReactElement {
  const { spools, add, remove } = useMySpools();
  const isOwned = spools.some((other) => other.rgb === spool.rgb && spoolKey(other) === spoolKey(spool));
  function toggle(): void {
    try {
      if (isOwned) remove(spool);
      else add([spool]);
    } catch (error) {
      showError(error);
    }
  }
  return (
    <Pressable role="checkbox" aria-checked={isOwned} onPress={toggle} className="active:opacity-60">
      <View pointerEvents="none">
        <Row
          leading={<Swatch rgb={spool.rgb} />}
          label={spool.name}
          detail={spoolNumber(spool)}
          trailing={<Icon glyph={isOwned ? SquareCheck : Square} colour={isOwned ? 'ink' : 'muted'} />}
        />
      </View>
    </Pressable>
  );
}

/** Each tick goes straight into My spools. */
export function SpoolTicker({ shelves, onClose }: { shelves: Shelf[]; onClose: () => void }): ReactElement {
  const [shelf, setShelf] = useState(0);
  return (
    <PickerSheet
      title="Tick the spools you own"
      items={shelves[shelf].spools}
      searchText={spoolSearchText}
      onClose={onClose}
      renderItem={(spool) => <TickRow spool={spool} />}
    >
      {shelves.length > 1 && <ShelfTabs shelves={shelves} index={shelf} onChange={setShelf} />}
    </PickerSheet>
  );
}
