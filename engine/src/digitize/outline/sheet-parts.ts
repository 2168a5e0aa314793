import simplify from 'simplify-js';
import type { ShapePart } from '../../design/artwork';
import { mergeRings, subtractRings } from '../../lib/geometry/merge-rings';
import { orientRings } from '../../lib/geometry/offset-ring';
import type { Point } from '../../lib/geometry/point';
import { areaOfRings } from '../../lib/geometry/ring-queries';
import type { Ring } from '../../lib/geometry/rings';
import { scaledPoint } from '../../lib/geometry/vectors';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { bandAlong, ringOfPoints } from './curves';
import type { Sheet } from './sheet';

/** The thread is the user's choice, like a text's. */
const LINE_RGB = '#000000';
const LINE_MM = 0.45;
/** With its compensation, the thinnest satin that sews well. */
const BOLD_LINE_MM = 0.75;
/** Half of what a machine can tell apart. */
const STRAY_MM = 0.05;
/** What is left of a line beside a bolder one is not worth a stitch below this. */
const LEAST_AREA_MM2 = 0.4;

/** A sheet's drawing as Parts that do not overlap, in millimetres from its corner. */
export function* sheetParts({ lines, boldLines, solids }: Sheet, pixelMm: number): Task<ShapePart[]> {
  const inMm = (points: Point[]): Point[] => points.map((point) => scaledPoint(point, pixelMm));
  const band =
    (widthMm: number) =>
    (line: Point[]): Ring =>
      ringOfPoints(bandAlong(simplify(inMm(line), STRAY_MM, true), widthMm));
  const filled = solids.flatMap((rings) => orientRings(rings.map((ring) => ringOfPoints(inMm(ring)))));
  const bold = mergeRings([...boldLines.map(band(BOLD_LINE_MM)), ...filled]);
  yield;
  const bands = yield* mapInTurns(lines, band(LINE_MM));
  const thin = subtractRings(bands, bold.flat());
  const partsOf = (pieces: Ring[][], stitchType: ShapePart['stitchType']): ShapePart[] =>
    pieces
      .filter((rings) => areaOfRings(rings) >= LEAST_AREA_MM2)
      .map((rings) => ({ rgb: LINE_RGB, rings, stitchType }));
  return [...partsOf(bold, 'satin'), ...partsOf(thin, 'outline')];
}
