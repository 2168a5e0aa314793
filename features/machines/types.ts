import { hoopFieldSchema } from '@embroidery/engine/design';
import { MACHINE_FORMATS, type MachineFormat } from '@embroidery/engine/formats';
import { z } from 'zod';

export const hoopSchema = hoopFieldSchema.extend({
  id: z.string(),
  name: z.string(),
  /** The frame's outer size, where a maker gives it. */
  outerWMm: z.number().optional(),
  outerHMm: z.number().optional(),
  /** The machines that take this hoop read this format, not the brand's. */
  formatOverride: z.enum(MACHINE_FORMATS).optional(),
});

export type Hoop = z.infer<typeof hoopSchema>;

export interface ModelLimit {
  models: string;
  maxStitches?: number;
  maxColorChanges?: number;
}

export interface Machine {
  id: string;
  brand: string;
  defaultFormat: MachineFormat;
  defaultHoopId: string;
  usbAdvice: string;
  limits: ModelLimit[];
  hoops: Hoop[];
}

/** The hoop is held whole, because a custom one is in no list. */
export const machineChoiceSchema = z.object({ machineId: z.string(), hoop: hoopSchema });

export type MachineChoice = z.infer<typeof machineChoiceSchema>;
