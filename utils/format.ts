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

export function formatMinutes(minutes: number): string {
  const whole = Math.max(1, Math.round(minutes));
  if (whole < 60) return `${whole} min`;
  return whole % 60 === 0 ? `${whole / 60} h` : `${Math.floor(whole / 60)} h ${whole % 60} min`;
}
