import { colourBlocks, patternFacts, type Pattern } from '@embroidery/engine/design';
import { shownColours, type MachineFormat } from '@embroidery/engine/formats';
import { describeStitchedSize } from '@/features/projects/pattern-words';
import { spoolNumber, threadName } from '@/features/threads/spool-words';
import { formatCount } from '@/utils/format';

export interface SpoolLine {
  rgb: string;
  name: string;
  detail: string;
}

/** In two lines. `stitchCount` is the file's, where that is known. */
export function describeSewing(placed: Pattern, stitchCount = placed.x.length): string[] {
  const { colourCount, colourChangeCount } = patternFacts(placed);
  const changes = colourChangeCount > 0 ? ` · ${formatCount(colourChangeCount, 'colour change')}` : '';
  return [
    `${describeStitchedSize(placed)} · ${formatCount(stitchCount, 'stitch', 'stitches')}`,
    `${formatCount(colourCount, 'colour')}${changes}`,
  ];
}

/** A line for each colour block in sewing order, with what the machine will call it where that differs. */
export function spoolLines(placed: Pattern, format: MachineFormat): SpoolLine[] {
  const shown = shownColours(placed, format);
  return colourBlocks(placed).map(({ thread, start, end }, block) => {
    const shownName = shown?.[block].name ?? thread.name;
    const details = [spoolNumber(thread), formatCount(end - start, 'stitch', 'stitches')];
    if (shownName !== thread.name) details.push(`shows as ${shownName}`);
    return { rgb: thread.rgb, name: threadName(thread), detail: details.join(' · ') };
  });
}
