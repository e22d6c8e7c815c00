import { ServiceError } from '@buscue/types';

import { createAbortError, runWithDeadline } from './deadline';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runWithDeadline', () => {
  it('applies one deadline across sequential steps', async () => {
    const result = runWithDeadline({ timeoutMs: 1000 }, async (signal) => {
      await new Promise((resolve) => setTimeout(resolve, 600));
      return rejectOnAbort(signal);
    }).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('lets a task resolve with a partial result at the deadline', async () => {
    const result = runWithDeadline({ timeoutMs: 1000 }, (signal) =>
      rejectOnAbort(signal).catch(() => 'partial'),
    );
    await jest.advanceTimersByTimeAsync(1000);
    expect(await result).toBe('partial');
  });

  it("rejects on the caller's abort even when the task resolves", async () => {
    const controller = new AbortController();
    const result = runWithDeadline({ timeoutMs: 1000, signal: controller.signal }, (signal) =>
      rejectOnAbort(signal).catch(() => 'partial'),
    );
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'aborted' });
  });

  it('does not start a task whose signal has already fired', async () => {
    const task = jest.fn();
    await runWithDeadline({ timeoutMs: 1000, signal: AbortSignal.abort() }, task).catch(() => null);
    expect(task).not.toHaveBeenCalled();
  });

  it("passes on the task's own error", async () => {
    const error = new ServiceError('server', 'Status 500.');
    await expect(runWithDeadline({ timeoutMs: 1000 }, () => Promise.reject(error))).rejects.toBe(
      error,
    );
  });

  it('leaves no timer after the task settles', async () => {
    await runWithDeadline({ timeoutMs: 1000 }, async () => 'done');
    expect(jest.getTimerCount()).toBe(0);
  });
});
