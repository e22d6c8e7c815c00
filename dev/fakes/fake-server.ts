import { ServiceError, type ServiceErrorKind } from '@buscue/types';

/** How a fake server answers. Change it at any time. */
export interface FakeServerBehaviour {
  delayMs: number;
  /** Makes every request fail with this cause. */
  failure: ServiceErrorKind | null;
  /** The `Retry-After` delay that a failure carries. */
  retryAfterMs?: number;
}

/** Answers one request as `behaviour` says, with the errors that a production adapter gives. */
export async function simulateRequest<Result>(
  behaviour: FakeServerBehaviour,
  isConnected: boolean,
  getResult: () => Result,
): Promise<Result> {
  if (!isConnected) throw new ServiceError('unreachable', 'The fake network is disconnected');
  const { delayMs, failure, retryAfterMs } = behaviour;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (failure) {
    throw new ServiceError(failure, `The fake server failed with kind ${failure}`, retryAfterMs);
  }
  return getResult();
}

/** Removes and returns the first item of `script`. The last item stays, and repeats. */
export function takeScriptStep<Step>(script: Step[]): Step | undefined {
  return script.length > 1 ? script.shift() : script[0];
}
