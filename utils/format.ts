/** At most one decimal, and none when it is zero. */
export function formatDecimal(value: number): string {
  'worklet';
  return String(Math.round(value * 10) / 10 || 0);
}

export function formatSizeMm(widthMm: number, heightMm: number): string {
  'worklet';
  return `${formatDecimal(widthMm)} × ${formatDecimal(heightMm)} mm`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
