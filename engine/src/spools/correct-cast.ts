import { hexOfRgb, labOfHex, rgbOfLab, type Lab } from '../lib/colour/lab';

/** A spool whose true colour is known, and the colour that its chart lists. */
export interface CastAnchor {
  code: string;
  listedRgb: string;
  trueRgb: string;
}

/** In CIELAB. The correction fades out over this distance, so that the chart's strong colours stay as listed. */
const CAST_REACH = 28;
/** A chart lists some off-whites with its white's very colour. They stay a little apart from it. */
const MOST_SHARE = 0.8;

/** Moves the colours near each anchor as the anchor itself has to move. */
export function correctCast(code: string, rgb: string, anchors: CastAnchor[]): string {
  const lab = labOfHex(rgb);
  for (const { code: anchorCode, listedRgb, trueRgb } of anchors) {
    if (code === anchorCode) return trueRgb;
    const [from, to] = [labOfHex(listedRgb), labOfHex(trueRgb)];
    const distance = Math.hypot(lab[0] - from[0], lab[1] - from[1], lab[2] - from[2]);
    const share = Math.min(MOST_SHARE, 1 - distance / CAST_REACH);
    if (share > 0)
      return hexOfRgb(...rgbOfLab(lab.map((value, axis) => value + share * (to[axis] - from[axis])) as Lab));
  }
  return rgb;
}
