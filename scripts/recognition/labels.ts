import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

const labelSchema = z.object({
  file: z.string().min(1),
  routeCodes: z.array(z.string()).default([]),
  conditions: z.array(z.string()).default([]),
  stopRouteCodes: z.array(z.string()).default([]),
});

export type PhotoLabel = z.infer<typeof labelSchema>;

export async function readLabels(directory: string): Promise<PhotoLabel[]> {
  const labelsPath = path.join(directory, 'labels.json');
  const parsed = z.array(labelSchema).safeParse(JSON.parse(await readFile(labelsPath, 'utf8')));
  if (!parsed.success) throw new Error(`Invalid ${labelsPath}:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** A photo with no bus has no `routeCodes` either, but it has `conditions`. */
export function isLabelled({ routeCodes, conditions }: PhotoLabel): boolean {
  return routeCodes.length > 0 || conditions.length > 0;
}
