// Packages that are published as ES modules or JSX, so Babel has to transform them.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'immer',
  'kdbush',
  'react-native',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves an image to its density variant, and Jest does not.
    moduleNameMapper: {
      '^\\./((cluster|pin|user)-.+)\\.png$': '<rootDir>/assets/markers/$1@3x.png',
    },
    clearMocks: true,
  };
}

// One zone on every machine. It is behind UTC, so code that confuses local and UTC dates fails.
process.env.TZ = 'America/Denver';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 60_000,
};
