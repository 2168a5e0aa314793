import { rgbOfLab, type Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { BARE, LISTED_PER_CHUNK, MARGIN_PX, neighbourSteps, type LabelMap } from './label-map';
import { isNear } from './settle-edges';

/** How much darker in green, the channel nearest to lightness, a line is than both its sides. */
const LEAST_VALLEY = 28;
/** A pixel continues a line when it holds this much of the line's colour, and little of any third. */
const LEAST_INK_SHARE = 0.28;
const MOST_STRAY_SQUARED = 24 ** 2;

interface Mending {
  rgba: Uint8Array;
  values: Uint8Array;
  steps: number[];
  reach: number;
  inks: Rgb[];
  lightness: number[];
  queue: number[];
}

/**
 * A line about a pixel wide fades in and out as it crosses the pixel grid, and may hang together by corners only.
 * This follows each dark line through its faint stretches and joins it up. `border` lists where to look.
 */
export function* mendLines(labels: LabelMap, picture: Picture, border: number[], detail: Detail): Task<void> {
  const mending: Mending = {
    rgba: picture.rgba,
    values: labels.values,
    steps: neighbourSteps(labels),
    reach: Math.min(MARGIN_PX - 1, Math.round(1.5 * detail.sourcePixelPx)),
    inks: detail.labs.map(rgbOfLab),
    lightness: detail.labs.map(([lightness]) => lightness),
    queue: [],
  };
  const { queue } = mending;
  yield* inChunks(border.length, 2 * LISTED_PER_CHUNK, (start, end) => addThinPixels(mending, border, start, end));
  for (let head = 0; head < queue.length;) {
    const end = Math.min(queue.length, head + LISTED_PER_CHUNK / 4);
    while (head < end) followLine(mending, queue[head++]);
    yield;
  }
  yield* inChunks(queue.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) bridgeCorners(labels, queue[i]);
  });
}

function addThinPixels({ values, steps, reach, queue }: Mending, border: number[], start: number, end: number): void {
  const down = reach * steps[2];
  for (let i = start; i < end; i++) {
    const at = border[i];
    const label = values[at];
    if (label === BARE) continue;
    const isThin =
      (values[at - reach] !== label && values[at + reach] !== label) ||
      (values[at - down] !== label && values[at + down] !== label);
    if (isThin) queue.push(at);
  }
}

function followLine(mending: Mending, at: number): void {
  const { rgba, values, steps, inks, lightness, queue } = mending;
  const label = values[at];
  for (let side = 0; side < 8; side++) {
    const next = at + steps[side];
    const goesOn =
      values[next] === BARE
        ? rgba[4 * next + 3] >= LEAST_INK_SHARE * 255 && isNear(rgba, next, inks[label]) && isAlphaCrest(mending, next)
        : lightness[values[next]] > lightness[label] &&
          (isFaintLine(mending, next, 1, label) || isFaintLine(mending, next, steps[2], label));
    if (!goesOn) continue;
    values[next] = label;
    queue.push(next);
  }
}

/** Whether the pixel is the middle of a half-transparent line, and not part of a soft shadow. */
function isAlphaCrest({ rgba, steps, reach }: Mending, at: number): boolean {
  const alpha = 4 * at + 3;
  const foot = rgba[alpha] / 2;
  const [across, down] = [4 * reach, 4 * reach * steps[2]];
  return (
    (rgba[alpha - across] < foot && rgba[alpha + across] < foot) ||
    (rgba[alpha - down] < foot && rgba[alpha + down] < foot)
  );
}

/** Whether the pixel is the bottom of a valley across `step`, in a mix of the line's colour and its surroundings. */
function isFaintLine({ rgba, values, reach, inks }: Mending, at: number, step: number, label: number): boolean {
  const here = 4 * at;
  const green = rgba[here + 1];
  const before = here - 4 * reach * step;
  const after = here + 4 * reach * step;
  const side = rgba[before + 1] < rgba[after + 1] ? before : after;
  if (rgba[side + 1] - green < LEAST_VALLEY || values[side / 4] === BARE) return false;
  if (rgba[here + 1 - 4 * step] < green || rgba[here + 1 + 4 * step] < green) return false;
  let along = 0;
  let full = 0;
  let own = 0;
  for (let channel = 0; channel < 3; channel++) {
    const toInk = inks[label][channel] - rgba[side + channel];
    const toPixel = rgba[here + channel] - rgba[side + channel];
    along += toInk * toPixel;
    full += toInk * toInk;
    own += toPixel * toPixel;
  }
  return along >= LEAST_INK_SHARE * full && own - (along * along) / full < MOST_STRAY_SQUARED;
}

/** Two squares that touch at a corner stay apart; a line of such corners is joined. */
export function bridgeCorners({ width, values }: LabelMap, at: number): void {
  const label = values[at];
  for (let down = -width; down <= width; down += 2 * width) {
    for (let across = -1; across <= 1; across += 2) {
      const isLoose =
        values[at + down + across] === label && values[at + down] !== label && values[at + across] !== label;
      if (isLoose) values[at + across] = label;
    }
  }
}
