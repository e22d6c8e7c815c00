import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createPaddlexRecognizer } from '@buscue/api-client';
import { ServiceError, type RecognitionResult } from '@buscue/types';

import type { CountingProxy } from './counting-proxy';
import { cropImageWithSharp } from './crop-image';
import type { PhotoLabel } from './labels';
import type { Trial } from './scoring';
import { createTallestTokenRecognizer } from './tallest-token';

export type TrialsByMethod = Record<'baseline' | 'stopKnown' | 'noStop', Trial[]>;

async function runTrial(
  label: PhotoLabel,
  proxy: CountingProxy,
  recognize: () => Promise<RecognitionResult>,
): Promise<Trial> {
  const startedAtMs = performance.now();
  const result = await recognize().catch((error: unknown) => {
    if (!(error instanceof ServiceError)) throw error;
    console.error(`${label.file}: ${error.message}`);
    return null;
  });
  return { label, result, durationMs: performance.now() - startedAtMs, ...proxy.takeTraffic() };
}

/** The methods alternate on each photo, so that a change in machine load affects them alike. */
export async function runTrials(
  directory: string,
  labels: readonly PhotoLabel[],
  proxy: CountingProxy,
): Promise<TrialsByMethod> {
  const baseline = createTallestTokenRecognizer(proxy.url);
  const recognizer = createPaddlexRecognizer({ baseUrl: proxy.url, cropImage: cropImageWithSharp });
  const trials: TrialsByMethod = { baseline: [], stopKnown: [], noStop: [] };

  for (const [index, label] of labels.entries()) {
    const { file, stopRouteCodes } = label;
    const frame = await readFile(path.join(directory, file), 'base64');
    trials.baseline.push(await runTrial(label, proxy, () => baseline.recognize(frame)));
    trials.stopKnown.push(
      await runTrial(label, proxy, () => recognizer.recognize(frame, { stopRouteCodes })),
    );
    trials.noStop.push(await runTrial(label, proxy, () => recognizer.recognize(frame)));
    if (process.stderr.isTTY) process.stderr.write(`${index + 1}/${labels.length}\r`);
  }
  return trials;
}
