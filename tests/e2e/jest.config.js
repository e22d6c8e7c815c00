module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/e2e/**/*.spec.ts'],
  globalSetup: '<rootDir>/tests/e2e/support/global-setup.ts',
  globalTeardown: '<rootDir>/tests/e2e/support/global-teardown.ts',
  transformIgnorePatterns: ['/node_modules/(?!(expo|uuid)/)'],
  testTimeout: 120_000,
  maxWorkers: 2,
};
