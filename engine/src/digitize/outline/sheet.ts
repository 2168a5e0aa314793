import type { Point } from '../../lib/geometry/point';
import { signedRingArea } from '../../lib/geometry/rings';
import { heading } from '../../lib/geometry/vectors';
import { closed, evenlySpaced, ringOfPoints } from './curves';
import { paintRing, type Study } from './study';

/** Lines that run closer than this would sew as one blot. */
const CLEARANCE_PX = 5;
/** A line's end reaches this far to meet another, which saves a trim and closes the drawing. */
const JOIN_REACH_PX = 4;
/** The end's heading is taken over this many points. */
const HEADING_POINTS = 5;
const MARK_SPACING_PX = 1.5;

/** At 600 stitches a minute, for a pixel of each kind of line and of filled area, and for the trim before a new piece. */
const SECONDS = { line: 0.06, boldLine: 0.14, solid: 0.02, trim: 6 };

/** What has been drawn so far, in a study's pixels, and where there is still room. */
export class Sheet {
  /** Sewn in bean stitch. */
  readonly lines: Point[][] = [];
  /** Sewn in thin satin. */
  readonly boldLines: Point[][] = [];
  /** Each is an outer ring and its holes. */
  readonly solids: Point[][][] = [];
  /** An estimate. */
  sewingSeconds = 0;
  private readonly width: number;
  /** For each pixel near a line, one more than the index of a point of that line; -1 where a line may only end. */
  private readonly nearest: Int32Array;
  private readonly gapsSquared: Uint8Array;
  private readonly drawn: Point[] = [];

  constructor(private readonly study: Study) {
    this.width = study.width;
    this.nearest = new Int32Array(study.width * study.height);
    this.gapsSquared = new Uint8Array(study.width * study.height).fill(CLEARANCE_PX * CLEARANCE_PX);
  }

  private occupy(line: Point[], secondsPerPx: number): void {
    const { width, nearest, gapsSquared } = this;
    const points = evenlySpaced(line, MARK_SPACING_PX);
    const touches = points.some(({ x, y }) => gapsSquared[(y | 0) * width + (x | 0)] <= 2);
    this.sewingSeconds += secondsPerPx * MARK_SPACING_PX * points.length + (touches ? 0 : SECONDS.trim);
    for (const point of points) {
      const mark = this.drawn.push(point);
      const [centreX, centreY] = [point.x | 0, point.y | 0];
      const [left, right] = [Math.max(0, centreX - CLEARANCE_PX + 1), Math.min(width, centreX + CLEARANCE_PX)];
      for (let y = centreY - CLEARANCE_PX + 1; y < centreY + CLEARANCE_PX; y++) {
        for (let x = left, at = y * width + left; x < right; x++, at++) {
          const gapSquared = (x - centreX) * (x - centreX) + (y - centreY) * (y - centreY);
          if (!(gapSquared < gapsSquared[at])) continue;
          gapsSquared[at] = gapSquared;
          nearest[at] = mark;
        }
      }
    }
  }

  drawLine(line: Point[]): void {
    this.lines.push(line);
    this.occupy(line, SECONDS.line);
  }

  drawBoldLine(line: Point[]): void {
    this.boldLines.push(line);
    this.occupy(line, SECONDS.boldLine);
  }

  drawSolid(rings: Point[][]): void {
    this.solids.push(rings);
    this.reserve(rings[0]);
    this.occupy(closed(rings[0]), 0);
    this.sewingSeconds += SECONDS.solid * Math.abs(signedRingArea(ringOfPoints(rings[0])));
  }

  /** Keeps later lines out of an area. */
  reserve(ring: Point[]): void {
    paintRing({ width: this.width, height: this.study.height, values: this.nearest }, ring, -1);
  }

  hasRoom({ x, y }: Point): boolean {
    const at = (y | 0) * this.width + (x | 0);
    return this.nearest[at] === 0 && this.study.cover.values[at] > 0.5;
  }

  /** The stretches of a line that keep clear of all that is drawn. */
  stretchesWithRoom(line: Point[]): Point[][] {
    const stretches: Point[][] = [[]];
    for (const point of line) {
      if (this.hasRoom(point)) stretches[stretches.length - 1].push(point);
      else if (stretches[stretches.length - 1].length > 0) stretches.push([]);
    }
    return stretches.filter(({ length }) => length > 1);
  }

  /** The way on from a line's last point to a drawn line that lies ahead. Empty when there is none. */
  bridgeFrom(line: Point[]): Point[] {
    const end = line[line.length - 1];
    const way = heading(line[Math.max(0, line.length - 1 - HEADING_POINTS)], end);
    const ahead = (px: number): Point => ({ x: end.x + px * way.x, y: end.y + px * way.y });
    for (let px = 1; px <= JOIN_REACH_PX; px++) {
      const from = ahead(px);
      const mark = this.nearest[(from.y | 0) * this.width + (from.x | 0)];
      if (mark === 0) continue;
      if (!(mark > 0)) break;
      // A line that merges at a slant meets the other a little farther on, as it would have.
      const onward = ahead(px + CLEARANCE_PX);
      const later = this.nearest[(onward.y | 0) * this.width + (onward.x | 0)];
      return evenlySpaced([end, from, this.drawn[(later > 0 ? later : mark) - 1]], 1).slice(1);
    }
    return [];
  }
}
