import { inChunks, type Task } from '../../lib/tasks/task';
import type { Areas } from './area-cells';

/** Mean levels of a cell. Clean paper is above this in every channel, and bold ink below either of these. */
const WHITE_LEVEL = 195;
const BOLD_LEVEL = { highest: 168, green: 45 };
const HEM = { reachMm: 4, leastSides: 7 };
const PUPIL_MM = 1.6;
const CELLS_PER_CHUNK = 2048;

/**
 * Clean paper that bold ink hems in was left on purpose, as an eye or a number on a shirt is. It is taken out of the
 * crayon's grain, and what lies within it is read as marks on paper.
 */
export function* keepWhites(areas: Areas, cellsPerMm: number): Task<void> {
  const { width, rgb, isArea, solidity } = areas;
  const steps = [1, width + 1, width, width - 1, -1, -width - 1, -width, 1 - width];
  const isWhite = (cell: number): boolean =>
    rgb[3 * cell + 2] > WHITE_LEVEL && rgb[3 * cell + 1] > WHITE_LEVEL && rgb[3 * cell] > WHITE_LEVEL;
  const isBold = (cell: number): boolean => {
    const highest = Math.max(rgb[3 * cell], rgb[3 * cell + 1], rgb[3 * cell + 2]);
    return highest < BOLD_LEVEL.highest || rgb[3 * cell + 1] < BOLD_LEVEL.green;
  };
  const isMetOn = (sides: number, cell: number, reachMm: number, isSought: (other: number) => boolean): boolean => {
    let missed = 0;
    for (let side = 0; side < 8 && missed <= 8 - sides; side++) {
      let left = Math.ceil(reachMm * cellsPerMm * (side & 1 ? 0.7 : 1));
      for (let other = cell + steps[side]; left > 0 && !isSought(other); other += steps[side]) left--;
      if (left === 0) missed++;
    }
    return missed <= 8 - sides;
  };
  const whites: number[] = [];
  yield* inChunks(isArea.length, CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (solidity[cell] < 0.7 || !isArea[cell] || !isWhite(cell)) continue;
      const isBroad = (isWhite(cell - 1) || isWhite(cell + 1)) && (isWhite(cell - width) || isWhite(cell + width));
      if (isBroad && isMetOn(HEM.leastSides, cell, HEM.reachMm, isBold)) whites.push(cell);
    }
  });
  const isTried = new Uint8Array(isArea.length);
  yield* inChunks(whites.length, 64, (start, end) => {
    for (const white of whites.slice(start, end)) {
      solidity[white] = 0;
      for (const step of steps) {
        solidity[white + step] = solidity[white + 2 * step] = 0;
        for (let cell = white + step, depth = 0; depth < 3 && !isWhite(cell); cell += step, depth++) {
          if (!isTried[cell] && isMetOn(5, cell, PUPIL_MM, isWhite)) isArea[cell] = 0;
          isTried[cell] = 1;
        }
      }
    }
  });
}
