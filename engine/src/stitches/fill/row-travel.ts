import { lastRow, rowY, type RowMap, type RowPlace, type Section } from './row-map';

/** How far travel keeps from the ends of the rows, where it would show. */
const EDGE_CLEARANCE_MM = 0.9;

function sectionsBetween(from: Section, to: Section, sewn?: Set<Section>): Section[] | undefined {
  const towardsGoal = new Map<Section, Section>([[to, to]]);
  const queue = [to];
  for (let i = 0; i < queue.length && !towardsGoal.has(from); i++) {
    for (const next of queue[i].above.concat(queue[i].below)) {
      if (towardsGoal.has(next) || (next !== from && sewn?.has(next))) continue;
      towardsGoal.set(next, queue[i]);
      queue.push(next);
    }
  }
  if (!towardsGoal.has(from)) return undefined;
  const path = [from];
  while (path[path.length - 1] !== to) path.push(towardsGoal.get(path[path.length - 1])!);
  return path;
}

/** The gates that a path passes between one row and the next. */
interface Gates {
  rows: number[];
  lowX: number[];
  highX: number[];
}

function gatesAlong({ left, right }: RowMap, path: Section[], from: RowPlace, to: RowPlace): Gates {
  const gates: Gates = { rows: [from.row], lowX: [from.x], highX: [from.x] };
  let { row, span } = from;
  const stepInto = (section: Section, nextRow: number): void => {
    const next = section.spans[nextRow - section.firstRow];
    const low = Math.max(left[span], left[next]);
    const high = Math.min(right[span], right[next]);
    const clearance = Math.min(EDGE_CLEARANCE_MM, (high - low) / 2);
    gates.rows.push((row + nextRow) / 2);
    gates.lowX.push(low + clearance);
    gates.highX.push(high - clearance);
    row = nextRow;
    span = next;
  };
  path.forEach((section, index) => {
    const next = path[index + 1];
    const goesDown = section.below.includes(next);
    const endRow = !next ? to.row : goesDown ? lastRow(section) : section.firstRow;
    while (row !== endRow) stepInto(section, row + Math.sign(endRow - row));
    if (next) stepInto(next, goesDown ? row + 1 : row - 1);
  });
  gates.rows.push(to.row);
  gates.lowX.push(to.x);
  gates.highX.push(to.x);
  return gates;
}

/** From a gate, the next one where a taut string bends, and its x there. */
function nextBend({ lowX, highX }: Gates, start: number, x: number): [gate: number, x: number] {
  let leastSlope = -Infinity;
  let mostSlope = Infinity;
  let lowGate = start;
  let highGate = start;
  for (let gate = start + 1; gate < lowX.length; gate++) {
    const low = (lowX[gate] - x) / (gate - start);
    const high = (highX[gate] - x) / (gate - start);
    if (low > mostSlope + 1e-9) return [highGate, highX[highGate]];
    if (high < leastSlope - 1e-9) return [lowGate, lowX[lowGate]];
    if (low > leastSlope) {
      leastSlope = low;
      lowGate = gate;
    }
    if (high < mostSlope) {
      mostSlope = high;
      highGate = gate;
    }
  }
  return [lowX.length - 1, lowX[lowX.length - 1]];
}

function pullTaut(map: RowMap, gates: Gates): number[] {
  const { rows } = gates;
  let x = gates.lowX[0];
  const line = [x, rowY(map, rows[0])];
  for (let start = 0; start < rows.length - 1;) {
    const [bend, bendX] = nextBend(gates, start, x);
    for (let gate = start + 1; gate < bend; gate++) {
      const turnsBack = rows[gate] === rows[gate - 1] || rows[gate] === rows[gate + 1];
      if (turnsBack) line.push(x + ((bendX - x) * (gate - start)) / (bend - start), rowY(map, rows[gate]));
    }
    line.push(bendX, rowY(map, rows[bend]));
    start = bend;
    x = bendX;
  }
  return line;
}

/** A short polyline inside the area that crosses no sewn section, or nothing if there is none. */
export function travelLine(map: RowMap, from: RowPlace, to: RowPlace, sewn?: Set<Section>): number[] | undefined {
  const path = sectionsBetween(map.sectionOfSpan[from.span], map.sectionOfSpan[to.span], sewn);
  return path && pullTaut(map, gatesAlong(map, path, from, to));
}
