import anyAscii from 'any-ascii';

const EMOJI_NAME = /^:.+:$/;

/** Text in any script, spelt with the characters that a header or a machine's screen can hold. */
export function printableAscii(text: string): string {
  return Array.from(text, (letter) => anyAscii(letter).replace(EMOJI_NAME, ''))
    .join('')
    .replace(/[^ -~]/g, '')
    .trim();
}
