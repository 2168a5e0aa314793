import { patternFacts, spoolKey, type Pattern, type ThreadRow } from '@embroidery/engine/design';
import { vanishesOn } from '@embroidery/engine/spools';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { spoolNumber, threadName } from '../spool-words';
import { NearestSpools } from './nearest-spools';

interface LineProps {
  row: ThreadRow;
  /** What becomes of the thread: its share, or that it is dropped. */
  part: string;
  showsNearest: boolean;
  onToggle: () => void;
  onSwap: () => void;
}

function ThreadLine({ row: { thread, isSewn }, part, showsNearest, onToggle, onSwap }: LineProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center">
        <Pressable
          role="checkbox"
          aria-checked={isSewn}
          onPress={onToggle}
          className="min-h-14 flex-1 flex-row items-center gap-3 pr-2 active:opacity-60"
        >
          <Swatch rgb={thread.rgb} />
          <View className="flex-1">
            <Text numberOfLines={1} className={isSewn ? 'font-medium' : 'text-muted line-through'}>
              {threadName(thread)}
            </Text>
            <Text variant="hint" numberOfLines={1} ellipsizeMode="head">{`${spoolNumber(thread)} · ${part}`}</Text>
          </View>
          <Icon glyph={isSewn ? Eye : EyeOff} colour="muted" />
        </Pressable>
        <IconButton label={`Swap ${threadName(thread)}`} icon={ArrowLeftRight} onPress={onSwap} className="-mr-2" />
      </View>
      {showsNearest && !thread.code && !thread.isStandIn && !thread.appliqueStep && <NearestSpools rgb={thread.rgb} />}
    </View>
  );
}

interface Props {
  rows: ThreadRow[];
  /** The stitches as they now are, for the shares and the counts. */
  pattern: Pattern;
  clothRgb?: string;
  /** Names the nearest spools under each colour that is no spool. */
  showsNearest: boolean;
  onToggle: (row: ThreadRow) => void;
  onSwap: (row: ThreadRow) => void;
}

/** Rows keep their places and heights through drops, so a second tap meets the same thread. */
export function ThreadList({ rows, pattern, clothRgb, showsNearest, onToggle, onSwap }: Props): ReactElement {
  const { threadSharesPct, colourCount, colourChangeCount } = useMemo(() => patternFacts(pattern), [pattern]);
  const keys = pattern.threads.map(spoolKey);

  function partOf(row: ThreadRow): string {
    if (!row.isSewn) return clothRgb && vanishesOn(row.thread.rgb, clothRgb) ? 'left to the cloth' : 'dropped';
    const key = spoolKey(row.thread);
    if (rows.find(({ thread, isSewn }) => isSewn && spoolKey(thread) === key) !== row) return 'same spool';
    const sharePct = threadSharesPct[keys.indexOf(key)];
    if (sharePct === undefined) return '…';
    return sharePct > 0 && sharePct < 1 ? 'under 1%' : `${Math.round(sharePct)}%`;
  }

  const counts = `${formatCount(colourCount, 'spool')}, ${formatCount(colourChangeCount, 'colour change')}`;
  return (
    <Section title="Threads" hint={`${counts}. Tap a thread to drop it or keep it.`}>
      {rows.map((row, index) => (
        <ThreadLine
          key={index}
          row={row}
          part={partOf(row)}
          showsNearest={showsNearest}
          onToggle={() => onToggle(row)}
          onSwap={() => onSwap(row)}
        />
      ))}
    </Section>
  );
}
