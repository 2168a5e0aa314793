/** The longest side that a picture can be digitized at, from a monogram to the largest hoops. */
export const MIN_SIZE_MM = 10;
export const MAX_SIZE_MM = 500;
export const DEFAULT_SIZE_MM = 100;

export const MIN_THREAD_COUNT = 1;
export const MAX_THREAD_COUNT = 16;

export const MIN_SCALE_PCT = 50;
export const MAX_SCALE_PCT = 200;
