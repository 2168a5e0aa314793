import { Skia, type SkColor, type SkPath } from '@shopify/react-native-skia';
import { isDarkCloth } from '@/components/stitches/cloth-colours';
import palettes from '@/constants/palette.json';
import type { Hoop } from '@/features/machines/types';
import type { Palette } from '@/hooks/use-palette';
import { centreMarks, gridLines, hoopShape, type HoopShape } from './hoop-shape';

/** A hoop's plastic and steel, the same in both themes. */
const MATERIALS = {
  frameTop: '#d9dadc',
  bevel: 'rgba(40, 42, 48, 0.06)',
  highlight: 'rgba(255, 255, 255, 0.4)',
  frameSide: '#a5a6aa',
  steel: '#85888e',
  shadow: 'rgba(20, 14, 8, 0.035)',
};

type HoopColour = keyof typeof MATERIALS | 'cloth' | 'rim' | 'grid' | 'mark' | 'ink' | 'danger' | 'frame' | 'frameLine';

export interface HoopArt extends HoopShape {
  grid: SkPath;
  marks: SkPath;
  colours: Record<HoopColour, SkColor>;
}

export function pathOf(svgData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgData || 'M0 0');
  if (!path) throw new Error('A path could not be read');
  return path;
}

export function makeHoopArt(hoop: Hoop, clothRgb: string, palette: Palette): HoopArt {
  // Lines lie on the cloth, so they follow its colour and not the theme.
  const onCloth = isDarkCloth(clothRgb) ? palettes.dark : palettes.light;
  const colours: Record<HoopColour, string> = {
    ...MATERIALS,
    cloth: clothRgb,
    rim: `${onCloth.ink}12`,
    grid: `${onCloth.ink}1f`,
    mark: `${onCloth.ink}a6`,
    ink: onCloth.ink,
    danger: onCloth.danger,
    frame: palette.faint,
    frameLine: palette.card,
  };
  const shape = hoopShape(hoop);
  return {
    ...shape,
    grid: pathOf(gridLines(hoop)),
    marks: pathOf(centreMarks(shape)),
    colours: Object.fromEntries(
      Object.entries(colours).map(([name, css]) => [name, Skia.Color(css)]),
    ) as HoopArt['colours'],
  };
}
