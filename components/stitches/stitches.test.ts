import { FABRICS, PatternBuilder } from '@embroidery/engine/design';
import { finish, labOfHex, labOfRgb } from '@embroidery/engine/lib';
import { Skia } from '@shopify/react-native-skia';
import { BLUE, pixelsOf, RED } from '@/test/designs';
import { CLOTH_COLOURS, defaultClothColour } from './cloth-colours';
import { weaveShader } from './cloth-shaders';
import { drawStitches } from './draw-stitches';
import { compiledShader, drawOffscreen } from './offscreen';
import { renderThumbnail } from './render-thumbnail';
import { makeStitchArt } from './stitch-art';
import { buildStitchMesh } from './stitch-mesh';

const SIDE_PX = 240;
const PX_PER_MM = 20;

/** Each block is a list of runs, and each run a list of holes in tenths of a millimetre. */
function patternOf(blocks, threads = [RED, BLUE]) {
  const builder = new PatternBuilder();
  blocks.forEach((runs, threadIndex) => {
    builder.startBlock(threadIndex);
    for (const run of runs) {
      builder.jump();
      for (const [x, y] of run) builder.hole(x, y);
    }
  });
  return builder.build(threads);
}

/** Gives the colour at a point, in millimetres. */
function draw(pattern, look, { holesSewn = Infinity, light = { x: 0, y: -0.7 } } = {}) {
  const art = finish(makeStitchArt(pattern, look));
  const image = drawOffscreen(SIDE_PX, SIDE_PX, (canvas) => {
    canvas.translate(SIDE_PX / 2, SIDE_PX / 2);
    canvas.scale(PX_PER_MM, PX_PER_MM);
    drawStitches(canvas, art, { pxPerMm: PX_PER_MM, light, holesSewn }, false);
  });
  const pixelAt = pixelsOf(image);
  return (xMm, yMm) => pixelAt(Math.round(SIDE_PX / 2 + xMm * PX_PER_MM), Math.round(SIDE_PX / 2 + yMm * PX_PER_MM));
}

const ACROSS = [
  [-40, 0],
  [40, 0],
];
const DOWN = [
  [0, 40],
  [0, -40],
];
const CROSS = patternOf([
  [
    ACROSS,
    [
      [40, 40],
      [30, 40],
    ],
  ],
  [DOWN],
]);
const hueOf = ([red, , blue, alpha]) => (alpha < 100 ? 'none' : red > blue ? 'red' : 'blue');

test.each(['plan', 'thread'])('the %s look lays later thread on top, draws no jump, and can stop part-way', (look) => {
  const whole = draw(CROSS, look);
  expect([whole(2, 0), whole(0, 0), whole(4, 2)].map(hueOf)).toEqual(['red', 'blue', 'none']);
  const begun = draw(CROSS, look, { holesSewn: 2 });
  expect([begun(0, 0), begun(3.5, 4), begun(0, 2)].map(hueOf)).toEqual(['red', 'none', 'none']);
});

test('thread shines where it lies square to the light, and dips at its holes', () => {
  const stitch = patternOf([[ACROSS]], [{ ...RED, rgb: '#902020' }]);
  const square = draw(stitch, 'thread');
  const lengthwise = draw(stitch, 'thread', { light: { x: -0.7, y: 0 } });
  expect(square(0, 0)[0]).toBeGreaterThan(lengthwise(0, 0)[0] + 15);
  expect(square(0, 0)[0]).toBeGreaterThan(square(3.95, 0)[0] + 40);
});

test('a long block is split so that every index fits in 16 bits and no stitch is lost', () => {
  const holes = Array.from({ length: 70_000 }, (_, i) => [(i % 2) * 30, i]);
  const batches = finish(
    buildStitchMesh(patternOf([[holes]]), ({ indices }) => [indices.length / 6, Math.max(...indices)]),
  );
  expect(batches.reduce((sum, { vertices }) => sum + vertices[0], 0)).toBe(69_999);
  expect(Math.max(...batches.map(({ vertices }) => vertices[1]))).toBeLessThan(65_536);
});

test.each(FABRICS)('the weave of %s compiles', (fabric) => {
  expect(compiledShader(weaveShader(fabric)).getUniformCount()).toBe(1);
});

test('a thumbnail is a PNG of the design on its cloth', async () => {
  const pixelAt = pixelsOf(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await renderThumbnail(CROSS, 'knit', '#20c020'))),
  );
  expect(hueOf(pixelAt(170, 128))).toBe('red');
  expect(pixelAt(20, 20)[1]).toBeGreaterThan(2 * pixelAt(20, 20)[0]);
});

test('white thread is not shown on white cloth', () => {
  expect(defaultClothColour(CROSS, 'towel')).toBe(CLOTH_COLOURS.White);
  expect(defaultClothColour(patternOf([[ACROSS]], [{ ...RED, rgb: '#ffffff' }]), 'towel')).toBe(CLOTH_COLOURS.Charcoal);
});

test.each(['#f0f0f0', '#ed171f', '#0a55a3', '#e4c35d'])('a fill of %s averages close to its spool', (rgb) => {
  const rows = Array.from({ length: 30 }, (_, row) => {
    const holes = [-120, -80, -40, 0, 40, 80].map((x) => [x + 10 * (row % 4), 2 * row - 30]);
    return row % 2 ? holes.reverse() : holes;
  });
  const colourAt = draw(patternOf([[rows.flat()]], [{ ...RED, rgb }]), 'thread', { light: { x: -0.45, y: -0.45 } });
  const samples = Array.from({ length: 1600 }, (_, i) => colourAt((i % 40) / 4 - 5, Math.floor(i / 40) / 20 - 1));
  const mean = [0, 1, 2].map((channel) =>
    Math.round(samples.reduce((sum, pixel) => sum + pixel[channel], 0) / samples.length),
  );
  expect(Math.abs(labOfRgb(...mean)[0] - labOfHex(rgb)[0])).toBeLessThan(6);
});
