// Packages that publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'firebase/',
  '@firebase',
  'supercluster',
  'kdbush',
  'temporal-',
  'react-error-boundary',
  'pretendard-std',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createNodeProject(layer) {
  return {
    displayName: layer,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${layer}/**/*.test.js`],
    transform: { '\\.m?js$': 'babel-jest' },
    transformIgnorePatterns: ['/node_modules/(?!expo/|supercluster|kdbush|temporal-)'],
  };
}

function createScreensProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: `screens-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/screens/setupNativeMocks.js'],
  };
}

// Keeps firebase-admin from probing for a Google Cloud metadata server. Workers inherit it.
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = {
  // Jest's default leaves one core idle, which doubles the time on a machine with two.
  maxWorkers: 2,
  testTimeout: 30_000,
  projects: [
    ...['unit', 'rules', 'functions'].map(createNodeProject),
    ...['ios', 'android'].map(createScreensProject),
  ],
};
