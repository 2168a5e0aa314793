/** Reads a number as people type it: with a decimal comma or point, any dash for minus, and an optional unit. */
export function parseTypedNumber(text: string): number | undefined {
  const plain = text
    .normalize('NFKC')
    .replace(/[−–—]/, '-')
    .replace(',', '.')
    .replace(/\s*(mm|%|°)?\s*$/i, '')
    .replace(/^\s*([+-]?)\s*/, '$1');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : undefined;
}
