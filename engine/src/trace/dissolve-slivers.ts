import { paintComponents } from '../raster/components';
import { inChunks, type Task } from '../tasks/task';
import type { Detail } from './detail';
import { BARE, borderPixels, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from './label-map';
import { findRegions, type Regions } from './regions';

/** Parts narrower than this can only be sewn as a line. */
const THIN_MM = 0.5;
/** The point of a wider shape is kept up to this area. */
const TIP_MM2 = 0.25;
/** A thin part is a line worth sewing when it is this much darker than what it lies on, or far lighter and wider. */
const DARK_LINE_LIGHTNESS = 16;
const OTHER_LINE_CONTRAST = 35;
const OTHER_LINE_MM = 0.25;
/** With this share of its border on bare cloth, it is a line of its own, not a rim. */
const FREE_STANDING_SHARE = 0.7;

const THIN_FLAG = 128;
const DISSOLVED = 255;

/** Shares out among their neighbours the thin parts that are not lines: fringes, halos, hairline shading. */
export function* dissolveSlivers(labels: LabelMap, detail: Detail): Task<void> {
  const thin = yield* flagThinPixels(labels, Math.max(1, Math.round((THIN_MM * detail.pxPerMm - 0.5) / 2)));
  if (thin.length === 0) return;
  const regions = yield* findRegions(labels);
  const fates = new Uint8Array(regions.components.length);
  yield* inChunks(fates.length, 512, (start, end) => {
    for (let region = start; region < end; region++) {
      const { value } = regions.components[region];
      fates[region] = value < THIN_FLAG || isWorthKeeping(regions, region, detail) ? value % THIN_FLAG : DISSOLVED;
    }
  });
  yield* paintComponents(regions, fates, labels.values);
  yield* refill(
    labels,
    thin.filter((at) => labels.values[at] === DISSOLVED),
  );
}

/** Peels `layers` pixels off every region and grows back what is left. What does not come back is thin. */
function* flagThinPixels(labels: LabelMap, layers: number): Task<number[]> {
  const { values } = labels;
  const peel: Peel = { values, steps: neighbourSteps(labels), depths: new Uint8Array(values.length), peeled: [] };
  const { depths, peeled } = peel;
  const border = yield* borderPixels(labels, 1);
  yield* inChunks(border.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (values[border[i]] !== BARE) depths[(peeled[peeled.length] = border[i])] = 1;
  });
  for (let depth = 1, from = 0; depth < layers; depth++) {
    const [first, count] = [from, peeled.length - from];
    yield* inChunks(count, LISTED_PER_CHUNK, (start, end) => peelFurther(peel, first + start, first + end));
    from += count;
  }
  const thin: number[] = [];
  yield* inChunks(peeled.length, LISTED_PER_CHUNK, (start, end) => growBack(peel, start, end, thin));
  return thin;
}

interface Peel {
  values: Uint8Array;
  steps: number[];
  /** Zero for a pixel that was not peeled. */
  depths: Uint8Array;
  /** Outermost layer first. */
  peeled: number[];
}

function peelFurther({ values, steps, depths, peeled }: Peel, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const at = peeled[i];
    for (let side = 0; side < 4; side++) {
      const next = at + steps[side];
      if (depths[next] !== 0 || values[next] !== values[at]) continue;
      depths[next] = depths[at] + 1;
      peeled.push(next);
    }
  }
}

/** Goes through the peeled pixels innermost first. One comes back if a deeper neighbour has. */
function growBack({ values, steps, depths, peeled }: Peel, start: number, end: number, thin: number[]): void {
  for (let i = peeled.length - 1 - start, last = peeled.length - end; i >= last; i--) {
    const at = peeled[i];
    const label = values[at];
    const depth = depths[at];
    let side = 0;
    for (; side < 8; side++) {
      const next = at + steps[side];
      if (values[next] === label && (depths[next] === 0 || depths[next] > depth)) break;
    }
    if (side < 8) continue;
    values[at] = label + THIN_FLAG;
    thin.push(at);
  }
}

function isWorthKeeping({ components, borders }: Regions, region: number, detail: Detail): boolean {
  const { pxPerMm, labs, contrasts } = detail;
  const { value, areaPx } = components[region];
  const label = value - THIN_FLAG;
  const sides = { own: 0, bare: 0, other: 0, darkness: 0, contrast: 0 };
  borders[region].forEach((length, neighbour) => {
    const beside = components[neighbour].value % THIN_FLAG;
    if (beside === label) sides.own += length;
    else if (beside === BARE) sides.bare += length;
    else {
      sides.other += length;
      sides.darkness += length * Math.max(-DARK_LINE_LIGHTNESS, Math.min(30, labs[beside][0] - labs[label][0]));
      sides.contrast += length * contrasts[label][beside];
    }
  });
  const { own, bare, other, darkness, contrast } = sides;
  if (own > 0 && areaPx < TIP_MM2 * pxPerMm ** 2) return true;
  if (bare >= FREE_STANDING_SHARE * (bare + other)) return true;
  const widthMm = (2.4 * areaPx) / (bare + other) / pxPerMm;
  return (
    darkness >= DARK_LINE_LIGHTNESS * other || (contrast >= OTHER_LINE_CONTRAST * other && widthMm >= OTHER_LINE_MM)
  );
}

/** Fills dissolved pixels from their sewn neighbours, a layer at a time. Any that none can reach become bare. */
function* refill(labels: LabelMap, dissolved: number[]): Task<void> {
  const { values } = labels;
  const steps = neighbourSteps(labels).slice(0, 4);
  const queue: number[] = [];
  const claim = (at: number): void => {
    const step = steps.find((side) => values[at + side] !== DISSOLVED && values[at + side] !== BARE);
    if (step !== undefined) queue.push(at, values[at + step]);
  };
  yield* inChunks(dissolved.length, LISTED_PER_CHUNK, (start, end) => dissolved.slice(start, end).forEach(claim));
  for (let head = 0; head < queue.length;) {
    head = spread(values, steps, queue, head);
    yield;
  }
  for (const at of dissolved) if (values[at] === DISSOLVED) values[at] = BARE;
}

/** The queue holds pairs of a pixel and the label that reached it. */
function spread(values: Uint8Array, steps: number[], queue: number[], head: number): number {
  for (const stop = head + 2 * LISTED_PER_CHUNK; head < queue.length && head < stop; head += 2) {
    const at = queue[head];
    if (values[at] !== DISSOLVED) continue;
    values[at] = queue[head + 1];
    for (let side = 0; side < 4; side++) {
      if (values[at + steps[side]] === DISSOLVED) queue.push(at + steps[side], values[at]);
    }
  }
  return head;
}
