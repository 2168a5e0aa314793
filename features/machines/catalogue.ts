import type { MachineFormat } from '@embroidery/engine/formats';
import { formatSizeMm } from '@/utils/format';
import machines from './machines.json';
import type { Hoop, Machine, MachineChoice } from './types';

export const MACHINES = machines as Machine[];

export const CUSTOM_HOOP_ID = 'custom';

export const HOOP_SHAPE_NAMES: Record<Hoop['shape'], string> = { rect: 'Rectangular', oval: 'Oval', round: 'Round' };

export function machineById(machineId: string): Machine {
  return MACHINES.find(({ id }) => id === machineId) ?? MACHINES[MACHINES.length - 1];
}

export function usualChoice({ id, hoops, defaultHoopId }: Machine): MachineChoice {
  return { machineId: id, hoop: hoops.find((hoop) => hoop.id === defaultHoopId) ?? hoops[0] };
}

export function formatFor({ machineId, hoop }: MachineChoice): MachineFormat {
  return hoop.formatOverride ?? machineById(machineId).defaultFormat;
}

export function describeChoice({ machineId, hoop }: MachineChoice): string {
  return `${machineById(machineId).brand}, ${formatSizeMm(hoop.stitchWMm, hoop.stitchHMm)}`;
}

export function describeHoop({ shape, stitchWMm, stitchHMm, outerWMm, outerHMm }: Hoop): string {
  const outer = outerWMm && outerHMm ? ` · outer ${formatSizeMm(outerWMm, outerHMm)}` : '';
  const shapeName = shape === 'rect' && stitchWMm === stitchHMm ? 'Square' : HOOP_SHAPE_NAMES[shape];
  return `${shapeName} · stitches ${formatSizeMm(stitchWMm, stitchHMm)}${outer}`;
}
