import * as z from 'zod/mini';

/** whisper.cpp 1.8.3 sends `{ error }` with status 200. */
export const transcriptionResponseSchema = z.object({
  text: z.optional(z.string()),
  error: z.optional(z.unknown()),
});
