import { convertLab65ToRgb } from 'culori/fn';
import { inChunks, type Task } from '../tasks/task';

export type Rgb = [red: number, green: number, blue: number];
export type Lab = [lightness: number, a: number, b: number];

/** Linear light, 0 to 1, for each sRGB byte. */
export const LINEAR_OF_BYTE = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

export function rgbOfHex(hex: string): Rgb {
  const packed = parseInt(hex.slice(1), 16);
  return [packed >> 16, (packed >> 8) & 255, packed & 255];
}

export function hexOfRgb(red: number, green: number, blue: number): string {
  return `#${((1 << 24) | (red << 16) | (green << 8) | blue).toString(16).slice(1)}`;
}

// A table, because a cube root per channel is the dearest part of a pixel loop on Hermes.
const CURVE_STEPS = 8191;
const LAB_CURVE = Float32Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
  const value = step / CURVE_STEPS;
  return value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116;
});

/** Writes the CIELAB (D65) value of a linear-light colour to `out`, from index `at`. */
export function writeLab(red: number, green: number, blue: number, out: Float32Array | Lab, at: number): void {
  const x = LAB_CURVE[((0.43395 * red + 0.37621 * green + 0.18984 * blue) * CURVE_STEPS + 0.5) | 0];
  const y = LAB_CURVE[((0.21267 * red + 0.71516 * green + 0.07217 * blue) * CURVE_STEPS + 0.5) | 0];
  const z = LAB_CURVE[((0.01776 * red + 0.10948 * green + 0.87276 * blue) * CURVE_STEPS + 0.5) | 0];
  out[at] = 116 * y - 16;
  out[at + 1] = 500 * (x - y);
  out[at + 2] = 200 * (y - z);
}

export function labOfRgb(red: number, green: number, blue: number): Lab {
  const lab: Lab = [0, 0, 0];
  writeLab(LINEAR_OF_BYTE[red], LINEAR_OF_BYTE[green], LINEAR_OF_BYTE[blue], lab, 0);
  return lab;
}

export function labOfHex(hex: string): Lab {
  return labOfRgb(...rgbOfHex(hex));
}

export function rgbOfLab([l, a, b]: Lab): Rgb {
  const colour = convertLab65ToRgb({ l, a, b });
  return [colour.r, colour.g, colour.b].map((value) => Math.round(255 * Math.min(1, Math.max(0, value)))) as Rgb;
}

function convertPixels(rgba: Uint8Array, lab: Float32Array, start: number, end: number): void {
  const linear = LINEAR_OF_BYTE;
  for (let i = start; i < end; i++) {
    writeLab(linear[rgba[4 * i]], linear[rgba[4 * i + 1]], linear[rgba[4 * i + 2]], lab, 3 * i);
  }
}

/** Three numbers a pixel. */
export function* labPixels(rgba: Uint8Array): Task<Float32Array> {
  const lab = new Float32Array((rgba.length / 4) * 3);
  yield* inChunks(rgba.length / 4, 16_384, (start, end) => convertPixels(rgba, lab, start, end));
  return lab;
}
