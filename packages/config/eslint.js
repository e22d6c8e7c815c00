const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UI_LIBRARIES = ['react', 'react-native', 'expo', 'expo-*'];

/** Returns a config that forbids files in `directory` to import the `forbidden` patterns. */
function restrictImports(directory, forbidden) {
  const message = 'Imports point one way: dev → rider-app → {api-client, ui} → core → types.';
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: forbidden, message }] }] },
  };
}

const DEV = ['@buscue/dev', '**/dev/**', 'react-dom', 'react-native-web'];
const APP = [...DEV, '@buscue/rider-app', '**/apps/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'coverage/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports('packages/types', [...APP, ...UI_LIBRARIES, '@buscue/*']),
  restrictImports('packages/core', [...APP, ...UI_LIBRARIES, '@buscue/ui', '@buscue/api-client']),
  restrictImports('packages/api-client', [...APP, '@buscue/ui']),
  restrictImports('packages/ui', [...APP, '@buscue/api-client', '@react-navigation/*', 'zustand']),
  restrictImports('apps', DEV),
]);
