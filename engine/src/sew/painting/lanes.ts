import type { PaintingArtwork } from '../../design/artwork';
import { EDGE_LEVEL, GRAIN_CELL_PX, levelAt } from '../../design/painting-outline';
import type { Grid } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';
import { LaneIndex, STEP_MM } from './lane-index';

/** Lanes start this far apart in white, and closer towards black, through which the least gap glares. */
const WHITE_PITCH_MM = 0.215;
const BLACK_PITCH_MM = 0.16;
/** They lie closer still in a dark eye, where any speck of cloth reads as a glint. */
const DARK_EYE = { leastEmphasis: 5, belowLightness: 35, pitchShare: 0.72 };
/** The lane's width in which an overhang is counted. */
const USUAL_PITCH_MM = 0.2;
/** As sewn, with a little for the links and ends that a later thread also lays over its neighbours. */
const THREAD_WIDTH_MM = 0.34;
/** In pitches: a lane ends when it comes this close to another, and a new one starts where there is this much room. */
const CROWDED = 0.62;
const ROOM = 0.58;
const LEAST_POINTS = 2;
const MOST_POINTS = 250;
/** The cosine of the sharpest turn in one step. */
const SHARPEST_TURN = Math.cos(0.6);
const POINTS_PER_CHUNK = 1000;

/** Evenly spaced lines that follow the grain and fill the subject. Millimetres from the corner of the painting's grids. */
export interface Lanes {
  /** Lane `i` is the points from `starts[i]` up to `starts[i + 1]`, a step apart. */
  starts: number[];
  x: Float32Array;
  y: Float32Array;
  /** For each point, the nearest point of the next lane on its one side and on its other, or -1. */
  sides: Int32Array;
  /** And the share of a lane's width that the later of the two hides of the other. */
  overhangs: Float32Array;
  areaMm2: number;
}

function pitchMmOf(lightness: number, emphasis: number): number {
  const isDarkEye = emphasis >= DARK_EYE.leastEmphasis && lightness < DARK_EYE.belowLightness;
  return (
    (isDarkEye ? DARK_EYE.pitchShare : 1) * (BLACK_PITCH_MM + ((WHITE_PITCH_MM - BLACK_PITCH_MM) * lightness) / 100)
  );
}

class LaneTracer {
  readonly index: LaneIndex;
  readonly starts = [0];
  readonly sides: Int32Array;
  readonly overhangs: Float32Array;
  private readonly outline: Grid<Uint8Array>;
  private readonly grain: Grid<Int8Array>;
  private readonly shades: Grid<Uint16Array>;
  /** For each shade. */
  private readonly pitchesMm: Float32Array;
  private dx = 1;
  private dy = 0;

  constructor(
    { outline, grain, shades, shadeTable }: PaintingArtwork,
    private readonly pixelMm: number,
    capacity: number,
  ) {
    [this.outline, this.grain, this.shades] = [outline, grain, shades];
    this.pitchesMm = new Float32Array(shadeTable.length / 4).map((_, shade) =>
      pitchMmOf(shadeTable[4 * shade], shadeTable[4 * shade + 3]),
    );
    this.index = new LaneIndex(outline.width * pixelMm, outline.height * pixelMm, capacity);
    this.sides = new Int32Array(2 * capacity).fill(-1);
    this.overhangs = new Float32Array(2 * capacity);
  }

  /** The point of a lane through (x, y), tracing a new lane if none passes there. It is -1 if none can. */
  laneAt(x: number, y: number, dx: number, dy: number, pitchMm: number): number {
    const { index } = this;
    const existing = index.beside(x, y, dx, dy, ROOM * pitchMm);
    if (existing >= 0 || !this.isInside(x, y) || index.count + 2 * MOST_POINTS + 1 > index.x.length) return existing;
    const first = index.count;
    index.add(x, y);
    this.trace(x, y, -dx, -dy);
    const [behindX, behindY] = [index.x.slice(first, index.count), index.y.slice(first, index.count)];
    index.truncate(first);
    for (let i = behindX.length - 1; i >= 0; i--) index.add(behindX[i], behindY[i]);
    this.trace(x, y, dx, dy);
    if (index.count - first < LEAST_POINTS) {
      index.truncate(first);
      return -1;
    }
    this.starts.push(index.count);
    return first + behindX.length - 1;
  }

  /** Starts lanes on a row's bare silhouette pixels: on each separate part, and in tips too thin for lanes to grow into. */
  seedRow(row: number): void {
    const { pixelMm, index } = this;
    const { width, values } = this.outline;
    const y = (row + 0.5) * pixelMm;
    for (let column = 0, at = row * width; column < width; column++, at++) {
      if (values[at] < EDGE_LEVEL || (values[at - 1] >= EDGE_LEVEL && values[at - width] >= EDGE_LEVEL)) continue;
      const x = (column + 0.5) * pixelMm;
      this.turnWithGrain(x, y, 1, 0);
      if (index.beside(x, y, this.dx, this.dy, WHITE_PITCH_MM) >= 0) continue;
      const isFirst = this.starts.length === 1;
      // The first lane is flanked before any other starts, so that the rest line up with it.
      if (this.laneAt(x, y, this.dx, this.dy, WHITE_PITCH_MM) >= 0 && isFirst) return;
    }
  }

