export const FABRICS = ['woven', 'knit', 'towel', 'denim'] as const;
export type Fabric = (typeof FABRICS)[number];
export const DEFAULT_FABRIC: Fabric = 'woven';

export interface FabricTraits {
  /** How far each end of a stitch is lengthened, because the thread draws the cloth in. */
  pullMm: number;
  /** The smallest capital that still reads once sewn. */
  leastLetterMm: number;
}

export const FABRIC_TRAITS: Record<Fabric, FabricTraits> = {
  woven: { pullMm: 0.2, leastLetterMm: 5 },
  knit: { pullMm: 0.35, leastLetterMm: 6 },
  towel: { pullMm: 0.4, leastLetterMm: 8 },
  denim: { pullMm: 0.2, leastLetterMm: 5 },
};
