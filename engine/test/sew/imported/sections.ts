import { importedArtwork } from '../../../src/design/parts';
import { Command, type Pattern } from '../../../src/design/pattern';
import { repeat } from '../../formats/checkers/walk';
import { design, type Step } from '../../formats/designs';
import { sew } from '../../support/sew';

/** In millimetres. */
export type Hole = [x: number, y: number];

export const onGrid = (holes: Hole[]): Step[] => holes.map(([x, y]) => [Math.round(10 * x), Math.round(10 * y)]);
export const thread = (...parts: Hole[][]): Pattern => design(onGrid(parts.flat()));
export const holesMm = ({ x, y }: Pattern): Hole[] => Array.from(x, (_, i) => [x[i] / 10, y[i] / 10]);

export const sewFile = (pattern: Pattern, scalePct: number, edits = []) =>
  sew(importedArtwork(pattern), { scalePct, edits, threadSet: undefined });

export const resized = (pattern: Pattern, scalePct: number, edits = []): Pattern =>
  sewFile(pattern, scalePct, edits).pattern;

export function stitchLengths({ x, y, commands }: Pattern): number[] {
  return [...commands.keys()]
    .filter((i) => commands[i] === Command.Stitch)
    .map((i) => Math.hypot(x[i] - x[i - 1], y[i] - y[i - 1]) / 10);
}

/** Thread per area after a resize, as a share of what it was. Plain scaling gives 100 / scalePct. */
export function densityRatio(pattern: Pattern, scalePct: number): number {
  const threadMm = (each: Pattern) => stitchLengths(each).reduce((sum, length) => sum + length);
  return threadMm(resized(pattern, scalePct)) / threadMm(pattern) / (scalePct / 100) ** 2;
}

export const turned = (holes: Hole[], rad: number): Hole[] =>
  holes.map(([x, y]) => [x * Math.cos(rad) - y * Math.sin(rad), x * Math.sin(rad) + y * Math.cos(rad)]);

/** A column along x. */
export const satin = (length: number, width: number, spacing = 0.4, from = 0): Hole[] =>
  repeat(Math.round((2 * length) / spacing) + 1, (i) => [from + (i * spacing) / 2, (i % 2) * width]);

/** A whole ring about the origin, with every other inner stitch ended at `shortenedTo`. */
export function satinRing(inner: number, outer: number, shortenedTo = inner): Hole[] {
  const count = 4 * Math.round((Math.PI * outer) / 0.4);
  return repeat(
    count + 1,
    (i) => turned([[[outer, inner, outer, shortenedTo][i % 4], 0]], (2 * Math.PI * i) / count)[0],
  );
}

/** Rows along x with 4 mm staggered stitches, between `left(y)` and `right(y)`. A row's first hole makes a square turn. */
export function fill(height: number, edges: (y: number) => Hole, { pitch = 0.2, isSquare = false } = {}): Hole[] {
  return repeat(Math.round(height / pitch) + 1, (row) => {
    const y = row * pitch;
    const [left, right] = edges(y);
    const inner = repeat(100, (i) => 4 * i + (row % 4) - 200).filter((x) => x > left + 0.7 && x < right - 0.7);
    const xs = row % 2 ? [right, ...inner.reverse(), left] : [left, ...inner, right];
    return xs.slice(isSquare || row === 0 ? 0 : 1).map((x): Hole => [x, y]);
  }).flat();
}

export const rectangle = (width: number) => (): Hole => [0, width];
export const disc =
  (radius: number) =>
  (y: number): Hole => {
    const half = Math.max(1, Math.sqrt(Math.max(0, radius ** 2 - (y - radius) ** 2)));
    return [-half, half];
  };

/** Running stitch through the given corners. */
export function run(corners: Hole[], stitchMm = 2): Hole[] {
  return corners.flatMap(([x, y], k) => {
    const [fromX, fromY] = corners[k - 1] ?? [x, y];
    const parts = Math.max(1, Math.round(Math.hypot(x - fromX, y - fromY) / stitchMm));
    return repeat(parts, (i): Hole => [
      fromX + ((x - fromX) * (i + 1)) / parts,
      fromY + ((y - fromY) * (i + 1)) / parts,
    ]);
  });
}
