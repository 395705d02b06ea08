// These packages ship ES modules or sources, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@backpackapp-io',
  'supercluster',
  'kdbush',
  'robust-predicates',
  'point-in-polygon-hao',
  'yaml',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Their prebuilt CommonJS lacks the worklet transform.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|@backpackapp-io/react-native-toast)$':
        '<rootDir>/node_modules/$1/src',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};
