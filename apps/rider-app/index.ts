import 'react-native-get-random-values';

import { parseServiceConfig } from '@buscue/api-client';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { prepareDevice } from './src/device';
import { createProductionServices } from './src/runtime/production-services';
import { MisconfiguredApp } from './src/shell/MisconfiguredApp';

void preventAutoHideAsync();
void prepareDevice();

// Expo inlines a setting only where it is read by its full name.
const result = parseServiceConfig({
  EXPO_PUBLIC_FEED_URL: process.env.EXPO_PUBLIC_FEED_URL,
  EXPO_PUBLIC_FEED_KEY: process.env.EXPO_PUBLIC_FEED_KEY,
  EXPO_PUBLIC_OCR_URL: process.env.EXPO_PUBLIC_OCR_URL,
  EXPO_PUBLIC_TRANSCRIPTION_URL: process.env.EXPO_PUBLIC_TRANSCRIPTION_URL,
  EXPO_PUBLIC_TRANSCRIPTION_MODEL: process.env.EXPO_PUBLIC_TRANSCRIPTION_MODEL,
});

const rootElement =
  result.status === 'valid'
    ? createElement(App, { services: createProductionServices(result.config) })
    : createElement(MisconfiguredApp, { problems: result.problems });

registerRootComponent(() => rootElement);
