import { useColorScheme } from 'react-native';
import palettes from '@/constants/palette.json';
import { useAppearance } from '@/store/appearance';

export type Palette = typeof palettes.light;
export type PaletteColour = keyof Palette;

export function useScheme(): 'light' | 'dark' {
  const choice = useAppearance((store) => store.choice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
