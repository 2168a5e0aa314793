import {
  patternFacts,
  spoolKey,
  type ChartId,
  type PartChoice,
  type Pattern,
  type Thread,
  type ThreadRow as Row,
} from '@embroidery/engine/design';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { showNotice } from '@/components/ui/toast';
import { spoolNumber, threadName } from '../spool-words';
import { SpoolPicker } from './spool-picker';

interface ThreadRowProps {
  thread: Thread;
  sharePct: number;
  isKept: boolean;
  onToggle: () => void;
  onSwap: () => void;
}

function ThreadRow({ thread, sharePct, isKept, onToggle, onSwap }: ThreadRowProps): ReactElement {
  const share = sharePct > 0 && sharePct < 1 ? 'under 1%' : `${Math.round(sharePct)}%`;
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={isKept}
        onPress={onToggle}
        className="min-h-14 flex-1 flex-row items-center gap-3 pr-2 active:opacity-60"
      >
        <Swatch rgb={thread.rgb} />
        <View className="flex-1">
          <Text numberOfLines={1} className={isKept ? 'font-medium' : 'text-muted line-through'}>
            {threadName(thread)}
          </Text>
          <Text variant="hint">{`${spoolNumber(thread)} · ${isKept ? share : 'dropped'}`}</Text>
        </View>
        <Icon glyph={isKept ? Eye : EyeOff} colour="muted" />
      </Pressable>
      <IconButton label={`Swap ${threadName(thread)}`} icon={ArrowLeftRight} onPress={onSwap} className="-mr-2" />
    </View>
  );
}

interface Props {
  rows: Row[];
  /** The stitches as they now are, for the threads' shares. */
  pattern: Pattern;
  chartId: ChartId;
  onChoose: (row: Row, choice: PartChoice) => void;
}

/** A tap drops or keeps a thread; the last one always stays. */
export function ThreadList({ rows, pattern, chartId, onChoose }: Props): ReactElement {
  const [swapping, setSwapping] = useState<Row>();
  const { threadSharesPct } = useMemo(() => patternFacts(pattern), [pattern]);
  const shareOf = (thread: Thread): number =>
    threadSharesPct[pattern.threads.findIndex((other) => spoolKey(other) === spoolKey(thread))] ?? 0;

  function toggle(row: Row): void {
    if (rows.some((other) => other !== row && other.isSewn && !other.isEdge) || !row.isSewn)
      onChoose(row, { isSewn: !row.isSewn });
    else showNotice('At least one thread must stay');
  }

  return (
    <Section title="Threads" hint="Tap a thread to drop it or keep it.">
      {rows.map((row, index) => (
        <ThreadRow
          key={index}
          thread={row.thread}
          sharePct={shareOf(row.thread)}
          isKept={row.isSewn}
          onToggle={() => toggle(row)}
          onSwap={() => setSwapping(row)}
        />
      ))}
      {swapping && (
        <SpoolPicker
          chartId={chartId}
          current={swapping.thread}
          onPick={(spool) => onChoose(swapping, { spool })}
          onClose={() => setSwapping(undefined)}
        />
      )}
    </Section>
  );
}
