import { patternFacts, type Pattern, type Thread } from '@embroidery/engine/design';
import type { ChartId } from '@embroidery/engine/spools';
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
  /** The stitches as they now are, for the threads, their order and their shares. */
  pattern: Pattern;
  droppedThreads: number[];
  chartId: ChartId;
  onDroppedChange: (droppedThreads: number[]) => void;
  onSwap: (threadIndex: number, spool: Thread) => void;
}

/** The threads in sewing order, then the dropped ones. A tap drops or keeps one; the last one always stays. */
export function ThreadList({ pattern, droppedThreads, chartId, onDroppedChange, onSwap }: Props): ReactElement {
  const [swapping, setSwapping] = useState<number>();
  const { threadSharesPct } = useMemo(() => patternFacts(pattern), [pattern]);
  const order = [...new Set([...pattern.blockThreads, ...droppedThreads])].filter((index) => pattern.threads[index]);

  function toggle(index: number): void {
    if (droppedThreads.includes(index)) onDroppedChange(droppedThreads.filter((dropped) => dropped !== index));
    else if (order.some((other) => other !== index && !droppedThreads.includes(other)))
      onDroppedChange([...droppedThreads, index]);
    else showNotice('At least one thread must stay');
  }

  return (
    <Section title="Threads" hint="Tap a thread to drop it or keep it.">
      {order.map((index) => (
        <ThreadRow
          key={index}
          thread={pattern.threads[index]}
          sharePct={threadSharesPct[index]}
          isKept={!droppedThreads.includes(index)}
          onToggle={() => toggle(index)}
          onSwap={() => setSwapping(index)}
        />
      ))}
      {swapping !== undefined && pattern.threads[swapping] && (
        <SpoolPicker
          chartId={chartId}
          current={pattern.threads[swapping]}
          onPick={(spool) => onSwap(swapping, spool)}
          onClose={() => setSwapping(undefined)}
        />
      )}
    </Section>
  );
}
