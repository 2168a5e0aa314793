import type { Task } from '../tasks/task';

export interface Joining<Colour> {
  /** From 1 up, two colours differ enough to stay apart. */
  distinctness: (one: Colour, other: Colour) => number;
  join: (one: Colour, other: Colour) => Colour;
  mostCount: number;
}

export interface JoinedColours<Colour> {
  colours: Colour[];
  /** For each colour that was given, the index of the one that it is now part of. */
  indices: number[];
}

/** Joins the least distinct two colours, until all are distinct and there are at most `mostCount`. */
export function* joinClosest<Colour>(
  given: Colour[],
  { distinctness, join, mostCount }: Joining<Colour>,
): Task<JoinedColours<Colour>> {
  const colours = [...given];
  const table: number[][] = [];
  for (const [index, colour] of colours.entries()) {
    table.push(colours.slice(0, index).map((other) => distinctness(colour, other)));
    yield;
  }
  let hosts = [...colours.keys()];
  let left = [...colours.keys()];
  while (left.length > 1) {
    let [first, second] = [left[0], left[1]];
    for (let i = 1; i < left.length; i++) {
      for (let j = 0; j < i; j++)
        if (table[left[i]][left[j]] < table[second][first]) [first, second] = [left[j], left[i]];
    }
    if (table[second][first] >= 1 && left.length <= mostCount) break;
    colours[first] = join(colours[first], colours[second]);
    hosts = hosts.map((host) => (host === second ? first : host));
    left = left.filter((index) => index !== second);
    for (const other of left) {
      if (other === first) continue;
      table[Math.max(first, other)][Math.min(first, other)] = distinctness(colours[first], colours[other]);
    }
    yield;
  }
  return { colours: left.map((index) => colours[index]), indices: hosts.map((host) => left.indexOf(host)) };
}
