import type { ExpoConfig } from 'expo/config';

import riderApp from '../apps/rider-app/app.json';

// Asset paths in the app's configuration are relative to its own directory.
const appConfig: ExpoConfig = JSON.parse(
  JSON.stringify(riderApp.expo).replaceAll('"./assets/', '"../apps/rider-app/assets/'),
);

export default {
  ...appConfig,
  name: 'BusCue Demo',
  slug: 'buscue-demo',
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.demo` },
  android: { ...appConfig.android, package: `${appConfig.android?.package}.demo` },
} satisfies ExpoConfig;
