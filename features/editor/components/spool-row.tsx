import type { Thread } from '@embroidery/engine/design';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { SpoolPicker } from '@/features/threads/components/spool-picker';
import { threadName } from '@/features/threads/spool-words';
import { useEdit } from '../stores/session-context';

export function SpoolRow({ spool, onPick }: { spool: Thread; onPick: (spool: Thread) => void }): ReactElement {
  const { threadSet } = useEdit();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        leading={<Swatch rgb={spool.rgb} />}
        label="Thread"
        detail={threadName(spool)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <SpoolPicker threadSet={threadSet} current={spool} onPick={onPick} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
