import { createAbortError } from '../http';

export type RequestPriority = 'high' | 'normal';

export type EnqueueRequest = <Result>(
  sendRequest: () => Promise<Result>,
  options: { priority: RequestPriority; signal: AbortSignal },
) => Promise<Result>;

interface PendingRequest {
  priority: RequestPriority;
  start(): void;
}

/**
 * Returns a queue that runs one request at a time, high priority first, because a Java server
 * enforces a minimum interval between the requests of one key. A high-priority request that has
 * waited `maxHighPriorityWaitMs` starts beside the stalled one: that interval has passed by then.
 */
export function createRequestQueue(maxHighPriorityWaitMs: number): EnqueueRequest {
  const pendingRequests = new Set<PendingRequest>();
  let activeCount = 0;

  function startNextRequest(): void {
    if (activeCount > 0) return;
    const requests = [...pendingRequests];
    (requests.find((request) => request.priority === 'high') ?? requests[0])?.start();
  }

  function acquireSlot(priority: RequestPriority, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const request = { priority, start };
      const timer = priority === 'high' ? setTimeout(start, maxHighPriorityWaitMs) : undefined;

      function dequeue(): void {
        pendingRequests.delete(request);
        clearTimeout(timer);
        signal.removeEventListener('abort', cancel);
      }
      function start(): void {
        dequeue();
        activeCount += 1;
        resolve();
      }
      function cancel(): void {
        dequeue();
        reject(createAbortError());
      }

      signal.addEventListener('abort', cancel);
      pendingRequests.add(request);
      startNextRequest();
    });
  }

  return async (sendRequest, { priority, signal }) => {
    if (signal.aborted) throw createAbortError();
    await acquireSlot(priority, signal);
    try {
      return await sendRequest();
    } finally {
      activeCount -= 1;
      startNextRequest();
    }
  };
}
