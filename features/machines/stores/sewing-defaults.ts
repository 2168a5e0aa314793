import { DEFAULT_CHART_ID, DEFAULT_FABRIC, FABRICS, type Fabric } from '@embroidery/engine/design';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { SET_CHOICES, type SetChoice } from '@/features/threads/set-choices';
import { savedAs, type Migration } from '@/services/saved-state';
import { MACHINES, usualChoice } from '../catalogue';
import { machineChoiceSchema, type MachineChoice } from '../types';

const savedSchema = z.object({
  /** False until the user has answered the question about their machine. */
  isMachineChosen: z.boolean(),
  machine: machineChoiceSchema,
  threads: z.enum(SET_CHOICES),
  fabric: z.enum(FABRICS),
});

const MIGRATIONS: Migration[] = [({ chartId, ...others }) => ({ ...others, threads: chartId })];

interface SewingDefaults extends z.infer<typeof savedSchema> {
  chooseMachine: (machine: MachineChoice, threads: SetChoice) => void;
  rememberFabric: (fabric: Fabric) => void;
}

/** What a new design starts with. */
export const useSewingDefaults = create<SewingDefaults>()(
  persist(
    (set) => ({
      isMachineChosen: false,
      machine: usualChoice(MACHINES[0]),
      threads: DEFAULT_CHART_ID,
      fabric: DEFAULT_FABRIC,
      chooseMachine: (machine, threads) => set({ machine, threads, isMachineChosen: true }),
      rememberFabric: (fabric) => set({ fabric }),
    }),
    savedAs('sewing-defaults', savedSchema, MIGRATIONS),
  ),
);
