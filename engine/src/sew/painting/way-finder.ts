import FlatQueue from 'flatqueue';
import type { Task } from '../../lib/tasks/task';
import { TRAVEL_CELL_MM, type TravelMap } from './travel-map';

const WAY_COLUMNS = Int8Array.of(1, -1, 0, 0, 1, 1, -1, -1);
const WAY_ROWS = Int8Array.of(0, 0, 1, -1, 1, -1, 1, -1);
const CELLS_PER_CHUNK = 1000;

export interface Goal {
  /** Non-zero for the cells that are worth asking `accept` about. */
  marks: Uint8Array;
  accept: (cell: number, cost: number) => boolean;
  budget: number;
}

/** Finds the least visible way over a TravelMap, by Dijkstra's method. */
export class WayFinder {
  private readonly queue = new FlatQueue<number>();
  private readonly spent: Float32Array;
  private readonly cameFrom: Int32Array;
  /** Twice the number of the search that last reached each cell, plus one once its cost is final. */
  private readonly states: Int32Array;
  private reached = 0;

  constructor(private readonly map: TravelMap) {
    this.spent = new Float32Array(map.alongCosts.length);
    this.cameFrom = new Int32Array(map.alongCosts.length);
    this.states = new Int32Array(map.alongCosts.length);
  }

  /** Searches outwards from a cell, cheapest first. Returns the first cell that the goal accepts, or -1. */
  *search(from: number, goal: Goal): Task<number> {
    this.states[from] = this.reached += 2;
    this.spent[from] = 0;
    this.cameFrom[from] = -1;
    this.queue.clear();
    this.queue.push(from, 0);
    for (;;) {
      const found = this.searchOn(goal);
      yield;
      if (found >= 0 || this.queue.length === 0) return found;
    }
  }

  /** The waypoints strictly between the last search's start and `to`, as x0, y0, x1, y1, …. */
  takeWayTo(to: number): number[] {
    const { map, cameFrom } = this;
    const backwards: number[] = [];
    for (let cell = cameFrom[to]; cell >= 0 && cameFrom[cell] >= 0; cell = cameFrom[cell]) {
      const { x, y } = map.waypoint(cell);
      backwards.push(y, x);
      map.wear(cell);
    }
    return backwards.reverse();
  }

  private searchOn({ marks, accept, budget }: Goal): number {
    const { queue, spent, cameFrom, states, reached } = this;
    const { alongCosts, acrossCosts, grainX, grainY, columns } = this.map;
    const [wayColumns, wayRows, straightMm, diagonalMm] = [
      WAY_COLUMNS,
      WAY_ROWS,
      TRAVEL_CELL_MM,
      TRAVEL_CELL_MM * Math.SQRT2,
    ];
    const settled = reached + 1;
    for (let count = 0; count < CELLS_PER_CHUNK && queue.length > 0; count++) {
      const cell = queue.pop()!;
      if (states[cell] === settled) continue;
      states[cell] = settled;
      const cost = spent[cell];
      if (marks[cell] !== 0 && accept(cell, cost)) return cell;
      for (let way = 0; way < 8; way++) {
        const dx = wayColumns[way];
        const dy = wayRows[way];
        const next = cell + dy * columns + dx;
        const state = states[next];
        if (state === settled) continue;
        const across = dx * grainY[next] - dy * grainX[next];
        const crossing = acrossCosts[next] * across * across;
        const total =
          cost +
          (way < 4 ? straightMm * (alongCosts[next] + crossing) : diagonalMm * (alongCosts[next] + crossing / 2));
        if (total > budget || (state === reached && total >= spent[next])) continue;
        states[next] = reached;
        spent[next] = total;
        cameFrom[next] = cell;
        queue.push(next, total);
      }
    }
    return -1;
  }
}
