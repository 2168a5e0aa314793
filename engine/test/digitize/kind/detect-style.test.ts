import { expect, test } from 'vitest';
import { readPicture } from '../../../../cli/read-picture';
import { decideCutOut } from '../../../src/digitize/subject/cut-out';
import { finish } from '../../../src/lib/tasks/task';
import { circle, multiply, radius, ruling, scribble } from '../../support/drawings';
import { BLACK, BLUE, GREY, mix, paint, photograph, RED, WHITE, withNoise, YELLOW } from '../../support/pictures';
import { cut } from '../../support/scenes';

const badge = (ground, inks = [RED, YELLOW]) =>
  paint(600, (x, y) => (radius(x, y) < 200 ? inks[Math.floor(radius(x, y) / 100)] : ground(x, y)), 1);
const cat = () => readPicture('samples/photo-cat-closeup.jpg');

async function cutOutCat() {
  const picture = await cat();
  const { width, height, rgba } = picture;
  for (let at = 0; at < width * height; at++) {
    if (Math.hypot((at % width) - width / 2, at / width - height / 2) > 0.45 * height) rgba[4 * at + 3] = 0;
  }
  return picture;
}

const relit = ({ width, height, rgba }, gain) => ({
  width,
  height,
  rgba: rgba.map((level, at) => (at % 4 === 3 ? level : Math.min(255, gain * level))),
});

test.each([
  ['logo', 'a transparent logo', () => readPicture('samples/logo-monkey.png')],
  ['logo', 'a gradient logo', () => paint(600, (x, y) => (radius(x, y) < 200 ? mix(BLUE, YELLOW, x / 600) : WHITE), 1)],
  [
    'logo',
    'a noisy grey logo',
    () =>
      withNoise(
        badge(() => WHITE, [BLACK, GREY]),
        2,
      ),
  ],
  ['logo', 'a black logo', () => badge(() => WHITE, [WHITE, BLACK])],
  ['logo', 'a logo on a checkerboard', () => badge((x, y) => (((x >> 4) + (y >> 4)) % 2 ? WHITE : [204, 204, 204]))],
  [
    'logo',
    'an outlined white shape on nothing',
    () => paint(600, (x, y) => (circle(x, y) && BLACK) || (radius(x, y) < 160 && WHITE)),
  ],
  ['drawing', 'line art', () => readPicture('samples/drawing-lineart-dragon.png')],
  ['drawing', 'pencil on ruled paper', () => photograph(multiply(circle, ruling))],
  ['drawing', 'crayon', () => photograph(scribble())],
  ['photo', 'a photo', cat],
  ['photo', 'a cut-out photo', cutOutCat],
])('%s is the style of %s, also dimmer and brighter', async (style, _, make) => {
  const picture = await make();
  const recipe = { kind: 'picture', style: 'auto', removeBackground: style !== 'photo' };
  expect([1, 0.85, 1.1].map((gain) => finish(decideCutOut(relit(picture, gain), recipe)).style)).toEqual([
    style,
    style,
    style,
  ]);
});

test('flat art with no ground is never given to the saliency model', () => {
  const tricolour = paint(300, (x) => [BLUE, YELLOW, RED][Math.floor(x / 100)], 1);
  expect(cut(tricolour, { style: 'auto' })).toMatchObject({ style: 'logo', method: 'colour' });
});
