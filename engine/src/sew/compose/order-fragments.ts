import { UNITS_PER_MM } from '../../design/pattern';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { Fragment } from './cut-fragments';

/** Fragments that pass through one cell of this side may lie on each other. */
const CELL_UNITS = UNITS_PER_MM;
const CELLS_PER_ROW = 2 ** 16;

interface Node {
  fragment: Fragment;
  /** How many of the fragments under it are not yet sewn. */
  waiting: number;
  above: Set<Node>;
}

function stack(node: Node, topmost: Map<number, Node>): void {
  const { holes } = node.fragment;
  for (let i = 2; i < holes.length; i += 2) {
    const dx = holes[i] - holes[i - 2];
    const dy = holes[i + 1] - holes[i - 1];
    const steps = Math.ceil((2 * Math.sqrt(dx * dx + dy * dy)) / CELL_UNITS) || 1;
    for (let step = 0; step <= steps; step++) {
      const column = Math.floor((holes[i - 2] + (dx * step) / steps) / CELL_UNITS);
      const cell = column + CELLS_PER_ROW * Math.floor((holes[i - 1] + (dy * step) / steps) / CELL_UNITS);
      const under = topmost.get(cell);
      if (under === node) continue;
      topmost.set(cell, node);
      if (under && !under.above.has(node)) node.waiting++;
      under?.above.add(node);
    }
  }
}

/**
 * A fill's rows cross a hidden area one after another, so its fragments alternate between the two sides. This sews
 * the nearest one next, but never before one that lay under it.
 */
export function* orderFragments(fragments: Fragment[]): Task<Fragment[]> {
  const nodes = fragments.map((fragment): Node => ({ fragment, waiting: 0, above: new Set() }));
  const topmost = new Map<number, Node>();
  yield* mapInTurns(nodes, (node) => stack(node, topmost));
  const ready = nodes.filter(({ waiting }) => waiting === 0);
  const ordered: Fragment[] = [];
  while (ready.length > 0) {
    const [x, y] = ordered[ordered.length - 1]?.holes.slice(-2) ?? ready[0].fragment.holes;
    const gaps = ready.map(({ fragment: { holes } }) => (holes[0] - x) ** 2 + (holes[1] - y) ** 2);
    const [{ fragment, above }] = ready.splice(gaps.indexOf(Math.min(...gaps)), 1);
    ordered.push(fragment);
    for (const node of above) if (--node.waiting === 0) ready.push(node);
    yield;
  }
  return ordered;
}
