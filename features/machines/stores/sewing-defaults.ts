import {
  CHART_IDS,
  DEFAULT_CHART_ID,
  DEFAULT_FABRIC,
  FABRICS,
  type ChartId,
  type Fabric,
} from '@embroidery/engine/design';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '@/services/saved-state';
import { MACHINES, usualChoice } from '../catalogue';
import { machineChoiceSchema, type MachineChoice } from '../types';

const savedSchema = z.object({
  /** False until the user has answered the question about their machine. */
  isMachineChosen: z.boolean(),
  machine: machineChoiceSchema,
  chartId: z.enum(CHART_IDS),
  fabric: z.enum(FABRICS),
});

interface SewingDefaults extends z.infer<typeof savedSchema> {
  chooseMachine: (machine: MachineChoice, chartId: ChartId) => void;
  rememberFabric: (fabric: Fabric) => void;
}

/** What a new design starts with. */
export const useSewingDefaults = create<SewingDefaults>()(
  persist(
    (set) => ({
      isMachineChosen: false,
      machine: usualChoice(MACHINES[0]),
      chartId: DEFAULT_CHART_ID,
      fabric: DEFAULT_FABRIC,
      chooseMachine: (machine, chartId) => set({ machine, chartId, isMachineChosen: true }),
      rememberFabric: (fabric) => set({ fabric }),
    }),
    savedAs('sewing-defaults', savedSchema),
  ),
);
