import { describe, expect, test } from 'vitest';
import { MODEL_SIDE_PX } from '../../src/lib/saliency-model';
import { cut, disc, grass, overlap, RED, scene } from '../support/scenes';

describe('photos', () => {
  const ball = disc(130, 100, 55);
  const photo = scene(grass, [[ball, RED]]);
  const modelSeeing = (shape) => async () =>
    Uint8Array.from({ length: MODEL_SIDE_PX ** 2 }, (_, i) =>
      shape(((i % MODEL_SIDE_PX) * 240) / MODEL_SIDE_PX, (i * 200) / MODEL_SIDE_PX ** 2) ? 255 : 0,
    );

  test("the model's loose edge is drawn in to the picture's, and its specks are dropped", async () => {
    const model = modelSeeing((x, y) => disc(130, 100, 59)(x, y) || disc(20, 20, 6)(x, y));
    const { picture, method } = await cut(photo, { style: 'photo', model });
    expect(method).toBe('model');
    expect(overlap(picture, ball)).toBeGreaterThan(0.97);
  });

  test('the plain cut-out takes over when the model fails', async () => {
    const { picture, method } = await cut(photo, { style: 'photo' });
    expect(method).toBe('plain');
    expect(overlap(picture, ball)).toBeGreaterThan(0.93);
  });

  test('a scene in which nothing stands out is kept whole', async () => {
    const { picture } = await cut(photo, { style: 'photo', model: modelSeeing(() => false) });
    expect(overlap(picture, () => true)).toBe(1);
  });
});
