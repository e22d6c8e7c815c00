import { createRequestQueue, type RequestPriority } from './request-queue';

const MAX_WAIT_MS = 2000;

function createQueue() {
  const enqueueRequest = createRequestQueue(MAX_WAIT_MS);
  const startedNames: string[] = [];

  function enqueue(
    name: string,
    priority: RequestPriority,
    durationMs: number,
    signal = new AbortController().signal,
  ) {
    const sendRequest = () => {
      startedNames.push(name);
      return new Promise((resolve) => setTimeout(resolve, durationMs));
    };
    return enqueueRequest(sendRequest, { priority, signal });
  }
  return { enqueue, enqueueRequest, startedNames };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createRequestQueue', () => {
  it('holds every request while another is active', async () => {
    const { enqueue, startedNames } = createQueue();
    void enqueue('first', 'normal', 9000);
    void enqueue('second', 'high', 10);
    await jest.advanceTimersByTimeAsync(MAX_WAIT_MS - 1);
    expect(startedNames).toEqual(['first']);
  });

  it('starts only a high-priority request beside a stalled one', async () => {
    const { enqueue, startedNames } = createQueue();
    void enqueue('stalled', 'normal', 9000);
    void enqueue('normal', 'normal', 10);
    void enqueue('high', 'high', 10);
    await jest.advanceTimersByTimeAsync(MAX_WAIT_MS + 100);
    expect(startedNames).toEqual(['stalled', 'high']);
  });

  it('drops a waiting request and its timer when its signal fires', async () => {
    const { enqueue, startedNames } = createQueue();
    const controller = new AbortController();
    void enqueue('first', 'normal', 100);
    const result = enqueue('second', 'high', 10, controller.signal);
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'aborted' });
    await jest.runAllTimersAsync();
    expect(startedNames).toEqual(['first']);
  });

  it('continues after a request fails', async () => {
    const { enqueue, enqueueRequest, startedNames } = createQueue();
    const options = { priority: 'normal', signal: new AbortController().signal } as const;
    enqueueRequest(() => Promise.reject(new Error('reset')), options).catch(() => null);
    void enqueue('next', 'normal', 10);
    await jest.runAllTimersAsync();
    expect(startedNames).toEqual(['next']);
  });
});
