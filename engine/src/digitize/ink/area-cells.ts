/** The parts of a drawing that were coloured in, on a coarse grid. */
export interface Areas {
  width: number;
  height: number;
  cellPx: number;
  /** 1 for the cells of an area and of the rim around it. */
  isArea: Uint8Array;
  /** Above 1, the gaps in a cell are the crayon's grain and were meant to be coloured. */
  solidity: Float32Array;
  /** 1 for the cells that are all colour. */
  isFull: Uint8Array;
  /** Each cell's mean colour, paper included, as three values. */
  rgb: Float32Array;
}

export function cellOf({ width, cellPx }: Areas, at: number, rowPx: number): number {
  return ((at / rowPx / cellPx) | 0) * width + (((at % rowPx) / cellPx) | 0);
}
