import { gzipSync } from 'node:zlib';

import { ServiceError } from '@buscue/types';
import * as z from 'zod/mini';

import {
  closeLoopbackServers,
  FAULTS,
  IMMEDIATE_FAULTS,
  respondWithJson,
  respondWithText,
  STALLING_FAULTS,
  startLoopbackServer,
  type RequestHandler,
} from '../test-support';
import { MAX_RESPONSE_BYTES, requestJson, type JsonRequest } from './request-json';

const schema = z.object({ data: z.object({ count: z.number() }) });
const VALID_BODY = { data: { count: 3 } };

function requestUrl(url: string, overrides: Partial<JsonRequest> = {}) {
  return requestJson({ method: 'GET', url, timeoutMs: 10_000, ...overrides }, schema);
}

async function requestFrom(handler: RequestHandler, overrides: Partial<JsonRequest> = {}) {
  return requestUrl((await startLoopbackServer(handler)).baseUrl, overrides);
}

afterEach(closeLoopbackServers);

describe('requestJson', () => {
  it('resolves with the validated body', async () => {
    await expect(requestFrom(respondWithJson(VALID_BODY))).resolves.toEqual(VALID_BODY);
  });

  it('accepts a byte order mark', async () => {
    const handler = respondWithText(`\uFEFF${JSON.stringify(VALID_BODY)}`);
    await expect(requestFrom(handler)).resolves.toEqual(VALID_BODY);
  });

  it('accepts a body of exactly the size limit', async () => {
    const handler = respondWithText(JSON.stringify(VALID_BODY).padEnd(MAX_RESPONSE_BYTES));
    await expect(requestFrom(handler)).resolves.toEqual(VALID_BODY);
  });

  it('encodes reserved characters in parameters', async () => {
    const server = await startLoopbackServer(respondWithJson(VALID_BODY));
    await requestUrl(server.baseUrl, { params: { input: 'a&key=b #+%/마' } });
    expect([...(server.requests[0]?.url.searchParams ?? [])]).toEqual([
      ['input', 'a&key=b #+%/마'],
    ]);
  });

  it('posts an object as JSON', async () => {
    const server = await startLoopbackServer(respondWithJson(VALID_BODY));
    await requestUrl(server.baseUrl, { method: 'POST', data: { file: 'abc' } });
    expect(server.requests[0]?.body.toString()).toBe('{"file":"abc"}');
  });

  it.each(IMMEDIATE_FAULTS)('reports the %s fault as %s', async (fault, kind) => {
    const error = await requestFrom(FAULTS[fault]).catch((reason: unknown) => reason);
    expect(error).toBeInstanceOf(ServiceError);
    expect(error).toMatchObject({ kind });
  });

  it.each(STALLING_FAULTS)('ends the %s fault at the deadline', async (fault) => {
    await expect(requestFrom(FAULTS[fault], { timeoutMs: 60 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it.each([
    ['', 'empty'],
    ['null', 'null'],
    ['<?xml version="1.0"?><response/>', 'HTML or XML'],
    ['{"data":{"cou', 'truncated'],
    ['{"data":{"count":"3"}}', 'data.count'],
  ])('names the cause for the body %j', async (body, cause) => {
    await expect(requestFrom(respondWithText(body))).rejects.toThrow(cause);
  });

  it.each([
    [204, 'malformed'],
    [400, 'bad-request'],
    [401, 'unauthorized'],
    [403, 'unauthorized'],
    [404, 'not-found'],
    [504, 'server'],
  ])('reports status %i as %s', async (status, kind) => {
    await expect(requestFrom(respondWithJson(VALID_BODY, status))).rejects.toMatchObject({ kind });
  });

  it.each([
    ['7', 7000],
    ['Mon, 05 Jan 2026 10:00:30 GMT', 30_000],
    ['Mon, 05 Jan 2026 09:00:00 GMT', 0],
    ['-1', null],
    ['soon', null],
  ])('reads Retry-After %j as %j ms', async (header, retryAfterMs) => {
    const headers = { 'Retry-After': header, Date: 'Mon, 05 Jan 2026 10:00:00 GMT' };
    await expect(requestFrom(respondWithText('', 429, headers))).rejects.toMatchObject({
      retryAfterMs,
    });
  });

  it('applies the size limit after decompression', async () => {
    const body = gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' '));
    const handler: RequestHandler = (_request, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body);
    await expect(requestFrom(handler)).rejects.toMatchObject({ kind: 'oversized' });
  });

  it('reports a closed port as unreachable', async () => {
    const server = await startLoopbackServer(FAULTS.hang);
    await server.close();
    await expect(requestUrl(server.baseUrl)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('reports an invalid URL as a bad request', async () => {
    await expect(requestUrl('not a URL')).rejects.toMatchObject({ kind: 'bad-request' });
  });

  it('rejects as aborted when the signal fires during the request', async () => {
    const controller = new AbortController();
    const result = requestFrom(() => controller.abort(), { signal: controller.signal });
    await expect(result).rejects.toMatchObject({ kind: 'aborted' });
  });

  it.each([200, 401, 500])('omits a key that a status %i body echoes', async (status) => {
    const handler: RequestHandler = (request, response) =>
      response.writeHead(status).end(request.url.search);
    const error = await requestFrom(handler, { params: { key: 'SECRET' } }).catch(
      (reason: Error) => reason,
    );
    expect(`${String(error)} ${JSON.stringify(error)}`).not.toContain('SECRET');
  });
});
