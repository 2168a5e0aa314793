import { spoolIndices } from '../design/same-spool';
import type { Thread } from '../design/thread';
import { hexOfRgb } from '../lib/colour/lab';
import { InputError } from '../lib/input-error';
import { trueColourThread } from './true-colour';

/** The largest thread charts have about 700 colours. */
export const MAX_OWN_SPOOLS = 2000;
export const MAX_SPOOL_LABEL = 60;
const MAX_PALETTE_BYTES = 1_000_000;

const SETTING = /^(Name|Columns|Channels):\s*(.*)$/i;
const COLOUR = /^(\d+)\s+(\d+)\s+(\d+)(?:\s+(.*))?$/;

export function checkPaletteSize(byteCount: number): void {
  if (byteCount > MAX_PALETTE_BYTES) throw new InputError('This file is too large for a palette: the limit is 1 MB.');
}

function tidy(text: string): string {
  return text.replace(/[^!-~\u00a1-\ufefe]+/g, ' ').trim();
}

/** Thread charts put the spool's number last ("Deep Red 1147"), and a few put it first. */
function spoolOf(rgb: string, label: string, brand: string): Thread {
  const words = label.split(' ');
  const at = [words.length - 1, 0].find((index) => /^(?!#).*\d/.test(words[index]));
  const code = at === undefined ? '' : words.splice(at, 1)[0];
  const name = words.join(' ').replace(/^Untitled$/, '') || trueColourThread(rgb).name;
  return { rgb, name: name.slice(0, MAX_SPOOL_LABEL), code: code.slice(0, MAX_SPOOL_LABEL), brand };
}

/** The spools of a GIMP palette. Their brand is the palette's name, or `fallbackBrand` where it has none. */
export function readPalette(text: string, fallbackBrand: string): Thread[] {
  checkPaletteSize(text.length);
  const lines = text.split(/\r\n?|\n/).map(tidy);
  if (!/^GIMP Palette$/i.test(lines[0])) {
    throw new InputError('This is not a GIMP palette: line 1 should read "GIMP Palette".');
  }
  let brand = tidy(fallbackBrand);
  const spools: Thread[] = [];
  lines.forEach((line, index) => {
    if (index === 0 || line === '' || line.startsWith('#')) return;
    const [, setting, value] = SETTING.exec(line) ?? [];
    if (setting?.toLowerCase() === 'name') brand = value.replace(/^Ink\/?Stitch:?\s*/i, '') || brand;
    if (setting) return;
    const [, red, green, blue, label = ''] = COLOUR.exec(line) ?? [];
    if (![red, green, blue].every((channel) => Number(channel) <= 255)) {
      throw new InputError(`Line ${index + 1} of the palette should start with three numbers from 0 to 255.`);
    }
    if (spools.length === MAX_OWN_SPOOLS) throw new InputError(`This palette has over ${MAX_OWN_SPOOLS} colours.`);
    spools.push(spoolOf(hexOfRgb(Number(red), Number(green), Number(blue)), label, brand.slice(0, MAX_SPOOL_LABEL)));
  });
  if (spools.length === 0) throw new InputError('This palette has no colours.');
  return spoolIndices(spools).threads;
}
