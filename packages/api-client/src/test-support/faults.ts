import type { ServiceErrorKind } from '@buscue/types';

import { MAX_RESPONSE_BYTES } from '../http';
import { respondWithText, type RequestHandler } from './loopback-server';

const DRIP_INTERVAL_MS = 5;

export const FAULTS = {
  hang: () => undefined,
  drip: (_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' });
    const timer = setInterval(() => response.write(' '), DRIP_INTERVAL_MS);
    response.on('close', () => clearInterval(timer));
  },
  reset: (_request, response) => response.socket?.resetAndDestroy(),
  truncate: (_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Content-Length': '1000' });
    response.write('{"code":200,"da', () => response.socket?.end());
  },
  status429: respondWithText('{}', 429, { 'Retry-After': '7' }),
  status500: respondWithText('Internal Server Error', 500, { 'Content-Type': 'text/plain' }),
  null: respondWithText('null'),
  html: respondWithText('<!doctype html><h1>Sign in</h1>', 200, { 'Content-Type': 'text/html' }),
  empty: respondWithText(''),
  // Chunked, so that no Content-Length announces the size.
  oversized: (_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.write(Buffer.alloc(MAX_RESPONSE_BYTES, ' '));
    response.end('{}');
  },
} satisfies Record<string, RequestHandler>;

export type FaultName = keyof typeof FAULTS;

/** The faults that only a deadline ends. */
export const STALLING_FAULTS: FaultName[] = ['hang', 'drip'];

/** Every other fault, with the error kind that it must cause. */
export const IMMEDIATE_FAULTS: [FaultName, ServiceErrorKind][] = [
  ['reset', 'unreachable'],
  ['truncate', 'malformed'],
  ['status429', 'rate-limited'],
  ['status500', 'server'],
  ['null', 'malformed'],
  ['html', 'malformed'],
  ['empty', 'malformed'],
  ['oversized', 'oversized'],
];
