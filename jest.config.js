function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,features,hooks,services,store,utils,constants,plugins}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/skia-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/phone-modules.ts',
      '<rootDir>/test/seed-properties.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-module.js',
      '^@/(.*)$': '<rootDir>/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(.*react-native.*|.*expo.*|@react-navigation|@gluestack-ui|@gorhom|@noble|moti|nativewind|nanoid|standard-navigation|flatqueue|culori|brotli|@kayahr|fontkit|unicode-.*|restructure|dfa|tiny-inflate|clipper2-ts|any-ascii|pdfkit|linebreak|png-js)/)',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
