/** Packages that ship untranspiled or ESM-only code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@dr.pogodin',
  '@gorhom',
  '@shopify',
  'kdbush',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts'],
  testMatch: ['**/__tests__/**/*.test.{js,ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  // The first test of a file also pays for transpiling the app when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: 2,
};
