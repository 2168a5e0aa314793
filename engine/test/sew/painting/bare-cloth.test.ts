import { expect, test } from 'vitest';
import { withChoice } from '../../../src/design/edit-design';
import { sew } from '../../support/sew';
import { lookAt, paint, photoOf } from './photos';

test('the cloth stands for a painting’s black only when asked, and the design shrinks to what is left', () => {
  const isBlack = (x, y) => x > 0.5 || Math.hypot(x + 0.25, y) < 0.4;
  const artwork = paint(photoOf((x, y) => (isBlack(x, y) ? [6, 6, 6] : [200 + 30 * y, 140, 70])));
  const { targets } = sew(artwork).rows.find(({ thread }) => thread.name === 'Black');
  const [repainted, bare] = [false, true].map((isCloth) =>
    sew(artwork, { edits: withChoice([], targets, { isSewn: false, isCloth }) }),
  );
  expect(lookAt(repainted.pattern, -6, 0, 10).coverPct).toBeGreaterThan(93);
  expect(lookAt(bare.pattern, 0, 0, 10).coverPct).toBe(0);
  expect(lookAt(bare.pattern, 0, 18, 10).coverPct).toBeGreaterThan(93);
  expect(bare.extent.widthMm / repainted.extent.widthMm).toBeCloseTo(0.75, 1);
});
