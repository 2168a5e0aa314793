import { reversePoints } from '../../../lib/geometry/polyline';
import { rootOf } from '../../../lib/raster/components';

/** Links between pieces that never close a loop. A link is run holes from one piece's outline to another's. */
export class LinkForest {
  private readonly groups: number[];
  private readonly links: Map<number, number[]>[];
  private linkCount = 0;

  constructor(pieceCount: number) {
    this.groups = Array.from({ length: pieceCount }, (_, piece) => piece);
    this.links = this.groups.map(() => new Map());
  }

  get size(): number {
    return this.linkCount;
  }

  areJoined(a: number, b: number): boolean {
    return rootOf(this.groups, a) === rootOf(this.groups, b);
  }

  join(from: number, to: number, holes: number[]): void {
    this.groups[rootOf(this.groups, from)] = rootOf(this.groups, to);
    this.links[from].set(to, holes);
    this.links[to].set(from, reversePoints(holes));
    this.linkCount++;
  }

  /** The holes of each link that leaves a piece, by the piece that it leads to. */
  linksFrom(piece: number): Map<number, number[]> {
    return this.links[piece];
  }
}
