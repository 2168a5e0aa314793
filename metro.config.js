const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// NativeWind's own default is 14, which would shrink every size on phones alone.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
