import { DEFAULT_FABRIC, type Fabric } from '@embroidery/engine/design';
import { DEFAULT_CHART_ID, type ChartId } from '@embroidery/engine/spools';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '@/services/saved-state';
import { MACHINES, usualChoice } from '../catalogue';
import type { MachineChoice } from '../types';

interface SewingDefaults {
  /** False until the user has answered the question about their machine. */
  isMachineChosen: boolean;
  machine: MachineChoice;
  chartId: ChartId;
  fabric: Fabric;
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
    savedAs('sewing-defaults'),
  ),
);
