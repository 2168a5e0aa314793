import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EDGE_KINDS, EDGE_REACH_MM } from '../../../src/design/choices';
import { designSizeMm } from '../../../src/design/design-box';
import { sewSettings, withRowChoice } from '../../../src/design/edit-design';
import { importedArtwork } from '../../../src/design/parts';
import { colourBlocks, Command, patternBounds } from '../../../src/design/pattern';
import { MACHINE_FORMATS } from '../../../src/formats/machine-format';
import { startJob } from '../../../src/jobs';
import { finish } from '../../../src/lib/tasks/task';
import { sewElement } from '../../../src/sew/sew-element';
import { DEFAULT_THREAD_SET } from '../../../src/spools/thread-set';

const RED = { rgb: '#ed171f', name: 'Red', code: '800', brand: 'Brother' };
const CENTRED = { xMm: 0, yMm: 0, angleDeg: 0, scalePct: 100 };

const disc = (x, y, radius) =>
  Float32Array.from({ length: 96 }, (_, i) =>
    i % 2 ? y + radius * Math.sin((Math.PI * (i - 1)) / 48) : x + radius * Math.cos((Math.PI * i) / 48),
  );

function shapes(...parts) {
  const frameMm = { minX: -50, minY: -50, maxX: 50, maxY: 50 };
  return {
    kind: 'shapes',
    source: 'logo',
    frameMm,
    notes: [],
    parts: parts.map((rings) => ({ rgb: '#000000', rings })),
  };
}

function sew(artwork, element = {}, design = {}) {
  const recipe = { kind: artwork.kind === 'imported' ? 'file' : 'picture' };
  const whole = { fabric: 'woven', threadSet: DEFAULT_THREAD_SET, ...design };
  return finish(sewElement(artwork, sewSettings(whole, { recipe, edits: [], pose: CENTRED, ...element })));
}

/** The least and greatest distance of each block's holes from the centre, in mm. */
const radiiOf = (pattern) =>
  colourBlocks(pattern).map(({ start, end }) => {
    const radii = Array.from(pattern.x.subarray(start, end), (x, i) => Math.hypot(x, pattern.y[start + i]) / 10);
    return { least: Math.min(...radii), most: Math.max(...radii) };
  });

const solid = shapes([disc(0, 0, 15)]);

describe('a satin border', () => {
  const edge = { kind: 'satin', spool: RED };

  it('laps a solid design, and is sewn last', () => {
    const [design, border] = radiiOf(sew(solid, { edge }).pattern);
    expect(border.least).toBeLessThan(design.most);
    expect(border.least).toBeGreaterThan(design.most - 1.2);
    expect(border.most).toBeCloseTo(design.most + 3, 0);
  });

  it('stands clear of line art', () => {
    const [design, border] = radiiOf(sew(shapes([disc(0, 0, 15), disc(0, 0, 13.5)]), { edge }).pattern);
    expect(border.least).toBeGreaterThan(design.most + 0.7);
  });

  it('stands clear of a letter, however solid', () => {
    const [design, border] = radiiOf(sew({ ...solid, source: 'lettering' }, { edge }).pattern);
    expect(border.least).toBeGreaterThan(design.most + 0.7);
  });

  it('is unbroken round a very large design', () => {
    const { pattern } = sew(shapes([disc(0, 0, 240), disc(0, 0, 238.5)]), { edge });
    const { start, end } = colourBlocks(pattern)[1];
    expect(pattern.commands.subarray(start, end)).not.toContain(Command.Trim);
  });

  it("goes on in the design's last block when the spool is the same", () => {
    expect(sew(solid, { edge: { kind: 'satin' } }).pattern.blockThreads).toHaveLength(1);
  });
});