  /** Finds or makes the neighbours of each point of a lane. */
  flank(lane: number): void {
    const { index, sides, overhangs } = this;
    const { x, y } = index;
    const first = this.starts[lane];
    const last = this.starts[lane + 1] - 1;
    for (let point = first; point <= last; point++) {
      const from = point < last ? point : point - 1;
      const dx = (x[from + 1] - x[from]) / STEP_MM;
      const dy = (y[from + 1] - y[from]) / STEP_MM;
      const pitchMm = this.pitchAt(x[point], y[point]);
      for (let side = 0, offMm = pitchMm; side < 2; side++, offMm = -offMm) {
        if (sides[2 * point + side] >= 0) continue;
        const besideX = x[point] + dy * offMm;
        const besideY = y[point] - dx * offMm;
        // Mostly it is the point after the last one's neighbour.
        const likely = point > first ? sides[2 * point - 2 + side] + 1 : 0;
        const isLikely = likely > 0 && index.isBeside(likely, besideX, besideY, dx, dy, ROOM * pitchMm);
        const other = isLikely ? likely : this.laneAt(besideX, besideY, dx, dy, pitchMm);
        sides[2 * point + side] = other;
        const acrossMm = other < 0 ? pitchMm : (x[other] - x[point]) * dy - (y[other] - y[point]) * dx;
        const overhang = (THREAD_WIDTH_MM - (acrossMm < 0 ? -acrossMm : acrossMm)) / (2 * USUAL_PITCH_MM);
        overhangs[2 * point + side] = overhang;
        // Where its lane runs the same way, this point is that one's neighbour too, which saves a search.
        const ahead = other > last ? (x[other + 1] - x[other]) * dx + (y[other + 1] - y[other]) * dy : 0;
        if (ahead <= 0.9 * STEP_MM || ahead >= 1.01 * STEP_MM) continue;
        sides[2 * other + 1 - side] = point;
        overhangs[2 * other + 1 - side] = overhang;
      }
    }
  }

  private pitchAt(x: number, y: number): number {
    const { shades, pixelMm } = this;
    return this.pitchesMm[shades.values[((y / pixelMm) | 0) * shades.width + ((x / pixelMm) | 0)]];
  }

  private isInside(x: number, y: number): boolean {
    return levelAt(this.outline, x / this.pixelMm, y / this.pixelMm) >= EDGE_LEVEL;
  }

  private trace(x: number, y: number, dx: number, dy: number): void {
    const { index } = this;

    for (let count = 0; count < MOST_POINTS; count++) {
      this.turnWithGrain(x + (dx * STEP_MM) / 2, y + (dy * STEP_MM) / 2, dx, dy);
      if (this.dx * dx + this.dy * dy < SHARPEST_TURN) return;
      dx = this.dx;
      dy = this.dy;
      x += dx * STEP_MM;
      y += dy * STEP_MM;
      if (!this.isInside(x, y) || index.beside(x, y, dx, dy, CROWDED * this.pitchAt(x, y)) >= 0) return;
      index.add(x, y);
    }
  }

  /** Sets the heading to the grain at (x, y), in the sense nearer (dx, dy). */
  private turnWithGrain(x: number, y: number, dx: number, dy: number): void {
    const { width, values } = this.grain;
    const cellX = x / this.pixelMm / GRAIN_CELL_PX - 0.5;
    const cellY = y / this.pixelMm / GRAIN_CELL_PX - 0.5;
    const right = cellX - (cellX | 0);
    const down = cellY - (cellY | 0);
    const upper = 2 * ((cellY | 0) * width + (cellX | 0));
    const lower = upper + 2 * width;
    const cosine =
      (1 - down) * ((1 - right) * values[upper] + right * values[upper + 2]) +
      down * ((1 - right) * values[lower] + right * values[lower + 2]);
    const sine =
      (1 - down) * ((1 - right) * values[upper + 1] + right * values[upper + 3]) +
      down * ((1 - right) * values[lower + 1] + right * values[lower + 3]);
    // The heading plus its mirror image in the grain lies along the grain.
    const length = Math.sqrt(cosine * cosine + sine * sine);
    const newDx = (length + cosine) * dx + sine * dy;
    const newDy = sine * dx + (length - cosine) * dy;
    const norm = Math.sqrt(newDx * newDx + newDy * newDy);
    this.dx = norm > 1e-6 ? newDx / norm : -dy;
    this.dy = norm > 1e-6 ? newDy / norm : dx;
  }
}

function* areaPx({ width, height, values }: Grid<Uint8Array>): Task<number> {
  let area = 0;
  yield* inBands(width / 4, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) if (values[i] >= EDGE_LEVEL) area++;
  });
  return area;
}

/** Grows lanes side by side from a first one, until every part of the subject is full. */
export function* traceLanes(artwork: PaintingArtwork, pixelMm: number): Task<Lanes> {
  const { outline } = artwork;
  const areaMm2 = (yield* areaPx(outline)) * pixelMm ** 2;
  const expected = areaMm2 / (BLACK_PITCH_MM * STEP_MM);
  const tracer = new LaneTracer(artwork, pixelMm, Math.ceil(1.4 * expected) + 8 * MOST_POINTS);
  const { index, starts } = tracer;
  let lane = 0;
  let pauseAt = 0;
  for (let y = 0; y < outline.height; y++) {
    tracer.seedRow(y);
    for (; lane < starts.length - 1; lane++) {
      tracer.flank(lane);
      const pointsHandled = starts[lane] + index.count;
      if (pointsHandled < pauseAt) continue;
      pauseAt = pointsHandled + POINTS_PER_CHUNK;
      yield { step: 'Laying out the stitches', fraction: Math.min(1, starts[lane] / expected) };
    }
    yield;
  }
  return {
    starts,
    x: index.x.subarray(0, index.count),
    y: index.y.subarray(0, index.count),
    sides: tracer.sides,
    overhangs: tracer.overhangs,
    areaMm2,
  };
}
