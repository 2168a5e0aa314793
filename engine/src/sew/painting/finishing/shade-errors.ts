import { inChunks, type Task } from '../../../lib/tasks/task';
import { lightOf, shadeLab } from '../../../spools/blends/blend-table';
import type { Canvas } from '../canvas';

/** Past this, an error's cost grows only in step with it, so that one glint does not outbid a whole eye. */
const GLARING = 40;

// CIELAB's cube root as a table, for light from -1 to 2.
const CURVE_STEPS = 2048;
const CURVE = Float32Array.from({ length: 3 * CURVE_STEPS + 2 }, (_, step) => {
  const light = Math.max(-0.002, step / CURVE_STEPS - 1);
  return light > 0.008856 ? Math.cbrt(light) : 7.787 * light + 16 / 116;
});

/** For each shade: its X, Y and Z, their cube roots, its emphasis, and the weight of squared errors in colour. */
export const SHADE_FIELDS = 8;

export function* describeShades({ shadeList, table: { emphases } }: Canvas): Task<Float32Array> {
  const facts = new Float32Array(SHADE_FIELDS * emphases.length);
  yield* inChunks(emphases.length, 1024, (start, end) => {
    for (let shade = start, at = SHADE_FIELDS * start; shade < end; shade++, at += SHADE_FIELDS) {
      const lab = shadeLab(shadeList, shade);
      lightOf(lab).forEach((light, axis) => {
        facts[at + axis] = light;
        facts[at + 3 + axis] = CURVE[((light + 1) * CURVE_STEPS) | 0];
      });
      // As in CIEDE2000, the eye forgives more in a vivid colour.
      const forgiveness = 1 + 0.03 * Math.sqrt(lab[1] * lab[1] + lab[2] * lab[2]);
      facts[at + 6] = emphases[shade];
      facts[at + 7] = 1 / (forgiveness * forgiveness);
    }
  });
  return facts;
}

/** The squared, weighted error of a dot that has this much more X, Y and Z than its shade. */
export function errorOf(facts: Float32Array, shade: number, excessX: number, excessY: number, excessZ: number): number {
  const curve = CURVE;
  const steps = CURVE_STEPS;
  const at = SHADE_FIELDS * shade;
  const x = curve[((facts[at] + excessX + 1) * steps) | 0] - facts[at + 3];
  const y = curve[((facts[at + 1] + excessY + 1) * steps) | 0] - facts[at + 4];
  const z = curve[((facts[at + 2] + excessZ + 1) * steps) | 0] - facts[at + 5];
  const a = 500 * (x - y);
  const b = 200 * (y - z);
  const squared = 116 * 116 * y * y + facts[at + 7] * (a * a + b * b);
  return (facts[at + 6] * squared) / Math.sqrt(1 + squared / (GLARING * GLARING));
}
