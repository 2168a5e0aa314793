import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '@/services/saved-state';

export type AppearanceChoice = 'light' | 'dark' | 'system';

interface AppearanceStore {
  choice: AppearanceChoice;
  choose: (choice: AppearanceChoice) => void;
}

export const useAppearance = create<AppearanceStore>()(
  persist((set) => ({ choice: 'system', choose: (choice) => set({ choice }) }), savedAs('appearance')),
);
