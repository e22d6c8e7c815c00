import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import type { InferenceProcess } from './inference-process';
import { createEnvelope, createOcrResponse, HttpError, parseOcrRequest } from './protocol';

export const MAX_BODY_BYTES = 8 * 1024 * 1024;

/** The browser preview is served from another port. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST',
  'Access-Control-Allow-Headers': 'Content-Type',
  'Access-Control-Max-Age': '600',
};

async function readBody(request: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  // An oversized body is read to its end and discarded, so that the client receives the status.
  for await (const chunk of request as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount <= MAX_BODY_BYTES) chunks.push(chunk);
  }
  if (byteCount > MAX_BODY_BYTES) {
    throw new HttpError(413, `Request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  return Buffer.concat(chunks).toString('utf8');
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function requireMethod(request: IncomingMessage, method: string): void {
  if (request.method !== method) throw new HttpError(405, 'Method Not Allowed');
}

export function createRequestHandler(
  runInference: InferenceProcess['runInference'],
): RequestListener {
  async function routeRequest(request: IncomingMessage, signal: AbortSignal): Promise<unknown> {
    switch (request.url?.split('?')[0]) {
      case '/health':
        requireMethod(request, 'GET');
        return createEnvelope(0, 'Healthy');
      case '/ocr': {
        requireMethod(request, 'POST');
        const ocrRequest = parseOcrRequest(await readBody(request));
        return createOcrResponse(ocrRequest, await runInference(ocrRequest, signal));
      }
      default:
        throw new HttpError(404, 'Not Found');
    }
  }

  return async (request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const disconnection = new AbortController();
    response.on('close', () => disconnection.abort());
    try {
      sendJson(response, 200, await routeRequest(request, disconnection.signal));
    } catch (error) {
      if (error instanceof HttpError) {
        sendJson(response, error.status, createEnvelope(error.status, error.message));
      } else if (!disconnection.signal.aborted) {
        console.error('OCR request failed:', error);
        sendJson(response, 500, createEnvelope(500, 'Internal server error'));
      }
    }
  };
}
