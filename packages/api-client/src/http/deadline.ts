import { ServiceError } from '@buscue/types';

export interface Deadline {
  timeoutMs: number;
  /** The caller's signal. */
  signal?: AbortSignal;
}

export function createAbortError(): ServiceError {
  return new ServiceError('aborted', 'The request was aborted.');
}

export function createTimeoutError(timeoutMs: number): ServiceError {
  return new ServiceError('timeout', `The request timed out after ${timeoutMs} ms.`);
}

/**
 * Runs `task` with a signal that fires at the deadline or with the caller's signal. An `aborted`
 * error caused by the deadline becomes `timeout`. A task may catch that error and resolve with a
 * partial result, but the caller's abort always rejects.
 *
 * React Native's AbortController has no abort reasons, so the cause is tracked here.
 */
export async function runWithDeadline<Result>(
  { timeoutMs, signal }: Deadline,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw createAbortError();

  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  signal?.addEventListener('abort', abortTask);

  try {
    const result = await task(controller.signal);
    if (signal?.aborted) throw createAbortError();
    return result;
  } catch (error) {
    if (signal?.aborted) throw createAbortError();
    const isAbortError = error instanceof ServiceError && error.kind === 'aborted';
    throw isAbortError && controller.signal.aborted ? createTimeoutError(timeoutMs) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
  }
}
