import { LINEAR_OF_BYTE, rgbOfHex } from '@embroidery/engine/lib';
import palettes from './palette.json';

const luminance = (hex) =>
  rgbOfHex(hex).reduce((sum, byte, i) => sum + [0.2126, 0.7152, 0.0722][i] * LINEAR_OF_BYTE[byte], 0.05);

const PAIRS = [
  ...['page', 'card', 'sheet', 'raised'].flatMap((ground) => ['ink', 'muted', 'danger'].map((text) => [text, ground])),
  ['danger', 'danger-soft'],
  ['notice', 'notice-soft'],
];

test.each(['light', 'dark'])('text keeps a contrast of 4.5 in the %s theme', (scheme) => {
  const tooFaint = PAIRS.filter((names) => {
    const [a, b] = names.map((name) => luminance(palettes[scheme][name]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
