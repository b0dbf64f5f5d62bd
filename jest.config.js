// A zone with daylight saving and a negative offset, so that local and UTC dates differ.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'github-slugger',
  'immer',
  'lucide-react-native',
  'marked',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  projects: ['<rootDir>/engine/jest.config.cjs', appProject],
  // The first render in a test file loads React Native's modules, which is slow on a cold cache.
  testTimeout: 120_000,
};
