import type { Thread, ThreadSet } from '@embroidery/engine/design';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { SpoolPicker } from '@/features/threads/components/spool-picker';
import { spoolNumber, threadName } from '@/features/threads/spool-words';

interface Props {
  thread: Thread;
  threadSet: ThreadSet;
  onChange: (thread: Thread) => void;
}

export function ThreadField({ thread, threadSet, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        leading={<Swatch rgb={thread.rgb} />}
        label="Thread colour"
        detail={`${threadName(thread)} · ${spoolNumber(thread)}`}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SpoolPicker threadSet={threadSet} current={thread} onPick={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
