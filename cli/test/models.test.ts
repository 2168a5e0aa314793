import { JOBS } from '@embroidery/engine/jobs';
import { runTask } from '@embroidery/engine/lib';
import { expect, test } from 'vitest';
import { scene } from '../../engine/test/support/scenes';
import { askModel } from '../models';
import { readPicture } from '../read-picture';

const findSubject = (picture, changes = {}) =>
  runTask(JOBS.subject({ picture, recipe: { kind: 'picture', style: 'photo', removeBackground: true, ...changes } }), {
    askModel,
  });

/** A painted head, turned clockwise about (250, 150). */
function paintedPortrait(angleRad) {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const turned = (across, down) => ({ x: 250 + across * cos - down * sin, y: 150 + across * sin + down * cos });
  const oval = (across, down, halfWidth, halfHeight) => {
    const centre = turned(across, down);
    return (x, y) =>
      Math.hypot(
        ((x - centre.x) * cos + (y - centre.y) * sin) / halfWidth,
        ((y - centre.y) * cos - (x - centre.x) * sin) / halfHeight,
      ) < 1;
  };
  const pair = (across, down, halfWidth, halfHeight, rgb) =>
    [-1, 1].map((side) => [oval(side * across, down, halfWidth, halfHeight), rgb]);
  const layers = [
    [oval(0, 150, 110, 70), [40, 50, 90]],
    [oval(0, 65, 27, 35), [190, 135, 110]],
    [oval(0, -18, 58, 62), [55, 35, 25]],
    [oval(0, 5, 50, 64), [225, 170, 140]],
    ...pair(21, -9, 15, 9, [205, 150, 122]),
    ...pair(22, -21, 14, 2.5, [70, 45, 30]),
    ...pair(21, -9, 10.5, 4.5, [60, 40, 35]),
    ...pair(21, -8, 9.5, 3.5, [230, 225, 220]),
    ...pair(21, -9, 4.5, 4.5, [45, 30, 25]),
    [oval(0, 20, 11, 4), [195, 135, 110]],
    ...pair(5.5, 21, 3, 1.8, [100, 55, 45]),
    [oval(0, 39, 18, 6), [185, 100, 95]],
    [oval(0, 38, 18, 1.2), [95, 40, 40]],
  ];
  const picture = scene([150, 180, 200], layers, { width: 400, height: 300 });
  return { picture, eyes: [turned(-21, -9), turned(21, -9)], mouth: turned(0, 38) };
}

test.each([0, 0.35])(
  'the face models find the eyes and mouth of a head turned by %d, within a crop',
  async (angleRad) => {
    const { picture, eyes, mouth } = paintedPortrait(angleRad);
    const crop = { minX: 0.25, minY: 0.1, maxX: 1, maxY: 1 };
    const { faces } = (await findSubject(picture, { removeBackground: false, crop })).cutOut;
    expect(faces).toHaveLength(1);
    [...eyes, mouth].forEach(({ x, y }, index) => {
      const found = [...faces[0].eyes, faces[0].mouth][index];
      expect(Math.hypot(400 * found.x - x, 300 * found.y - y)).toBeLessThan(4);
    });
  },
);

test('a cat is cut out by the model, and is not taken for a person', async () => {
  const { cutOut, picture } = await findSubject(await readPicture('samples/photo-cat-closeup.jpg'));
  const alphaAt = (x, y) => picture.rgba[4 * (y * picture.width + x) + 3];
  expect(cutOut).toMatchObject({ method: 'model', faces: [] });
  expect([alphaAt(250, 150), alphaAt(440, 200)]).toEqual([255, 0]);
});
