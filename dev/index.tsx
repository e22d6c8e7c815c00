import 'react-native-get-random-values';

import { App } from '@buscue/rider-app/src/App';
import { prepareDevice } from '@buscue/rider-app/src/device';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { createDemoServices, createScenarioServices } from './dev-services';
import { SCENARIOS } from './scenarios';

const urlParameters = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');

async function createServices(): Promise<AppServices> {
  if (Platform.OS !== 'web') await prepareDevice();
  const name = urlParameters.get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;
  const ocrUrl = urlParameters.get('ocrUrl') ?? process.env.EXPO_PUBLIC_DEMO_OCR_URL;
  if (!name) return createDemoServices(ocrUrl ?? '');
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`Unknown scenario "${name}"`);
  return createScenarioServices(scenario);
}

const servicesPromise = createServices();

function DemoApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DemoApp />
  </Suspense>
));
