import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '@/services/saved-state';
import type { UserFont } from '../types';

interface UserFonts {
  fonts: UserFont[];
  list: (font: UserFont) => void;
  unlist: (fontId: string) => void;
}

export const useUserFonts = create<UserFonts>()(
  persist(
    (set) => ({
      fonts: [],
      list: (font) => set(({ fonts }) => ({ fonts: [font, ...fonts.filter(({ id }) => id !== font.id)] })),
      unlist: (fontId) => set(({ fonts }) => ({ fonts: fonts.filter(({ id }) => id !== fontId) })),
    }),
    savedAs('user-fonts'),
  ),
);
