export type ServiceErrorKind =
  /** No connection, or the connection was reset. */
  | 'unreachable'
  | 'timeout'
  /** The caller's abort signal fired. */
  | 'aborted'
  | 'rate-limited'
  /** HTTP 5xx, or the same code inside a response envelope. */
  | 'server'
  /** The key is missing or invalid. */
  | 'unauthorized'
  | 'bad-request'
  /** The feed does not know the requested stop. */
  | 'not-found'
  /** The coordinates are outside the feed's area. */
  | 'out-of-area'
  /** The body is empty, truncated, not JSON or of the wrong shape. */
  | 'malformed'
  | 'oversized';

/** The only error type that an adapter rejects with. Its message never contains the feed key. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly kind: ServiceErrorKind;
  /** The delay that the server requested with `Retry-After`, or null. */
  readonly retryAfterMs: number | null;

  constructor(kind: ServiceErrorKind, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface RequestOptions {
  signal?: AbortSignal;
}
