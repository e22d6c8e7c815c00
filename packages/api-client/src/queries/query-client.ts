import { ServiceError, type ServiceErrorKind } from '@buscue/types';
import { QueryClient } from '@tanstack/react-query';

const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];
/** Spreads the retries of phones that share a feed key, and so a rate limit. */
const RATE_LIMIT_JITTER_MS = 1_000;
/** A longer `Retry-After` ends the chain, so that the rider hears of the outage without delay. */
const MAX_RETRY_AFTER_MS = 10_000;

const TRANSIENT_KINDS: readonly ServiceErrorKind[] = [
  'unreachable',
  'timeout',
  'rate-limited',
  'server',
  'malformed',
];

export function getErrorKind(error: unknown): ServiceErrorKind {
  return error instanceof ServiceError ? error.kind : 'malformed';
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ServiceError ? (error.retryAfterMs ?? 0) : 0;
}

function getRetryDelayMs(retryIndex: number, error: unknown): number {
  const jitterMs =
    getErrorKind(error) === 'rate-limited' ? Math.random() * RATE_LIMIT_JITTER_MS : 0;
  return Math.max(RETRY_DELAYS_MS[retryIndex] ?? 0, getRetryAfterMs(error)) + jitterMs;
}

export function createFeedQueryClient(isConnected: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The phone's report of its connection can be wrong, so the first attempt is always made.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (retryIndex, error) =>
          retryIndex < RETRY_DELAYS_MS.length &&
          isConnected() &&
          TRANSIENT_KINDS.includes(getErrorKind(error)) &&
          getRetryAfterMs(error) <= MAX_RETRY_AFTER_MS,
        retryDelay: getRetryDelayMs,
      },
    },
  });
}
