/** Bars of 6 by 12 mm, side by side. */
export const bars = (rgbs) => ({
  kind: 'shapes',
  source: 'logo',
  frameMm: { minX: 0, minY: 0, maxX: 6 * rgbs.length, maxY: 12 },
  notes: [],
  parts: rgbs.map((rgb, i) => ({ rgb, rings: [Float32Array.of(6 * i, 0, 6 * i + 6, 0, 6 * i + 6, 12, 6 * i, 12)] })),
});
