import anyAscii from 'any-ascii';

/** Text in any script, spelt with the characters that a header or a machine's screen can hold. */
export function printableAscii(text: string): string {
  return anyAscii(text)
    .replace(/[^ -~]/g, '')
    .trim();
}
