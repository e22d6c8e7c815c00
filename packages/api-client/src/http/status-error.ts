import { ServiceError, type ServiceErrorKind } from '@buscue/types';

const STATUS_CAUSES: Record<number, [ServiceErrorKind, string]> = {
  401: ['unauthorized', 'The server rejected the credentials'],
  403: ['unauthorized', 'The server denied access'],
  404: ['not-found', 'The server did not find the resource'],
  408: ['timeout', 'The server timed out reading the request'],
  429: ['rate-limited', "The server's rate limit was exceeded"],
};

function getStatusCause(status: number): [ServiceErrorKind, string] {
  if (status >= 500) return ['server', 'The server reported an internal error'];
  if (status < 400) return ['malformed', 'The server sent an unexpected status'];
  return STATUS_CAUSES[status] ?? ['bad-request', 'The server rejected the request'];
}

/**
 * Returns the error for an HTTP status other than 200, or for the same code in an envelope.
 * The server's own text is omitted, because it can echo the URL and with it the key.
 */
export function createStatusError(status: number, retryAfterMs: number | null = null) {
  const [kind, cause] = getStatusCause(status);
  return new ServiceError(kind, `${cause} (status ${status}).`, retryAfterMs);
}

/** Reads `Retry-After` as seconds, or as an HTTP date relative to the response's `Date` header. */
export function parseRetryAfterMs(retryAfterHeader: unknown, dateHeader: unknown): number | null {
  if (typeof retryAfterHeader !== 'string') return null;
  if (/^\d+$/.test(retryAfterHeader)) return Number(retryAfterHeader) * 1000;
  if (!retryAfterHeader.endsWith('GMT')) return null;

  const serverTimeMs = Date.parse(String(dateHeader)) || Date.now();
  const delayMs = Date.parse(retryAfterHeader) - serverTimeMs;
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}
