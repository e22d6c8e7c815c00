import { ServiceError } from '@buscue/types';
import axios, { isAxiosError, isCancel, type AxiosProgressEvent, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { createAbortError, createTimeoutError, runWithDeadline, type Deadline } from './deadline';
import { parseJsonBody, validateResponse } from './json-body';
import { createStatusError, parseRetryAfterMs } from './status-error';

export const MAX_RESPONSE_BYTES = 10_000_000;

export interface JsonRequest extends Deadline {
  method: 'GET' | 'POST';
  url: string;
  params?: Record<string, string | number>;
  /** A plain object is sent as JSON, and `FormData` as multipart. */
  data?: unknown;
  headers?: Record<string, string>;
}

function createOversizedError(): ServiceError {
  return new ServiceError('oversized', `The response exceeds ${MAX_RESPONSE_BYTES} bytes.`);
}

/**
 * Returns a lower bound of the body's size. React Native on Android never advances `loaded` for a
 * text response, so the length of the text received so far is read too.
 */
function getMinimumBodyBytes({ loaded, total, event }: AxiosProgressEvent): number {
  return Math.max(loaded, total ?? 0, event?.target?.responseText?.length ?? 0);
}

/** Axios's own messages are not passed on, because they can contain the URL and with it the key. */
function convertTransportError(error: unknown, timeoutMs: number): ServiceError {
  if (isCancel(error)) return createAbortError();
  if (!isAxiosError(error) || error.request === undefined) {
    return new ServiceError('bad-request', 'The request has an invalid URL, header or body.');
  }
  if (error.code === 'ETIMEDOUT') return createTimeoutError(timeoutMs);
  if (error.message.startsWith('maxContentLength')) return createOversizedError();
  if (error.response) {
    return new ServiceError('malformed', 'The response body is truncated or undecodable.');
  }
  return new ServiceError('unreachable', `The connection failed (${error.code ?? 'no code'}).`);
}

async function sendRequest(
  { method, url, params, data, headers, timeoutMs }: JsonRequest,
  signal: AbortSignal,
): Promise<AxiosResponse<string>> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let isOversized = false;
  signal.addEventListener('abort', abortRequest);

  try {
    return await axios.request<string>({
      method,
      url,
      params,
      data,
      headers: { Accept: 'application/json', ...headers },
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
      // The native timeout still fires while a locked Android phone pauses JavaScript timers.
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      // The XHR adapter ignores `maxContentLength`, so progress events enforce the limit there.
      maxContentLength: MAX_RESPONSE_BYTES,
      onDownloadProgress: (progress) => {
        if (getMinimumBodyBytes(progress) <= MAX_RESPONSE_BYTES) return;
        isOversized = true;
        abortRequest();
      },
    });
  } catch (error) {
    throw isOversized ? createOversizedError() : convertTransportError(error, timeoutMs);
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
}

/**
 * Makes one attempt and resolves with the validated body of a 200 response. `timeoutMs` covers the
 * whole exchange, including a slow body. Rejects only with a `ServiceError`.
 */
export async function requestJson<Output>(
  request: JsonRequest,
  schema: z.ZodMiniType<Output>,
): Promise<Output> {
  const { status, headers, data } = await runWithDeadline(request, (signal) =>
    sendRequest(request, signal),
  );
  if (status !== 200) {
    throw createStatusError(status, parseRetryAfterMs(headers['retry-after'], headers.date));
  }
  if (data.length > MAX_RESPONSE_BYTES) throw createOversizedError();
  return validateResponse(parseJsonBody(data), schema);
}
