import type { Task } from '../../lib/tasks/task';
import { HIDDEN_COST, TRAVEL_CELL_MM, type TravelMap } from './travel-map';

const WAY_COLUMNS = Int8Array.of(1, -1, 0, 0, 1, 1, -1, -1);
const WAY_ROWS = Int8Array.of(0, 0, 1, -1, 1, -1, 1, -1);
const CELLS_PER_CHUNK = 1000;

export interface Goal {
  /** Non-zero for the cells that are worth asking `accept` about. */
  marks: Uint8Array;
  accept: (cell: number, cost: number) => boolean;
  budget: number;
}

/**
 * Finds the least visible way over a TravelMap, by Dial's method: Dijkstra's, with the cells waiting in buckets as wide
 * as the cheapest move. On Hermes a heap took as long as the rest of the search.
 */
export class WayFinder {
  /** For each bucket its latest entry, or -1; and for each entry its cell, then the entry before it in its bucket. */
  private latest = new Int32Array(0);
  private readonly entries: number[] = [];
  private entryCount = 0;
  private bucket = 0;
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
    this.latest = new Int32Array(Math.floor(goal.budget / (HIDDEN_COST * TRAVEL_CELL_MM)) + 1).fill(-1);
    this.latest[0] = this.bucket = 0;
    this.entries[0] = from;
    this.entries[1] = -1;
    this.entryCount = 2;
    for (;;) {
      const found = this.searchOn(goal);
      yield;
      if (found >= 0 || this.bucket === this.latest.length) return found;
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
    const { latest, entries, spent, cameFrom, states, reached } = this;
    const { alongCosts, acrossCosts, grainX, grainY, columns } = this.map;
    const wayColumns = WAY_COLUMNS;
    const wayRows = WAY_ROWS;
    const straightMm = TRAVEL_CELL_MM;
    const diagonalMm = TRAVEL_CELL_MM * Math.SQRT2;
    const bucketCost = HIDDEN_COST * TRAVEL_CELL_MM;
    const settled = reached + 1;
    let { bucket, entryCount } = this;
    for (let count = 0; count < CELLS_PER_CHUNK; count++) {
      while (latest[bucket] < 0) bucket++;
      if (bucket === latest.length) break;
      const cell = entries[latest[bucket]];
      latest[bucket] = entries[latest[bucket] + 1];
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
        const to = (total / bucketCost) | 0;
        entries[entryCount] = next;
        entries[entryCount + 1] = latest[to];
        latest[to] = entryCount;
        entryCount += 2;
      }
    }
    this.bucket = bucket;
    this.entryCount = entryCount;
    return -1;
  }
}
