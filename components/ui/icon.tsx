import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { usePalette, type PaletteColour } from '@/hooks/use-palette';

interface Props {
  glyph: LucideIcon;
  size?: number;
  colour?: PaletteColour;
}

export function Icon({ glyph: Glyph, size = 20, colour = 'ink' }: Props): ReactElement {
  return <Glyph aria-hidden size={size} color={usePalette()[colour]} strokeWidth={size > 40 ? 1.25 : 2} />;
}
