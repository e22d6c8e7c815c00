import * as z from 'zod/mini';

import { FakeXhr } from '../test-support/fake-xhr';
import { MAX_RESPONSE_BYTES, requestJson } from './request-json';

async function requestOverXhr(onSend: (xhr: FakeXhr) => void) {
  let sentXhr: FakeXhr | undefined;
  FakeXhr.onSend = (xhr) => {
    sentXhr = xhr;
    onSend(xhr);
  };
  const request = { method: 'GET', url: 'http://127.0.0.1/', timeoutMs: 10_000 } as const;
  const outcome = await requestJson(request, z.unknown()).catch((error: unknown) => error);
  return { outcome, xhr: sentXhr };
}

describe("requestJson on React Native's XHR", () => {
  it('resolves with a body that arrives in parts', async () => {
    const { outcome } = await requestOverXhr((xhr) => {
      xhr.receiveText('{"count"');
      xhr.receiveText(':3}');
      xhr.complete();
    });
    expect(outcome).toEqual({ count: 3 });
  });

  it.each([
    ['Content-Length', ' ', { total: MAX_RESPONSE_BYTES + 1 }],
    ['the reported progress', ' ', { loaded: MAX_RESPONSE_BYTES + 1 }],
  ])('aborts when %s exceeds the limit', async (_source, text, progress) => {
    const result = await requestOverXhr((xhr) => xhr.receiveText(text, progress));
    expect(result).toMatchObject({ outcome: { kind: 'oversized' }, xhr: { isAborted: true } });
  });

  it('aborts an endless body whose reported progress stays 0', async () => {
    const { outcome, xhr } = await requestOverXhr((sentXhr) => {
      sentXhr.receiveText(' '.repeat(MAX_RESPONSE_BYTES));
      sentXhr.receiveText(' ');
    });
    expect(outcome).toMatchObject({ kind: 'oversized' });
    expect(xhr?.isAborted).toBe(true);
  });

  it('reports a network error as unreachable', async () => {
    const { outcome } = await requestOverXhr((xhr) => xhr.onerror?.(new Event('error')));
    expect(outcome).toMatchObject({ kind: 'unreachable' });
  });

  it('times out natively, without a JavaScript timer', async () => {
    const result = await requestOverXhr((xhr) => xhr.ontimeout?.());
    expect(result).toMatchObject({ outcome: { kind: 'timeout' }, xhr: { timeout: 10_000 } });
  });
});
