import type { TextLine } from '@buscue/core';
import * as z from 'zod/mini';

const pointSchema = z.tuple([z.number(), z.number()]);
const pixelCountSchema = z.int().check(z.positive());

const prunedResultSchema = z
  .object({
    rec_texts: z.array(z.string()),
    rec_scores: z.array(z.number().check(z.gte(0))),
    rec_polys: z.array(z.tuple([pointSchema, pointSchema, pointSchema, pointSchema])),
  })
  .check(
    z.refine(
      ({ rec_texts, rec_scores, rec_polys }) =>
        rec_scores.length === rec_texts.length && rec_polys.length === rec_texts.length,
    ),
  );

export const ocrResponseSchema = z.object({
  errorCode: z.literal(0),
  result: z.object({
    dataInfo: z.object({ width: pixelCountSchema, height: pixelCountSchema }),
    ocrResults: z.tuple([z.object({ prunedResult: prunedResultSchema })]),
  }),
});

export type OcrResponse = z.output<typeof ocrResponseSchema>;

export function getTextLines({ result }: OcrResponse): TextLine[] {
  const { rec_texts, rec_scores, rec_polys } = result.ocrResults[0].prunedResult;
  return rec_polys.map((polygon, index) => ({
    text: rec_texts[index] ?? '',
    // A mean of 32-bit probabilities can exceed 1 by a rounding error.
    score: Math.min(1, rec_scores[index] ?? 0),
    polygon,
  }));
}
