/** A hoop's stitchable area. `stitchWMm` runs along the file's x axis. */
export interface HoopField {
  shape: 'rect' | 'oval' | 'round';
  stitchWMm: number;
  stitchHMm: number;
  /** The hoop's number in a JEF header, where one is known. */
  jefHoopCode?: number;
}

/** Where the centre of a design lies from the hoop's centre (y down), and its clockwise turn about that point. */
export interface Position {
  xMm: number;
  yMm: number;
  angleDeg: number;
}
