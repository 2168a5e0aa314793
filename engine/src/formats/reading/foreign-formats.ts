import type { InputError } from '../../lib/input-error';
import { startsWithText } from '../bytes/byte-reader';
import { unreadable } from './unreadable';

/** By extension. Most have no signature to go by. */
const FOREIGN_FORMATS: Record<string, { maker: string; signatures?: string[] } | undefined> = {
  HUS: { maker: 'Husqvarna', signatures: ['\x5b\xaf\xc8\0', '\x5d\xfc\xc8\0'] },
  VIP: { maker: 'Pfaff', signatures: ['\x5d\xfc\x90\x01'] },
  SHV: { maker: 'Husqvarna', signatures: ['Embroidery disk created using'] },
  VP4: { maker: 'Husqvarna or Pfaff' },
  SEW: { maker: 'Janome' },
  JPX: { maker: 'Janome' },
  PCS: { maker: 'Pfaff', signatures: ['2\x02\x10\0', '2\x03\x10\0', '2\x02\x0f\0', '2\x03\x0f\0'] },
  PHC: { maker: 'Brother', signatures: ['#PHC'] },
  PHB: { maker: 'Brother', signatures: ['#PHB'] },
  ART: { maker: 'Bernina' },
  EMB: { maker: 'Wilcom' },
  CSD: { maker: 'Singer' },
  BX: { maker: 'Embrilliance' },
};

/** What else comes in a download. */
const NOT_DESIGNS: [signature: string, cause: string][] = [
  ['\0\0\0\x01\0\0\0\x08', 'it is an INF file, which holds only colours, so open it together with its EXP'],
  ['%PDF-', 'it is a PDF, not a design'],
  ['\x89PNG', 'it is a picture, not a design'],
  ['\xff\xd8\xff\xe0', 'it is a picture, not a design'],
  ['\xff\xd8\xff\xe1', 'it is a picture, not a design'],
  ['Rar!\x1a', 'it is a RAR archive, so unpack it first'],
  ['7z\xbc\xaf', 'it is a 7z archive, so unpack it first'],
];

const ASK_FOR_OURS = 'Download the design as PES, JEF, EXP, VP3, XXX, ZHS or DST instead';

function foreign(format: string): InputError {
  return unreadable(
    `it is in ${FOREIGN_FORMATS[format]?.maker}’s ${format} format, which is not read here. ${ASK_FOR_OURS}`,
  );
}

/** The embroidery format that a file's extension names, if it is one that is not read. Bernina's carry a version. */
export function foreignFormatOf(fileName: string): string | undefined {
  const format = /\.(\w+)$/.exec(fileName.toUpperCase())?.[1].replace(/^ART\d+$/, 'ART');
  return format && FOREIGN_FORMATS[format] ? format : undefined;
}

export function refuseForeignName(fileName: string): void {
  const format = foreignFormatOf(fileName);
  if (format) throw foreign(format);
}

/** Throws, naming what the file is, where its bytes or else its extension tell. */
export function refuseForeign(bytes: Uint8Array, fileName: string): void {
  const opensWith = (signature: string): boolean => startsWithText(bytes, signature);
  const format = Object.keys(FOREIGN_FORMATS).find((each) => FOREIGN_FORMATS[each]?.signatures?.some(opensWith));
  if (format) throw foreign(format);
  const cause = NOT_DESIGNS.find(([signature]) => opensWith(signature))?.[1];
  if (cause) throw unreadable(cause);
  refuseForeignName(fileName);
}
