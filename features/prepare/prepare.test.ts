import { createHash } from 'node:crypto';
import { WHOLE_SOURCE } from '@embroidery/engine/design';
import fc from 'fast-check';
import { pictureHash, textHash } from './content-hash';
import { dragCrop } from './crop-drag';

const sha256 = (content) => createHash('sha256').update(content).digest('hex');

test('the content hash is fixed by the pixels and the background switch, or by the NFC text and the font', async () => {
  const bytes = Uint8Array.of(1, 2, 3, 4);
  expect(await pictureHash({ width: 1, height: 1, rgba: bytes }, true)).toBe(
    sha256(`["picture",1,1,true,"${sha256(bytes)}"]`),
  );
  expect(await textHash(' Zoe\u0308\r\n', bytes)).toBe(sha256(`["text","Zo\u00eb","${sha256(bytes)}"]`));
});

test('no run of drags turns the crop inside out or takes it off the picture', () => {
  const share = fc.double({ min: -0.3, max: 1.3, noNaN: true });
  const point = fc.record({ x: share, y: share });
  fc.assert(
    fc.property(fc.array(fc.tuple(point, point)), (drags) => {
      const { minX, minY, maxX, maxY } = drags.reduce(
        (crop, [from, to]) => dragCrop(crop, from, to, { x: 0.1, y: 0.1 }),
        WHOLE_SOURCE,
      );
      expect(Math.min(minX, minY, 1 - maxX, 1 - maxY)).toBeGreaterThan(-1e-9);
      expect(Math.min(maxX - minX, maxY - minY)).toBeGreaterThan(0.049);
    }),
  );
});
