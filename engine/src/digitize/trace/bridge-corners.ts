import type { LabelMap } from './label-map';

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
