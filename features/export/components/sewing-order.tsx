import { colourBlocks, type Pattern } from '@embroidery/engine/design';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';
import { spoolNumber, threadName } from '@/features/threads/spool-words';
import { useAction } from '@/hooks/use-action';
import { formatCount } from '@/utils/format';
import { shareSpoolList } from '../export-design';

const MOST_ROWS = 60;

interface Props {
  projectName: string;
  pattern: Pattern;
}

export function SewingOrder({ projectName, pattern }: Props): ReactElement {
  const blocks = colourBlocks(pattern);
  const share = useAction(() => shareSpoolList(projectName, pattern));
  const hint =
    blocks.length > MOST_ROWS
      ? `The shared list has all ${blocks.length}.`
      : 'Your machine may show other names: follow this list.';
  return (
    <Section title="Threads in sewing order" hint={hint}>
      {blocks.slice(0, MOST_ROWS).map(({ thread, start, end }, index) => (
        <Row
          key={start}
          leading={<Swatch rgb={thread.rgb} />}
          label={`${index + 1}. ${threadName(thread)}`}
          detail={`${spoolNumber(thread)} · ${formatCount(end - start, 'stitch', 'stitches')}`}
        />
      ))}
      <Button variant="soft" icon={ListOrdered} label="Share the thread list" onPress={share.run} className="mt-2" />
    </Section>
  );
}
