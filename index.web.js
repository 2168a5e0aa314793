import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read CanvasKit as they load, so the app is required only once it is there.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => registerRootComponent(require('./app/root').Root));
