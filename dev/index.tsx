import 'react-native-get-random-values';

import { App } from '@buscue/rider-app/src/App';
import { prepareDevice } from '@buscue/rider-app/src/device';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { addDeviceOutput, createDemoServices } from './dev-services';
import { getScenario } from './scenarios';
import { arrangeScenario } from './scenarios/arrange-scenario';
import { ScenarioApp } from './scenarios/ScenarioApp';

const urlParameters = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');

/** A phone draws no ring inside a field, whose own border shows the focus. */
function hideInputFocusRing(): void {
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
}

/** The setting holds the computer's LAN address, for phones. A browser stays on its own host. */
function getOcrUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_DEMO_OCR_URL ?? '';
  const browserUrl =
    Platform.OS === 'web' && configuredUrl
      ? `http://${window.location.hostname}:${new URL(configuredUrl).port}`
      : null;
  return urlParameters.get('ocrUrl') ?? browserUrl ?? configuredUrl;
}

async function createRootElement(): Promise<ReactElement> {
  if (Platform.OS === 'web') hideInputFocusRing();
  else await prepareDevice();

  const name = urlParameters.get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;
  if (!name) return <App services={createDemoServices(getOcrUrl())} />;
  const scenario = getScenario(name);
  const textScale = Number(urlParameters.get('textScale')) || undefined;
  const services = addDeviceOutput(await arrangeScenario(scenario, textScale));
  return <ScenarioApp scenario={scenario} services={services} />;
}

const rootElementPromise = createRootElement();

function DemoApp() {
  return use(rootElementPromise);
}

registerRootComponent(() => (
  <Suspense>
    <DemoApp />
  </Suspense>
));
