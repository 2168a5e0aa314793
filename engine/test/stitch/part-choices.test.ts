import { describe, expect, it } from 'vitest';
import { artworkOf, box, disc } from './outlines';
import { expectSound, sewOut } from './sew-out';

const lengthOf = ({ from, to }) => Math.hypot(to.x - from.x, to.y - from.y);
const mainAngle = (shares: number[]) => 15 * shares.indexOf(Math.max(...shares));

function sewnAs(rings, choice) {
  const artwork = artworkOf([[0, ...rings]]);
  Object.assign(artwork.parts[0], choice);
  return sewOut(artwork);
}

/** The share of the thread that lies in stitches at least this long. */
function shareOver({ stitches }, lengthMm: number) {
  const lengths = stitches.map(lengthOf);
  const total = (some: number[]) => some.reduce((sum, each) => sum + each, 0);
  return total(lengths.filter((each) => each >= lengthMm)) / total(lengths);
}

describe('a stitch type', () => {
  const bar = [box(0, 0, 40, 6)];

  it('fills a bar that would be satin', () => {
    const filled = sewnAs(bar, { stitchType: 'fill' });
    expectSound(filled);
    expect(shareOver(sewnAs(bar, {}), 5.5)).toBeGreaterThan(0.7);
    expect(shareOver(filled, 5.5)).toBeLessThan(0.05);
  });

  it('sews a block that would be filled in satin, split where it would snag', () => {
    const block = [box(0, 0, 30, 11.5)];
    const satin = sewnAs(block, { stitchType: 'satin' });
    expectSound(satin);
    expect(shareOver(sewnAs(block, {}), 4.7)).toBeLessThan(0.05);
    expect(shareOver(satin, 4.7)).toBeGreaterThan(0.6);
  });

  it('sews satin of any width', () => expectSound(sewnAs([disc(0, 0, 20)], { stitchType: 'satin' })));

  it('outlines the edge and the holes, and leaves the rest bare', () => {
    const { stitches, isLocked } = sewnAs([disc(0, 0, 20), disc(0, 0, 8)], { stitchType: 'outline' });
    const radii = stitches.map(({ to }) => Math.hypot(to.x, to.y));
    expect(radii.filter((radius) => radius > 8.8 && radius < 19.2)).toEqual([]);
    const threadMm = stitches.map(lengthOf).reduce((sum, each) => sum + each);
    expect(threadMm).toBeGreaterThan(2.8 * 2 * Math.PI * 28);
    expect(isLocked).toBe(true);
  });

  it('outlines a thin line once, along its middle', () => {
    const { stitches } = sewnAs([box(0, 0, 40, 1.2)], { stitchType: 'outline' });
    expect(Math.max(...stitches.map(({ to }) => Math.abs(to.y)))).toBeLessThan(0.25);
  });
});

describe('a direction', () => {
  it.each([
    [30, 30],
    [90, 90],
    [-45, 135],
    [195, 15],
  ])('of %d° lays a fill at %d° clockwise', (directionDeg, angle) => {
    const sewn = sewnAs([disc(0, 0, 12)], { directionDeg });
    expectSound(sewn);
    expect(mainAngle(sewn.angleShares(0))).toBe(angle);
  });

  it.each([undefined, 'satin', 'fill'])('turns the stitches of a bar sewn as %s', (stitchType) => {
    const sewn = sewnAs([box(0, 0, 30, 4)], { stitchType, directionDeg: 60 });
    expectSound(sewn);
    expect(mainAngle(sewn.angleShares(0))).toBe(60);
  });
});

describe('a Part that is brought back', () => {
  it.each([
    ['a speck', disc(10, 10, 0.8)],
    ['an area larger than the one that it overlaps', box(12, -5, 30)],
  ])('is sewn on top, as %s', (_, ring) => {
    const artwork = artworkOf([
      [0, box(0, 0, 20)],
      [1, box(0, 20, 3, 20)],
      [1, ring],
    ]);
    artwork.parts[2].leftOut = 'speck';
    const sewn = sewOut(artwork);
    expectSound(sewn);
    expect(sewn.pattern.blockThreads.at(-1)).toBe(1);
    expect(sewn.threadPerMm2).toBeLessThan(7.5);
  });
});