describe('a patch', () => {
  const edge = { kind: 'patch' };

  it('has its placement line and tack-down under its border', () => {
    const [placement, tackDown, design, border] = radiiOf(sew(solid, { edge: { ...edge, spool: RED } }).pattern);
    expect(design.most).toBeLessThan(border.least - 1.5);
    expect(tackDown.least).toBeGreaterThan(border.least + 0.8);
    expect(placement.least).toBeGreaterThan(tackDown.most);
    expect(placement.most).toBeLessThan(border.most - 0.8);
  });

  it('is one piece round a scattered design', () => {
    const { pattern } = sew(shapes([disc(-35, 0, 4)], [disc(35, 10, 4)]), { edge });
    const [{ start, end }] = colourBlocks(pattern);
    expect(pattern.commands.subarray(start, end)).not.toContain(Command.Trim);
  });

  it('is round about a ring of marks', () => {
    const marks = Array.from({ length: 8 }, (_, i) => [disc(25 * Math.cos(i * 0.785), 25 * Math.sin(i * 0.785), 2)]);
    const [placement] = radiiOf(sew(shapes(...marks), { edge }).pattern);
    // Their hull would be an octagon, 2 mm out of round.
    expect(placement.most - placement.least).toBeLessThan(1);
  });

  it.each(MACHINE_FORMATS)('stops twice in %s, though one spool sews it all', (format) => {
    const { pattern } = sew(solid, { edge });
    const [{ bytes, extension }] = finish(startJob('write', { pattern, format, name: 'patch' })).files;
    const { artwork } = finish(startJob('read', { bytes, fileName: `patch.${extension}` }));
    expect(colourBlocks(artwork.stitches)).toHaveLength(3);
  });
});

describe('a knockdown', () => {
  const edge = { kind: 'knockdown' };

  it('is a light fill sewn first, under and round the design', () => {
    const { pattern } = sew(solid, { edge });
    const [{ end }] = colourBlocks(pattern);
    let threadMm = 0;
    for (let i = 1; i < end; i++) {
      threadMm += Math.hypot(pattern.x[i] - pattern.x[i - 1], pattern.y[i] - pattern.y[i - 1]) / 10;
    }
    const [mesh] = radiiOf(pattern);
    expect(mesh.least).toBeLessThan(3);
    expect(mesh.most).toBeCloseTo(18.2, 0);
    expect(threadMm / (Math.PI * 18 * 18)).toBeGreaterThan(1.5);
    expect(threadMm / (Math.PI * 18 * 18)).toBeLessThan(2.5);
  });

  it("takes the cloth's colour", () => {
    expect(sew(solid, { edge }).rows.at(-1).thread.name).toBe('White');
    expect(sew(solid, { edge }, { clothRgb: RED.rgb }).rows.at(-1).thread.name).toBe('Red');
  });
});

it('has a row of its own, to swap or drop', () => {
  const element = { edits: [], edge: { kind: 'satin' } };
  const row = sew(solid, element).rows.at(-1);
  const swapped = sew(solid, withRowChoice(element, row, { spool: RED }));
  expect(colourBlocks(swapped.pattern).map(({ thread }) => thread.name)).toEqual(['Black', 'Red']);
  expect(sew(solid, withRowChoice(element, row, { isSewn: false })).rows).toHaveLength(1);
});

it('keeps every hole of an opened file, and stays in a box that its reach widens', () => {
  const discs = fc.array(fc.tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 1, max: 6 })), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(discs, fc.constantFrom(...EDGE_KINDS), (spots, kind) => {
      const file = importedArtwork(sew(shapes(...spots.map(([y, r], i) => [disc(15 * i, y, r)]))).pattern);
      const plain = sew(file).pattern;
      const { pattern, extent } = sew(file, { edge: { kind, spool: RED } });
      const { start, end } = colourBlocks(pattern).find(({ thread }) => thread.rgb !== RED.rgb);
      expect(pattern.x.slice(start, end)).toEqual(plain.x);
      expect(extent.marginMm).toBe(EDGE_REACH_MM[kind]);
      const { minX, maxX, minY, maxY } = patternBounds(pattern);
      const { widthMm, heightMm } = designSizeMm(extent, 100);
      for (const spareMm of [widthMm - (maxX - minX) / 10, heightMm - (maxY - minY) / 10]) {
        expect(spareMm).toBeGreaterThan(-1e-6);
        expect(spareMm).toBeLessThan(1.3);
      }
    }),
    { numRuns: 12, seed: 16 },
  );
});
