import { describeColour, designGap } from '../../lib/colour/family';
import { joinColours, type PictureColour } from '../../lib/colour/picture-colour';
import type { Task } from '../../lib/tasks/task';

export interface JoinedColours<Colour> {
  colours: Colour[];
  /** For each colour that was given, the index of the one that it is now part of. */
  indices: number[];
}

/** How far, in about CIEDE2000, the rarer of two colours must be from the other to stay a colour of its own. */
export type NeededGap<Colour> = (minor: Colour, major: Colour) => number;

/** Joins the least distinct two colours, until all are distinct and there are at most `mostCount`. */
export function* joinClosest<Colour extends PictureColour>(
  given: Colour[],
  neededGap: NeededGap<Colour>,
  mostCount: number,
): Task<JoinedColours<Colour>> {
  const colours = [...given];
  const named = colours.map(({ lab }) => describeColour(lab));
  const distinctnessOf = (i: number, j: number): number => {
    const [minor, major] = colours[i].share < colours[j].share ? [colours[i], colours[j]] : [colours[j], colours[i]];
    return designGap(named[i], named[j]) / neededGap(minor, major);
  };
  const table: number[][] = [];
  for (const i of colours.keys()) {
    table.push(colours.slice(0, i).map((_, j) => distinctnessOf(i, j)));
    yield;
  }
  let hosts = [...colours.keys()];
  let left = [...colours.keys()];
  while (left.length > 1) {
    let [first, second] = [left[0], left[1]];
    for (const i of left)
      for (const j of left) if (j < i && table[i][j] < table[second][first]) [first, second] = [j, i];
    if (table[second][first] >= 1 && left.length <= mostCount) break;
    colours[first] = joinColours(colours[first], colours[second]);
    named[first] = describeColour(colours[first].lab);
    hosts = hosts.map((host) => (host === second ? first : host));
    left = left.filter((index) => index !== second);
    for (const other of left)
      if (other !== first) table[Math.max(first, other)][Math.min(first, other)] = distinctnessOf(first, other);
    yield;
  }
  return { colours: left.map((index) => colours[index]), indices: hosts.map((host) => left.indexOf(host)) };
}
