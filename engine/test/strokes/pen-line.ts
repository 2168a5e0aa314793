import { disc, ring } from '../stitch/outlines';

/** The overlapping rings that a round pen leaves along x0, y0, x1, y1, … */
export function penLine(line: number[], widthMm: number) {
  const rings = [disc(line[0], line[1], widthMm / 2)];
  for (let i = 2; i < line.length; i += 2) {
    const [x0, y0, x1, y1] = line.slice(i - 2, i + 2);
    const scale = widthMm / 2 / (Math.hypot(x1 - x0, y1 - y0) || 1);
    const [dx, dy] = [(y1 - y0) * scale, (x0 - x1) * scale];
    rings.push(ring(x0 + dx, y0 + dy, x1 + dx, y1 + dy, x1 - dx, y1 - dy, x0 - dx, y0 - dy), disc(x1, y1, widthMm / 2));
  }
  return rings;
}
