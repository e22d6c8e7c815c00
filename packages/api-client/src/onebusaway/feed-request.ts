import { ServiceError, type ServiceErrorKind } from '@buscue/types';

export interface FeedRequest {
  /** The API method, such as `stop` or `search/stop`. */
  endpoint: string;
  /** Appended to the path, URL-encoded. */
  stopId?: string;
  params?: Record<string, string | number>;
  bypassCache?: boolean;
  /** Shortens the timeout, for a request that the call can succeed without. */
  isOptional?: boolean;
}

/** Resolves with a body whose envelope code is 200, or with null for the body `null`. */
export type RequestFeed = (request: FeedRequest) => Promise<object | null>;

/** Returns a `catch` handler that yields null for the given kinds, or for any kind when none is given. */
export function ignoreServiceError(...kinds: ServiceErrorKind[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof ServiceError && (kinds.length === 0 || kinds.includes(error.kind))) {
      return null;
    }
    throw error;
  };
}
