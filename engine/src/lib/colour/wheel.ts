import { convertHsvToRgb, convertRgbToHsv } from 'culori/fn';
import { hexOfRgb, rgbOfHex } from './lab';

/** A colour as people adjust it: HSV. */
export interface WheelColour {
  hueDeg: number;
  strengthPct: number;
  brightnessPct: number;
}

/** A typed colour code as lower-case `#rrggbb`, if it is one. */
export function parseHex(text: string): string | undefined {
  const digits = /^#?([0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  return digits && `#${digits}`;
}

export function wheelOfHex(hex: string): WheelColour {
  const [r, g, b] = rgbOfHex(hex).map((byte) => byte / 255);
  const { h = 0, s, v } = convertRgbToHsv({ r, g, b });
  return { hueDeg: h, strengthPct: 100 * s, brightnessPct: 100 * v };
}

export function hexOfWheel({ hueDeg, strengthPct, brightnessPct }: WheelColour): string {
  const { r, g, b } = convertHsvToRgb({ h: hueDeg, s: strengthPct / 100, v: brightnessPct / 100 });
  return hexOfRgb(Math.round(255 * r), Math.round(255 * g), Math.round(255 * b));
}
