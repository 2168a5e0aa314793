import type { Fabric } from '@embroidery/engine/design';

export const FABRIC_WORDS: Record<Fabric, { name: string; advice: string }> = {
  woven: { name: 'Woven', advice: 'Tear-away stabilizer (cut-away if dense), 75/11 needle.' },
  knit: { name: 'Knit', advice: 'Cut-away stabilizer, 75/11 ball-point needle.' },
  towel: { name: 'Towel', advice: 'Wash-away stabilizer with soluble film on top, 80/12 needle.' },
  denim: { name: 'Denim', advice: 'Medium tear-away stabilizer, 90/14 needle.' },
};
