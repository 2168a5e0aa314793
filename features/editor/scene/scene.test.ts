import { CENTRED, PatternBuilder } from '@embroidery/engine/design';
import { finish } from '@embroidery/engine/lib';
import { Skia } from '@shopify/react-native-skia';
import { makeCloth } from '@/components/stitches/cloth';
import { drawOffscreen } from '@/components/stitches/offscreen';
import { makeStitchArt } from '@/components/stitches/stitch-art';
import palettes from '@/constants/palette.json';
import { BLUE, pixelsOf } from '@/test/designs';
import { onUiThread } from '@/test/ui-thread';
import { describePose } from '../describe-pose';
import { drawScene } from './draw-scene';
import { makeHoopArt, pathOf } from './hoop-art';
import { gridLines, hoopShape } from './hoop-shape';
import { travelMarks } from './travel-marks';

const ROUND = { id: 'round', name: 'Round', shape: 'round', stitchWMm: 60, stitchHMm: 60 };
const EXTENT = { widthMm: 20, heightMm: 4, marginMm: 0 };

/** A bar of satin, 20 × 4 mm, with one jump and one trim. */
function bar() {
  const builder = new PatternBuilder();
  for (let step = 0; step <= 100; step++) {
    if (step === 5) builder.jump();
    if (step === 10) builder.trim();
    builder.hole(2 * step - 100, step % 2 ? 20 : -20);
  }
  return builder.build([BLUE]);
}

/** Draws as a phone's UI thread would, at two pixels a millimetre, and gives the colour at a point of the hoop. */
function drawn(mode, pose, { edge, ...live } = {}) {
  const marks = travelMarks(bar());
  const scene = {
    field: ROUND,
    hoop: makeHoopArt(ROUND, '#ffffff', palettes.light),
    boxes: [{ elementId: 'bar', extent: EXTENT, isSelected: true }],
    edge,
    layers: [
      {
        elementId: 'bar',
        art: finish(makeStitchArt(bar(), mode === '3D' ? 'thread' : 'plan')),
        scalePct: 100,
        travel: { jumps: pathOf(marks.jumps), cuts: pathOf(marks.cuts) },
      },
    ],
    overlays: [
      {
        elementId: 'bar',
        scalePct: 100,
        unsewn: [{ path: pathOf('M-4 8h8v4h-8Z'), colour: Skia.Color('#00ff00') }],
        picked: { heartMm: { x: -8, y: -9 } },
      },
    ],
    pen: { colour: Skia.Color('#0000ff'), widthMm: 2 },
    cloth: mode === '3D' ? makeCloth('woven', '#ffffff') : undefined,
    density: 1,
    eyePoints: 400,
  };
  const camera = { xMm: 0, yMm: 0, screenX: 100, screenY: 100, pointsPerMm: 2 };
  const frame = { poses: { bar: pose }, camera, tilt: { x: 0, y: 0 }, sewnShare: 1, handle: null, stroke: [], ...live };
  const pixelAt = pixelsOf(
    drawOffscreen(200, 200, (canvas) => onUiThread(drawScene)(canvas, onUiThread(scene), frame)),
  );
  return (xMm, yMm) => pixelAt(100 + 2 * xMm, 100 + 2 * yMm);
}

const isBlue = ([red, , blue]) => blue > red + 50;
const isRed = ([red, , blue]) => red > blue + 80;

test.each(['2D', '3D'])('%s draws the design where its pose says, and a red edge only when it is outside', (mode) => {
  const inside = drawn(mode, { xMm: 10, yMm: -5, angleDeg: 90, scalePct: 150 });
  expect([inside(10, 8), inside(10, 13), inside(0, -5)].map(isBlue)).toEqual([true, false, false]);
  expect(isRed(inside(-30, 0))).toBe(false);
  expect(isRed(drawn(mode, { ...CENTRED, xMm: 21 })(-30, 0))).toBe(true);
});

test('the edge turns red too when only the patch round everything is outside', () => {
  const pose = { ...CENTRED, xMm: 17 };
  expect(isRed(drawn('2D', pose)(-30, 0))).toBe(false);
  expect(isRed(drawn('2D', pose, { edge: { kind: 'patch' } })(-30, 0))).toBe(true);
});

test('corrections show what is not sewn, the handle and the pen’s line', () => {
  const stroke = [
    { x: -20, y: 15 },
    { x: -10, y: 15 },
  ];
  const pixelAt = drawn('2D', CENTRED, { stroke, handle: { x: 0, y: -20, angleDeg: 0 } });
  const [red, green] = pixelAt(2, 9);
  expect([green - red > 40, isBlue(pixelAt(-15, 15)), pixelAt(26, -20)[0] < 60]).toEqual([true, true, true]);
});

test('the size label can be written on the UI thread', () => {
  expect(onUiThread(describePose)(EXTENT, { ...CENTRED, scalePct: 76, angleDeg: -7.5 })).toBe(
    '15.2 × 3 mm · 76% · -7.5°',
  );
});

test('jumps and trims are counted apart', () => {
  expect(travelMarks(bar())).toMatchObject({ jumps: 'M-9.2 -2L-9 2', jumpCount: 1, trimCount: 1 });
});

test('grid lines lie 1 cm apart from the centre and end on a round edge', () => {
  expect(gridLines(ROUND).match(/M/g)).toHaveLength(10);
  const grid = Skia.Path.MakeFromSVGString(gridLines(ROUND));
  for (let i = 0; i < grid.countPoints(); i++)
    expect(Math.hypot(grid.getPoint(i).x, grid.getPoint(i).y)).toBeCloseTo(30);
});

test('the frame has the maker’s outer size where that is known', () => {
  const hoop = { ...ROUND, shape: 'rect', outerWMm: 90, outerHMm: 110 };
  expect(hoopShape(hoop).outside.rect).toMatchObject({ width: 90, height: 110 });
});
