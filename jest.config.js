// These packages ship untranspiled code or ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@mdi/font',
  'fast-check',
  'pure-rand',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  // A file named *.android.test.js runs only under the Android preset.
  testMatch: ['**/+([^.]).test.js', `**/*.${platform}.test.js`],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', '<rootDir>/test/browser/'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index',
    '\\.html$': '<rootDir>/test/support/htmlAsset.js',
  },
  setupFiles: [
    '<rootDir>/test/support/hermes.js',
    'react-native-gesture-handler/jestSetup',
    '@testing-library/react-native/dont-cleanup-after-each',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core to the main process, which is idle.
  maxWorkers: '100%',
  // A worker holds about 1.5 GB, and a busy machine can exceed the default of 500 ms to end it.
  workerGracefulExitTimeout: 5_000,
  testTimeout: 60_000,
};
