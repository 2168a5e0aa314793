import type { Thread } from '../design/thread';
import { quickDifferenceSquared } from '../lib/colour/difference';
import { labOfHex, type Lab } from '../lib/colour/lab';

export interface PaletteMatch {
  /** Counted from 1, as both palette formats do. */
  index: number;
  /** About 2 is just visible. Below zero for the very same spool. */
  distance: number;
}

const labsByPalette = new WeakMap<Thread[], Lab[]>();

/** Every entry of a machine's fixed palette, the nearest to `thread` first. */
export function rankEntries(thread: Thread, palette: Thread[]): PaletteMatch[] {
  const labs = labsByPalette.get(palette) ?? palette.map(({ rgb }) => labOfHex(rgb));
  labsByPalette.set(palette, labs);
  const wanted = labOfHex(thread.rgb);
  const isSameSpool = ({ brand, code }: Thread): boolean =>
    code !== '' && code === thread.code && brand === thread.brand;
  return labs
    .map((lab, at) => ({
      index: at + 1,
      distance: isSameSpool(palette[at]) ? -1 : Math.sqrt(quickDifferenceSquared(lab, wanted)),
    }))
    .sort((first, second) => first.distance - second.distance || first.index - second.index);
}
