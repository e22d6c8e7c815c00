import { NEAREST_STOP } from '@buscue/dev/fakes/demo-town';
import { getFakeRouteId } from '@buscue/dev/fakes/fake-arrival-source';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { createAppRuntime, type AppRuntime } from '@buscue/rider-app/src/runtime/app-runtime';
import { startScanSession } from '@buscue/rider-app/src/screens/recognition/scan-session';

import { createReturningRiderFakes, launchApp, launchWatch, pressButton } from './app-driver';
import { clearOutput } from './output';
import { skipTime } from './phone-actions';

/** Changes a returning rider's phone before the app is launched. */
export type Arrange = (fakes: FakeServices) => unknown;

/** Long enough for a screen's opening sentences to end. */
export const SPEECH_DURATION_MS = 6_000;

async function arrangeFakes(arrange?: Arrange): Promise<FakeServices> {
  const fakes = createReturningRiderFakes();
  await arrange?.(fakes);
  return fakes;
}

/** Puts the only route, 720, on the clock: its first bus is `minutes` and 54 s away. */
export function scheduleBus({ arrivalSource }: FakeServices, minutes: number): void {
  arrivalSource.routes = [
    { code: '720', destination: 'Central Station', firstBusMin: minutes + 0.9, intervalMin: 12 },
  ];
}

/** Scripts one live 720 that is `minutes[n]` away in response n. The last value repeats. */
export function scriptCountdown({ arrivalSource }: FakeServices, ...minutes: number[]): void {
  arrivalSource.script = minutes.map((value) => [{ minutes: value }]);
}

export async function openHome(arrange?: Arrange): Promise<FakeServices> {
  const fakes = await arrangeFakes(arrange);
  await launchApp(fakes);
  return fakes;
}

/** Opens the screen behind Home's button `name`. */
export async function openScreen(name: string | RegExp, arrange?: Arrange): Promise<FakeServices> {
  const fakes = await openHome(arrange);
  await pressButton(name);
  return fakes;
}

/** Watches the 720, and clears the output once the opening summary has ended. */
export async function openWatch(arrange?: Arrange): Promise<FakeServices> {
  const fakes = await arrangeFakes(arrange);
  await launchWatch(fakes);
  await skipTime(SPEECH_DURATION_MS);
  clearOutput(fakes);
  return fakes;
}

/** Watches a 720 that stays 2 minutes away, and opens the camera. */
export async function openWatchCamera(arrange?: Arrange): Promise<FakeServices> {
  const fakes = await openWatch((phone) => {
    phone.arrivalSource.script = [[{ minutes: 2 }, { minutes: 14 }]];
    return arrange?.(phone);
  });
  await pressButton('Recognise bus');
  return fakes;
}

/** Ends on the camera screen, with the watched 720 matched. */
export function openMatch(arrange?: Arrange): Promise<FakeServices> {
  return openWatchCamera((fakes) => {
    fakes.busRecognizer.script = [{ code: '720', confidence: 0.9 }];
    return arrange?.(fakes);
  });
}

/** Starts the controllers without React. */
export async function startRuntime(arrange?: Arrange) {
  const fakes = await arrangeFakes(arrange);
  const runtime = createAppRuntime(fakes);
  const stopRuntime = runtime.start();
  await jest.advanceTimersByTimeAsync(0);
  return { fakes, runtime, stopRuntime };
}

export function startRouteWatch({ watchController }: AppRuntime, code: string): void {
  watchController.startWatch(NEAREST_STOP, {
    id: getFakeRouteId(code),
    code,
    destination: '',
    stopId: NEAREST_STOP.id,
    excludedDestinations: [],
    nextArrival: null,
  });
}

/** Starts a scan session without React, and returns the function that stops it. */
export function startFakeScan(runtime: AppRuntime, { busRecognizer, camera }: FakeServices) {
  return startScanSession(runtime, {
    recognizer: busRecognizer,
    captureFrame: async () => camera.frame,
    getStopSignage: () => ({ stopRouteCodes: [], stopDestinations: [] }),
    onChange: () => undefined,
    onCameraFailure: () => undefined,
  });
}
