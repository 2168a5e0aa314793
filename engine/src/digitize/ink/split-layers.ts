import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { cellOf, type Areas } from './area-cells';
import type { InkField } from './ink-field';
import { emptyList, type PixelList } from './pixel-list';

/** A drawing as a child makes it: colouring, with lines beside it and over it. */
export interface Layers {
  /** For each pixel: COLOURED, LINE or zero. */
  map: LabelMap;
  coloured: PixelList;
  lines: PixelList;
  /** For each cell of an area, the cell whose colour a line there lies on. -1 on bare paper. */
  groundCells: Int32Array;
}

export const [COLOURED, LINE] = [1, 2];

/** A line over colouring is looked for between sides this far from it. */
const SIDES_MM = [1, 1.8];
/** It is darker than its ground by this share plus this many levels. */
const LINE_DARKENING = 0.06;
const LEAST_LINE_LEVELS = 18;
/** A line runs on to both sides at this share of its darkness, where a fleck of crayon does not. */
const LEAST_ONWARD_SHARE = 0.5;
const PINHOLE_MM2 = 0.2;

/** Falls where black or a deeper hue is laid over a crayon, and hardly where the crayon is only pressed harder. */
export function brightness(rgb: ArrayLike<number>, at: number): number {
  const red = rgb[at];
  const green = rgb[at + 1];
  const blue = rgb[at + 2];
  return (
    0.6 * (red > green ? (red > blue ? red : blue) : green > blue ? green : blue) +
    0.12 * red +
    0.24 * green +
    0.04 * blue
  );
}

export function* splitLayers(field: InkField, areas: Areas): Task<Layers> {
  const { width, height, rgba, marked } = field;
  const values = new Uint8Array(width * height);
  const levels = new Float32Array(areas.isArea.length).fill(255);
  const groundCells = new Int32Array(levels.length).fill(-1);
  if (areas.isArea.includes(1))
    yield* inChunks(levels.length, 2 * LISTED_PER_CHUNK, (start, end) => {
      for (let cell = start; cell < end; cell++) levels[cell] = brightness(areas.rgb, 3 * cell);
    });
  const steps = [1, areas.width - 1, areas.width, areas.width + 1].flatMap((step, way) =>
    SIDES_MM.map((mm) => step * Math.max(1, Math.round(((way & 1 ? 0.72 : 1) * mm * field.pxPerMm) / areas.cellPx))),
  );
  yield* inChunks(levels.length, LISTED_PER_CHUNK / 2, (start, end) => {
    for (let cell = start; cell < end; cell++)
      if (areas.isArea[cell]) groundCells[cell] = groundOf(levels, areas, cell, steps);
  });

  const [coloured, lines] = [emptyList(values.length), emptyList(values.length)];
  const layers: Layers = { map: { width, height, values }, coloured, lines, groundCells };
  const stepPx = Math.round(2 * Math.min(3, field.sourcePixelPx));
  yield* inChunks(marked.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start, ground = -1, cellEnd = 0, { cellPx } = areas; i < end; i++) {
      const at = marked[i];
      if (at >= cellEnd) {
        ground = groundCells[cellOf(areas, at, width)];
        cellEnd = at + cellPx - ((at % width) % cellPx);
      }
      if (ground < 0 || isDarkerThan(levels[ground], rgba, at, stepPx, width))
        values[(lines.items[lines.count++] = at)] = LINE;
      else values[(coloured.items[coloured.count++] = at)] = COLOURED;
    }
  });
  yield* closePinholes(layers, PINHOLE_MM2 * field.pxPerMm ** 2);
  yield* inChunks(levels.length, LISTED_PER_CHUNK / 4, (start, end) => {
    for (let cell = start; cell < end; cell++) if (areas.isArea[cell]) closeGrain(areas, cell, layers);
  });
  return layers;
}

