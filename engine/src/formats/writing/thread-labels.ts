import type { Thread } from '../../design/thread';
import { rgbOfHex } from '../../lib/colour/lab';
import { printableAscii } from '../printable-ascii';

const LONGEST_LABEL = 40;

/** A thread's texts as a header can hold them. The name is never empty, since small screens show nothing else. */
export function threadLabels({ rgb, name, code, brand }: Thread): Pick<Thread, 'name' | 'code' | 'brand'> {
  const label = (text: string): string => printableAscii(text).slice(0, LONGEST_LABEL);
  return { name: label(name) || `RGB(${rgbOfHex(rgb).join(',')})`, code: label(code), brand: label(brand) };
}
