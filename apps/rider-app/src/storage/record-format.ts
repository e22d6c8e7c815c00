import * as z from 'zod/mini';

/** Raising it requires a migration from each earlier version in `parseRecords`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Writes one JSON envelope a line, so that damage to the text costs only the lines it touches. */
export function serializeRecords(records: readonly unknown[]): string {
  return records.map((value) => JSON.stringify({ version: FORMAT_VERSION, value })).join('\n');
}

/** Returns the readable records of `text`, and skips the others. */
export function parseRecords<Value>(text: string, schema: z.ZodMiniType<Value>): Value[] {
  return text.split('\n').flatMap((line) => {
    try {
      return [schema.parse(envelopeSchema.parse(JSON.parse(line)).value)];
    } catch {
      return [];
    }
  });
}
