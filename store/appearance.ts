import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '@/services/saved-state';

const savedSchema = z.object({ choice: z.enum(['light', 'dark', 'system']) });

export type AppearanceChoice = z.infer<typeof savedSchema>['choice'];

interface AppearanceStore {
  choice: AppearanceChoice;
  choose: (choice: AppearanceChoice) => void;
}

export const useAppearance = create<AppearanceStore>()(
  persist((set) => ({ choice: 'system', choose: (choice) => set({ choice }) }), savedAs('appearance', savedSchema)),
);
