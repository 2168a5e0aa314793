import fredoka from '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf';
import montserrat from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import oswald from '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf';
import pacifico from '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import zillaSlab from '@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf';
import type { BuiltInFont } from './types';

export const BUILT_IN_FONTS: BuiltInFont[] = [
  { id: 'montserrat', family: 'Montserrat', assetId: montserrat },
  { id: 'fredoka', family: 'Fredoka', assetId: fredoka },
  { id: 'oswald', family: 'Oswald', assetId: oswald },
  { id: 'zilla-slab', family: 'Zilla Slab', assetId: zillaSlab },
  { id: 'pacifico', family: 'Pacifico', assetId: pacifico },
  { id: 'patrick-hand', family: 'Patrick Hand', assetId: patrickHand },
];
