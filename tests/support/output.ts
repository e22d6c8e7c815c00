import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { screen } from '@testing-library/react-native';

/** Empties the records of what was spoken, announced and vibrated. */
export function clearOutput({ speech, screenReader, haptics }: FakeServices): void {
  speech.utterances.length = 0;
  screenReader.announcements.length = 0;
  haptics.patterns.length = 0;
}

/** Returns the utterances of the app's voice that match `pattern`. */
export function findUtterances({ speech }: FakeServices, pattern: RegExp): string[] {
  return speech.utterances.filter((text) => pattern.test(text));
}

/** Returns the labels of the buttons that match `name`, in reading order. */
export function listButtonLabels(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

/** Returns a list that receives the time of each arrivals request, counted from the first. */
export function recordArrivalsRequests({ arrivalSource }: FakeServices): number[] {
  const offsetsMs: number[] = [];
  const { getArrivals } = arrivalSource;
  let firstRequestMs: number | undefined;
  arrivalSource.getArrivals = (...parameters) => {
    firstRequestMs ??= Date.now();
    offsetsMs.push(Date.now() - firstRequestMs);
    return getArrivals(...parameters);
  };
  return offsetsMs;
}
