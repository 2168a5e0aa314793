import { describeColour, NEUTRAL_CHROMA } from './family';
import type { Lab } from './lab';

type Names = [darkest: string, dark: string, middle: string, light: string, lightest: string];

/** The CIELAB lightness at which each name after the first begins. */
const LIGHTNESS_STEPS = [25, 43, 62, 82];

const NEUTRALS: [belowLightness: number, name: string][] = [
  [15, 'Black'],
  [30, 'Charcoal'],
  [45, 'Dark grey'],
  [70, 'Grey'],
  [93, 'Light grey'],
  [Infinity, 'White'],
];

interface Band {
  /** Where it ends on the colour wheel. */
  belowDeg: number;
  names: Names;
  /** Warm hues go by other names when they have little chroma. */
  dull?: { belowChroma: number; names: Names };
}

const REDS: Omit<Band, 'belowDeg'> = {
  names: ['Maroon', 'Dark red', 'Red', 'Salmon pink', 'Pale pink'],
  dull: { belowChroma: 30, names: ['Dark brown', 'Reddish brown', 'Dusty rose', 'Dusty pink', 'Pale pink'] },
};

const BANDS: Band[] = [
  { belowDeg: 10, ...REDS },
  {
    belowDeg: 20,
    names: ['Dark brown', 'Rust', 'Red-orange', 'Coral', 'Peach'],
    dull: { belowChroma: 45, names: ['Dark brown', 'Brown', 'Light brown', 'Rosy beige', 'Peach'] },
  },
  {
    belowDeg: 40,
    names: ['Dark brown', 'Brown', 'Burnt orange', 'Orange', 'Light orange'],
    dull: { belowChroma: 56, names: ['Dark brown', 'Brown', 'Light brown', 'Tan', 'Beige'] },
  },
  {
    belowDeg: 66,
    names: ['Dark olive', 'Olive', 'Dark gold', 'Gold', 'Yellow'],
    dull: { belowChroma: 38, names: ['Dark olive', 'Olive', 'Khaki', 'Khaki', 'Cream'] },
  },
  { belowDeg: 88, names: ['Dark olive', 'Olive green', 'Moss green', 'Yellow-green', 'Lime green'] },
  { belowDeg: 165, names: ['Deep green', 'Dark green', 'Green', 'Light green', 'Pale green'] },
  { belowDeg: 192, names: ['Deep teal', 'Dark teal', 'Teal', 'Turquoise', 'Pale turquoise'] },
  {
    belowDeg: 252,
    names: ['Navy', 'Deep blue', 'Blue', 'Light blue', 'Pale blue'],
    dull: { belowChroma: 16, names: ['Navy', 'Slate', 'Blue-grey', 'Blue-grey', 'Pale blue'] },
  },
  { belowDeg: 305, names: ['Dark purple', 'Purple', 'Violet', 'Lilac', 'Pale lilac'] },
  {
    belowDeg: 345,
    names: ['Dark plum', 'Plum', 'Deep pink', 'Pink', 'Pale pink'],
    dull: { belowChroma: 30, names: ['Dark plum', 'Plum', 'Mauve', 'Dusty pink', 'Pale pink'] },
  },
  { belowDeg: Infinity, ...REDS },
];

/** What people would call a colour, such as "Dark green". */
export function plainColourName(lab: Lab): string {
  const { chroma, wheelHueDeg } = describeColour(lab);
  if (chroma < NEUTRAL_CHROMA) return NEUTRALS.find(([below]) => lab[0] < below)![1];
  const { names, dull } = BANDS.find(({ belowDeg }) => wheelHueDeg < belowDeg)!;
  const step = LIGHTNESS_STEPS.filter((lightness) => lab[0] >= lightness).length;
  return (dull && chroma < dull.belowChroma ? dull.names : names)[step];
}
