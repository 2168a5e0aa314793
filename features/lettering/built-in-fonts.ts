import fredoka from '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf';
import greatVibes from '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf';
import lora from '@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf';
import montserrat from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import oswald from '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf';
import pacifico from '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import zillaSlab from '@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf';
import type { BuiltInFont } from './types';

export const BUILT_IN_FONTS: BuiltInFont[] = [
  { id: 'montserrat', family: 'Montserrat', style: 'Bold', assetId: montserrat },
  { id: 'fredoka', family: 'Fredoka', style: 'SemiBold', assetId: fredoka },
  { id: 'oswald', family: 'Oswald', style: 'SemiBold', assetId: oswald },
  { id: 'lora', family: 'Lora', style: 'Bold', assetId: lora },
  { id: 'zilla-slab', family: 'Zilla Slab', style: 'Bold', assetId: zillaSlab },
  { id: 'great-vibes', family: 'Great Vibes', style: 'Regular', assetId: greatVibes },
  { id: 'pacifico', family: 'Pacifico', style: 'Regular', assetId: pacifico },
  { id: 'patrick-hand', family: 'Patrick Hand', style: 'Regular', assetId: patrickHand },
];
