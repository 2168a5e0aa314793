import { colourBlocks, type Pattern } from '../design/pattern';
import { spoolKey } from '../design/same-spool';
import type { Thread } from '../design/thread';
import { JEF_PALETTE } from './jef/jef-layout';
import type { MachineFormat } from './machine-format';
import { PEC_THREADS } from './pes/pes-layout';
import { paletteIndices } from './writing/palette-indices';

const PALETTES: Partial<Record<MachineFormat, { entries: Thread[]; repeatMeansPause: boolean }>> = {
  PES: { entries: PEC_THREADS, repeatMeansPause: true },
  JEF: { entries: JEF_PALETTE, repeatMeansPause: false },
};

/** For each block, the colour that the machine's screen names. Undefined for a format without a fixed palette. */
export function shownColours(pattern: Pattern, format: MachineFormat): Thread[] | undefined {
  const palette = PALETTES[format];
  if (!palette) return undefined;
  const blocks = colourBlocks(pattern);
  return paletteIndices(blocks, palette.entries, palette.repeatMeansPause).map((index, block) =>
    format === 'PES' && blocks[block].thread.appliqueStep ? blocks[block].thread : palette.entries[index - 1],
  );
}

function isShownAsItself(thread: Thread, shown: Thread): boolean {
  return thread.code ? thread.code === shown.code && thread.brand === shown.brand : thread.name === shown.name;
}

/** What a sewer should know where the machine will name other colours than the design's. */
export function paletteNotes(pattern: Pattern, format: MachineFormat): string[] {
  const shown = shownColours(pattern, format);
  if (!shown) return [];
  const threads = colourBlocks(pattern).map(({ thread }) => thread);
  const isAfterStop = (block: number): boolean =>
    block > 0 && spoolKey(threads[block]) === spoolKey(threads[block - 1]);
  const stops = [...threads.keys()].filter((block) => isAfterStop(block) && shown[block] !== shown[block - 1]);
  const isRenamed = threads.some(
    (thread, block) => !thread.isStandIn && !isAfterStop(block) && !isShownAsItself(thread, shown[block]),
  );
  const notes: string[] = [];
  if (isRenamed) {
    notes.push(
      `${format} holds only ${PALETTES[format]!.entries[0].brand}'s colours, so the machine will show the nearest ` +
        "of their names. Thread it with the design's own colours.",
    );
  }
  if (stops.length > 0) {
    const [first] = stops;
    const others =
      stops.length > 1
        ? ` The same goes for blocks ${stops
            .slice(1)
            .map((block) => block + 1)
            .join(', ')}.`
        : '';
    notes.push(
      `A ${format} machine stops only for another colour, so block ${first + 1} shows as ${shown[first].name}. ` +
        `Keep ${threads[first].name} threaded there.${others}`,
    );
  }
  return notes;
}
