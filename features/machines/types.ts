import type { HoopField } from '@embroidery/engine/design';
import type { MachineFormat } from '@embroidery/engine/formats';

export interface Hoop extends HoopField {
  id: string;
  name: string;
  /** The frame's outer size, where a maker gives it. */
  outerWMm?: number;
  outerHMm?: number;
  /** The machines that take this hoop read this format, not the brand's. */
  formatOverride?: MachineFormat;
}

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
export interface MachineChoice {
  machineId: string;
  hoop: Hoop;
}