/** A line's centre would go round each pinhole in it as if that were a loop. */
function* closePinholes({ map: { width, values }, lines }: Layers, mostPx: number): Task<void> {
  const hole: number[] = [];
  const fillFrom = (seed: number): void => {
    hole.length = 0;
    hole.push(seed);
    for (let head = 0; head < hole.length; head++) {
      if (hole.length > mostPx) return;
      for (let side = 0; side < 4; side++) {
        const next = hole[head] + (side & 1 ? 1 : -1) * (side & 2 ? width : 1);
        if (values[next] !== LINE && !hole.includes(next)) hole.push(next);
      }
    }
    for (const at of hole) values[(lines.items[lines.count++] = at)] = LINE;
  };
  const widest = Math.ceil(Math.sqrt(mostPx)) + 1;
  yield* inChunks(lines.count, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      // Only a hole's top left corner is tried, and only with more line close by to its right.
      const seed = lines.items[i] + 1;
      if (values[seed] === LINE || values[seed - width] !== LINE) continue;
      let across = 1;
      while (across <= widest && values[seed + across] !== LINE) across++;
      if (across <= widest) fillFrom(seed);
    }
  });
}

/**
 * The darker of a cell's two sides, in the direction in which that is lightest. Where both are paper, it is the
 * lightest colouring in reach, so that the edge of a plain area is no line.
 */
function groundOf(levels: Float32Array, { isFull }: Areas, cell: number, steps: number[]): number {
  let ground = cell;
  let lightestFull = isFull[cell] ? cell : -1;
  for (let way = 0; way < 8; way += 2) {
    let darkerSide = -1;
    for (let side = -1; side <= 1; side += 2) {
      const nearCell = cell + side * steps[way];
      const farCell = cell + side * steps[way + 1];
      if (isFull[nearCell] && (lightestFull < 0 || levels[nearCell] > levels[lightestFull])) lightestFull = nearCell;
      if (isFull[farCell] && (lightestFull < 0 || levels[farCell] > levels[lightestFull])) lightestFull = farCell;
      const lighter = levels[farCell] > levels[nearCell] ? farCell : nearCell;
      if (side < 0 || levels[lighter] < levels[darkerSide]) darkerSide = lighter;
    }
    if (levels[darkerSide] > levels[ground]) ground = darkerSide;
  }
  return lightestFull < 0 || levels[lightestFull] < levels[ground] ? lightestFull : ground;
}

/** Whether a pixel is on a dark line, and nearer to the line's darkest than to the ground. */
function isDarkerThan(ground: number, rgba: Uint8Array, at: number, stepPx: number, width: number): boolean {
  const own = brightness(rgba, 4 * at);
  const darkening = LEAST_LINE_LEVELS + LINE_DARKENING * ground;
  if (ground - own < darkening) return false;
  const least = 2.2 * own - 1.2 * ground;
  const most = ground - Math.max(0.7 * darkening, LEAST_ONWARD_SHARE * (ground - own));
  let runsOn = false;
  for (let way = 0; way < 4; way++) {
    const step = 4 * stepPx * (way === 0 ? 1 : width + way - 2);
    const ahead = rgba[4 * at + step + 3] > 127 ? brightness(rgba, 4 * at + step) : 255;
    const behind = rgba[4 * at - step + 3] > 127 ? brightness(rgba, 4 * at - step) : 255;
    if (way % 2 === 0 && (ahead < least || behind < least)) return false;
    if (ahead + behind < 2 * most) runsOn = true;
  }
  return runsOn;
}

/** Colours the bare pixels of a cell where the colouring around them is solid enough. */
function closeGrain({ width, cellPx, solidity }: Areas, cell: number, { map, coloured }: Layers): void {
  const own = solidity[cell];
  if (own < 0.7) return;
  const perX = (solidity[cell + 1] - solidity[cell - 1]) / (2 * cellPx) || 0;
  const perY = (solidity[cell + width] - solidity[cell - width]) / (2 * cellPx) || 0;
  const left = (cell % width) * cellPx;
  const top = Math.floor(cell / width) * cellPx;
  const middle = (cellPx - 1) / 2;
  const right = Math.min(left + cellPx, map.width - MARGIN_PX);
  for (let y = Math.max(MARGIN_PX, top); y < Math.min(top + cellPx, map.height - MARGIN_PX); y++) {
    for (let x = Math.max(MARGIN_PX, left), at = y * map.width + x; x < right; x++, at++) {
      if (map.values[at] !== 0 || own + perX * (x - left - middle) + perY * (y - top - middle) <= 1) continue;
      map.values[at] = COLOURED;
      coloured.items[coloured.count++] = at;
    }
  }
}
