import { createOneBusAwaySource, createPaddlexRecognizer } from '@buscue/api-client';
import { buildArrivalRow, buildArrivalsResponse } from '@buscue/api-client/test-support/onebusaway';
import {
  closeLoopbackServers,
  FAULTS,
  respondWithJson,
  startLoopbackServer,
  type FaultName,
  type RequestHandler,
} from '@buscue/api-client/test-support';
import { buildRoute, buildStop } from '@buscue/core/src/test-support/builders';
import { createFakeServices } from '@buscue/dev/fakes/fake-services';
import { completeOnboarding } from '@buscue/dev/fakes/stored-data';
import { createAppRuntime } from '@buscue/rider-app/src/runtime/app-runtime';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import { startScanSession } from '@buscue/rider-app/src/screens/recognition/scan-session';
import { setTimeout as waitRealTime } from 'node:timers/promises';

const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];
const CLOCK_STEP_MS = 250;
const MAX_CLOCK_STEP_COUNT = 2_000;

const ARRIVALS_RESPONSE = buildArrivalsResponse([buildArrivalRow()]);
const EMPTY_OCR_RESPONSE = {
  errorCode: 0,
  result: {
    dataInfo: { width: 960, height: 1280 },
    ocrResults: [{ prunedResult: { rec_texts: [], rec_scores: [], rec_polys: [] } }],
  },
};

let cleanups: (() => void)[] = [];

// The app's clock is fake, so that its timeouts pass quickly. The sockets are real.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(async () => {
  cleanups.forEach((cleanup) => cleanup());
  cleanups = [];
  await closeLoopbackServers();
  jest.useRealTimers();
});

async function waitUntil(isDone: () => boolean): Promise<void> {
  for (let step = 0; !isDone(); step += 1) {
    if (step === MAX_CLOCK_STEP_COUNT) throw new Error(`Condition false after ${step} clock steps`);
    await jest.advanceTimersByTimeAsync(CLOCK_STEP_MS);
    await waitRealTime(1);
  }
}

/** Starts a server that answers with `fault` until `repair` is called. */
async function startFaultyServer(fault: FaultName, healthyBody: unknown) {
  let handler: RequestHandler = FAULTS[fault];
  const { baseUrl } = await startLoopbackServer((request, response) => handler(request, response));
  return { baseUrl, repair: () => (handler = respondWithJson(healthyBody)) };
}

async function startRuntime(overrides: Partial<AppServices>) {
  const fakes = createFakeServices();
  completeOnboarding(fakes);
  fakes.location.position.set('searching');
  const runtime = createAppRuntime({ ...fakes, ...overrides });
  cleanups.push(runtime.start());
  await waitUntil(() => runtime.stores.device.getState().isReady);
  const { utterances } = fakes.speech;
  const waitForSpeech = (part: string) =>
    waitUntil(() => utterances.some((text) => text.includes(part)));
  return { runtime, utterances, waitForSpeech };
}

describe('the OneBusAway adapter in a watch', () => {
  it.each(FAULT_NAMES)(
    'announces the outage and the recovery once for the fault %s',
    async (fault) => {
      const server = await startFaultyServer(fault, ARRIVALS_RESPONSE);
      const arrivalSource = createOneBusAwaySource({ baseUrl: server.baseUrl, apiKey: 'key' });
      const { runtime, utterances, waitForSpeech } = await startRuntime({ arrivalSource });
      const route = {
        ...buildRoute({ id: 'metro_720' }),
        excludedDestinations: [],
        nextArrival: null,
      };

      runtime.watchController.startWatch(buildStop(), route);
      await waitForSpeech('unavailable');
      server.repair();
      await waitForSpeech('is back');

      expect(utterances).toEqual([
        'Checking 720',
        'Bus 720 to Central Station. Arrival info unavailable',
        expect.stringMatching(/^Arrival info is back. Bus 720 in [56] minutes, 3 stops away$/),
      ]);
    },
  );
});

describe('the PaddleX adapter in a scan', () => {
  it.each(FAULT_NAMES)(
    'announces the outage and the recovery once for the fault %s',
    async (fault) => {
      const server = await startFaultyServer(fault, EMPTY_OCR_RESPONSE);
      const recognizer = createPaddlexRecognizer({ baseUrl: server.baseUrl, cropImage: jest.fn() });
      const { runtime, utterances, waitForSpeech } = await startRuntime({});

      const stopScan = startScanSession(runtime, {
        recognizer,
        captureFrame: async () => ({ jpegBase64: 'AAAA', exposureValue: null }),
        getStopSignage: () => ({ stopRouteCodes: ['720'], stopDestinations: [] }),
        onChange: jest.fn(),
        onCameraFailure: jest.fn(),
      });
      cleanups.push(stopScan);
      await waitForSpeech('unavailable');
      server.repair();
      await waitForSpeech('is back');

      expect(utterances).toEqual(['Recognition unavailable offline', 'Recognition is back']);
    },
  );
});
