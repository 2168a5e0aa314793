import { describe, expect, test } from 'vitest';
import { findSubject } from '../../../src/digitize/subject/subject';
import { runTask } from '../../../src/lib/tasks/run-task';
import { BLACK, box, disc, grass, isSubject, overlap, RED, scene, WHITE } from '../../support/scenes';

/** Runs the cut-out with a stand-in for the saliency model, and lists the squares that it was shown. */
async function cut(picture, saliency, request = {}) {
  const shown = [];
  const askModel = async (model, rgba) => {
    if (model !== 'saliency') throw new Error('No faces.');
    const side = Math.sqrt(rgba.length / 4);
    const look = shown.push(rgba);
    return Uint8Array.from({ length: side * side }, (_, i) =>
      saliency({ x: ((i % side) * 240) / side, y: (i * 200) / side ** 2, rgb: rgba.subarray(4 * i, 4 * i + 3), look }),
    );
  };
  const recipe = { kind: 'picture', style: 'photo', removeBackground: true, ...request.recipe };
  const found = await runTask(findSubject({ picture, ...request, recipe }), { askModel });
  return { ...found, shown };
}

const seeing = (shape) => (pixel) => (shape(pixel.x, pixel.y) ? 255 : 0);
const seeingRed = ({ rgb }) => (rgb[0] > 150 && rgb[1] < 80 ? 255 : 0);
const ball = disc(130, 100, 65);
const photo = scene(grass, [[ball, RED]]);

test("the model's loose edge is drawn in to the picture's, and its specks are dropped", async () => {
  const { picture, cutOut, shown } = await cut(
    photo,
    seeing((x, y) => disc(130, 100, 69)(x, y) || disc(20, 20, 6)(x, y)),
  );
  expect(cutOut.method).toBe('model');
  expect(overlap(picture, ball)).toBeGreaterThan(0.97);
  expect(shown).toHaveLength(1);
});

test('the plain cut-out takes over when the model fails, and the reason is kept', async () => {
  const { picture, cutOut, shown } = await cut(photo, () => {
    throw new Error('no WebAssembly');
  });
  expect(cutOut).toMatchObject({ method: 'plain', modelFailure: 'no WebAssembly' });
  expect(overlap(picture, ball)).toBeGreaterThan(0.93);
  expect(shown).toHaveLength(1);
});

test('a scene in which nothing stands out is kept whole', async () => {
  expect(overlap((await cut(photo, () => 0)).picture, () => true)).toBe(1);
});

test('a patch within the subject that the model only doubts is kept', async () => {
  const { picture } = await cut(photo, (pixel) => (disc(130, 100, 12)(pixel.x, pixel.y) ? 60 : seeingRed(pixel)));
  expect(isSubject(picture, 130, 100)).toBe(true);
});

describe('the second look', () => {
  test('is zoomed on a small subject, and comes back the right way round', async () => {
    const pet = (x, y) => disc(60, 70, 20)(x, y) || box(60, 75, 105, 90)(x, y);
    const { picture, shown } = await cut(scene(grass, [[pet, RED]]), seeingRed);
    const redPx = (rgba) => rgba.filter((value, at) => at % 4 === 0 && value > 150).length;
    expect(redPx(shown[1])).toBeGreaterThan(5 * redPx(shown[0]));
    expect(overlap(picture, pet)).toBeGreaterThan(0.95);
  });

  test('brings back a body that the first one doubted', async () => {
    const doubting = (pixel) => seeingRed(pixel) * (pixel.look === 1 && pixel.y > 100 ? 0.25 : 1);
    expect(overlap((await cut(photo, doubting)).picture, ball)).toBeGreaterThan(0.97);
  });

  test('may fail without losing the first', async () => {
    const small = disc(60, 70, 25);
    const { picture, cutOut } = await cut(scene(grass, [[small, RED]]), (pixel) => {
      if (pixel.look === 2) throw new Error('killed');
      return seeingRed(pixel);
    });
    expect(cutOut.method).toBe('model');
    expect(overlap(picture, small)).toBeGreaterThan(0.95);
  });
});

