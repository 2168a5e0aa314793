import { spoolKey, type Thread } from '@embroidery/engine/design';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Spool from 'lucide-react-native/icons/spool';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { CHART_SHELVES } from '../spool-shelves';
import { spoolNumber } from '../spool-words';
import { useMySpools } from '../stores/my-spools';
import { AddSpoolRow } from './add-spool-row';
import { PaletteRow } from './palette-row';
import { SpoolTicker } from './spool-ticker';

function OwnedRow({ spool }: { spool: Thread }): ReactElement {
  const remove = useMySpools((store) => store.remove);
  return (
    <View className="px-5">
      <Row
        leading={<Swatch rgb={spool.rgb} />}
        label={spool.name}
        detail={spoolNumber(spool)}
        trailing={
          <IconButton label={`Remove ${spool.name}`} icon={X} onPress={() => remove(spool)} className="-mr-3" />
        }
      />
    </View>
  );
}

function WaysToAdd(): ReactElement {
  const count = useMySpools((store) => store.spools.length);
  const clear = useMySpools((store) => store.clear);
  const [open, setOpen] = useState<'ticker' | 'clearing'>();
  const close = (): void => setOpen(undefined);
  function removeAll(): void {
    clear();
    close();
  }
  return (
    <View className="px-5">
      <Row
        icon={ListChecks}
        label="Tick spools in a chart"
        detail={CHART_SHELVES.map(({ label }) => label).join(', ')}
        onPress={() => setOpen('ticker')}
      />
      <AddSpoolRow />
      <PaletteRow />
      {count > 0 && (
        <View className="mt-3 flex-row items-center justify-between">
          <Text variant="label" role="heading" className="text-muted">
            {formatCount(count, 'spool')}
          </Text>
          <Button variant="plain" label="Remove all" onPress={() => setOpen('clearing')} className="-mr-4" />
        </View>
      )}
      {open === 'ticker' && <SpoolTicker shelves={CHART_SHELVES} onClose={close} />}
      {open === 'clearing' && (
        <Dialog title="Remove all your spools?" message="Your designs keep the spools that they have." onClose={close}>
          <Button variant="danger" label="Remove" onPress={removeAll} />
        </Dialog>
      )}
    </View>
  );
}

export function MySpoolsList(): ReactElement {
  const spools = useMySpools((store) => store.spools);
  const newestFirst = useMemo(() => [...spools].reverse(), [spools]);
  return (
    <FlatList
      data={newestFirst}
      keyExtractor={spoolKey}
      renderItem={({ item }) => <OwnedRow spool={item} />}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={WaysToAdd}
      ListEmptyComponent={
        <EmptyState
          icon={Spool}
          title="No spools yet"
          message="List what is in your drawer, and sew from just those."
        />
      }
    />
  );
}
