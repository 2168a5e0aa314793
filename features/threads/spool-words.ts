import type { Thread } from '@embroidery/engine/design';

/** What is printed on the spool, or as much of it as is known. */
export function spoolNumber({ brand, code, rgb, isStandIn, appliqueStep }: Thread): string {
  if (isStandIn) return 'Stand-in colour';
  if (appliqueStep) return 'Appliqué step';
  return `${brand} ${code}`.trim() || rgb.toUpperCase();
}

export function threadName({ name, rgb }: Thread): string {
  return name || `Colour ${rgb.toUpperCase()}`;
}

export function spoolSearchText({ brand, code, name }: Thread): string {
  return `${brand} ${code} ${name}`;
}
