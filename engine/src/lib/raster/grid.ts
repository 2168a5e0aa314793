/** One value a pixel, row by row. Pixel (x, y) covers the square from (x, y) to (x + 1, y + 1). */
export interface Grid<Values> {
  width: number;
  height: number;
  values: Values;
}

/** Zero outside, anything else inside. */
export type Mask = Grid<Uint8Array>;
