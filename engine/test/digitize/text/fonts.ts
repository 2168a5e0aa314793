import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { openFont } from '../../../src/digitize/text/open-font';
import { setText } from '../../../src/digitize/text/set-text';
import { ringBounds } from '../../../src/lib/geometry/rings';
import { finish } from '../../../src/lib/tasks/task';

const PATHS = {
  montserrat: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
  fredoka: '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
  oswald: '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf',
  zillaSlab: '@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf',
  pacifico: '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf',
  patrickHand: '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf',
  lora: '@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf',
  greatVibes: '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  hairlineScript: '@expo-google-fonts/allura/400Regular/Allura_400Regular.ttf',
  arabic: '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf',
  devanagari: '@expo-google-fonts/hind/600SemiBold/Hind_600SemiBold.ttf',
  cff: 'source-sans/OTF/SourceSans3-Bold.otf',
  variable: 'source-sans/VF/SourceSans3VF-Upright.ttf',
  variableCff: 'source-sans/VF/SourceSans3VF-Upright.otf',
};
export type FontName = keyof typeof PATHS;

export const BUILT_IN: FontName[] = [
  'montserrat',
  'fredoka',
  'oswald',
  'zillaSlab',
  'pacifico',
  'patrickHand',
  'lora',
  'greatVibes',
];

export const fontBytes = (name: FontName) =>
  new Uint8Array(readFileSync(createRequire(import.meta.url).resolve(PATHS[name])));

const opened = new Map<FontName, ReturnType<typeof openFont>>();

export function font(name: FontName) {
  if (!opened.has(name)) opened.set(name, openFont(fontBytes(name)));
  return opened.get(name)!;
}

export const recipeOf = (text, changes = {}) => ({ kind: 'text', text, fontId: '', capHeightMm: 15, ...changes });

export const lettering = (text: string, name: FontName = 'montserrat', capHeightMm = 15, layout = {}) =>
  finish(setText(font(name), recipeOf(text, { capHeightMm, ...layout })));

/** The box of each connected piece, in reading order. */
export const boxesOf = ({ parts }) => parts.map(({ rings }) => ringBounds(rings[0]));

export const sizeOf = ({ frameMm: { minX, minY, maxX, maxY } }) => ({ widthMm: maxX - minX, heightMm: maxY - minY });
