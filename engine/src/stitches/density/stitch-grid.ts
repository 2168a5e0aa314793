import type { Bounds } from '../../lib/geometry/bounds';

/** Square cells over a piece of cloth, for maps of what lies where. All lengths are in the unit of its bounds. */
export class StitchGrid {
  readonly width: number;
  readonly height: number;
  readonly cellCount: number;
  /** The cells that the last `trace` met, in order. */
  readonly traced: number[] = [];
  private readonly left: number;
  private readonly top: number;

  constructor(
    { minX, minY, maxX, maxY }: Bounds,
    readonly cellSide: number,
    marginCells: number,
  ) {
    this.left = minX - marginCells * cellSide;
    this.top = minY - marginCells * cellSide;
    this.width = Math.ceil((maxX - this.left) / cellSide + marginCells) + 1;
    this.height = Math.ceil((maxY - this.top) / cellSide + marginCells) + 1;
    this.cellCount = this.width * this.height;
  }

  cellAt(x: number, y: number): number {
    return (((y - this.top) / this.cellSide) | 0) * this.width + (((x - this.left) / this.cellSide) | 0);
  }

  /** Cuts a stitch into `parts` and puts the cell under the middle of each at the start of `traced`. */
  trace(fromX: number, fromY: number, toX: number, toY: number, parts: number): void {
    const { cellSide, width, traced } = this;
    const stepX = (toX - fromX) / cellSide / parts;
    const stepY = (toY - fromY) / cellSide / parts;
    let x = (fromX - this.left) / cellSide + stepX / 2;
    let y = (fromY - this.top) / cellSide + stepY / 2;
    for (let part = 0; part < parts; part++, x += stepX, y += stepY) traced[part] = (y | 0) * width + (x | 0);
  }
}