test.each([
  ['a black strip on one side', [[box(228, 0, 240, 200), BLACK]], [234, 100]],
  ['a white margin all round', [[(x, y) => !box(12, 12, 228, 188)(x, y), WHITE]], [5, 100]],
])('%s is not taken for the subject', async (_, border, [x, y]) => {
  const seeingAllButGrass = ({ rgb }) => (rgb[1] > rgb[0] + 30 ? 0 : 255);
  const { picture } = await cut(scene(grass, [[ball, RED], ...border]), seeingAllButGrass);
  expect(isSubject(picture, x, y)).toBe(false);
  expect(overlap(picture, ball)).toBeGreaterThan(0.97);
});

test.each([
  ['bottom', box(40, 50, 200, 200), (along, depth) => [40 + 160 * along, 199 - depth]],
  ['left', box(0, 30, 170, 170), (along, depth) => [depth, 30 + 140 * along]],
])('a subject that leaves by the %s ends on a curve', async (_, body, placeOf) => {
  const { picture } = await cut(scene(grass, [[body, RED]]), seeingRed);
  const isKept = (along, depth) => isSubject(picture, ...placeOf(along, depth).map(Math.round));
  expect([0.05, 0.5, 0.95].map((along) => isKept(along, 2))).toEqual([false, true, false]);
  expect(overlap(picture, body)).toBeGreaterThan(0.94);
});

test.each(['auto', 'photo'])('a cut-out made for %s serves every style of a photo', async (choice) => {
  const made = (await cut(photo, seeingRed, { recipe: { style: 'outline' } })).cutOut;
  const cutOut = { ...made, madeFor: made.madeFor.replace('photo', choice) };
  for (const style of ['photo', 'outline', 'tones']) {
    const again = await cut(photo, seeingRed, { cutOut, recipe: { style, eyes: [{ x: 0.5, y: 0.5 }], detailPct: 9 } });
    expect(again.cutOut).toBe(cutOut);
    expect(again.shown).toEqual([]);
  }
  expect((await cut(photo, seeingRed, { cutOut, recipe: { style: 'logo' } })).cutOut.style).toBe('logo');
});

test('the backdrop is left out of a narrow bay, be it beside a close-up’s neck or between an animal’s legs', async () => {
  const isFilled = async (body) => {
    const subject = (x, y) => body(x, y) && !box(114, 120, 126, 200)(x, y);
    return isSubject((await cut(scene(grass, [[subject, RED]]), seeing(subject))).picture, 120, 140);
  };
  expect(await isFilled(box(10, 10, 230, 190))).toBe(false);
  expect(await isFilled(box(60, 40, 180, 180))).toBe(false);
});

describe('when the model sees only two faint eyes', () => {
  const eyes = (x, y) => disc(85, 90, 14)(x, y) || disc(155, 90, 14)(x, y);
  const face = scene(() => RED, [[eyes, BLACK]]);
  const cutWith = (fromFurtherOff) =>
    cut(face, (pixel) => (pixel.look === 1 ? (eyes(pixel.x, pixel.y) ? 170 : 0) : fromFurtherOff(pixel)));

  test('it is shown the photo inside a margin of its rim’s colours, and then takes the whole face', async () => {
    const { picture, shown } = await cutWith(seeing(box(30, 25, 210, 175)));
    expect([...shown[1].subarray(0, 3)]).toEqual([...shown[0].subarray(0, 3)]);
    expect(shown).toHaveLength(2);
    expect(overlap(picture, () => true)).toBeGreaterThan(0.85);
  });

  test('the whole photo is kept if it is still unsure', async () => {
    const { picture } = await cutWith(({ x }) => (x < 120 ? 150 : 40));
    expect(overlap(picture, () => true)).toBeGreaterThan(0.9);
  });
});

test('one small, faint subject is looked at more closely, and never from further off', async () => {
  const pup = (x, y) => box(105, 85, 155, 100)(x, y) || box(105, 85, 117, 120)(x, y) || box(143, 85, 155, 120)(x, y);
  const { picture, shown } = await cut(scene(grass, [[pup, RED]]), (pixel) => (170 * seeingRed(pixel)) / 255);
  expect(shown).toHaveLength(2);
  expect(overlap(picture, pup)).toBeGreaterThan(0.85);
});
