import { colourDifference } from '@embroidery/engine/colour/difference';
import { labOfHex } from '@embroidery/engine/colour/lab';
import type { Thread } from '@embroidery/engine/model/thread';

export function nearestSpoolsFirst(spools: Thread[], rgb: string): Thread[] {
  const wanted = labOfHex(rgb);
  return spools
    .map((spool) => ({ spool, difference: colourDifference(wanted, labOfHex(spool.rgb)) }))
    .sort((a, b) => a.difference - b.difference)
    .map(({ spool }) => spool);
}
