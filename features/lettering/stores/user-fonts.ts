import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs, savedList } from '@/services/saved-state';
import { userFontSchema, type UserFont } from '../types';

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
    savedAs('user-fonts', z.object({ fonts: savedList(userFontSchema) })),
  ),
);
