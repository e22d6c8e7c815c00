import { ServiceError } from '@buscue/types';
import * as z from 'zod/mini';

/** Returns `value` as `schema` outputs it, or throws a `malformed` error that names the field. */
export function validateResponse<Output>(value: unknown, schema: z.ZodMiniType<Output>): Output {
  const result = z.safeParse(schema, value);
  if (result.success) return result.data;
  if (value === null) throw new ServiceError('malformed', 'The response body is null.');

  const field = result.error.issues[0]?.path.join('.') || 'the top level';
  throw new ServiceError('malformed', `The response has a missing or invalid value at ${field}.`);
}

export function parseJsonBody(body: string): unknown {
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const text = body.trim();
  if (text === '') throw new ServiceError('malformed', 'The response body is empty.');
  if (text.startsWith('<')) {
    throw new ServiceError('malformed', 'The response body is HTML or XML, not JSON.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ServiceError('malformed', 'The response body is truncated or invalid JSON.');
  }
}
