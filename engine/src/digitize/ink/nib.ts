import type { LabelMap } from '../trace/label-map';

export function drawLine(labels: LabelMap, [fromX, fromY, toX, toY]: number[], radius: number, label: number): void {
  const dabs = Math.max(1, Math.ceil(Math.hypot(toX - fromX, toY - fromY) / Math.max(0.75, radius / 3)));
  for (let i = 0; i < dabs; i++)
    dab(labels, fromX + ((toX - fromX) * i) / dabs, fromY + ((toY - fromY) * i) / dabs, radius, label);
}

/** Presses a round nib on the map. Its outermost pixels stay bare. */
export function dab({ width, height, values }: LabelMap, x: number, y: number, radius: number, label: number): void {
  const bottom = Math.min(height - 3, y + radius - 0.5);
  for (let row = Math.max(2, Math.ceil(y - radius - 0.5)); row <= bottom; row++) {
    const rise = row + 0.5 - y;
    const half = Math.sqrt(Math.max(0, radius * radius - rise * rise));
    const end = row * width + Math.min(width - 3, x + half - 0.5);
    for (let at = row * width + Math.max(2, Math.ceil(x - half - 0.5)); at <= end; at++) values[at] = label;
  }
}
