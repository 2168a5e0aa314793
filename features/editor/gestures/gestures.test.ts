import { CENTRED, tidyPose } from '@embroidery/engine/design';
import fc from 'fast-check';
import { projection } from '../scene/projection';
import { gripOf } from './grip';
import { hasSnapped, heldGroup, hoopPointAt, movedPose } from './move-design';
import { movedCamera, movedTilt } from './move-view';

const camera = { xMm: 0, yMm: 0, screenX: 200, screenY: 300, pointsPerMm: 2 };
const HOOP = { shape: 'rect', stitchWMm: 400, stitchHMm: 400 };
const stitched = (id, widthMm, pose) => ({
  element: { id, pose: { ...CENTRED, ...pose } },
  sewn: { extent: { widthMm, heightMm: 10, marginMm: 0 } },
});
const alone = [stitched('only', 20)];
const held = heldGroup(alone, alone, HOOP);
const fingers = (...points) => gripOf(points.map(([x, y], id) => ({ id, x, y })));

/** Where a point of the hoop lies on the design, in the design's millimetres at 100%. */
function onDesign(point, pose) {
  const { x, y } = hoopPointAt(point, camera);
  const turn = (-pose.angleDeg * Math.PI) / 180;
  const [dx, dy] = [x - pose.xMm, y - pose.yMm].map((value) => (value * 100) / pose.scalePct);
  return [dx * Math.cos(turn) - dy * Math.sin(turn), dx * Math.sin(turn) + dy * Math.cos(turn)];
}

test('a drag, a turn and a pinch at once keep the design under both fingers', () => {
  const start = { xMm: 20, yMm: -15, angleDeg: 10, scalePct: 80 };
  const from = [
    [180, 280],
    [240, 300],
  ];
  const to = [
    [200, 230],
    [270, 310],
  ];
  const pose = movedPose(start, fingers(...from), fingers(...to), camera, held);
  for (const finger of [0, 1]) {
    const before = onDesign({ x: from[finger][0], y: from[finger][1] }, start);
    const after = onDesign({ x: to[finger][0], y: to[finger][1] }, pose);
    expect(after).toEqual(before.map((value) => expect.closeTo(value, 6)));
  }
});

test('nothing jumps when fingers come down, however near a snap the design lies', () => {
  const near = (centre, reach) => fc.double({ min: centre - reach, max: centre + reach, noNaN: true });
  const poses = fc.record({ xMm: near(0, 6), yMm: near(0, 300), angleDeg: near(90, 8), scalePct: near(100, 8) });
  fc.assert(
    fc.property(poses.map(tidyPose), (start) => {
      const grip = fingers([120, 250], [260, 330]);
      expect(tidyPose(movedPose(start, grip, grip, camera, held))).toEqual(start);
    }),
  );
});

test('the design comes to rest on the centre, on right angles and on 100%, with one tick', () => {
  const start = { xMm: 20, yMm: 30, angleDeg: 60, scalePct: 100 };
  const path = Array.from({ length: 80 }, (_, step) =>
    movedPose(start, fingers([200, 300]), fingers([200 - step, 300]), camera, held),
  );
  expect(path.filter(({ xMm }) => xMm === 0).length).toBeGreaterThan(8);
  expect(path.filter((pose, i) => i > 0 && hasSnapped(path[i - 1], pose, held))).toHaveLength(1);
  expect(Math.max(...path.slice(1).map(({ xMm }, i) => path[i].xMm - xMm))).toBeLessThanOrEqual(1);

  const turned = movedPose(
    { ...start, scalePct: 80 },
    fingers([100, 300], [200, 300]),
    fingers([100, 300], [208, 358]),
    camera,
    held,
  );
  expect(turned).toMatchObject({ angleDeg: 90, scalePct: 100 });
});

test('an Element comes to rest in line with another’s centre and sides', () => {
  const all = [stitched('other', 60, { xMm: 50 }), stitched('moved', 20, { xMm: 100, yMm: 30 })];
  const among = heldGroup(all.slice(1), all, HOOP);
  const path = Array.from({ length: 170 }, (_, step) =>
    movedPose(among.pose, fingers([200, 300]), fingers([200 - step, 300]), camera, among),
  );
  expect(path.filter((pose, i) => i > 0 && hasSnapped(path[i - 1], pose, among)).map(({ xMm }) => xMm)).toEqual([
    70, 50, 30,
  ]);
});

test('a pinch holds the scale to 50–200%, even with the fingers on one spot', () => {
  const wide = fingers([50, 300], [350, 300]);
  const closed = fingers([200, 300], [200, 300]);
  expect(movedPose(CENTRED, wide, closed, camera, held).scalePct).toBe(50);
  expect(movedPose(CENTRED, closed, wide, camera, held).scalePct).toBe(200);
});

test('the order in which a platform lists the fingers does not matter', () => {
  const touches = [
    { id: 4, x: 9, y: 1 },
    { id: 2, x: 50, y: 70 },
  ];
  expect(gripOf(touches)).toEqual(gripOf([...touches].reverse()));
});

test('zooming the view keeps the place between the fingers', () => {
  const [from, to] = [fingers([100, 200], [140, 240]), fingers([80, 190], [200, 310])];
  const zoomed = movedCamera(camera, from, to, { leastPointsPerMm: 2, reachMm: { x: 100, y: 100 } });
  expect(zoomed.pointsPerMm).toBeCloseTo(6);
  expect(hoopPointAt(to, zoomed).x).toBeCloseTo(hoopPointAt(from, camera).x);
});

test('the side that is dragged towards leans away, and so looks smaller', () => {
  const project = ([a, b, c, d, e, f, g, h, i], x, y) =>
    [a * x + b * y + c, d * x + e * y + f].map((v) => v / (g * x + h * y + i));
  expect(project(projection(camera, { x: 0, y: 0 }, 900, 0), 10, -20)).toEqual([220, 260]);
  const tilt = movedTilt({ x: 0, y: 0 }, fingers([0, 0]), fingers([900, 0]));
  expect(tilt.x).toBeLessThan(60);
  const heightAt = (x) => project(projection(camera, tilt, 900, 0), x, 50)[1] - 300;
  expect(heightAt(50)).toBeLessThan(100);
  expect(heightAt(-50)).toBeGreaterThan(100);
});
