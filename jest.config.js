const TRANSFORMED_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  'standard-navigation',
  'uuid',
];

/** Returns the project that runs device, component and whole-app tests under `platform`'s preset. */
function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{apps,packages/ui}/**/*.spec.{ts,tsx}',
      '<rootDir>/tests/{acceptance,app}/**/*.spec.{ts,tsx}',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_MODULES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/packages/{core,api-client}/**/*.spec.ts',
        '<rootDir>/{dev,scripts,tests/integration,tests/simulation}/**/*.spec.ts',
      ],
      transformIgnorePatterns: ['/node_modules/(?!(expo|uuid)/)'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
