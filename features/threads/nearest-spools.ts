import type { Thread } from '@embroidery/engine/design';
import { colourDifference, labOfHex } from '@embroidery/engine/lib';

export function nearestSpoolsFirst(spools: Thread[], rgb: string): Thread[] {
  const wanted = labOfHex(rgb);
  return spools
    .map((spool) => ({ spool, difference: colourDifference(wanted, labOfHex(spool.rgb)) }))
    .sort((a, b) => a.difference - b.difference)
    .map(({ spool }) => spool);
}
