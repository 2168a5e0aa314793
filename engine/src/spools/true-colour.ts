import type { Thread } from '../design/thread';
import { plainColourName } from '../lib/colour/colour-name';
import { labOfHex } from '../lib/colour/lab';

/** A colour that is no spool: it has a plain name, and neither brand nor number. */
export function trueColourThread(rgb: string): Thread {
  return { rgb, name: plainColourName(labOfHex(rgb)), code: '', brand: '' };
}
