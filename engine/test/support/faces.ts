const ring = (x, y, halfWidth, halfHeight, count, startRad, way = 1) =>
  Array.from({ length: count }, (_, i) => {
    const angle = startRad + (way * 2 * Math.PI * i) / count;
    return { x: x + halfWidth * Math.cos(angle), y: y + halfHeight * Math.sin(angle) };
  });

/** An upright face round (x, y), `size` from forehead to chin, with its lines in the order of design/face.ts. */
export function faceAt(x, y, size) {
  const at = (across, down) => ({ x: x + across * size, y: y + down * size });
  const pair = (down, halfWidth, halfHeight, count) =>
    [-1, 1].map((side) => {
      const centre = at(0.18 * side, down);
      return ring(centre.x, centre.y, halfWidth * size, halfHeight * size, count, side < 0 ? Math.PI : 0, -side);
    });
  return {
    box: { minX: x - 0.4 * size, minY: y - 0.5 * size, maxX: x + 0.4 * size, maxY: y + 0.5 * size },
    eyes: [at(-0.18, -0.14), at(0.18, -0.14)],
    nose: at(0, 0.05),
    mouth: at(0, 0.25),
    lines: {
      oval: ring(x, y, 0.4 * size, 0.5 * size, 36, -Math.PI / 2),
      eyes: pair(-0.14, 0.08, 0.03, 16),
      brows: pair(-0.26, 0.1, 0.015, 10),
      nose: Array.from({ length: 11 }, (_, i) => at(0.02 * (i - 5), 0.12 - 0.002 * (i - 5) ** 2)),
      lips: ring(x, y + 0.25 * size, 0.16 * size, 0.06 * size, 20, Math.PI),
      betweenLips: ring(x, y + 0.25 * size, 0.14 * size, 0.002 * size, 20, Math.PI),
    },
  };
}
