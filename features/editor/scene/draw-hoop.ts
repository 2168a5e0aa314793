import type { SkCanvas, SkColor } from '@shopify/react-native-skia';
import type { Light } from '@/components/stitches/light';
import type { HoopArt } from './hoop-art';
import { FRAME_WIDTH_MM, SCREW_HEIGHT_MM } from './hoop-shape';
import { withPen } from './pens';

const FRAME_HEIGHT_MM = 6;
const FRAME_SLICES = 8;
const SHADOW_RINGS = 8;

/** The two lugs and the screw that tighten the outer ring. */
function drawClamp(canvas: SkCanvas, { outside }: HoopArt, lugColour: SkColor, screwColour: SkColor): void {
  'worklet';
  const top = -outside.rect.y;
  const part = (x: number, y: number, width: number, height: number, colour: SkColor): void =>
    withPen(colour, 0, (pen) => canvas.drawRRect({ rect: { x, y: top + y, width, height }, rx: 0.9, ry: 0.9 }, pen));
  part(-8.5, 2.2, 18, 1.8, screwColour);
  part(8, 0.9, 6, 4.4, screwColour);
  part(-6.5, -2, 5, SCREW_HEIGHT_MM + 2, lugColour);
  part(1.5, -2, 5, SCREW_HEIGHT_MM + 2, lugColour);
}

/** The hoop from above, with its grid. `pointMm` is the size of one screen point. */
export function drawHoopPlan(canvas: SkCanvas, hoop: HoopArt, pointMm: number): void {
  'worklet';
  const { colours } = hoop;
  drawClamp(canvas, hoop, colours.frame, colours.steel);
  withPen(colours.frame, 0, (pen) => canvas.drawRRect(hoop.outside, pen));
  withPen(colours.frameLine, pointMm, (pen) => canvas.drawRRect(hoop.seam, pen));
  withPen(colours.cloth, 0, (pen) => canvas.drawRRect(hoop.opening, pen));
  withPen(colours.rim, 0, (pen) => canvas.drawDRRect(hoop.opening, hoop.field, pen));
  withPen(colours.grid, pointMm * 0.75, (pen) => canvas.drawPath(hoop.grid, pen));
  withPen(colours.mark, pointMm * 1.25, (pen) => canvas.drawPath(hoop.marks, pen));
}

/** Stacked translucent rings make a soft edge far more cheaply than a blur in perspective. */
export function drawFrameShadow(canvas: SkCanvas, hoop: HoopArt, light: Light): void {
  'worklet';
  for (let ring = 0; ring < SHADOW_RINGS; ring++) {
    canvas.save();
    canvas.translate(-light.x * 0.4 * ring, -light.y * 0.4 * ring);
    withPen(hoop.colours.shadow, FRAME_WIDTH_MM + 0.8 + 0.45 * ring, (pen) => canvas.drawRRect(hoop.seam, pen));
    canvas.restore();
  }
}

/** Rounds the top of both rings: their edges are darker, and a highlight lies on the side of the light. */
function drawBevels(canvas: SkCanvas, hoop: HoopArt, light: Light): void {
  'worklet';
  const { bevel, highlight, frameSide } = hoop.colours;
  for (const edge of [hoop.opening, hoop.seam, hoop.outside]) {
    for (const widthMm of [0.5, 1.1, 1.8]) withPen(bevel, widthMm, (pen) => canvas.drawRRect(edge, pen));
  }
  canvas.save();
  canvas.translate(light.x * 0.8, light.y * 0.8);
  for (const crown of hoop.crowns) {
    for (const widthMm of [0.35, 0.9]) withPen(highlight, widthMm, (pen) => canvas.drawRRect(crown, pen));
  }
  canvas.restore();
  withPen(frameSide, 0.25, (pen) => canvas.drawRRect(hoop.seam, pen));
}

/** The frame as a solid, built of slices. `planeAt` gives the matrix for a height above the cloth. */
export function drawSolidFrame(
  canvas: SkCanvas,
  hoop: HoopArt,
  light: Light,
  planeAt: (heightMm: number) => number[],
): void {
  'worklet';
  const { colours } = hoop;
  for (let slice = 0; slice <= FRAME_SLICES; slice++) {
    const isTop = slice === FRAME_SLICES;
    // The walls darken towards the cloth.
    const wall = colours.frameSide.map((value, i) => (i < 3 ? value * (0.8 + (0.3 * slice) / FRAME_SLICES) : value));
    const plastic = isTop ? colours.frameTop : wall;
    canvas.save();
    canvas.concat(planeAt((FRAME_HEIGHT_MM * slice) / FRAME_SLICES));
    if (slice > FRAME_SLICES / 2) drawClamp(canvas, hoop, plastic, colours.steel);
    withPen(plastic, 0, (pen) => canvas.drawDRRect(hoop.outside, hoop.opening, pen));
    if (isTop) drawBevels(canvas, hoop, light);
    canvas.restore();
  }
}
