import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// The sign-in pop-up returns here only to hand over its result.
const isSignInPopUp = new URLSearchParams(location.search).has('code') && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopUp) {
  // Skia's modules read CanvasKit as they load, so the app is required only once it is there.
  LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => registerRootComponent(require('./app/root').Root));
}
