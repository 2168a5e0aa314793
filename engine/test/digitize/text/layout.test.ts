import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { centreOf } from '../../../src/lib/geometry/bounds';
import { areaOfRings, distanceToRings } from '../../../src/lib/geometry/ring-queries';
import { boxesOf, lettering, sizeOf } from './fonts';

const set = (text, layout, name = 'montserrat') => lettering(text, name, 15, layout);
const pointsOf = ({ rings: [outer] }) =>
  Array.from({ length: outer.length / 2 }, (_, i) => ({ x: outer[2 * i], y: outer[2 * i + 1] }));
const gapBetween = (one, other) => Math.min(...pointsOf(one).map((point) => distanceToRings(other.rings, point)));

describe('lines', () => {
  it('aligns them left or right', () => {
    const [leftTop, leftFirst] = boxesOf(set('I\nIII', { align: 'left' }));
    const [rightTop, , , rightLast] = boxesOf(set('I\nIII', { align: 'right' }));
    expect(leftTop.minX).toBeCloseTo(leftFirst.minX, 3);
    expect(rightTop.maxX).toBeCloseTo(rightLast.maxX, 3);
  });

  it('spaces them', () => {
    const pitchMm = (lineSpacingPct) => sizeOf(set('I\nI', { lineSpacingPct })).heightMm - 15;
    expect(pitchMm(200)).toBeCloseTo(2 * pitchMm(100), 1);
  });
});

describe('letter spacing', () => {
  it("adds its share of a capital's height between letters", () => {
    const widthMm = (spacingPct) => sizeOf(set('HOH', { spacingPct })).widthMm;
    expect(widthMm(40) - widthMm(0)).toBeCloseTo(12, 1);
    expect(widthMm(-10) - widthMm(0)).toBeCloseTo(-3, 1);
  });

  it('parts ligatures, and keeps a mark over its letter', () => {
    expect(set('fl', { spacingPct: 50 }, 'arabic').parts).toHaveLength(2);
    const widthMm = (spacingPct) => sizeOf(set('q\u0301', { spacingPct }, 'cff')).widthMm;
    expect(widthMm(100)).toBeCloseTo(widthMm(0), 2);
  });

  it('widens only the spaces of Arabic', () => {
    const [plain, spaced] = [0, 50].map((spacingPct) => set('سلم سلم', { spacingPct }, 'arabic'));
    expect(spaced.parts).toHaveLength(2);
    expect(sizeOf(spaced).widthMm - sizeOf(plain).widthMm).toBeCloseTo(7.5, 1);
  });
});

describe('an arc', () => {
  it.each([60, 180, 300, -60, -180])('spans %d degrees', (arcDeg) => {
    const { parts } = set('I'.repeat(24), { arcDeg });
    const angles = parts.flatMap(pointsOf).map(({ x, y }) => (Math.atan2(x, -Math.sign(arcDeg) * y) * 180) / Math.PI);
    expect(Math.max(...angles)).toBeCloseTo(Math.abs(arcDeg) / 2, 0);
    expect(Math.min(...angles)).toBeCloseTo(-Math.abs(arcDeg) / 2, 0);
  });

  it.each([1, -1])('reads from the left, arched or smiling (%d)', (side) => {
    const [first, middle, last] = boxesOf(set('H H H', { arcDeg: 90 * side })).map(centreOf);
    expect(first.x).toBeLessThan(last.x);
    expect(Math.sign(first.y - middle.y)).toBe(side);
  });

  it('keeps a joined word joined', () => {
    expect(set('hello', { arcDeg: 180 }, 'pacifico').parts).toHaveLength(1);
  });

  it('keeps the first line on top', () => {
    for (const arcDeg of [100, -100]) {
      const [top, , below] = boxesOf(set('I\nIII', { arcDeg }));
      expect(top.maxY).toBeLessThan(below.minY);
    }
  });

  it('keeps separate letters their shapes and apart, up to a full circle', () => {
    const text = fc.string({ unit: fc.constantFrom(...'HOgyAxj8'), minLength: 2, maxLength: 9 });
    const angle = fc.oneof(fc.constantFrom(360, -360), fc.integer({ min: -360, max: 360 }));
    fc.assert(
      fc.property(text, angle, (word, arcDeg) => {
        const [straight, bent] = [0, arcDeg].map((deg) => set(word, { arcDeg: deg, spacingPct: 10 }).parts);
        bent.forEach((part, i) => {
          expect(areaOfRings(part.rings) / areaOfRings(straight[i].rings)).toBeCloseTo(1, 2);
          expect(gapBetween(part, bent[(i + 1) % bent.length])).toBeGreaterThan(0);
        });
      }),
      { numRuns: 40, seed: 16 },
    );
  });
});

describe('a monogram', () => {
  it('has its middle letter large, and the others on its centre line', () => {
    const [left, middle, right] = boxesOf(set('H E L', { monogram: 'plain' }));
    expect(middle.maxY - middle.minY).toBeCloseTo(15, 1);
    for (const side of [left, right]) {
      expect(side.maxY - side.minY).toBeLessThan(11);
      expect(centreOf(side).y).toBeCloseTo(centreOf(middle).y, 1);
    }
  });

  it('takes one or two letters at full size, and refuses four', () => {
    expect(boxesOf(set('HE', { monogram: 'plain' })).map(({ minY, maxY }) => Math.round(maxY - minY))).toEqual([
      15, 15,
    ]);
    expect(set('H', { monogram: 'ring' }).parts).toHaveLength(2);
    expect(() => set('HELP', { monogram: 'plain' })).toThrow(/up to three letters/);
  });

  it('keeps any letters clear of each other and inside the frame', () => {
    const initials = fc.string({ unit: fc.constantFrom(...'AJQTWLVF'), minLength: 3, maxLength: 3 });
    const choices = [initials, fc.constantFrom('ring', 'diamond'), fc.constantFrom('lora', 'greatVibes')] as const;
    fc.assert(
      fc.property(...choices, (text, monogram, name) => {
        const { parts } = lettering(text, name, 30, { monogram });
        const frame = parts.at(-1);
        for (const letter of parts.slice(0, -1)) {
          expect(gapBetween(letter, frame)).toBeGreaterThan(2.9);
          expect(gapBetween(letter, { rings: [frame.rings[1]] })).toBe(0);
        }
        if (parts.length === 4) expect(gapBetween(parts[0], parts[1])).toBeGreaterThan(1.5);
      }),
      { numRuns: 16, seed: 16 },
    );
  });
});
