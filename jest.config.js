// These packages reach Jest as ES modules or as untranspiled source.
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@sayem314',
  '@shopify',
  '@reduxjs',
  'immer',
  'nanoid',
  'react-redux',
  'uuid',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/modalDismissal.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, the first test to start the app also pays for transforming it.
  testTimeout: 300000,
};
